import { AppError, type AssistantScope, type ConversationState, MAX_QUESTION_LENGTH } from '@cuemark/domain';
import { type Answer, type AnswerLine, assembleAnswer, type Findings } from './answer';
import { correctSpelling } from './correctSpelling';
import type { Knowledge } from './knowledge';
import { describeNotes, describeRecordings, listNotes } from './records/describeNotes';
import { describeRecords } from './records/describeRecords';
import { describeUsage } from './records/describeUsage';
import { listClients } from './records/listClients';
import { listAffordableMatches, listMatches } from './records/listMatches';
import { listProducts } from './records/listProducts';
import { listTodos } from './records/listTodos';
import { findListedSubject, findSubject, resolveFollowUp, resolveImpliedFollowUp } from './resolveFollowUp';
import { parseQuestion } from './retrieval/query';
import { quoteHits } from './retrieval/quoteHits';
import { searchPassages } from './searchPassages';
import { type AnswerWriter, writeAnswer } from './writeAnswer';

const RECORD_PAGE_SIZE = 8;
const QUOTE_PAGE_SIZE = 3;
const SCOPE_PHRASES: Record<AssistantScope, string> = {
  notes: 'in your notes',
  clients: 'in your clients',
  products: 'in your products',
  organization: "in your organisation's records",
};
const FOCUS_PHRASES = { note: 'in this note', client: 'for this client' };

/** Each returns null unless it understands the whole question. */
const RECORD_ANSWERERS = [
  describeUsage,
  listTodos,
  describeRecordings,
  listAffordableMatches,
  listClients,
  listMatches,
  listProducts,
  describeRecords,
  describeNotes,
  listNotes,
];

interface AnswerOptions {
  previous?: ConversationState | null;
  writer?: AnswerWriter | null;
}

async function findInRecords(knowledge: Knowledge, question: string): Promise<Findings | null> {
  for (const findAnswer of RECORD_ANSWERERS) {
    const findings = await findAnswer(knowledge, question);
    if (findings) return findings;
  }
  return null;
}

/** Quotations replace a written answer when the model fails or cites nothing. */
async function findInPassages(
  knowledge: Knowledge,
  question: string,
  writer: AnswerWriter | null,
): Promise<Findings | null> {
  const query = parseQuestion(question);
  const hits = await searchPassages(knowledge, query);
  if (writer && hits.length > 0) {
    try {
      const lines = await writeAnswer(writer, knowledge, question, hits);
      if (lines?.length !== 0) return lines && { heading: null, lines };
    } catch (error) {
      if (!(error instanceof AppError)) throw error;
      console.warn('Writing an answer failed:', error.message);
    }
  }
  return quoteHits(hits, query);
}

/** An implied follow-up counts only when the records answer it, because a search of the text finds something for any words. */
async function resolveQuestion(
  knowledge: Knowledge,
  typedQuestion: string,
  previous: ConversationState | null,
) {
  const resolution = resolveFollowUp(knowledge, typedQuestion, previous);
  const impliedQuestion =
    previous &&
    resolution.question === typedQuestion &&
    resolveImpliedFollowUp(knowledge, typedQuestion, previous);
  // A chain of follow-ups would otherwise grow without bound.
  const limitLength = (text: string) => text.slice(0, 2 * MAX_QUESTION_LENGTH);
  const impliedFindings = impliedQuestion && (await findInRecords(knowledge, limitLength(impliedQuestion)));
  const question = limitLength(impliedFindings ? impliedQuestion : resolution.question);
  return {
    ...resolution,
    question,
    recordFindings: impliedFindings || (await findInRecords(knowledge, question)),
  };
}

export async function answerQuestion(
  knowledge: Knowledge,
  typedQuestion: string,
  { previous = null, writer = null }: AnswerOptions = {},
): Promise<Answer & { conversation: ConversationState }> {
  const { question, resultOffset, recordFindings } = await resolveQuestion(
    knowledge,
    await correctSpelling(knowledge, typedQuestion.replace(/\s+/g, ' ').trim()),
    previous,
  );
  if (recordFindings?.isIncomplete) {
    const quotations = await findInPassages(knowledge, question, null);
    if (quotations?.heading === null)
      recordFindings.lines.push(...quotations.lines.slice(0, QUOTE_PAGE_SIZE));
  }
  const findings =
    recordFindings ?? (await findInPassages(knowledge, question, resultOffset === 0 ? writer : null));
  const page =
    findings?.lines.slice(
      resultOffset,
      resultOffset + (recordFindings ? RECORD_PAGE_SIZE : QUOTE_PAGE_SIZE),
    ) ?? [];
  const resultCount = resultOffset + page.length;
  const remainingCount = (recordFindings?.lines.length ?? 0) - resultCount;

  const lines: AnswerLine[] = [...page];
  if (findings?.heading && resultOffset === 0) {
    lines.unshift({
      text: findings.heading,
      evidence: findings.headingEvidence ? [findings.headingEvidence] : [],
    });
  }
  if (remainingCount > 0)
    lines.push({ text: `And ${remainingCount} more. Say “show more” to see them.`, evidence: [] });
  if (lines.length === 0) {
    const location = knowledge.focus ? FOCUS_PHRASES[knowledge.focus.kind] : SCOPE_PHRASES[knowledge.scope];
    lines.push({
      text: `I couldn't find ${resultOffset > 0 ? 'anything more' : 'that'} ${location}.`,
      evidence: [],
    });
  }
  return {
    ...assembleAnswer(lines),
    conversation: {
      question,
      subject: findSubject(knowledge, question),
      listedSubject: findListedSubject(page),
      resultCount,
    },
  };
}
