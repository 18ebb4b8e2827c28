import { SECOND_MS } from '@cuemark/domain';
import type { TransferOptions } from '../types';

export const STALL_TIMEOUT_MS = 60 * SECOND_MS;

/** Aborts a transfer that reports no progress. React Native's Android HTTP client has no timeout. */
export async function runWithStallTimeout(
  { onProgress, signal }: TransferOptions,
  runTransfer: (options: TransferOptions) => Promise<void>,
): Promise<void> {
  const abortController = new AbortController();
  const abortTransfer = () => abortController.abort();
  let timer: ReturnType<typeof setTimeout> | undefined = setTimeout(abortTransfer, STALL_TIMEOUT_MS);
  if (signal?.aborted) abortTransfer();
  signal?.addEventListener('abort', abortTransfer);

  function reportProgress(fraction: number) {
    clearTimeout(timer);
    timer &&= setTimeout(abortTransfer, STALL_TIMEOUT_MS);
    onProgress?.(fraction);
  }

  try {
    await runTransfer({ signal: abortController.signal, onProgress: reportProgress });
  } finally {
    clearTimeout(timer);
    timer = undefined;
    signal?.removeEventListener('abort', abortTransfer);
  }
}
