import { type SearchSource, trackNoteChildren } from '../search';
import type { AttachmentTexts } from './AttachmentTexts';

/** Makes a note findable by the text of its documents and photos. */
export function createAttachmentSearchSource(attachmentTexts: AttachmentTexts): SearchSource {
  const texts = trackNoteChildren(attachmentTexts.table);
  const getAttachmentIds = (noteId: string) => texts.findRows(noteId).map(({ id }) => id);
  return {
    name: 'attachments',
    weight: 1,
    getVersion: (note) => getAttachmentIds(note.id).sort().join(),
    async readPassages(note) {
      const documents = await Promise.all(
        getAttachmentIds(note.id).map((id) => attachmentTexts.readPages(id)),
      );
      return documents.flat().flatMap((page) => page.split('\n').map((text) => ({ text })));
    },
    subscribe: texts.subscribe,
  };
}
