import { useCallback } from 'react';
import { useDispatch } from 'react-redux';
import { openLink } from '../store/shell.js';

/** Returns a function that opens a link path, such as 'calendar' or 'documents/<requirementId>'. */
export function useOpenLink() {
  const dispatch = useDispatch();
  return useCallback((path) => dispatch(openLink(path)), [dispatch]);
}
