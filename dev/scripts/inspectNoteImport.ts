import { importNote } from '../../src/importing/importNote';
import type { ImportContext } from '../../src/importing/storePickedFile';
import type { PickedFile } from '../../src/types';

export async function inspectNoteImport(context: ImportContext, file: PickedFile) {
  const { durationMs, body } = await importNote(context, file);
  return { durationMs, body };
}
