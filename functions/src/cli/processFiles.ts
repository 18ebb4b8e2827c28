import path from 'node:path';

export type FileProcessor = (filePath: string) => Promise<unknown>;

export class UsageError extends Error {}

/** npm runs scripts in the project root and passes the caller's directory as INIT_CWD. */
export const resolveArgumentPath = (filePath: string) => path.resolve(process.env.INIT_CWD ?? '', filePath);

/** A failed file still gets its line, so line N of the output always belongs to file N. */
function reportFailure(filePath: string, error: unknown) {
  const message = error instanceof Error ? error.message : String(error);
  const code = error instanceof Error && 'code' in error ? error.code : undefined;
  console.error(`${filePath}: ${message}`);
  process.exitCode = 1;
  return { error: message, code };
}

/** Prints one JSON line per file. */
export async function processFiles(filePaths: string[], processFile: FileProcessor): Promise<void> {
  if (filePaths.length === 0) throw new UsageError('Expected at least one FILE');
  for (const filePath of filePaths) {
    const result = await processFile(resolveArgumentPath(filePath)).catch((error: unknown) =>
      reportFailure(filePath, error),
    );
    console.log(JSON.stringify(result));
  }
}
