import { isFunctionWord } from '../language';
import type { Mention } from './trackSlot';

/** Without "a.m.", an earlier hour is in the afternoon. */
const FIRST_BUSINESS_HOUR = 8;
const FIRST_MORNING_HOUR = 6;
const HOUR_MINUTES = 60;
const MINUTES_BY_FRACTION: Record<string, number> = { half: 30, quarter: 15 };
/** `normalizeSpeech` writes "ten thirty" as 1030, "10.30" as 10.3 and "nine oh five" as 9 5. */
const TIME_PATTERN =
  /(?<![\d$£€][.,]?)\b(?:(half|quarter|(?<!from )(?:5|10|20|25)(?= past| to))(?: (past|after|to))? )?(one|noon|midday|2[0-3]|[01]?\d)(?:[:. ]?([0-5]\d|(?<= )5)|\.([1-5]))?(?: ?([ap])\.? ?m\b\.?| (oclock|ish)|\b)/g;
const TIME_PREFIX_PATTERN =
  /(?:^|(?:,|\b(?:at|around|about|say|(?<!on )for|from|between|do|make (?:it|that)|maybe|like|got an?|\w+day|tomorrow|morning|afternoon|evening)) )$/;
const TIME_SUFFIX_PATTERN =
  /^(?:next|tomorrow|tonight|\w+day|works?|suits?|sounds?|instead|okay|yeah|please|sharp|outside|see|bye)$/;

function formatTime(
  [, offset, direction, hourText = '', minutes, tens, meridiem]: RegExpExecArray,
  context: string,
) {
  const spokenHour = hourText === 'one' ? 1 : Number(hourText.replace(/\D+/, '12'));
  const isAfternoon = meridiem
    ? meridiem === 'p'
    : spokenHour >= 12 ||
      /afternoon|evening|tonight/.test(context) ||
      spokenHour < (context.includes('morning') ? FIRST_MORNING_HOUR : FIRST_BUSINESS_HOUR);
  const minuteCount = offset
    ? (MINUTES_BY_FRACTION[offset] ?? Number(offset)) * (direction === 'to' ? -1 : 1)
    : Number(minutes ?? `${tens ?? 0}0`);
  const totalMinutes = Math.max(0, ((spokenHour % 12) + (isAfternoon ? 12 : 0)) * HOUR_MINUTES + minuteCount);
  return [Math.floor(totalMinutes / HOUR_MINUTES), totalMinutes % HOUR_MINUTES]
    .map((part) => String(part).padStart(2, '0'))
    .join(':');
}

/** A bare number is a time only after a word that introduces one, and when it counts no noun. */
function isTime({ 0: phrase, 1: offset, 6: meridiem, 7: suffix, index, input }: RegExpExecArray): boolean {
  if (meridiem || suffix === 'oclock' || phrase.includes(':') || /\D/.test(offset ?? '')) return true;
  const nextWord = /^ ?([\w%]+)/.exec(input.slice(index + phrase.length))?.[1];
  return (
    TIME_PREFIX_PATTERN.test(input.slice(0, index)) &&
    (!nextWord ||
      TIME_SUFFIX_PATTERN.test(nextWord) ||
      (isFunctionWord(nextWord) && !/^(?:of|an?|per|more)$/.test(nextWord)))
  );
}

/** The times of day (`HH:mm`) in `text`, a result of `normalizeSpeech`. `context` can name the part of the day. */
export function findSpokenTimes(text: string, context: string): Mention[] {
  return [...text.matchAll(TIME_PATTERN)].filter(isTime).map((match) => ({
    value: formatTime(match, context),
    startIndex: match.index,
    endIndex: match.index + match[0].length,
  }));
}
