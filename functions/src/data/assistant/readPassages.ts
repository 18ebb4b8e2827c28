import { type Attachment, attachmentTextSchema, type Note, resolveNote } from '@cuemark/domain';
import type { Firestore } from 'firebase-admin/firestore';
import { parseRecord } from '../common/records';
import { getNoteCollection, readNoteRecords } from '../notes/noteRecords';
import type { Passage } from '../../engines/answering/knowledge';
import { createDocumentPassages, createNotePassages } from '../../engines/answering/retrieval/passages';

export async function readNotePassages(firestore: Firestore, note: Note): Promise<Passage[]> {
  const { segments, outputs } = resolveNote(await readNoteRecords(firestore, note));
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
