import type { ConversationState } from '@cuemark/domain';
import type { AnswerLine } from './answer';
import type { Knowledge } from './knowledge';
import { getKnownAreas } from './records/facts';
import { escapePattern } from './records/filters';
import { findNamedRecords } from './records/names';
import { parseQuestion, SPEECH_VERB_PATTERN } from './retrieval/query';

const CONTINUATION_PATTERN =
  /^(?:(?:tell|show|give)(?: me)? (?:more|the rest)|(?:any )?more|(?:anything|what|who|anyone) else|go on|continue)(?: please)?\W*$/i;
const ELLIPSIS_PATTERN =
  /^(?:(?:and |ok,? )?(?:what|how) about|and(?! (?:wh|how|is|are|do))|only|just) (.+?)\W*$/i;
const REFINEMENT_PATTERN =
  /^(?:and )?(?:which|who|how many|are any|do any|any)(?: of (?:them|those|these)| ones?) (.+?)\W*$/i;
const PRONOUN_PATTERNS = {
  person: /\b(?:(his|their|her(?= (?!about|to|for|in|on|last|next)\w))|he|she|they|him|her|them)\b/i,
  product: /\b(?:(its)|it|that one|this one)\b/i,
};
/** Kinds of phrase of which a follow-up replaces the earlier one: "… due today?", "And tomorrow?". */
const REPLACEABLE_PATTERNS = [
  /\b(?:today|tomorrow|yesterday|(?:this|next|last) (?:week|month))\b/i,
  /\b(?:under|below|over|above|up to|(?:less|more) than) \S*\d[\w.,]*/i,
  /\b(?:high|medium|low)[- ](?:risk|priority)\b/i,
  /\b(?:leads?|active|won|lost|sold|available|withdrawn)\b/i,
];

/** Matches `name` as people shorten it: "Maya", "the Chens". */
function createNamePattern(name: string): RegExp {
  const word = `(?:${name.trim().split(/\s+/).map(escapePattern).join('|')})`;
  return new RegExp(`(?<!\\p{L})(?:the )?${word}(?: ${word})*(?:e?s)?(?!\\p{L})`, 'iu');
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

/** Rewrites a follow-up as a question that stands alone. `resultOffset` counts the results already shown. */
export function resolveFollowUp(
  knowledge: Knowledge,
  question: string,
  previous: ConversationState | null,
): { question: string; resultOffset: number } {
  if (!previous) return { question, resultOffset: 0 };
  if (CONTINUATION_PATTERN.test(question))
    return { question: previous.question, resultOffset: previous.resultCount };
  const { subject } = previous;
  const phrase = ELLIPSIS_PATTERN.exec(question)?.[1];
  const condition = REFINEMENT_PATTERN.exec(question)?.[1];
  let resolvedQuestion = question;
  if (condition) resolvedQuestion = `${previous.question.replace(/\W*$/, '')} and ${condition}?`;
  else if (phrase) resolvedQuestion = substitutePhrase(knowledge, previous, phrase);
  else if (subject && findSubject(knowledge, question, [])?.kind !== subject.kind) {
    resolvedQuestion = question.replace(PRONOUN_PATTERNS[subject.kind], (_, possessive) =>
      possessive ? `${subject.name}'s` : subject.name,
    );
  }
  return { question: resolvedQuestion, resultOffset: 0 };
}

/** The person or product that the question names, or else the only one that its answer lists. */
export function findSubject(
  { clients, products }: Knowledge,
  question: string,
  lines: readonly AnswerLine[],
): ConversationState['subject'] {
  const { person } = parseQuestion(question);
  const [record, otherRecord] = findNamedRecords([...clients, ...products], person ?? question);
  if (person) return { kind: record && 'price' in record ? 'product' : 'person', name: person };
  if (record && (!otherRecord || 'needs' in record))
    return { kind: 'price' in record ? 'product' : 'person', name: record.name };
  const evidence = lines.length === 1 ? lines[0]?.evidence[0] : undefined;
  if (evidence?.target.kind === 'client') return { kind: 'person', name: evidence.label };
  return evidence?.target.kind === 'product' ? { kind: 'product', name: evidence.label } : null;
}
