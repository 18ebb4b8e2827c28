import type { ConversationState } from '@cuemark/domain';
import type { AnswerLine } from './answer';
import type { Knowledge } from './knowledge';
import { getKnownAreas } from './records/facts';
import { escapePattern } from './records/filters';
import { consumeNames, findNamedRecords } from './records/names';
import { QuestionScanner } from './records/QuestionScanner';
import { parseQuestion, SPEECH_VERB_PATTERN } from './retrieval/query';

type Subject = ConversationState['subject'];

const MAX_SUBJECT_NAME_COUNT = 8;
const CONTINUATION_PATTERN =
  /^(?:(?:tell|show|give)(?: me)? (?:more|the rest)|(?:any )?more|(?:anything|what|who|anyone) else|go on|continue)(?: please)?\W*$/i;
const ELLIPSIS_PATTERN =
  /^(?:(?:and |ok,? )?(?:what|how) about|and(?! (?:wh|how|is|are|do))|only|just) (.+?)\W*$/i;
const REFINEMENT_PATTERN =
  /^(?:and )?(?:which|who|how many|are any|do any|any)(?: of (?:them|those|these)| ones?) (.+?)\W*$/i;
/** "Which is the cheapest?" can refine a list or stand alone. */
const IMPLIED_REFINEMENT_PATTERN = /^(?:and )?(?:which|how many)( (?:is|are|has|have|do|does)\b.+?)?\W*$/i;
/** "Under 400k?", "Tomorrow?", or a name in reply to "Which one do you mean?". */
const FRAGMENT_PATTERN = /^(?!wh|how\b)((?:\S+ ){0,3}?\S+?)[?.!]*$/i;
const PRONOUN_PATTERNS = {
  person: /\b(?:(his|their|her(?= (?!about|to|for|in|on|last|next)\w))|he|she|they|him|her|them)\b/i,
  product: /\b(?:(its|their)|it|they|them|that one|this one)\b/i,
};
const STATUS_PATTERN = /\b(?:leads?|active|won|lost|sold|available|withdrawn)\b/i;
/** Kinds of phrase of which a follow-up replaces the earlier one: "… due today?", "And tomorrow?". */
const REPLACEABLE_PATTERNS = [
  /\b(?:today|tomorrow|yesterday|(?:this|next|last) (?:week|month))\b/i,
  /\b(?:under|below|over|above|up to|(?:less|more) than) \S*\d[\w.,]*/i,
  /\b(?:high|medium|low)[- ](?:risk|priority)\b/i,
  STATUS_PATTERN,
];

/** Matches `name` as people shorten it: "Maya", "the Chens". */
function createNamePattern(name: string): RegExp {
  const word = `(?:${name
    .split(/[\s,]+/)
    .filter(Boolean)
    .map(escapePattern)
    .join('|')})`;
  return new RegExp(`(?<!\\p{L})(?:the )?${word}(?:,? ${word})*(?:e?s)?(?!\\p{L})`, 'iu');
}

function substitutePhrase(
  knowledge: Knowledge,
  { question, subject }: ConversationState,
  phrase: string,
): string {
  const areas = [...new Set(getKnownAreas(knowledge))].filter(Boolean).map(escapePattern);
  const patterns =
    areas.length > 0
      ? [...REPLACEABLE_PATTERNS, new RegExp(`\\b(?:${areas.join('|')})\\b`, 'i')]
      : REPLACEABLE_PATTERNS;
  const pattern = patterns.find((candidate) => candidate.test(phrase));
  if (pattern?.test(question)) return question.replace(pattern, () => phrase.replace(/^in /i, ''));

  const isName =
    findNamedRecords([...knowledge.clients, ...knowledge.products], phrase).length > 0 ||
    /^\p{Lu}\p{Ll}/u.test(phrase);
  const namePattern = subject && createNamePattern(subject.name);
  if (isName && !pattern && namePattern?.test(question)) return question.replace(namePattern, () => phrase);
  if (SPEECH_VERB_PATTERN.test(question) && /\babout\b/i.test(question))
    return question.replace(/\babout\b.*/i, () => `about ${phrase}?`);
  if (pattern || /^with(?:out)? /i.test(phrase))
    return `${question.replace(/\W*$/, '').replace(/\boverdue\b/i, pattern === patterns[0] ? 'due' : '$&')} ${phrase}?`;
  return subject && !isName
    ? `What is ${subject.name}'s ${phrase.replace(/^(?:the|his|her|their|its) /i, '')}?`
    : `What about ${phrase}?`;
}

/** Of two subjects of one kind, the answer's applies: "… in Riverside" does not mean Riverside Cottage. */
function replacePronouns(
  knowledge: Knowledge,
  question: string,
  { subject, listedSubject }: ConversationState,
): string {
  const namedKind = findSubject(knowledge, question)?.kind;
  let text = question;
  for (const candidate of subject?.kind === listedSubject?.kind
    ? [listedSubject]
    : [subject, listedSubject]) {
    if (!candidate || candidate.kind === namedKind) continue;
    const { kind, name } = candidate;
    text = text.replace(PRONOUN_PATTERNS[kind], (_, possessive) => (possessive ? `${name}'s` : name));
  }
  return text;
}

function appendCondition({ question }: ConversationState, condition: string): string {
  return `${question.replace(/\W*$/, '')} and ${condition}?`;
}

/** Rewrites a follow-up as a question that stands alone. `resultOffset` counts the results already shown. */
export function resolveFollowUp(
  knowledge: Knowledge,
  question: string,
  previous: ConversationState | null,
): { question: string; resultOffset: number } {
  if (!previous) return { question, resultOffset: 0 };
  if (CONTINUATION_PATTERN.test(question))
    return { question: previous.question, resultOffset: previous.resultCount };
  const phrase = ELLIPSIS_PATTERN.exec(question)?.[1];
  const condition = REFINEMENT_PATTERN.exec(question)?.[1];
  let resolvedQuestion: string;
  if (condition) resolvedQuestion = appendCondition(previous, condition);
  else if (phrase) resolvedQuestion = substitutePhrase(knowledge, previous, phrase);
  else resolvedQuestion = replacePronouns(knowledge, question, previous);
  return { question: resolvedQuestion, resultOffset: 0 };
}

/** The question read as a follow-up, although it has no word that refers back. Null when it cannot be one. */
export function resolveImpliedFollowUp(
  knowledge: Knowledge,
  question: string,
  previous: ConversationState,
): string | null {
  const refinement = IMPLIED_REFINEMENT_PATTERN.exec(question);
  if (refinement) return refinement[1] ? appendCondition(previous, refinement[1].trim()) : previous.question;
  const { listedSubject } = previous;
  if (listedSubject?.kind === 'product' && /^(?:any|some)thing cheaper\W*$/i.test(question))
    return `Anything cheaper than ${listedSubject.name}?`;
  const phrase = FRAGMENT_PATTERN.exec(question)?.[1];
  if (!phrase) return null;
  const scanner = new QuestionScanner(phrase);
  const records = findNamedRecords([...knowledge.clients, ...knowledge.products], phrase);
  consumeNames(scanner, records);
  const isName = records.length > 0 && !scanner.has(/\p{L}/u);
  const isCondition =
    /^(?:in|with(?:out)?) /i.test(phrase) ||
    REPLACEABLE_PATTERNS.some((pattern) => pattern.exec(phrase)?.[0] === phrase);
  // A status alone, such as "Leads", asks for a new list.
  return isName || (isCondition && !STATUS_PATTERN.test(phrase))
    ? substitutePhrase(knowledge, previous, phrase)
    : null;
}

const joinNames = (names: readonly string[]) =>
  [...new Set(names)].slice(0, MAX_SUBJECT_NAME_COUNT).join(', ');

/** The people or the product that the question names. */
export function findSubject({ clients, products }: Knowledge, question: string): Subject {
  const { person } = parseQuestion(question);
  const records = findNamedRecords([...clients, ...products], person ?? question);
  const [record] = records;
  if (person) return { kind: record && 'price' in record ? 'product' : 'person', name: person };
  if (!record) return null;
  if ('price' in record) return records.length === 1 ? { kind: 'product', name: record.name } : null;
  return {
    kind: 'person',
    name: joinNames(records.flatMap((other) => ('needs' in other ? other.name : []))),
  };
}

/** Null unless `lines` cite only clients or only products. */
export function findListedSubject(lines: readonly AnswerLine[]): Subject {
  const evidence = lines.flatMap((line) => line.evidence);
  const [kind, otherKind] = new Set(evidence.map(({ target }) => target.kind));
  if (otherKind || (kind !== 'client' && kind !== 'product')) return null;
  return { kind: kind === 'client' ? 'person' : kind, name: joinNames(evidence.map(({ label }) => label)) };
}
