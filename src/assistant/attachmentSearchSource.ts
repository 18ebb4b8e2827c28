import { str as computeCrc32 } from 'crc-32';
import type { SearchSource } from '../search';
import type { AttachmentTexts } from './AttachmentTexts';

/** Makes a note findable by the text of its documents and photos. */
export function createAttachmentSearchSource(attachmentTexts: AttachmentTexts): SearchSource {
  const { table } = attachmentTexts;
  const getAttachmentIds = (noteId: string) => table.findBy('noteId', noteId).map(({ id }) => id);
  return {
    name: 'attachments',
    weight: 1,
    getVersion(note) {
      const ids = getAttachmentIds(note.id);
      return ids.length > 0 ? computeCrc32(ids.sort().join()) : null;
    },
    async readPassages(note) {
      const documents = await Promise.all(
        getAttachmentIds(note.id).map((id) => attachmentTexts.readPages(id)),
      );
      return documents.flat().flatMap((page) => page.split('\n').map((text) => ({ text })));
    },
    subscribe(invalidateNotes) {
      // A removed row no longer names its note.
      let previousRows = table.getAll();
      return [
        table.subscribe((ids) => {
          const rows = [...previousRows, ...table.getAll()];
          previousRows = table.getAll();
          invalidateNotes(rows.flatMap(({ id, noteId }) => (noteId && ids.includes(id) ? noteId : [])));
        }),
      ];
    },
  };
}
