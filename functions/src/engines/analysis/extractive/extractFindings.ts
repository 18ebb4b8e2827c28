import type { AnalysisInput } from '../analyzer';
import { MAX_LIST_LENGTH, type Findings } from '../findings';
import { extractChapters } from './chapters';
import { extractOutcomes } from './outcomes';
import type { RankedSentence } from './salience';
import { quoteSummary } from './summary';
import { describeRecording, writeOverview } from './titles';
import { extractViewpoints } from './viewpoints';

export function extractFindings(sentences: RankedSentence[], input: AnalysisInput): Findings {
  const { title, subject } = describeRecording(sentences, input);
  const { decisions, todos, todoSentences } = extractOutcomes(sentences, input);
  const reportedSentences = [decisions, todos].flatMap((items) =>
    items.slice(0, MAX_LIST_LENGTH).map(({ sentence }) => sentence),
  );
  const chapters = extractChapters(sentences, subject, new Set(reportedSentences));
  const chapterSubjects = chapters.flatMap((chapter) => chapter.subject ?? []);
  return {
    analyzer: 'extractive',
    title,
    overview: writeOverview(input.scenario, chapterSubjects, subject),
    ...quoteSummary(sentences, input.scenario, reportedSentences),
    chapters,
    decisions,
    todos: todos.map((todo) => ({ ...todo, importance: todo.sentence.salience })),
    viewpoints: extractViewpoints(sentences, todoSentences),
  };
}
