import type { AssistantMessage } from '@cuemark/domain';
import type { Evidence } from './knowledge';

export interface AnswerLine {
  text: string;
  evidence: Evidence[];
}

/** All results for a question, best first. An answer shows them one page at a time. */
export interface Findings {
  heading: string | null;
  /** The record that the heading names. */
  headingEvidence?: Evidence;
  lines: AnswerLine[];
  /** The requested fields are empty, so the notes and documents can add to `lines`. */
  isIncomplete?: boolean;
}

export type Answer = Pick<AssistantMessage, 'text' | 'citations' | 'sourceIds'>;

/** A line about one record. The app shows this form as a row that opens the record. */
export function createRecordLine(
  evidence: Evidence,
  details: readonly (string | false | null | undefined)[],
): AnswerLine {
  return { text: `${evidence.label}: ${details.filter(Boolean).join(' · ')}`, evidence: [evidence] };
}

export function assembleAnswer(lines: readonly AnswerLine[]): Answer {
  return {
    text: lines.map(({ text }) => text.replace(/\s+/g, ' ').trim()).join('\n'),
    citations: lines.flatMap(({ evidence }, lineIndex) =>
      evidence.map(({ target, label }) => ({ ...target, label, lineIndex })),
    ),
    sourceIds: [...new Set(lines.flatMap(({ evidence }) => evidence.flatMap(({ sourceIds }) => sourceIds)))],
  };
}
