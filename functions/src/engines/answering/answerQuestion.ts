import { type AssistantScope, parseSourceId, type RecordQuery } from '@cuemark/domain';
import { isLanguageModelError } from '../languageModel';
import { type Answer, assembleAnswer, createTextLine, type Exchange, type Findings } from './answer';
import { correctSpelling } from './correctSpelling';
import { findFixedReply } from './findFixedReply';
import { generateFindings } from './generative/generateFindings';
import type { AnswerWriter } from './generative/writeAnswer';
import type { Knowledge } from './knowledge';
import { type Interpretation, interpretQuestion } from './parsing/interpretQuestion';
import { TEXT_SEARCH_PATTERN } from './parsing/readQuestion';
import { findSubjects } from './parsing/subjects';
import { answerQuery } from './records/answerQuery';
import { quotePassages } from './retrieval/quotePassages';

const SCOPE_PHRASES: Record<AssistantScope, string> = {
  notes: 'in your notes',
  clients: 'in your clients',
  products: 'in your products',
  organization: "in your organisation's records",
};
const FOCUS_PHRASES = { note: 'in this note', client: 'for this client' };
const NEXT_PAGE_PATTERN =
  /^(?:(?:tell|show|give)(?: me)? (?:\d+ )?(?:more|the rest)|(?:any )?more|(?:anything|what|who|anyone) else|go on|continue)(?: please)?\W*$/i;

interface AnswerOptions {
  /** The conversation so far, oldest first. */
  history?: readonly Exchange[];
  /** Run in place of the question. */
  query?: RecordQuery | null;
  writer?: AnswerWriter | null;
  /** Called before the built-in answer replaces the model's. */
  onModelError?(error: Error): void;
}

const logModelError = ({ message }: Error) => console.warn('Writing an answer failed:', message);

/** The exchanges after the last one with a source that is now in the Trash or otherwise out of the user's reach. */
function selectReadableHistory({ sources, clients, products }: Knowledge, exchanges: readonly Exchange[]) {
  if (exchanges.length === 0) return [];
  const readableIds = new Set([
    ...sources.flatMap(({ sourceIds }) => sourceIds.map((sourceId) => parseSourceId(sourceId).id)),
    ...[...clients, ...products].map(({ id }) => id),
  ]);
  const isUnreadable = ({ collection, id }: ReturnType<typeof parseSourceId>) =>
    ['notes', 'attachments', 'clients', 'products'].includes(collection) && !readableIds.has(id);
  return exchanges.slice(
    exchanges.findLastIndex(({ answer }) => answer.sourceIds.map(parseSourceId).some(isUnreadable)) + 1,
  );
}

async function findResults(
  knowledge: Knowledge,
  { question, query, unknownPhrases }: Interpretation,
  resultOffset = 0,
): Promise<Findings> {
  if (!query) return quotePassages(knowledge, question, resultOffset);
  const findings = await answerQuery(knowledge, { query, unknownPhrases }, resultOffset);
  if (findings.isIncomplete) findings.lines.push(...(await quotePassages(knowledge, question, 0)).lines);
  return findings;
}

export async function answerQuestion(
  knowledge: Knowledge,
  typedQuestion: string,
  {
    history: exchanges = [],
    query: editedQuery = null,
    writer = null,
    onModelError = logModelError,
  }: AnswerOptions = {},
): Promise<Answer> {
  const history = selectReadableHistory(knowledge, exchanges);
  const previous = history.at(-1)?.answer;
  function createAnswer(question: string, findings: Findings, missingText = 'that'): Answer {
    const location = knowledge.focus ? FOCUS_PHRASES[knowledge.focus.kind] : SCOPE_PHRASES[knowledge.scope];
    const lines =
      findings.lines.length > 0
        ? findings.lines
        : [createTextLine(`I couldn't find ${missingText} ${location}.`)];
    const [subject = null] = findSubjects(knowledge, question).flatMap(({ kind, name }) =>
      kind === 'other' ? [] : { kind, name },
    );
    return assembleAnswer({ ...findings, lines }, { question, subject });
  }

  const question = typedQuestion.replace(/\s+/g, ' ').trim();
  if (editedQuery)
    return createAnswer(question, await answerQuery(knowledge, { query: editedQuery, unknownPhrases: [] }));
  const fixedReply = findFixedReply(knowledge, question);
  if (fixedReply) return createAnswer(question, { lines: [createTextLine(fixedReply)] });
  if (previous?.conversation?.resultCount && NEXT_PAGE_PATTERN.test(question)) {
    const { question: pagedQuestion, resultCount } = previous.conversation;
    return createAnswer(
      pagedQuestion,
      await findResults(knowledge, { ...previous, question: pagedQuestion }, resultCount),
      'anything more',
    );
  }

  const interpretation = await interpretQuestion(knowledge, correctSpelling(knowledge, question), previous);
  const { query, unknownPhrases } = interpretation;
  // A model adds nothing to a query in which every word is typed, and takes seconds.
  const isExact =
    unknownPhrases.length === 0 && query?.conditions.every(({ operator }) => operator !== 'mentions');
  if (!writer || isExact || TEXT_SEARCH_PATTERN.test(question))
    return createAnswer(interpretation.question, await findResults(knowledge, interpretation));
  try {
    return createAnswer(
      interpretation.question,
      await generateFindings(writer, knowledge, { question, history, interpretation }),
    );
  } catch (error) {
    if (!isLanguageModelError(error)) throw error;
    onModelError(error);
    const answer = createAnswer(interpretation.question, await findResults(knowledge, interpretation));
    return query
      ? answer
      : { ...answer, text: `${answer.text}\nA written answer isn't available right now.` };
  }
}
