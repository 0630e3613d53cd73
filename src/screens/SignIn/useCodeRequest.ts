import {requestSignInCode} from '../../core/account/signIn.thunks';
import type {SignInTarget} from '../../domain/account/signInInput';
import {useCore} from '../../hooks/useCore';

export interface CodeRequest {
  target: SignInTarget;
  /** When another code can be requested, in epoch milliseconds. */
  resendAtMs: number;
}

/** Returns a function that requests a code, and calls `onCodeSent` if a valid one is on its way. */
export function useCodeRequest(onCodeSent: (request: CodeRequest) => void) {
  const {dispatch, services} = useCore();
  return async function requestCode(target: SignInTarget) {
    const outcome = await dispatch(requestSignInCode(target));
    if (outcome.status === 'sent' || outcome.status === 'cooldown') {
      onCodeSent({target, resendAtMs: services.clock.getWallTimeMs() + outcome.retryAfterS * 1000});
    }
    return outcome;
  };
}
