import {
  type AiOutputDraft,
  type AiOutputKind,
  aiOutputSchema,
  createOutputSource,
  createOwnerLabelFinder,
  deriveId,
  getOutputCollection,
  MAX_NAME_LENGTH,
  type Note,
  type NoteRecords,
  splitTranscript,
  todoSchema,
  type TranscriptSegment,
} from '@cuemark/domain';
import type { Transaction } from 'firebase-admin/firestore';
import type { AnalysisResult } from '../../engines/analysis';
import type { ServerContext } from '../../data/common/context';
import { addSyncStamp, createTombstone, parseRecord, parseRecords } from '../../data/common/records';
import { getNoteCollection, queryOutputs } from '../../data/notes/noteRecords';
import { reconcileTodos } from '../../engines/analysis/reconcileTodos';

// In this module `note` must have been read by `transaction`.

/** Never repeats, although restoring a removed note resets its versions to 0 while devices keep its old results. */
function getNextVersion({ now }: ServerContext, version: number): number {
  return Math.max(now(), version + 1);
}

/** `key` is a Skill's id or the index of a translation's page. */
const deriveOutputId = (noteId: string, kind: AiOutputKind, key: string | number | null = null) =>
  deriveId(noteId, kind, key ?? '');

function updateNote(
  { firestore }: ServerContext,
  transaction: Transaction,
  note: Note,
  changes: Partial<Note>,
): void {
  transaction.update(getNoteCollection(firestore, note, 'notes').doc(note.id), addSyncStamp(changes));
}

export function writeTranscript(
  context: ServerContext,
  transaction: Transaction,
  note: Note,
  segments: readonly TranscriptSegment[],
): void {
  const collection = getNoteCollection(context.firestore, note, 'transcripts');
  for (const page of splitTranscript(note.id, segments)) transaction.set(collection.doc(page.id), page);
  updateNote(context, transaction, note, {
    transcriptVersion: getNextVersion(context, note.transcriptVersion),
  });
}

/** Replaces the note's output of each draft's kind, or of the Skill `skillId`. Returns the new `outputsVersion`. */
export function writeOutputs(
  context: ServerContext,
  transaction: Transaction,
  note: Note,
  drafts: readonly AiOutputDraft[],
  skillId: string | null = null,
): number {
  for (const [index, draft] of drafts.entries()) {
    const id = deriveOutputId(note.id, draft.kind, draft.kind === 'translation' ? index : skillId);
    transaction.set(
      getNoteCollection(context.firestore, note, getOutputCollection(draft.kind)).doc(id),
      aiOutputSchema.parse({ createdAt: context.now(), ...draft, id, noteId: note.id, skillId }),
    );
  }
  const outputsVersion = getNextVersion(context, note.outputsVersion);
  updateNote(context, transaction, note, { outputsVersion });
  return outputsVersion;
}

/** Replaces every page of the note's translation. It must precede the transaction's other writes. */
export async function writeTranslation(
  context: ServerContext,
  transaction: Transaction,
  note: Note,
  pages: readonly AiOutputDraft<'translation'>[],
): Promise<number> {
  const previousPages = await transaction.get(queryOutputs(context.firestore, note, 'translation').select());
  const pageIds = pages.map((_, index) => deriveOutputId(note.id, 'translation', index));
  for (const { id, ref } of previousPages.docs) if (!pageIds.includes(id)) transaction.delete(ref);
  return writeOutputs(context, transaction, note, pages);
}

/** What an analysis was generated from. The user can have changed it since. */
export type AnalyzedRecords = Pick<NoteRecords, 'note' | 'originalSegments' | 'corrections'>;

/** Reads the to-dos, so it must precede the transaction's other writes. Returns the new `outputsVersion`. */
export async function writeAnalysis(
  context: ServerContext,
  transaction: Transaction,
  note: Note,
  { title, outputs, clientFields }: AnalysisResult,
  records: AnalyzedRecords,
): Promise<number> {
  const collection = getNoteCollection(context.firestore, note, 'todos');
  const existingTodos = parseRecords(
    todoSchema,
    await transaction.get(collection.where('noteId', '==', note.id)),
  );
  const previousOutput = parseRecord(
    aiOutputSchema,
    await transaction.get(
      getNoteCollection(context.firestore, note, 'aiOutputs').doc(deriveOutputId(note.id, 'todos')),
    ),
  );
  const findOwnerLabel = createOwnerLabelFinder(records);
  const { writtenTodos, removedTodos } = reconcileTodos(
    note,
    existingTodos,
    outputs.todos.content.todos.map((item) => ({
      ...item,
      owner: item.owner && findOwnerLabel(item.owner, item),
    })),
    context.now(),
    previousOutput?.kind === 'todos' ? previousOutput.content.todos : [],
    records.corrections.map(({ segmentId }) => segmentId),
  );
  for (const todo of writtenTodos) transaction.set(collection.doc(todo.id), addSyncStamp(todo));
  for (const todo of removedTodos) transaction.set(collection.doc(todo.id), createTombstone(todo));
  updateNote(context, transaction, note, { suggestedTitle: title?.slice(0, MAX_NAME_LENGTH) ?? null });
  const source = createOutputSource(records.note, records.corrections);
  return writeOutputs(context, transaction, note, [
    ...Object.values(outputs).map((draft) => ({ ...draft, source })),
    ...(clientFields ? [clientFields] : []),
  ]);
}
