import { includesClients, includesProducts, type QueryEntity, type RecordQuery } from '@cuemark/domain';
import { createQueryContext, getQueryEntities, type Knowledge } from '../knowledge';
import { isLookup, selectsContent } from '../records/runQuery';
import { parseRecordQuery, type Reading } from './parseRecordQuery';

export const SPEECH_VERB_PATTERN =
  /\b(?:says?|said|thinks?|thought|feel|(?:mention|discuss|talk|suggest|explain|complain|ask)(?:s|ed|ing)?|(?:propos|promis|decid|agre|advis)(?:es?|ed|ing)|told|tell(?! me))\b/i;
const NARRATIVE_PATTERN = /\b(?:why|they|he|she|worried|concerned)\b/i;
export const TEXT_SEARCH_PATTERN = /^find mentions of /i;
const YES_NO_PATTERN = /^(?:does|do|is|are|has|have|can)\b/i;
const TOPIC_PATTERN = /(?<!me )\b(?:about|regarding)\b/;

const isRelation = ({ conditions }: RecordQuery) =>
  conditions.some(({ field }) => field === 'fits' || field === 'affords');

/** Whether the question asks for records of the reading's entity, and not for something that was said or written. */
function asksForRecords(
  knowledge: Knowledge,
  question: string,
  { query, unknownPhrases, tokens, head, hasComparison }: Reading,
): boolean {
  const { entity, conditions, sort, aggregate, select } = query;
  const isPrimary = knowledge.scope === `${entity}s` && entity !== 'note';
  const isInScope =
    entity === 'client' ? includesClients(knowledge) : entity !== 'product' || includesProducts(knowledge);
  const hasMention = conditions.some(({ operator }) => operator === 'mentions');
  const isSpecific =
    conditions.some(({ operator }) => operator !== 'mentions') ||
    Boolean(sort ?? aggregate) ||
    selectsContent(query);
  const isPlural = /s$|people/.test(head?.text ?? '') || (entity === 'todo' && head !== undefined);
  // "The house" is one that the user has in mind, and "about parking" is a topic.
  const isParticular =
    /\b(?:the|this|that) $/.test(head?.prefix ?? '') && !isPlural && !sort && !isLookup(query);
  const hasTopic =
    entity !== 'todo' &&
    tokens.some(
      ({ prefix, namesByField, period }) =>
        TOPIC_PATTERN.test(prefix) && !namesByField && !period && !/about (?:in|at|with)/.test(prefix),
    );
  if (hasTopic || (isLookup(query) && (hasMention || unknownPhrases.length > 0))) return false;

  if (unknownPhrases.length > 0) {
    const isAboutSpeech = SPEECH_VERB_PATTERN.test(question) || NARRATIVE_PATTERN.test(question);
    if (entity === 'note' || isParticular || isAboutSpeech) return false;
    const isLeading = head !== undefined && tokens.indexOf(head) <= Number(entity !== 'todo');
    return (
      (isLeading && (head.role === 'noun' ? isPlural || isInScope : isInScope && isSpecific)) ||
      (isPrimary && (isLeading || isSpecific || hasComparison))
    );
  }
  if (isLookup(query) || isRelation(query)) return true;
  if (isParticular) return entity === 'note' ? select.length > 0 : isPrimary;
  // "Who is coming tomorrow?" has a to-do's owner and due date, and is not about to-dos.
  const isCoincidence =
    entity === 'note'
      ? tokens.every(({ fields }) => fields.length === 0)
      : hasMention || select.includes('assignee');
  if (!head && !isPrimary && isCoincidence) return false;
  if (head?.role === 'pronoun' && entity !== 'todo')
    return isPrimary || (isSpecific && (isInScope || entity === 'client' || knowledge.scope === 'clients'));
  return (
    isPlural ||
    (isSpecific && (isInScope || head?.role === 'noun')) ||
    (isPrimary && head !== undefined && hasMention)
  );
}

async function parseQuestionAs(
  knowledge: Knowledge,
  entity: QueryEntity,
  question: string,
): Promise<Reading> {
  const [client] = knowledge.focus && (entity === 'client' || entity === 'product') ? knowledge.clients : [];
  const text = client ? `${question.replace(/\b(?:they|s?he|him)\b|\W*$/gi, '')} ${client.name}` : question;
  const reading = parseRecordQuery({ ...knowledge, todos: [] }, entity, text);
  const needsTodos = entity === 'todo' && reading.head !== undefined && reading.unknownPhrases.length > 0;
  return needsTodos ? parseRecordQuery(await createQueryContext(knowledge, entity), entity, text) : reading;
}

/** The reading whose subject comes first, preferring one that is complete. Null for a question about text. */
export async function readQuestion(knowledge: Knowledge, question: string): Promise<Reading | null> {
  if (TEXT_SEARCH_PATTERN.test(question)) return null;
  const readings = await Promise.all(
    getQueryEntities(knowledge).map((entity) => parseQuestionAs(knowledge, entity, question)),
  );
  const getRank = ({ head, query, unknownPhrases }: Reading) =>
    (head?.startIndex ?? question.length - Number(isRelation(query))) +
    2 * question.length * Math.sign(unknownPhrases.length);
  const [reading] = readings
    .filter((candidate) => asksForRecords(knowledge, question, candidate))
    .sort((left, right) => getRank(left) - getRank(right));
  if (!reading) return null;
  // "Does the loft have a garden?" is answered by showing its features.
  const { query } = reading;
  if (isLookup(query) && YES_NO_PATTERN.test(question))
    query.select.push(...query.conditions.flatMap(({ field }) => (field === 'name' ? [] : field)));
  return reading;
}
