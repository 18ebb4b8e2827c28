import type { AiItem, SkillSection, TodoItem } from '@cuemark/domain';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import MiniSearch from 'minisearch';
import type { AnalysisInput } from '../../analyzer';
import { toItem, toQuotation } from '../../findings';
import { removeEndPunctuation } from '../../text/formatting';
import { extractStems } from '../../text/words';
import { listNames } from '../mentions';
import { extractOutcomes } from '../outcomes';
import { createQuoter } from '../passages';
import { isInformative, isReadable, type RankedSentence, selectSentences } from '../salience';
import { TOPIC_TESTS } from '../topics';

export type ReportItem = AiItem & { heading: string; todo?: TodoItem };

const MAX_PASSAGES_PER_SECTION = 8;
const MIN_RELATIVE_SEARCH_SCORE = 0.3;
const SPEAKER_LABEL = /^Speaker \d+$/;

export const formatCalendarDate = (date: string) => format(parseISO(date), 'EEEE d MMMM');

/** The note's edited to-dos. One that the user added cites no segment, which every stored item must. */
export function getEditedTodos({ todos, segments }: AnalysisInput): TodoItem[] | undefined {
  return todos?.map((todo) => {
    const segment = segments.findLast(({ startMs }) => startMs <= todo.startMs) ?? segments[0];
    return todo.segmentIds.length === 0 && segment ? { ...todo, segmentIds: [segment.id] } : todo;
  });
}

/** A to-do for a reader outside the app, to whom "tomorrow" and "Speaker 2" mean nothing. */
export function describeTodo({ owner, dueDate, ...item }: TodoItem): AiItem {
  const name = owner && !SPEAKER_LABEL.test(owner) && !item.text.includes(owner) ? `${owner}: ` : '';
  const text = dueDate
    ? `${removeEndPunctuation(item.text)} — due ${formatCalendarDate(dueDate)}.`
    : item.text;
  return { ...toItem(item), text: name + text };
}

function searchSentences(sentences: RankedSentence[], query: string): RankedSentence[] {
  const index = new MiniSearch({ fields: ['text'], tokenize: (text) => [...extractStems(text)] });
  index.addAll(sentences.map(({ text }, id) => ({ id, text })));
  const results = index.search(query);
  const minScore = (results[0]?.score ?? 0) * MIN_RELATIVE_SEARCH_SCORE;
  return results.filter(({ score }) => score >= minScore).flatMap(({ id }) => sentences[Number(id)] ?? []);
}

/** Fills each of `sections` from the note's results or with passages. Nothing is listed twice. */
export function collectReportItems(
  sentences: RankedSentence[],
  input: AnalysisInput,
  sections: readonly SkillSection[],
): ReportItem[] {
  const { decisions, todos } = extractOutcomes(sentences, input);
  const listedItems = sections.flatMap<{ sentence: RankedSentence }>(({ topic }) =>
    topic === 'decisions' ? decisions : topic === 'todos' ? todos : [],
  );
  const listedSentences = new Set(listedItems.map(({ sentence }) => sentence));
  const datedSentences = new Set(todos.filter(({ dueDate }) => dueDate).map(({ sentence }) => sentence));
  const candidates = sentences.filter(
    (sentence) =>
      !listedSentences.has(sentence) &&
      (isInformative(sentence) ||
        datedSentences.has(sentence) ||
        (isReadable(sentence) && sentence.salience > 0)),
  );
  const quoteSentences = createQuoter(sentences);

  function findItems({ topic, keywords }: SkillSection): Omit<ReportItem, 'heading'>[] {
    if (topic === 'decisions') return (input.decisions ?? decisions).map(toQuotation);
    if (topic === 'todos')
      return (getEditedTodos(input) ?? todos).map((todo) => ({ ...describeTodo(todo), todo }));
    if (topic === 'names') return listNames(sentences);
    const matches = (keywords ? searchSentences(candidates, keywords) : candidates).filter((sentence) =>
      topic
        ? TOPIC_TESTS[topic](sentence, sentences) ||
          ((topic === 'dates' || topic === 'deadlines') && datedSentences.has(sentence))
        : !sentence.isQuestion,
    );
    return quoteSentences(selectSentences(matches, MAX_PASSAGES_PER_SECTION));
  }
  return sections.flatMap((section) =>
    findItems(section).map((item) => ({ ...item, heading: section.heading })),
  );
}

export function buildTable(items: ReportItem[]) {
  const hasTodos = items.some(({ todo }) => todo);
  const columns = ['Topic', hasTodos ? 'Who' : 'Speaker', 'What was said', ...(hasTodos ? ['Due'] : [])];
  const rows = items.map(({ todo, heading, ...item }) => ({
    ...toQuotation(item),
    cells: [
      heading,
      todo?.owner ?? item.speaker ?? '',
      todo?.text ?? item.text,
      todo?.dueDate ? formatCalendarDate(todo.dueDate) : '',
    ].slice(0, columns.length),
  }));
  return { columns, rows };
}
