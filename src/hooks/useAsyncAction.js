import { useRef, useState } from 'react';

/**
 * Wraps an async `action` as `{ run, isPending, error }`.
 * `run` ignores calls while one is pending, and resolves with whether the action succeeded.
 */
export function useAsyncAction(action) {
  const [state, setState] = useState({ isPending: false, error: null });
  const isRunningRef = useRef(false);

  async function run(...args) {
    if (isRunningRef.current) return false;
    isRunningRef.current = true;
    setState({ isPending: true, error: null });
    try {
      await action(...args);
      setState({ isPending: false, error: null });
      return true;
    } catch (error) {
      setState({ isPending: false, error });
      return false;
    } finally {
      isRunningRef.current = false;
    }
  }

  return { ...state, run };
}
