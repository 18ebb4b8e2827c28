import { requestCodeContract, SIGN_IN_CODE_LENGTH, verifyCodeContract } from '@cuemark/domain';
import { createPublicCallable } from '../callable';
import type { ServerContext } from '../../data/common/context';
import { createSmtpMailer } from './mailer';
import { getCallerNetworkKey } from './network';
import { requestCode, signIn } from './signIn';

export function createAuthFunctions(context: ServerContext) {
  return {
    requestCode: createPublicCallable(requestCodeContract, async ({ email }, { rawRequest }) => {
      const codeLength = await requestCode(context, createSmtpMailer(), email, getCallerNetworkKey(rawRequest));
      return codeLength === SIGN_IN_CODE_LENGTH ? null : { codeLength };
    }),
    verifyCode: createPublicCallable(verifyCodeContract, ({ email, code }, { rawRequest }) =>
      signIn(context, email, code, getCallerNetworkKey(rawRequest)),
    ),
  };
}
