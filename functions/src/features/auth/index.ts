import {
  createAuthError,
  requestCodeContract,
  SIGN_IN_CODE_LENGTH,
  verifyCodeContract,
} from '@cuemark/domain';
import { createPublicCallable } from '../callable';
import type { ServerContext } from '../../data/common/context';
import { SECRETS } from '../../data/common/environment';
import { createSmtpMailer } from './mailer';
import { getCallerNetworkKey } from './network';
import { requestCode, signIn } from './signIn';

export function createAuthFunctions(context: ServerContext) {
  return {
    requestCode: createPublicCallable(
      requestCodeContract,
      async ({ email }, { rawRequest }) => {
        const codeLength = await requestCode(
          context,
          createSmtpMailer(),
          email,
          getCallerNetworkKey(rawRequest),
        );
        if (codeLength !== SIGN_IN_CODE_LENGTH)
          throw createAuthError('long_code_sent', `codeLength is ${codeLength}`);
        return null;
      },
      { secrets: [SECRETS.signInCode, SECRETS.smtpUrl] },
    ),
    verifyCode: createPublicCallable(
      verifyCodeContract,
      ({ email, code }, { rawRequest }) => signIn(context, email, code, getCallerNetworkKey(rawRequest)),
      { secrets: [SECRETS.signInCode] },
    ),
  };
}
