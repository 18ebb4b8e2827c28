import { BUILT_IN_CAPABILITIES } from '@cuemark/domain';
import type { SpeechModelLocation } from './options';
import type { Recognizer, SpeechModelKind } from './recognizer';
import { findModelFiles } from './sherpa/modelFiles';
import { readModelLanguages } from './sherpa/modelLanguages';
import { createSherpaRecognizer } from './sherpa/recognizer';
import { TranscriptionError } from './transcriptionError';

export interface SpeechModel {
  kind: SpeechModelKind;
  /** Shared by all utterances; null for the built-in model, of which each worker thread has a copy. */
  recognizer: Recognizer | null;
}

interface ModelSource {
  listLanguages(): Promise<string[]>;
  openModel(): Promise<SpeechModel>;
}

const BUILT_IN_SOURCE: ModelSource = {
  listLanguages: async () => BUILT_IN_CAPABILITIES.languages,
  openModel: async () => ({ kind: 'moonshine', recognizer: null }),
};

function createDirectorySource({ directory, languages }: SpeechModelLocation): ModelSource {
  let model: SpeechModel | undefined;
  return {
    listLanguages: async () => (languages ??= await readModelLanguages(await findModelFiles(directory))),
    async openModel() {
      const files = await findModelFiles(directory);
      return (model ??= { kind: files.kind, recognizer: createSherpaRecognizer(files) });
    },
  };
}

/** Routes each language to a speech model. */
export function createSpeechModels(locations: SpeechModelLocation[]) {
  const sources = [...locations.map(createDirectorySource), BUILT_IN_SOURCE];

  /** ISO 639-1 codes. Loads no model. */
  async function listLanguages(): Promise<string[]> {
    return [...new Set((await Promise.all(sources.map((source) => source.listLanguages()))).flat())];
  }

  async function selectModel(language: string | null): Promise<SpeechModel> {
    for (const source of sources) {
      if (language === null || (await source.listLanguages()).includes(language)) return source.openModel();
    }
    throw new TranscriptionError('unsupported_language', `No speech model supports language "${language}"`);
  }

  return { listLanguages, selectModel };
}
