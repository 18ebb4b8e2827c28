import { inspect } from 'node:util';
import { AppError } from '@cuemark/domain';
import { write } from 'firebase-functions/logger';

/** Writes one structured entry, which Cloud Logging can filter by `operation`, `code` and each of `ids`. */
export function logFailure(
  operation: string,
  error: unknown,
  ids: Record<string, string | undefined> = {},
): void {
  const code = error instanceof AppError ? error.code : 'server_error';
  write({
    ...ids,
    severity: code === 'server_error' ? 'ERROR' : 'WARNING',
    message: `${operation} failed: ${inspect(error, { depth: 1 })}`,
    operation,
    code,
  });
}
