import type { AssistantMessage, ConversationState } from '@cuemark/domain';
import type { Evidence } from './knowledge';

const MAX_SUBJECT_NAME_COUNT = 8;

export interface AnswerLine {
  text: string;
  evidence: Evidence[];
}

export type Answer = Pick<
  AssistantMessage,
  'text' | 'citations' | 'sourceIds' | 'conversation' | 'query' | 'unknownPhrases' | 'remainingCount'
>;

export interface Exchange {
  question: string;
  answer: Answer;
}

/** One page of the results for a question. */
export interface Findings extends Partial<
  Pick<Answer, 'sourceIds' | 'query' | 'unknownPhrases' | 'remainingCount'>
> {
  lines: AnswerLine[];
  /** On this page and the earlier ones. */
  resultCount?: number;
  /** The requested fields are empty, so the notes and documents can add to `lines`. */
  isIncomplete?: boolean;
}

export const createTextLine = (text: string): AnswerLine => ({ text, evidence: [] });

/** A line about one record. The app shows this form as a row that opens the record. */
export function createRecordLine(
  evidence: Evidence,
  details: readonly (string | false | null | undefined)[],
): AnswerLine {
  return {
    text: `${evidence.label}: ${details.filter(Boolean).join(' · ') || 'No details saved'}`,
    evidence: [evidence],
  };
}

/** Null unless `lines` cite only clients or only products. */
function findListedSubject(lines: readonly AnswerLine[]): ConversationState['listedSubject'] {
  const evidence = lines.flatMap((line) => line.evidence);
  const [kind, otherKind] = new Set(evidence.map(({ target }) => target.kind));
  if (otherKind || (kind !== 'client' && kind !== 'product')) return null;
  const names = [...new Set(evidence.map(({ label }) => label))].slice(0, MAX_SUBJECT_NAME_COUNT);
  return { kind: kind === 'client' ? 'person' : kind, name: names.join(' and ') };
}

export function assembleAnswer(
  findings: Findings,
  state: Pick<ConversationState, 'question' | 'subject'>,
): Answer {
  const {
    lines,
    sourceIds = [],
    query = null,
    unknownPhrases = [],
    remainingCount = 0,
    resultCount = 0,
  } = findings;
  return {
    text: lines.map(({ text }) => text.replace(/\s+/g, ' ').trim()).join('\n'),
    citations: lines.flatMap(({ evidence }, lineIndex) =>
      evidence.map(({ target, label }) => ({ ...target, label, lineIndex })),
    ),
    sourceIds: [
      ...new Set([
        ...sourceIds,
        ...lines.flatMap(({ evidence }) => evidence.flatMap((item) => item.sourceIds)),
      ]),
    ],
    conversation: { ...state, listedSubject: findListedSubject(lines), resultCount },
    query,
    unknownPhrases,
    remainingCount,
  };
}
