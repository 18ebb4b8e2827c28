import {
  type AiItem,
  quoteItem,
  REQUIREMENT_HEADINGS,
  type SkillItem,
  toCalendarDate,
} from '@cuemark/domain';
import type { AnalysisInput } from '../../analyzer';
import { compactSections, toItem } from '../../findings';
import { extractFindings } from '../extractFindings';
import type { RankedSentence } from '../salience';
import { describeTodo, formatCalendarDate, getEditedTodos } from './report';

const addQuotationMarks = (item: AiItem) => ({ ...toItem(item), text: quoteItem(item) });

/** A fixed letter around the note's results; empty when there are none to report. */
export function buildFollowUpEmail(sentences: RankedSentence[], input: AnalysisInput) {
  const findings = extractFindings(sentences, input);
  const { client, authorName, recordedAt, timeZone } = input;
  const { sections } = input.summary ?? findings;
  const decisions: AiItem[] = input.decisions ?? findings.decisions;
  const todos = getEditedTodos(input) ?? findings.todos;
  const notedItems = sections.flatMap(({ heading, items }) =>
    REQUIREMENT_HEADINGS.some((other) => other === heading) ? items : [],
  );
  const body = compactSections([
    { heading: 'What I noted', items: notedItems.map(addQuotationMarks) },
    { heading: 'What we agreed', items: decisions.map(addQuotationMarks) },
    { heading: 'Next steps', items: todos.map(describeTodo) },
    { heading: 'Still open', items: findings.openIssues.map(addQuotationMarks) },
  ]);
  const segmentIds = body[0]?.items[0]?.segmentIds;
  if (!segmentIds) return [];
  const createParagraphs = (...texts: string[]) => ({
    heading: '',
    items: texts
      .filter(Boolean)
      .map((text): SkillItem => ({ text, startMs: 0, segmentIds, isUncited: true })),
  });
  const date = formatCalendarDate(toCalendarDate(recordedAt, timeZone));
  return [
    createParagraphs(
      client ? `Hello ${client.name},` : 'Hello,',
      `Thank you for your time on ${date}. Here are my notes.`,
    ),
    ...body,
    createParagraphs('Please let me know if I missed anything.', 'Best regards,', authorName ?? ''),
  ];
}
