import { type AiOutputDraft, createProcessingError } from '@cuemark/domain';
import { type CheckpointStore, createLanguageModel, type LanguageModelConfiguration } from '../languageModel';
import { generateClientFields } from '../suggestions/generateClientFields';
import type { AnalysisInput, Analyzer } from './analyzer';
import { translateTranscript } from './generative/translateTranscript';

export type { AnalysisInput, AnalysisResult, Analyzer, Background, PreparedAnalysis } from './analyzer';

interface AnalyzerConfiguration {
  /** From `readLanguageModelConfiguration`; null selects the extractive analyzer. */
  languageModel: LanguageModelConfiguration | null;
  checkpoints?: CheckpointStore;
}

/** Adds what only a language model can do. */
export interface ExtendedAnalyzer extends Analyzer {
  generateClientFields(input: AnalysisInput): Promise<AiOutputDraft<'clientFields'>>;
  /** Resolves to the pages of the translation into `language`, an ISO 639-1 code. */
  translateTranscript(input: AnalysisInput, language: string): Promise<AiOutputDraft<'translation'>[]>;
}

/** A failure of the language model rejects; the caller decides whether to fall back. */
export function createAnalyzer({ languageModel, checkpoints }: AnalyzerConfiguration): ExtendedAnalyzer {
  const model = languageModel && createLanguageModel(languageModel, checkpoints);

  // Imported on first use: the tagger and the date parser would add to every function's cold start.
  async function loadAnalyzer(): Promise<Analyzer> {
    if (!model) return (await import('./extractive/extractiveAnalyzer')).extractiveAnalyzer;
    return (await import('./generative/languageModelAnalyzer')).createLanguageModelAnalyzer(model);
  }

  function requireModel() {
    if (!model) throw createProcessingError('language_model_required', 'LLM_BASE_URL is not set');
    return model;
  }

  return {
    prepareAnalysis: async (segments) => (await loadAnalyzer()).prepareAnalysis?.(segments),
    analyzeTranscript: async (input) => (await loadAnalyzer()).analyzeTranscript(input),
    runSkill: async (input, skill) => (await loadAnalyzer()).runSkill(input, skill),
    writeComic: async (input) => (await loadAnalyzer()).writeComic(input),
    async translateTranscript({ segments }, language) {
      return translateTranscript(requireModel(), segments, language);
    },
    async generateClientFields({ clientForm, ...input }) {
      if (!clientForm) throw createProcessingError('client_missing', 'input.clientForm is not set');
      return generateClientFields(requireModel(), { ...input, ...clientForm });
    },
  };
}
