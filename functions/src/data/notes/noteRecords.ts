import {
  type AiOutputKind,
  applyCorrections,
  correctionSchema,
  createCommonError,
  getOutputCollection,
  joinTranscriptPages,
  type Note,
  noteSchema,
  type Scope,
  transcriptPageSchema,
  type TranscriptSegment,
} from '@cuemark/domain';
import type { Firestore } from 'firebase-admin/firestore';
import type { AnalysisInput } from '../../engines/analysis';
import { findRecord } from '../common/findRecord';
import { getScopeCollection, parseRecords } from '../common/records';

/** Finds a private or an organisation note. Throws unless `userId` owns it and it is not in the trash. */
export async function findOwnedNote(firestore: Firestore, userId: string, noteId: string) {
  const {
    record: note,
    snapshot,
    scope,
  } = await findRecord(firestore, userId, { collection: 'notes', recordId: noteId, schema: noteSchema });
  if (note.ownerId !== userId)
    throw createCommonError('permission_denied', `userId ${userId} does not own ${snapshot.ref.path}`);
  if (note.deletedAt !== null)
    throw createCommonError('not_found', `${snapshot.ref.path} has deletedAt ${note.deletedAt}`);
  return { note, noteReference: snapshot.ref, scope };
}

/** A collection of the note's workspace. */
export function getNoteCollection(
  firestore: Firestore,
  { ownerId, orgId }: Pick<Note, 'ownerId' | 'orgId'>,
  name: string,
) {
  const scope: Scope = { userId: ownerId, orgId };
  return getScopeCollection(firestore, scope, name);
}

export function queryOutputs(firestore: Firestore, note: Note, kind: AiOutputKind) {
  return getNoteCollection(firestore, note, getOutputCollection(kind))
    .where('noteId', '==', note.id)
    .where('kind', '==', kind);
}

/** The transcript as the user sees it, without the segments that a correction emptied. Checks no permission. */
export async function readCorrectedTranscript(
  firestore: Firestore,
  note: Pick<Note, 'id' | 'ownerId' | 'orgId' | 'speakerNames'>,
): Promise<TranscriptSegment[]> {
  const readChildren = (name: string) =>
    getNoteCollection(firestore, note, name).where('noteId', '==', note.id).get();
  const [pages, corrections] = await Promise.all([readChildren('transcripts'), readChildren('corrections')]);
  const segments = joinTranscriptPages(parseRecords(transcriptPageSchema, pages));
  return applyCorrections(segments, parseRecords(correctionSchema, corrections), note.speakerNames).filter(
    ({ text }) => text.trim() !== '',
  );
}

export function createAnalysisInput(
  { scenario, markers, createdAt, timeZone, body, notesLanguage }: Note,
  segments: TranscriptSegment[],
): AnalysisInput {
  return { scenario, segments, markers, recordedAt: createdAt, timeZone, typedNotes: body, notesLanguage };
}
