import type { Note } from '@cuemark/domain';
import { Mutex } from 'async-mutex';
import { createStore } from 'zustand/vanilla';
import type { PickedFile } from '../types';
import type { ImportFailure } from './importErrors';
import { importNote, type NoteImportContext } from './importNote';
import { removeStagedImports } from './storePickedFile';

interface ImportState {
  progress: { fileName: string; fileIndex: number; fileCount: number } | null;
  failures: ImportFailure[];
  /** Of the last finished import. */
  importedCount: number;
}

export type Importer = ReturnType<typeof createImporter>;

export function createImporter(context: NoteImportContext) {
  const store = createStore<ImportState>(() => ({ progress: null, failures: [], importedCount: 0 }));
  const mutex = new Mutex();

  /** One note per file. A file that fails is listed in `failures` and does not stop the others. */
  function importFiles(pickedFiles: readonly PickedFile[]): Promise<Note[]> {
    return mutex.runExclusive(async () => {
      const notes: Note[] = [];
      for (const [fileIndex, pickedFile] of pickedFiles.entries()) {
        const { fileName } = pickedFile;
        store.setState({ progress: { fileName, fileIndex, fileCount: pickedFiles.length } });
        try {
          notes.push(await importNote(context, pickedFile));
        } catch (error) {
          store.setState(({ failures }) => ({ failures: [...failures, { fileName, error }] }));
        }
      }
      store.setState({ progress: null, importedCount: notes.length });
      return notes;
    });
  }

  return {
    store,
    importFiles,
    dismissFailures: () => store.setState({ failures: [] }),
    /** Holds the mutex, so that it cannot remove the copy of an import that starts meanwhile. */
    removeStagedImports: () => mutex.runExclusive(() => removeStagedImports(context.files)),
    waitUntilIdle: () => mutex.waitForUnlock(),
  };
}
