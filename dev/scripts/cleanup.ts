type Cleanup = () => unknown;

const cleanups: Cleanup[] = [];
let completion: Promise<void> | undefined;

/** Registers a step that `runScript` awaits before the process exits, latest first. */
export function addCleanup(cleanup: Cleanup): void {
  cleanups.push(cleanup);
}

async function runCleanups(): Promise<void> {
  for (let cleanup = cleanups.pop(); cleanup; cleanup = cleanups.pop()) {
    try {
      await cleanup();
    } catch (error) {
      console.error('Cleanup failed:', error);
    }
  }
}

function exitAfterCleanups(exitCode: number): void {
  completion ??= runCleanups().then(() => process.exit(exitCode));
}

/** Runs `main`, which returns the exit code, and cleans up when it ends, fails or is interrupted. */
export function runScript(main: () => Promise<number>): void {
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => exitAfterCleanups(130));
  main().then(exitAfterCleanups, (error: unknown) => {
    if (!completion) console.error(error instanceof Error ? error.message : error);
    exitAfterCleanups(1);
  });
}
