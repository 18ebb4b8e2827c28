import { createStore } from 'zustand/vanilla';
import { importNote } from '../../src/importing/importNote';
import type { ImportContext } from '../../src/importing/storePickedFile';
import { NoteResults } from '../../src/processing';
import type { PickedFile } from '../../src/types';

export async function inspectNoteImport(context: ImportContext, file: PickedFile) {
  const network = createStore(() => ({ isOnline: false, isCellular: false }));
  const noteResults = new NoteResults({ ...context, network, documents: null });
  const { id, durationMs, body } = await importNote({ ...context, noteResults }, file);
  return { durationMs, body, segments: (await noteResults.readTranscript(id)) ?? [] };
}
