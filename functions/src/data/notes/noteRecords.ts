import {
  type AiOutputKind,
  aiOutputSchema,
  correctionSchema,
  createCommonError,
  getOutputCollection,
  joinTranscriptPages,
  type Note,
  type NoteRecords,
  noteSchema,
  outputEditSchema,
  type Scope,
  todoSchema,
  transcriptPageSchema,
  type TranscriptSegment,
} from '@cuemark/domain';
import type { Firestore } from 'firebase-admin/firestore';
import type { z } from 'zod';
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

/** The input of `resolveNote`, without the outputs in `extendedAiOutputs`. Checks no permission. */
export async function readNoteRecords(firestore: Firestore, note: Note): Promise<NoteRecords> {
  const readChildren = async <Row>(name: string, schema: z.ZodType<Row>) =>
    parseRecords(schema, await getNoteCollection(firestore, note, name).where('noteId', '==', note.id).get());
  const [pages, originalOutputs, corrections, edits, todos] = await Promise.all([
    readChildren('transcripts', transcriptPageSchema),
    readChildren('aiOutputs', aiOutputSchema),
    readChildren('corrections', correctionSchema),
    readChildren('outputEdits', outputEditSchema),
    readChildren('todos', todoSchema),
  ]);
  return { note, originalSegments: joinTranscriptPages(pages), originalOutputs, corrections, edits, todos };
}

/** Omits the segments that a correction emptied. */
export function createAnalysisInput(
  { scenario, markers, createdAt, timeZone, body, notesLanguage }: Note,
  allSegments: readonly TranscriptSegment[],
): AnalysisInput {
  const segments = allSegments.filter(({ text }) => text.trim() !== '');
  return { scenario, segments, markers, recordedAt: createdAt, timeZone, typedNotes: body, notesLanguage };
}
