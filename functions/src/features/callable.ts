import { AppError, type CallableContract, createCommonError } from '@cuemark/domain';
import { getAuth } from 'firebase-admin/auth';
import {
  type CallableOptions,
  type CallableRequest,
  type FunctionsErrorCode,
  HttpsError,
  onCall,
} from 'firebase-functions/https';
import { z } from 'zod';
import { logFailure } from '../data/common/logFailure';

export interface Caller {
  userId: string;
  email: string;
  /** Streams a partial result when the app asked for a stream. */
  sendChunk(chunk: unknown): Promise<unknown>;
}

type Handler<Input extends z.ZodType, Output extends z.ZodType, Request> = (
  input: z.output<Input>,
  request: Request,
) => Promise<z.input<Output>>;

const STATUS_BY_ERROR_CODE: Record<string, FunctionsErrorCode> = {
  unauthenticated: 'unauthenticated',
  permission_denied: 'permission-denied',
  not_found: 'not-found',
  invalid_input: 'invalid-argument',
  rate_limited: 'resource-exhausted',
};

function toHttpsError({ code, message, userMessage }: AppError): HttpsError {
  return new HttpsError(STATUS_BY_ERROR_CODE[code] ?? 'failed-precondition', message, { code, userMessage });
}

/** A callable that anyone may invoke. Validates the input and sends an `AppError` to the app intact. */
export function createPublicCallable<Input extends z.ZodType, Output extends z.ZodType>(
  contract: CallableContract<Input, Output>,
  handle: Handler<Input, Output, CallableRequest<unknown> & Pick<Caller, 'sendChunk'>>,
  options: CallableOptions = {},
) {
  return onCall<unknown>(options, async (request, response) => {
    try {
      const input = contract.input.safeParse(request.data);
      if (!input.success) {
        throw createCommonError('invalid_input', `${contract.name}: ${z.prettifyError(input.error)}`);
      }
      return await handle(input.data, { ...request, sendChunk: async (chunk) => response?.sendChunk(chunk) });
    } catch (error) {
      if (error instanceof AppError) throw toHttpsError(error);
      logFailure(contract.name, error, { userId: request.auth?.uid });
      // The SDK reports a bare `internal` error for a lost connection too; the details tell them apart.
      const { code, userMessage } = createCommonError('server_error', contract.name);
      throw new HttpsError('internal', `${contract.name} failed`, { code, userMessage });
    }
  });
}

/** Accepts the token of a deleted or disabled user, which stays valid for up to an hour. */
export function requireIdToken({ auth }: Pick<CallableRequest, 'auth'>) {
  if (!auth) throw createCommonError('unauthenticated', 'The request has no ID token');
  return auth;
}

/** A callable that requires a signed-in user whose account is neither deleted nor disabled. */
export function createCallable<Input extends z.ZodType, Output extends z.ZodType>(
  contract: CallableContract<Input, Output>,
  handle: Handler<Input, Output, Caller>,
  options?: CallableOptions,
) {
  return createPublicCallable(
    contract,
    async (input, request) => {
      const { uid, token } = requireIdToken(request);
      const [user] = (await getAuth().getUsers([{ uid }])).users;
      if (!user || user.disabled)
        throw createCommonError('unauthenticated', `userId ${uid} is deleted or disabled`);
      return handle(input, { userId: uid, email: token.email ?? '', sendChunk: request.sendChunk });
    },
    options,
  );
}
