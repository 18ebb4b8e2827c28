import { AppError, createCommonError, MINUTE_MS } from '@cuemark/domain';
import { FirebaseError } from 'firebase/app';
import { type Functions, FunctionsError, httpsCallable } from 'firebase/functions';
import { z } from 'zod';
import type { FunctionsClient } from '../types';
import { diagnosticLog } from '../utils/diagnosticLog';

const DEFAULT_TIMEOUT_MS = MINUTE_MS;

/** The SDK reports a request that got no response as `internal`; the server's own failures carry details. */
const NETWORK_ERROR_CODES = [
  'functions/internal',
  'functions/unavailable',
  'functions/deadline-exceeded',
  'functions/cancelled',
  'auth/network-request-failed',
];

const errorDetailsSchema = z.object({ code: z.string(), userMessage: z.string() });

export function toAppError(error: unknown): AppError {
  if (error instanceof AppError) return error;
  const details = errorDetailsSchema.safeParse(error instanceof FunctionsError ? error.details : null);
  const message = error instanceof Error ? error.message : String(error);
  if (details.success) return new AppError(details.data.code, message, details.data.userMessage);
  const isNetworkError = error instanceof FirebaseError && NETWORK_ERROR_CODES.includes(error.code);
  return createCommonError(isNetworkError ? 'network_unavailable' : 'server_error', message, {
    cause: error,
  });
}

async function callWithStream(
  callable: ReturnType<typeof httpsCallable>,
  input: unknown,
  timeoutMs: number,
  onChunk: (chunk: unknown) => void,
): Promise<unknown> {
  // A streaming call ignores the callable's `timeout`.
  const abortController = new AbortController();
  const timer = setTimeout(() => abortController.abort(), timeoutMs);
  try {
    const { stream, data } = await callable.stream(input, { signal: abortController.signal });
    const readChunks = async () => {
      for await (const chunk of stream) onChunk(chunk);
      // The SDK never settles `data` when the response ends without a result, as a gateway's error page does.
      const error = createCommonError('network_unavailable', 'stream ended without a result');
      await Promise.race([data, Promise.reject(error)]);
    };
    const [result] = await Promise.all([data, readChunks()]);
    return result;
  } finally {
    clearTimeout(timer);
  }
}

/** `assertAuthenticated` runs before each request and rejects to prevent it. */
export function createFunctionsClient(
  functions: Functions,
  assertAuthenticated?: () => Promise<void>,
): FunctionsClient {
  return {
    async call({ name, output, timeoutMs = DEFAULT_TIMEOUT_MS }, input, { onChunk } = {}) {
      try {
        await assertAuthenticated?.();
        const callable = httpsCallable(functions, name, { timeout: timeoutMs });
        return output.parse(
          onChunk ? await callWithStream(callable, input, timeoutMs, onChunk) : (await callable(input)).data,
        );
      } catch (cause) {
        const error = toAppError(cause);
        diagnosticLog.addEntry(name, error);
        throw error;
      }
    },
  };
}
