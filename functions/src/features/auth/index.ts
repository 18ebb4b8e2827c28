import { requestCodeContract, verifyCodeContract } from '@cuemark/domain';
import type { Request } from 'firebase-functions/https';
import { createPublicCallable } from '../callable';
import type { ServerContext } from '../../data/common/context';
import { smtpMailer } from './mailer';
import { requestCode, verifyCode } from './signIn';

/** Google's front end appends the caller's address; earlier entries are the caller's own text. */
function getIpAddress(request: Request): string | undefined {
  return request.header('x-forwarded-for')?.split(',').at(-1)?.trim();
}

export function createAuthFunctions(context: ServerContext) {
  return {
    requestCode: createPublicCallable(requestCodeContract, ({ email }, { rawRequest }) =>
      requestCode(context, smtpMailer, email, getIpAddress(rawRequest)),
    ),
    verifyCode: createPublicCallable(verifyCodeContract, ({ email, code }) =>
      verifyCode(context, email, code),
    ),
  };
}
