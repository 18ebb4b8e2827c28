import {
  createCommonError,
  createProcessingError,
  type GenerationRequest,
  HOUR_MS,
  type Note,
  noteSchema,
  skillSchema,
} from '@cuemark/domain';
import type { Transaction } from 'firebase-admin/firestore';
import type { AnalysisInput } from '../../engines/analysis';
import { assertEntitled } from '../../data/ledgers/creditAccountStore';
import { findRecord } from '../../data/common/findRecord';
import { consumeRateLimit } from '../../data/common/rateLimit';
import { parseRecord } from '../../data/common/records';
import { createAnalysisInput, findOwnedNote, readCorrectedTranscript } from '../../data/notes/noteRecords';
import type { AnalysisContext } from './processingContext';
import { writeAnalysis, writeOutputs } from './writeResults';

/** Generation uses no minutes, so this bounds its cost. */
const GENERATION_RATE_LIMIT = { name: 'generateOutputs', maxCount: 120, windowMs: HOUR_MS };

/** Stores a generated result and returns the new `outputsVersion`. */
type ResultWriter = (transaction: Transaction, note: Note) => number | Promise<number>;

async function runAnalyzer(
  context: AnalysisContext,
  userId: string,
  request: GenerationRequest,
  input: AnalysisInput,
): Promise<ResultWriter> {
  const analyzer = context.getAnalyzer();
  switch (request.kind) {
    case 'analysis': {
      const analysis = await analyzer.analyzeTranscript(input);
      return (transaction, note) => writeAnalysis(context, transaction, note, analysis);
    }
    case 'skill': {
      const { record: skill } = await findRecord(context.firestore, userId, {
        collection: 'skills',
        recordId: request.skillId,
        schema: skillSchema,
      });
      const draft = await analyzer.runSkill(input, skill);
      return (transaction, note) => writeOutputs(context, transaction, note, [draft], skill.id);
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
  const segments = await readCorrectedTranscript(firestore, note);
  if (segments.length === 0)
    throw createProcessingError('transcript_missing', `noteId ${note.id} has no segments`);

  const writeResult = await runAnalyzer(context, userId, request, createAnalysisInput(note, segments));
  return firestore.runTransaction(async (transaction) => {
    const currentNote = parseRecord(noteSchema, await transaction.get(noteReference));
    if (!currentNote) throw createCommonError('not_found', `${noteReference.path} was removed or moved`);
    return { outputsVersion: await writeResult(transaction, currentNote) };
  });
}
