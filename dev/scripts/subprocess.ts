import { type ChildProcess, execFile } from 'node:child_process';
import { once } from 'node:events';
import { promisify } from 'node:util';

/** Resolves with the command's output; rejects when it fails. */
export const runCommand = promisify(execFile);

/** Resolves with the exit code, or 1 when a signal ended the process. */
export async function waitForExit(subprocess: ChildProcess): Promise<number> {
  if (subprocess.exitCode === null && subprocess.signalCode === null) await once(subprocess, 'exit');
  return subprocess.exitCode ?? 1;
}
