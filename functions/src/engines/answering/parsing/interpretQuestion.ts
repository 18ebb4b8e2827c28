import {
  type ConversationState,
  createCondition,
  createQueryTable,
  findQueryField,
  MAX_QUESTION_LENGTH,
  type RecordQuery,
} from '@cuemark/domain';
import type { Answer } from '../answer';
import { createQueryContext, type Knowledge } from '../knowledge';
import { addDefaultCondition } from '../records/validateQuery';
import { parseRecordQuery } from './parseRecordQuery';
import { readQuestion, SPEECH_VERB_PATTERN } from './readQuestion';
import { findSubjects } from './subjects';

export interface Interpretation {
  /** With its references to earlier questions resolved. */
  question: string;
  /** Null for a question about text. */
  query: RecordQuery | null;
  unknownPhrases: string[];
}

const ELLIPSIS_PATTERN = /^(?:(?:and |ok,? )?(?:what|how) about|and(?! (?:wh|how|is|are|d[oi]))) (.+?)\W*$/i;
const REFINEMENT_PATTERN = /\b(?:of )?(?:them|those|these|their|they)\b|^(?:only|just|which ones?)\b/gi;
const FRAGMENT_PATTERN = /^(?!what|any|show|list|find|is there|are there|do we|do i|got)/i;
const PRONOUN_PATTERNS = {
  person: /\b(?:(his|their|her(?= (?!about|to|for|in|on|last|next)\w))|he|she|they|him|her|them)\b/i,
  product: /\b(?:(its|their)|it|they|them|that one|this one)\b/i,
};
/** In "What did they decide about the adverts?", the topic identifies the subject, and "they" is whoever spoke. */
const STANDALONE_PATTERN = /\b(?:they|it)\b.* (?:about|regarding|for|on|the) (?!it\b|th(?:em|at|is)\b)\w/i;

/** Reads "Which of them have a garden?", "And tomorrow?" and "Under 400k?" as changes to the previous query. */
async function continueQuery(knowledge: Knowledge, question: string, previous: Answer) {
  const { query: previousQuery, citations } = previous;
  if (!previousQuery || previous.unknownPhrases.length > 0) return null;
  const { entity, sort, aggregate, select } = previousQuery;
  const ellipsis = ELLIPSIS_PATTERN.exec(question)?.[1];
  const text = (ellipsis ?? question).replace(REFINEMENT_PATTERN, '');
  const context = await createQueryContext(knowledge, entity);
  const { query, unknownPhrases, tokens, head } = parseRecordQuery(context, entity, text, previousQuery);
  const isName = tokens.length === 1 && tokens[0]?.namesByField && tokens[0].prefix === '';
  const isRefinement =
    text !== (ellipsis ?? question) && (/^(?:only|just|which one)|\bof th/i.test(question) || !head?.role);
  const isFragment =
    !head && FRAGMENT_PATTERN.test(question) && (query.conditions.length > 0 || entity !== 'note');
  const continuesQuery =
    unknownPhrases.length > 0
      ? /\bof th(?:em|ose|ese)\b/i.test(question)
      : ellipsis || isName || isRefinement || isFragment;
  if (!continuesQuery) return null;

  const table = createQueryTable(context, entity);
  const isReplaced = (key: string) =>
    query.conditions.some(({ field }) => field === key) &&
    (key === table.defaultCondition?.field ||
      !(isRefinement || (findQueryField(table, key)?.isMultiple && !/about/.test(question))));
  // After "the two cheapest", "them" means those two.
  const isLimited = isRefinement && sort?.limit && findQueryField(table, 'name');
  const previousConditions = isLimited
    ? [createCondition('name', { values: citations.map(({ label }) => label) })]
    : previousQuery.conditions.filter(({ field }) => !isReplaced(field));
  const conditions = [...previousConditions, ...query.conditions];
  return {
    query: {
      entity,
      conditions,
      sort: query.sort ?? sort,
      aggregate: query.aggregate ?? aggregate,
      select: query.select.length > 0 ? query.select : select,
    },
    unknownPhrases,
  };
}

/** "What about Tom?" replaces the last question's name, and "What about parking?" its topic. */
function expandEllipsis(
  knowledge: Knowledge,
  phrase: string,
  { question, subject }: ConversationState,
): string {
  const isName = findSubjects(knowledge, `about ${phrase}`).length > 0;
  if (isName)
    return subject && question.includes(subject.name)
      ? question.replace(subject.name, () => phrase)
      : `What about ${phrase}?`;
  if (SPEECH_VERB_PATTERN.test(question) && /\babout\b/i.test(question))
    return question.replace(/\babout\b.*/i, () => `about ${phrase}?`);
  return subject
    ? `What is ${subject.name}'s ${phrase.replace(/^(?:the|his|her|their|its) /i, '')}?`
    : `What about ${phrase}?`;
}

/** Of two subjects of one kind, the answer's applies. */
function replacePronouns(
  knowledge: Knowledge,
  question: string,
  { subject, listedSubject }: ConversationState,
): string {
  const namedKinds = new Set<string>(findSubjects(knowledge, question).map(({ kind }) => kind));
  let text = question.replace(/(?<=^(?:any|some)thing \w+er)\W*$/i, ' than it');
  for (const candidate of subject?.kind === listedSubject?.kind
    ? [listedSubject]
    : [subject, listedSubject]) {
    if (candidate && !namedKinds.has(candidate.kind))
      text = text.replace(PRONOUN_PATTERNS[candidate.kind], (_, possessive) =>
        possessive ? `${candidate.name}'s` : candidate.name,
      );
  }
  return text;
}

export async function interpretQuestion(
  knowledge: Knowledge,
  typedQuestion: string,
  previous?: Answer,
): Promise<Interpretation> {
  async function interpretAlone(text: string): Promise<Interpretation> {
    // A chain of follow-ups would otherwise grow without bound.
    const question = text.slice(0, 2 * MAX_QUESTION_LENGTH);
    const { query = null, unknownPhrases = [] } = (await readQuestion(knowledge, question)) ?? {};
    return {
      question,
      query: query && addDefaultCondition({ ...knowledge, todos: [] }, query),
      unknownPhrases,
    };
  }
  if (!previous?.conversation) return interpretAlone(typedQuestion);

  const ellipsis = ELLIPSIS_PATTERN.exec(typedQuestion)?.[1];
  const question = ellipsis
    ? expandEllipsis(knowledge, ellipsis, previous.conversation)
    : replacePronouns(knowledge, typedQuestion, previous.conversation);
  const refersToOne = question !== typedQuestion && !ellipsis && typedQuestion.search(REFINEMENT_PATTERN) < 0;
  const continuation = refersToOne ? null : await continueQuery(knowledge, typedQuestion, previous);
  if (continuation) return { question, ...continuation };
  const resolved = await interpretAlone(question);
  return resolved.query || !STANDALONE_PATTERN.test(typedQuestion) ? resolved : interpretAlone(typedQuestion);
}
