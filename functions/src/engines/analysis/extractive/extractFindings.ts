import type { AnalysisInput } from '../analyzer';
import { MAX_LIST_LENGTH, type Findings, type Ranked } from '../findings';
import { extractChapters } from './chapters';
import { extractOutcomes } from './outcomes';
import { createQuoter } from './passages';
import type { RankedSentence } from './salience';
import {
  buildMarkerSection,
  extractAnswers,
  extractOpenIssues,
  extractSections,
  writeOverview,
} from './summary';
import { describeRecording } from './titles';
import { extractViewpoints } from './viewpoints';

function rankBySalience<Item extends { sentence: RankedSentence }>(item: Item): Ranked<Item> {
  return { ...item, importance: item.sentence.salience };
}

export function extractFindings(sentences: RankedSentence[], input: AnalysisInput): Findings {
  const { title, subject } = describeRecording(sentences, input);
  const { decisions, todos, todoSentences } = extractOutcomes(sentences, input);
  const reportedSentences = [decisions, todos].flatMap((items) =>
    items.slice(0, MAX_LIST_LENGTH).map(({ sentence }) => sentence),
  );
  const chapters = extractChapters(sentences, subject, new Set(reportedSentences));
  const quoteSentences = createQuoter(sentences);
  return {
    analyzer: 'extractive',
    title,
    overview: writeOverview(input.scenario, subject, chapters),
    openIssues: extractOpenIssues(sentences, quoteSentences),
    sections: [
      buildMarkerSection(sentences),
      ...extractSections(sentences, input.scenario, reportedSentences, quoteSentences),
    ],
    answers: extractAnswers(sentences, reportedSentences, quoteSentences),
    chapters,
    decisions: decisions.map(rankBySalience),
    todos: todos.map(rankBySalience),
    viewpoints: extractViewpoints(sentences, todoSentences),
  };
}
