import {
  aiOutputSchema,
  type Attachment,
  attachmentTextSchema,
  type Correction,
  type Note,
} from '@cuemark/domain';
import type { Firestore } from 'firebase-admin/firestore';
import { parseRecord, parseRecords } from '../common/records';
import { getNoteCollection, readCorrectedTranscript } from '../notes/noteRecords';
import type { Passage } from '../../engines/answering/knowledge';
import {
  createDocumentPassages,
  createNotePassages,
  INDEXED_OUTPUT_KINDS,
} from '../../engines/answering/retrieval/passages';

export async function readNotePassages(
  firestore: Firestore,
  note: Note,
  corrections: readonly Correction[],
): Promise<Passage[]> {
  const [segments, outputSnapshot] = await Promise.all([
    readCorrectedTranscript(firestore, note),
    getNoteCollection(firestore, note, 'aiOutputs')
      .where('noteId', '==', note.id)
      .where('kind', 'in', INDEXED_OUTPUT_KINDS)
      .get(),
  ]);
  // An output that predates a correction would repeat the words that the user replaced.
  const outputs = parseRecords(aiOutputSchema, outputSnapshot).map(({ kind, items, createdAt }) => {
    const staleIds = corrections
      .filter(({ text, updatedAt }) => text !== null && updatedAt >= createdAt)
      .map(({ segmentId }) => segmentId);
    const currentItems = items.map((item) => {
      if (!item.segmentIds.some((id) => staleIds.includes(id))) return item;
      return {
        ...item,
        text: segments.flatMap(({ id, text }) => (item.segmentIds.includes(id) ? text : [])).join(' '),
      };
    });
    return { kind, items: currentItems.filter(({ text }) => text !== '') };
  });
  return createNotePassages(note, segments, outputs);
}

export async function readAttachmentPassages(
  firestore: Firestore,
  attachment: Attachment,
): Promise<Passage[]> {
  const snapshot = await getNoteCollection(firestore, attachment, 'attachmentTexts').doc(attachment.id).get();
  return createDocumentPassages(
    parseRecord(attachmentTextSchema, snapshot)?.pages ?? [],
    attachment.kind === 'pdf',
  );
}
