import type { AppDependencies, Unsubscribe } from '../types';
import { createSerialTask } from '../utils/createSerialTask';
import type { Importer } from './importer';

/** Imports what another app shares to Cuemark, which launches the app or brings it to the foreground. */
export function startIncomingFileImport(
  { sharing, lifecycle }: Pick<AppDependencies, 'sharing' | 'lifecycle'>,
  importer: Importer,
): Unsubscribe {
  const task = createSerialTask('Importing shared files', async () => {
    if (lifecycle.getState().isForeground) await sharing.consumeIncomingFiles(importer.importFiles);
  });
  const unsubscribe = lifecycle.subscribe(task.schedule);
  task.schedule();
  return () => {
    unsubscribe();
    task.stop();
  };
}
