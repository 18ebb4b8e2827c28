import { createRequire } from 'node:module';
import path from 'node:path';

/** Locates the worker module `workerName` beside `parentPath`, both in the sources and in the bundle. */
export function resolveWorkerOptions(parentPath: string, workerName: string) {
  const { dir: directory, ext: extension } = path.parse(parentPath);
  return {
    filename: path.join(directory, workerName + extension),
    // A thread does not inherit its parent's TypeScript loader.
    execArgv: extension === '.ts' ? ['--require', createRequire(parentPath).resolve('tsx/cjs')] : [],
  };
}
