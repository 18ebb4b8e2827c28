import type { Analyzer } from '../analyzer';
import { assembleComic, assembleOutputs, assembleSkillOutput } from '../assembleOutputs';
import { tagSentences } from '../text/sentences';
import { extractComicPanels } from './comic';
import { extractFindings } from './extractFindings';
import { rankSentences } from './salience';
import { extractSkillContent } from './skills/extractSkillContent';
import { describeRecording } from './titles';

/** Builds every output from the transcript's own sentences. */
export const extractiveAnalyzer: Analyzer = {
  async prepareAnalysis(unlabelledSegments) {
    return { taggedSentences: tagSentences(unlabelledSegments) };
  },
  async analyzeTranscript(input) {
    return assembleOutputs(extractFindings(rankSentences(input), input), input);
  },
  async runSkill(input, skill) {
    return assembleSkillOutput(extractSkillContent(input, skill));
  },
  async writeComic(input) {
    const sentences = rankSentences(input);
    return assembleComic(describeRecording(sentences, input).title, extractComicPanels(sentences, input));
  },
};
