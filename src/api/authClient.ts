import {
  createAuthError,
  hasErrorCode,
  LONG_SIGN_IN_CODE_LENGTH,
  requestCodeContract,
  SIGN_IN_CODE_LENGTH,
  verifyCodeContract,
} from '@cuemark/domain';
import { type Auth, onAuthStateChanged, signInWithCustomToken, signOut, type User } from 'firebase/auth';
import type { Account, AuthClient, FunctionsClient } from '../types';
import { toAppError } from './functionsClient';

const toAccount = (user: User): Account => ({ userId: user.uid, email: user.email ?? '' });

function throwSignInError(cause: unknown): never {
  const error = toAppError(cause);
  throw hasErrorCode(error, 'network_unavailable', 'server_error')
    ? createAuthError('sign_in_unavailable', error.message, { cause })
    : error;
}

export function createAuthClient(auth: Auth, functions: FunctionsClient): AuthClient {
  return {
    async requestCode(email) {
      try {
        await functions.call(requestCodeContract, { email });
        return { codeLength: SIGN_IN_CODE_LENGTH };
      } catch (error) {
        return hasErrorCode(error, 'long_code_sent')
          ? { codeLength: LONG_SIGN_IN_CODE_LENGTH }
          : throwSignInError(error);
      }
    },
    async verifyCode(email, code) {
      const { customToken } = await functions
        .call(verifyCodeContract, { email, code })
        .catch(throwSignInError);
      const { user } = await signInWithCustomToken(auth, customToken).catch(throwSignInError);
      return toAccount(user);
    },
    signOut: () => signOut(auth),
    subscribe: (listener) => onAuthStateChanged(auth, (user) => listener(user && toAccount(user))),
  };
}
