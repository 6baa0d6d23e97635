import { useEffect, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { selectSocketStatus } from '../../store/connection.js';

/**
 * Dispatches `createThunk(argument)` on mount and whenever the connection's status changes.
 * Returns its state in the shape that QueryView takes.
 */
export function useThunkQuery(createThunk, argument) {
  const dispatch = useDispatch();
  const socketStatus = useSelector(selectSocketStatus);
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
  }, [dispatch, createThunk, argument, socketStatus, retryCount]);

  return { ...result, refetch: () => setRetryCount((count) => count + 1) };
}
