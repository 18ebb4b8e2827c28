import { convertAudioPartContract, type Note, PLAYABLE_PART_DURATION_MS } from '@cuemark/domain';
import { Mutex } from 'async-mutex';
import { toByteArray } from 'base64-js';
import { adtsCodec } from '../recording/adtsCodec';
import type { LocalDatabase } from '../storage';
import type { FileStore, FunctionsClient, Unsubscribe } from '../types';
import { runInBackground } from '../utils/logError';

/** Holds one directory for each note. */
const COPIES_DIRECTORY = 'cache/playableCopies';

interface PlayableCopyDependencies {
  database: LocalDatabase;
  files: FileStore;
  /** Null when signed out. */
  functions: FunctionsClient | null;
}

/** M4A copies, converted by the server, of recordings in a format that this device cannot read. */
export function createPlayableCopies({ database, files, functions }: PlayableCopyDependencies) {
  const notes = database.getTable('notes');
  const mutex = new Mutex();

  async function downloadCopy(client: FunctionsClient, { id: noteId, durationMs }: Note, path: string) {
    const partsDirectory = `${COPIES_DIRECTORY}/${noteId}/parts`;
    const outputPath = `${partsDirectory}/output`;
    try {
      const partSizes: number[] = [];
      for (let partIndex = 0; partIndex * PLAYABLE_PART_DURATION_MS < durationMs; partIndex++) {
        const { adtsBase64 } = await client.call(convertAudioPartContract, { noteId, partIndex });
        const part = toByteArray(adtsBase64);
        await files.writeFile(`${partsDirectory}/${partIndex}`, part);
        partSizes.push(part.length);
      }
      const muxer = adtsCodec.createMuxer(partSizes, Infinity);
      await files.writeFile(outputPath, muxer.header);
      for (const partIndex of partSizes.keys())
        await files.appendFile(
          outputPath,
          muxer.addChunk(await files.readBytes(`${partsDirectory}/${partIndex}`)),
        );
      await files.appendFile(outputPath, muxer.finish().trailer);
      await files.moveFile(outputPath, path);
    } finally {
      await files.removePath(partsDirectory);
    }
  }

  function removeOrphanedCopies(): void {
    const removal = mutex.runExclusive(async () => {
      for (const { name } of await files.listDirectory(COPIES_DIRECTORY))
        if (!notes.get(name)) await files.removePath(`${COPIES_DIRECTORY}/${name}`);
    });
    runInBackground('Removing playable copies', removal);
  }

  return {
    /** Downloads the copy on first use. Null when the server does not have the audio. */
    getCopyPath: (noteId: string): Promise<string | null> =>
      mutex.runExclusive(async () => {
        const path = `${COPIES_DIRECTORY}/${noteId}/audio.${adtsCodec.extension}`;
        if (await files.getSize(path)) return path;
        const note = notes.get(noteId);
        if (!functions || !note?.remoteUrl) return null;
        await downloadCopy(functions, note, path);
        return path;
      }),
    startCleanup(): Unsubscribe {
      removeOrphanedCopies();
      return notes.subscribe((changedIds) => {
        if ([...changedIds].some((id) => !notes.get(id))) removeOrphanedCopies();
      });
    },
  };
}
