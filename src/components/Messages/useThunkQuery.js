import { useEffect, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { selectIsOnline } from '../../store/connection.js';

/**
 * Dispatches `createThunk(argument)` on mount and when connectivity changes.
 * Returns its state in the shape that QueryView takes.
 */
export function useThunkQuery(createThunk, argument) {
  const dispatch = useDispatch();
  const isOnline = useSelector(selectIsOnline);
  const [result, setResult] = useState({ isFetching: true });
  const [retryCount, setRetryCount] = useState(0);

  useEffect(() => {
    let isCurrent = true;
    setResult({ isFetching: true });
    dispatch(createThunk(argument)).then(
      (data) => isCurrent && setResult({ isFetching: false, data }),
      (error) => isCurrent && setResult({ isFetching: false, error })
    );
    return () => {
      isCurrent = false;
    };
  }, [dispatch, createThunk, argument, isOnline, retryCount]);

  return { ...result, refetch: () => setRetryCount((count) => count + 1) };
}
