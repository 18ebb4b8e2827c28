export interface DownloadProgress {
  fileName: string;
  /** Both counts cover every missing file, so progress reaches 100% once. */
  receivedBytes: number;
  totalBytes: number;
}

const LOG_STEP_PERCENTAGE = 5;

export const formatMegabytes = (byteCount: number) =>
  `${Math.round(byteCount / 1e6).toLocaleString('en')} MB`;

/** Rewrites one line on a terminal, and writes a line per `LOG_STEP_PERCENTAGE` elsewhere. */
export function createProgressPrinter(output: Pick<NodeJS.WriteStream, 'isTTY' | 'write'>) {
  let printedStep: number | undefined;
  return ({ fileName, receivedBytes, totalBytes }: DownloadProgress): void => {
    const percentage = (100 * receivedBytes) / totalBytes;
    const step = Math.floor(output.isTTY ? 10 * percentage : percentage / LOG_STEP_PERCENTAGE);
    if (step === printedStep) return;
    printedStep = step;
    const line = `${Math.floor(percentage)}%, ${formatMegabytes(receivedBytes)} of ${formatMegabytes(totalBytes)}: ${fileName}`;
    const lineEnd = output.isTTY && receivedBytes < totalBytes ? '' : '\n';
    output.write(`${output.isTTY ? '\r\x1b[K' : ''}${line}${lineEnd}`);
  };
}
