import {
  createCommonError,
  createOutputSource,
  createProcessingError,
  findOutput,
  type GenerationRequest,
  getEditChecksum,
  getPrivateScope,
  getRecordPath,
  HOUR_MS,
  type Note,
  type NoteRecords,
  noteSchema,
  PROFILE_ID,
  profileSchema,
  type ResolvedNote,
  resolveNote,
  type Scope,
  skillSchema,
} from '@cuemark/domain';
import type { Transaction } from 'firebase-admin/firestore';
import {
  type AnalysisInput,
  type Background,
  createAnalyzer,
  type ExtendedAnalyzer,
} from '../../engines/analysis';
import { assertEntitled } from '../../data/ledgers/payments';
import { findRecord } from '../../data/common/findRecord';
import { consumeRateLimit } from '../../data/common/rateLimit';
import { parseRecord } from '../../data/common/records';
import { createNoteCheckpoints } from '../../data/notes/modelCheckpoints';
import { readBackground } from '../../data/notes/readBackground';
import { createAnalysisInput, findOwnedNote, readNoteRecords } from '../../data/notes/noteRecords';
import type { AnalysisContext } from './processingContext';
import { writeAnalysis, writeOutputs, writeTranslation } from './writeResults';

/** Generation uses no minutes, so this bounds its cost. */
const GENERATION_RATE_LIMIT = { name: 'generateOutputs', maxCount: 120, windowMs: HOUR_MS };
const COMIC_CHECK_RATE_LIMIT = { name: 'checkComic', maxCount: 30, windowMs: HOUR_MS };

/** Stores a generated result and returns the new `outputsVersion`. */
type ResultWriter = (transaction: Transaction, note: Note) => number | Promise<number>;

async function readSkillBackground(
  { firestore }: AnalysisContext,
  { note, outputs }: ResolvedNote,
): Promise<Background> {
  const profilePath = getRecordPath(getPrivateScope(note.ownerId), 'profiles', PROFILE_ID);
  const profile = parseRecord(profileSchema, await firestore.doc(profilePath).get());
  return {
    authorName: profile?.businessCard.name || profile?.displayName,
    summary: findOutput(outputs, 'summary')?.content,
    decisions: findOutput(outputs, 'decisions')?.content.decisions,
    todos: findOutput(outputs, 'todos')?.content.todos,
  };
}

const writeBuiltInComic = (input: AnalysisInput) => createAnalyzer({ languageModel: null }).writeComic(input);

/** The built-in comic replaces one that a language model cannot fill, so it decides whether there can be one. */
export async function checkComic(context: AnalysisContext, userId: string, noteId: string) {
  const { note } = await findOwnedNote(context.firestore, userId, noteId);
  await consumeRateLimit(context, COMIC_CHECK_RATE_LIMIT, userId);
  const { segments } = resolveNote(await readNoteRecords(context.firestore, note));
  const input = createAnalysisInput(note, segments);
  return { isPossible: input.segments.length > 0 && (await writeBuiltInComic(input)) !== null };
}

async function runAnalyzer(
  context: AnalysisContext,
  analyzer: ExtendedAnalyzer,
  records: NoteRecords,
  request: GenerationRequest,
  background: Background,
): Promise<ResultWriter> {
  const resolvedNote = resolveNote(records);
  const input = { ...createAnalysisInput(records.note, resolvedNote.segments), ...background };
  if (input.segments.length === 0)
    throw createProcessingError('transcript_missing', `noteId ${request.noteId} has no segments`);
  const source = createOutputSource(records.note, records.corrections);
  switch (request.kind) {
    case 'analysis': {
      const analysis = await analyzer.analyzeTranscript(input);
      return (transaction, note) => writeAnalysis(context, transaction, note, analysis, records);
    }
    case 'skill': {
      const { record: skill } = await findRecord(context.firestore, records.note.ownerId, {
        collection: 'skills',
        recordId: request.skillId,
        schema: skillSchema,
      });
      const draft = await analyzer.runSkill(
        { ...input, ...(await readSkillBackground(context, resolvedNote)) },
        skill,
      );
      const editChecksum = getEditChecksum(records.edits, records.todos);
      return (transaction, note) =>
        writeOutputs(
          context,
          transaction,
          note,
          [{ ...draft, source: { ...source, editChecksum } }],
          skill.id,
        );
    }
    case 'clientFields': {
      const draft = await analyzer.generateClientFields(input);
      return (transaction, note) => writeOutputs(context, transaction, note, [draft]);
    }
    case 'translation': {
      const pages = await analyzer.translateTranscript(input, request.language);
      return (transaction, note) => writeTranslation(context, transaction, note, pages);
    }
    case 'comic': {
      const draft = (await analyzer.writeComic(input)) ?? (await writeBuiltInComic(input));
      if (!draft)
        throw createProcessingError(
          'transcript_too_short',
          `noteId ${request.noteId} has too few statements`,
        );
      return (transaction, note) => writeOutputs(context, transaction, note, [{ ...draft, source }]);
    }
  }
}

/** The workspace whose allowance `request` uses. Only a user can hold the comic pack. */
export async function findGenerationScope(
  { firestore }: AnalysisContext,
  userId: string,
  { kind, noteId }: GenerationRequest,
): Promise<Scope> {
  return kind === 'comic' ? getPrivateScope(userId) : (await findOwnedNote(firestore, userId, noteId)).scope;
}

export async function generateOutputs(context: AnalysisContext, userId: string, request: GenerationRequest) {
  const { firestore } = context;
  const { note, noteReference, scope } = await findOwnedNote(firestore, userId, request.noteId);
  await assertEntitled(context, scope, { feature: request.kind === 'comic' ? 'comic' : 'ai' });
  await consumeRateLimit(context, GENERATION_RATE_LIMIT, userId);
  const [records, background] = await Promise.all([
    readNoteRecords(firestore, note),
    readBackground(firestore, note),
  ]);
  const checkpoints = createNoteCheckpoints(context, note);
  const writeResult = await runAnalyzer(
    context,
    context.getAnalyzer(checkpoints),
    records,
    request,
    background,
  );
  return firestore.runTransaction(async (transaction) => {
    const currentNote = parseRecord(noteSchema, await transaction.get(noteReference));
    if (!currentNote) throw createCommonError('not_found', `${noteReference.path} was removed or moved`);
    const outputsVersion = await writeResult(transaction, currentNote);
    checkpoints.removeCheckpoints(transaction);
    return { outputsVersion };
  });
}
