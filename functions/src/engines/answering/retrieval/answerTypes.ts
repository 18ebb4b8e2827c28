import { CARDINAL_WORD_SOURCE, MONTH_SOURCE, splitStems, WEEKDAY_SOURCE } from '@cuemark/domain';
import type { Passage } from '../knowledge';

/** Speech with at most this many stems announces a subject and says nothing about it. */
const MAX_ANNOUNCEMENT_STEM_COUNT = 4;

const DEFINITION_PATTERN =
  /^(?:what(?:['’]?s| is| are| does)|define|explain) (?:an? |the )?([\w-]+(?: [\w-]+){0,2}?)(?: mean)?\W*$/i;
const NUMBER_PATTERN = new RegExp(
  String.raw`\d(?!\d*(?:st|nd|rd|th))|\b(?:${CARDINAL_WORD_SOURCE}|half)\b`,
  'i',
);
const DATE_PATTERN = new RegExp(
  String.raw`\b(?:${WEEKDAY_SOURCE}s?|today|yesterday|tomorrow|tonight|(?:next|last|this|the) (?:week|month|year)|in \w+ (?:day|week|month|year)s?|ago|noon|o'clock|(?!may)${MONTH_SOURCE}|(?:in|of|\d) may|may \d+|\d+(?:st|nd|rd|th|:\d\d| ?[ap]m)|(?:1\d|20)\d\d)\b`,
  'i',
);
const VALUE_PATTERNS: [question: RegExp, value: RegExp][] = [
  [/^when(?:['’]?s)? (?!\w+ing)|\b(?:what (?:time|day|year)|date|deadline|by when)\b/i, DATE_PATTERN],
  [/^why\b|\b(?:caused?|reason)\b/i, /\b(?:because|since|so that|reason|due to|cause)\b/i],
  [/\bhow long\b/i, /\b(?:second|minute|hour|day|week|month|year|word|page)s?\b/i],
  [/^where/i, /\b(?:in|at|near) (?:the )?\p{Lu}|\b(?:takes? place|located|room \d)/u],
  [/\b(?:how (?:much|many|big|old|far)|price|cost|budget|rate|revenue|number|age|code)\b/i, NUMBER_PATTERN],
];
export const CONTINUATION_PATTERN = /^(?:it|that|they|this|he|she|but|because)\b/i;
const PROMPT_PATTERN = /\?$|\btell (?:me|us)\b.*$/i;

function findRequestedValue(question: string): RegExp | undefined {
  return VALUE_PATTERNS.find(([pattern]) => pattern.test(question))?.[1];
}

/** Matches the kind of value that `question` asks for: a date, a reason, a location, a number or a definition. */
export function findValuePattern(question: string): RegExp | null {
  const valuePattern = findRequestedValue(question);
  const definedWord = DEFINITION_PATTERN.exec(question)?.[1];
  if (valuePattern || !definedWord) return valuePattern ?? null;
  return new RegExp(
    `${definedWord} (?:is (?:an?|the|when)|are|means|refers)\\b|(?:called|known as) (?:the |an? )?${definedWord}`,
    'i',
  );
}

/** The speech after `passage` that holds its answer: the reply to a question, or the value that it lacks. */
export function selectCompletion(
  { kind, text, speaker }: Passage,
  [next, afterNext]: readonly Passage[],
  valuePattern: RegExp | null,
): Passage[] {
  if (kind !== 'speech' || !next) return [];
  if (PROMPT_PATTERN.test(text)) return [next];
  const isSameTurn = next.speaker === speaker;
  if (!valuePattern) return isSameTurn && CONTINUATION_PATTERN.test(next.text) ? [next] : [];
  if (valuePattern.test(text)) return [];
  if (next.text.endsWith('?')) {
    const asksForValue = findRequestedValue(next.text.split('\n').at(-1) ?? '') === valuePattern;
    return asksForValue && afterNext ? [next, afterNext] : [];
  }
  const isAnnouncement = splitStems(text).length <= MAX_ANNOUNCEMENT_STEM_COUNT;
  return isAnnouncement || (isSameTurn && valuePattern.test(next.text.replace(/\n.*/s, ''))) ? [next] : [];
}
