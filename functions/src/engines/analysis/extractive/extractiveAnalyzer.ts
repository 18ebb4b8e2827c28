import type { AnalysisInput, Analyzer } from '../analyzer';
import { assembleComic, assembleOutputs, assembleSkillOutput } from '../assembleOutputs';
import { MAX_LIST_LENGTH, type Findings, type Ranked } from '../findings';
import { getTodoHeading } from '../summarySections';
import { formatList, formatTitle } from '../text/formatting';
import { extractStems } from '../text/words';
import { extractChapters } from './chapters';
import { extractComicPanels } from './comic';
import { extractOutcomes } from './outcomes';
import { type RankedSentence, rankSentences } from './salience';
import { extractSkillContent } from './skill';
import { buildMarkerSection, extractOpenIssues, extractSections, listTopics, writeOverview } from './summary';
import { findRecordingSubject, findRecordingSubjects, isAgenda, writeTitle } from './titles';
import { extractViewpoints } from './viewpoints';

function rankBySalience<Item extends { sentence: RankedSentence }>(item: Item): Ranked<Item> {
  return { ...item, importance: item.sentence.salience };
}

function extractFindings(input: AnalysisInput): Findings {
  const sentences = rankSentences(input);
  const subjects = findRecordingSubjects(sentences);
  const subject = formatList(subjects) || null;
  const { decisions, todos, todoSentences } = extractOutcomes(sentences, input);
  const reportedSentences = [decisions, todos].flatMap((items) =>
    items.slice(0, MAX_LIST_LENGTH).map(({ sentence }) => sentence),
  );
  // One noun says less than the only sentence of a recording does.
  const [statement, ...otherStatements] = sentences.filter(({ stems }) => stems.size > 0);
  const sentenceTitle =
    statement && subject && otherStatements.length === 0 && extractStems(subject).size === 1
      ? formatTitle(todos[0]?.text ?? statement.text)
      : null;
  const commonSubject = isAgenda(subjects) ? undefined : subjects[0];
  const chapters = extractChapters(sentences, commonSubject, new Set(reportedSentences)).map(
    (chapter, index) => {
      const hasOnlyTodos =
        index > 0 &&
        chapter.keyPoints.length === 0 &&
        todos.some(({ startMs }) => startMs === chapter.startMs);
      const text = hasOnlyTodos ? getTodoHeading(input.scenario) : sentenceTitle;
      return text ? { ...chapter, text, subjects: [] } : chapter;
    },
  );
  return {
    analyzer: 'extractive',
    title:
      sentenceTitle ??
      (subject &&
        writeTitle(
          subjects,
          sentences,
          listTopics(subject, chapters).map(({ text }) => text),
        )),
    overview: sentenceTitle || !subject ? '' : writeOverview(input.scenario, subject, chapters),
    sections: [
      ...extractSections(sentences, input.scenario, chapters, reportedSentences),
      buildMarkerSection(sentences),
    ],
    chapters,
    decisions: decisions.map(rankBySalience),
    todos: todos.map(rankBySalience),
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
