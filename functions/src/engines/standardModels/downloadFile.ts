import { createWriteStream, statSync } from 'node:fs';
import { appendFile } from 'node:fs/promises';
import { pipeline } from 'node:stream/promises';
import { setTimeout as sleep } from 'node:timers/promises';
import { isNativeError } from 'node:util/types';
import { MINUTE_MS, SECOND_MS } from '@cuemark/domain';

export interface FileDownload {
  url: string;
  outputPath: string;
  sizeBytes: number;
}

export const DOWNLOAD_TIMING = { inactivityTimeoutMs: MINUTE_MS, retryDelayMs: 2 * SECOND_MS };
/** Counts only consecutive requests that add no bytes. */
const MAX_FAILURE_COUNT = 4;

export const getFileSize = (filePath: string) => statSync(filePath, { throwIfNoEntry: false })?.size ?? 0;

async function requestRemainder(
  { url, outputPath, sizeBytes }: FileDownload,
  onProgress: (byteCount: number) => void,
  inactivityTimeoutMs: number,
): Promise<void> {
  const controller = new AbortController();
  const timeout = setTimeout(
    () => controller.abort(new Error(`no data for ${inactivityTimeoutMs} ms`)),
    inactivityTimeoutMs,
  );
  try {
    const offset = getFileSize(outputPath);
    const response = await fetch(url, { headers: { Range: `bytes=${offset}-` }, signal: controller.signal });
    const { body, status } = response;
    if (!response.ok || !body) throw new Error(`HTTP ${status}`);
    // A server that ignores `Range` sends the whole file.
    const start = status === 206 ? offset : 0;
    const contentLength = response.headers.get('Content-Length');
    if (contentLength !== null && start + Number(contentLength) !== sizeBytes) {
      throw new Error(`Content-Length is ${contentLength}, expected ${sizeBytes - start}`);
    }
    let byteCount = start;
    await pipeline(
      async function* () {
        for await (const chunk of body as AsyncIterable<Uint8Array>) {
          byteCount += chunk.length;
          if (byteCount > sizeBytes) throw new Error(`the response exceeds sizeBytes ${sizeBytes}`);
          timeout.refresh();
          yield chunk;
          onProgress(byteCount);
        }
      },
      // Writes by position, so two processes that download one file write the same bytes.
      createWriteStream(outputPath, { flags: 'r+', start }),
    );
    if (byteCount < sizeBytes) throw new Error(`the response ended at byte ${byteCount} of ${sizeBytes}`);
  } finally {
    clearTimeout(timeout);
    controller.abort();
  }
}

/** `fetch` reports every network failure as "fetch failed" or "terminated", with the reason as its cause. */
function describeError(error: unknown): string {
  if (!isNativeError(error)) return String(error);
  return error.cause ? `${error.message}: ${describeError(error.cause)}` : error.message;
}

/** Completes the file at `outputPath`, continuing from the bytes that it already holds. */
export async function downloadFile(
  download: FileDownload,
  onProgress: (byteCount: number) => void,
  { inactivityTimeoutMs, retryDelayMs } = DOWNLOAD_TIMING,
): Promise<void> {
  const { url, outputPath, sizeBytes } = download;
  await appendFile(outputPath, '');
  for (let failureCount = 0; getFileSize(outputPath) < sizeBytes;) {
    const offset = getFileSize(outputPath);
    try {
      await requestRemainder(download, onProgress, inactivityTimeoutMs);
    } catch (error) {
      failureCount = getFileSize(outputPath) > offset ? 0 : failureCount + 1;
      if (failureCount === MAX_FAILURE_COUNT) {
        throw new Error(
          `Downloading ${url} failed (${describeError(error)}). Run the command again to resume, or set MODEL_MIRROR_URL.`,
          { cause: error },
        );
      }
      await sleep(failureCount * retryDelayMs);
    }
  }
}
