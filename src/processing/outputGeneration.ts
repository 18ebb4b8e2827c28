import {
  checkComicContract,
  type CollectionName,
  createCommonError,
  generateOutputsContract,
  type GenerationRequest,
  PROFILE_ID,
} from '@cuemark/domain';
import { findChildren, type LocalDatabase } from '../storage';
import type { FunctionsClient } from '../types';
import type { NoteResults } from './NoteResults';

interface OutputGenerationDependencies {
  database: LocalDatabase;
  /** Null when signed out. */
  functions: FunctionsClient | null;
  noteResults: Pick<NoteResults, 'fetchResults'>;
  flushRecord(collection: CollectionName, id: string): Promise<void>;
  sendAttachmentTexts(noteId: string): Promise<void>;
}

/** Each method resolves once its outputs are on this device. None uses minutes. */
export interface OutputGeneration {
  regenerateAnalysis(noteId: string): Promise<void>;
  runSkill(noteId: string, skillId: string): Promise<void>;
  /** Whether enough was said for a comic. It needs no Comic pack. */
  checkComic(noteId: string): Promise<boolean>;
  generateComic(noteId: string): Promise<void>;
  generateClientFields(noteId: string): Promise<void>;
  translateTranscript(noteId: string, language: string): Promise<void>;
}

export function createOutputGeneration({
  database,
  functions,
  noteResults,
  flushRecord,
  sendAttachmentTexts,
}: OutputGenerationDependencies): OutputGeneration {
  async function flushClientForm(noteId: string): Promise<void> {
    const clientId = database.getTable('notes').get(noteId)?.clientId;
    if (clientId) await flushRecord('clients', clientId);
    await flushRecord('profiles', PROFILE_ID);
    await Promise.all(
      database
        .getTable('fieldDefs')
        .getAll()
        .map(({ id }) => flushRecord('fieldDefs', id)),
    );
  }

  /** The server reads its own copies of the note and its children. */
  async function flushNote(noteId: string): Promise<FunctionsClient> {
    if (!functions) throw createCommonError('unauthenticated', `noteId ${noteId} has no account`);
    await flushRecord('notes', noteId);
    await Promise.all(
      findChildren(database, 'notes', noteId).map(({ collection, record }) =>
        flushRecord(collection, record.id),
      ),
    );
    return functions;
  }

  async function generateOutputs(request: GenerationRequest): Promise<void> {
    const { noteId } = request;
    const client = await flushNote(noteId);
    if (request.kind === 'skill') await flushRecord('skills', request.skillId);
    if (request.kind === 'clientFields') await flushClientForm(noteId);
    if (request.kind === 'analysis' || request.kind === 'skill') await sendAttachmentTexts(noteId);

    const { outputsVersion } = await client.call(generateOutputsContract, request);
    const note = database.getTable('notes').get(noteId);
    if (note) await noteResults.fetchResults({ ...note, outputsVersion });
  }

  return {
    regenerateAnalysis: (noteId) => generateOutputs({ kind: 'analysis', noteId }),
    runSkill: (noteId, skillId) => generateOutputs({ kind: 'skill', noteId, skillId }),
    generateClientFields: (noteId) => generateOutputs({ kind: 'clientFields', noteId }),
    async checkComic(noteId) {
      const client = await flushNote(noteId);
      return (await client.call(checkComicContract, { noteId })).isPossible;
    },
    generateComic: (noteId) => generateOutputs({ kind: 'comic', noteId }),
    translateTranscript: (noteId, language) => generateOutputs({ kind: 'translation', noteId, language }),
  };
}
