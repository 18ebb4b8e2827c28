import type { AnalysisInput, Analyzer } from '../analyzer';
import { assembleComic, assembleOutputs, assembleSkillOutput } from '../assembleOutputs';
import { MAX_LIST_LENGTH, type Findings } from '../findings';
import { formatTitle } from '../text/formatting';
import { extractChapters } from './chapters';
import { extractComicPanels } from './comic';
import { extractOutcomes } from './outcomes';
import { rankSentences } from './salience';
import { extractSkillContent } from './skill';
import { buildMarkerSection, extractOpenIssues, extractSections, writeOverview } from './summary';
import { findRecordingSubject } from './titles';
import { extractViewpoints } from './viewpoints';

function extractFindings(input: AnalysisInput): Findings {
  const sentences = rankSentences(input);
  const subject = findRecordingSubject(sentences);
  const { decisions, todos, todoSentences } = extractOutcomes(sentences, input);
  const reportedSentences = [decisions, todos].flatMap((items) =>
    items.slice(0, MAX_LIST_LENGTH).map(({ sentence }) => sentence),
  );
  const chapters = extractChapters(sentences, new Set(reportedSentences));
  return {
    analyzer: 'extractive',
    title: subject && formatTitle(subject),
    overview: writeOverview(input.scenario, subject, chapters),
    sections: [
      ...extractSections(sentences, input.scenario, chapters, reportedSentences),
      buildMarkerSection(sentences),
    ],
    chapters,
    decisions,
    todos,
    openIssues: extractOpenIssues(sentences),
    viewpoints: extractViewpoints(sentences, todoSentences),
  };
}

/** Builds every output from the transcript's own sentences. */
export const extractiveAnalyzer: Analyzer = {
  async analyzeTranscript(input) {
    return assembleOutputs(extractFindings(input), input);
  },
  async runSkill(input, skill) {
    return assembleSkillOutput(extractSkillContent(rankSentences(input), input, skill));
  },
  async writeComic(input) {
    const sentences = rankSentences(input);
    return assembleComic(findRecordingSubject(sentences), extractComicPanels(sentences, input));
  },
};
