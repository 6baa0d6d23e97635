import { useRef } from 'react';
import { isTransientError } from '../../network/errors.js';
import { useLogInMutation } from '../../store/account.js';

/**
 * Wraps the trigger of a mutation that sets a password and signs in. If its response was lost, the
 * server refuses a repeat although the password already works, so the wrapper signs in with it.
 */
export function useSignInFallback(sendRequest) {
  const [logIn] = useLogInMutation();
  const hasLostResponseRef = useRef(false);

  return async function submitCredentials(body) {
    const { error } = await sendRequest(body);
    if (!error) return;
    if (isTransientError(error)) {
      hasLostResponseRef.current = true;
    } else if (hasLostResponseRef.current) {
      const { data } = await logIn({ email: body.email, password: body.password });
      if (data) return;
    }
    throw error;
  };
}
