import {
  aiOutputSchema,
  createCommonError,
  createProcessingError,
  type GenerationRequest,
  getPrivateScope,
  getRecordPath,
  HOUR_MS,
  type Note,
  noteSchema,
  PROFILE_ID,
  profileSchema,
  skillSchema,
} from '@cuemark/domain';
import type { Transaction } from 'firebase-admin/firestore';
import type { AnalysisInput, Background, ExtendedAnalyzer } from '../../engines/analysis';
import { assertEntitled } from '../../data/ledgers/creditAccountStore';
import { findRecord } from '../../data/common/findRecord';
import { consumeRateLimit } from '../../data/common/rateLimit';
import { parseRecord, parseRecords } from '../../data/common/records';
import { createNoteCheckpoints } from '../../data/notes/modelCheckpoints';
import { readBackground } from '../../data/notes/readBackground';
import {
  createAnalysisInput,
  findOwnedNote,
  queryOutputs,
  readCorrectedTranscript,
} from '../../data/notes/noteRecords';
import type { AnalysisContext } from './processingContext';
import { writeAnalysis, writeOutputs, writeTranslation } from './writeResults';

/** Generation uses no minutes, so this bounds its cost. */
const GENERATION_RATE_LIMIT = { name: 'generateOutputs', maxCount: 120, windowMs: HOUR_MS };

/** Stores a generated result and returns the new `outputsVersion`. */
type ResultWriter = (transaction: Transaction, note: Note) => number | Promise<number>;

async function readSkillBackground({ firestore }: AnalysisContext, note: Note): Promise<Background> {
  const [profileSnapshot, summaries] = await Promise.all([
    firestore.doc(getRecordPath(getPrivateScope(note.ownerId), 'profiles', PROFILE_ID)).get(),
    queryOutputs(firestore, note, 'summary').get(),
  ]);
  const profile = parseRecord(profileSchema, profileSnapshot);
  const [output] = parseRecords(aiOutputSchema, summaries);
  return {
    authorName: profile?.businessCard.name || profile?.displayName,
    summary: output?.kind === 'summary' ? output.content : undefined,
  };
}

async function runAnalyzer(
  context: AnalysisContext,
  analyzer: ExtendedAnalyzer,
  sourceNote: Note,
  request: GenerationRequest,
  input: AnalysisInput,
): Promise<ResultWriter> {
  switch (request.kind) {
    case 'analysis': {
      const analysis = await analyzer.analyzeTranscript(input);
      return (transaction, note) => writeAnalysis(context, transaction, note, analysis);
    }
    case 'skill': {
      const { record: skill } = await findRecord(context.firestore, sourceNote.ownerId, {
        collection: 'skills',
        recordId: request.skillId,
        schema: skillSchema,
      });
      const draft = await analyzer.runSkill(
        { ...input, ...(await readSkillBackground(context, sourceNote)) },
        skill,
      );
      return (transaction, note) => writeOutputs(context, transaction, note, [draft], skill.id);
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
      const draft = await analyzer.writeComic(input);
      if (!draft)
        throw createProcessingError(
          'transcript_too_short',
          `noteId ${request.noteId} has too few statements`,
        );
      return (transaction, note) => writeOutputs(context, transaction, note, [draft]);
    }
  }
}

export async function generateOutputs(context: AnalysisContext, userId: string, request: GenerationRequest) {
  const { firestore } = context;
  const { note, noteReference } = await findOwnedNote(firestore, userId, request.noteId);
  await assertEntitled(context, userId, { feature: request.kind === 'comic' ? 'comic' : 'ai' });
  await consumeRateLimit(context, GENERATION_RATE_LIMIT, userId);
  const [segments, background] = await Promise.all([
    readCorrectedTranscript(firestore, note),
    readBackground(firestore, note),
  ]);
  if (segments.length === 0)
    throw createProcessingError('transcript_missing', `noteId ${note.id} has no segments`);

  const checkpoints = createNoteCheckpoints(context, note);
  const input = { ...createAnalysisInput(note, segments), ...background };
  const writeResult = await runAnalyzer(context, context.getAnalyzer(checkpoints), note, request, input);
  return firestore.runTransaction(async (transaction) => {
    const currentNote = parseRecord(noteSchema, await transaction.get(noteReference));
    if (!currentNote) throw createCommonError('not_found', `${noteReference.path} was removed or moved`);
    const outputsVersion = await writeResult(transaction, currentNote);
    checkpoints.removeCheckpoints(transaction);
    return { outputsVersion };
  });
}
