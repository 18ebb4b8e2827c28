import type { LanguageModelConfiguration } from '../languageModel';
import type { Analyzer } from './analyzer';

export type { AnalysisInput, AnalysisResult, Analyzer } from './analyzer';

interface AnalyzerConfiguration {
  /** From `readLanguageModelConfiguration`; null selects the extractive analyzer. */
  languageModel: LanguageModelConfiguration | null;
}

// Imported on first use: the tagger and the date parser would add to every function's cold start.
async function loadAnalyzer({ languageModel }: AnalyzerConfiguration): Promise<Analyzer> {
  if (!languageModel) return (await import('./extractive/extractiveAnalyzer')).extractiveAnalyzer;
  return (await import('./generative/languageModelAnalyzer')).createLanguageModelAnalyzer(languageModel);
}

export function createAnalyzer(configuration: AnalyzerConfiguration): Analyzer {
  return {
    analyzeTranscript: async (input) => (await loadAnalyzer(configuration)).analyzeTranscript(input),
    runSkill: async (input, skill) => (await loadAnalyzer(configuration)).runSkill(input, skill),
    writeComic: async (input) => (await loadAnalyzer(configuration)).writeComic(input),
  };
}
