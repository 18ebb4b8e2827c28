import type { CalendarDate } from '../common';
import type { Utterance } from './dialogue';
import { createFollowUpSlot } from './followUpSlot';
import { getContext } from './stance';
import { REFUSAL_PATTERN } from './trackSlot';

export interface SpokenAppointment {
  date: CalendarDate;
  /** `HH:mm` in the recording's time zone. */
  time: string;
  quote: string;
  startMs: number;
}

/** A day and its time, or a proposal and its replacement, are at most this many sentences apart. */
const MAX_SENTENCE_DISTANCE = 4;
/** Without "a.m.", an earlier hour is in the afternoon. */
const FIRST_MORNING_HOUR = 8;
const HOUR_MINUTES = 60;
const MINUTES_BY_FRACTION: Record<string, number> = {
  half: 30,
  'half past': 30,
  'quarter past': 15,
  'quarter to': -15,
};
/** `normalizeSpeech` writes "ten thirty" as 1030 and "10.30" as 10.3. */
const TIME_PATTERN =
  /\b(?:(half(?: past)?|quarter (?:past|to)) )?(one|noon|midday|2[0-3]|[01]?\d)(?:[:.]?([0-5]\d)|\.([1-5]))?(?: ?([ap])\.? ?m\b| (oclock)|(?=[,.?!](?!\d)|$| (?:on|then|in the|this|next|tomorrow|today|tonight|\w+day|works?|suits?|is|it is|would|at|for|if|instead|okay|and|to (?:see|view|sign|look|go))\b))/g;
const TIME_PREFIX_PATTERN =
  /(?:^|\b(?:at|around|about|say|for|do|make (?:it|that)|maybe|\w+day,?|tomorrow,?|morning,?|afternoon,?|evening,?|okay,|yes,|no,|sorry,) )(?:a )?$/;
/** The past, a habit, an opening time, a deadline, a price or another engagement. */
const UNRELATED_PATTERN =
  /\b(?:not|last|yesterday|was|were|had|came|went|met|saw|called|rang|every|usually|opens?|closes?|leaves|lands|ends|market|price|offer|sold|budget|send|email|by|busy|away|dentist|doctor|flight|working|have (?:got )?(?:an?|my|to|work))\b/;

function readTime(
  [, fraction = '', hourText = '', minutes, tens, meridiem]: RegExpExecArray,
  context: string,
): string {
  const spokenHour = hourText === 'one' ? 1 : Number(hourText.replace(/\D+/, '12'));
  const isAfternoon = meridiem
    ? meridiem === 'p'
    : spokenHour >= 12 ||
      /afternoon|evening|tonight/.test(context) ||
      (spokenHour < FIRST_MORNING_HOUR && !context.includes('morning'));
  const totalMinutes =
    ((spokenHour % 12) + (isAfternoon ? 12 : 0)) * HOUR_MINUTES +
    (MINUTES_BY_FRACTION[fraction] ?? Number(minutes ?? `${tens ?? 0}0`));
  return [Math.floor(Math.max(0, totalMinutes) / HOUR_MINUTES), Math.max(0, totalMinutes) % HOUR_MINUTES]
    .map((part) => String(part).padStart(2, '0'))
    .join(':');
}

/** Each day and time that was proposed, and neither refused nor replaced. */
export function findAppointments(
  utterances: readonly Utterance[],
  recording: { recordedAt: number; timeZone: string },
): SpokenAppointment[] {
  const dateSlot = createFollowUpSlot(recording);
  let proposals: { appointment: SpokenAppointment; index: number }[] = [];
  let lastDay: { date: CalendarDate; index: number; text: string } | undefined;
  utterances.forEach((utterance, index) => {
    const { text, quote, startMs, reply } = utterance;
    const isProposed = (startIndex: number, endIndex: number) => {
      const { prefix, suffix } = getContext(text, startIndex, endIndex);
      return !UNRELATED_PATTERN.test(
        `${prefix.replace(/.*\b(?:how|what) about/, '')} ${suffix.split(',')[0]}`,
      );
    };
    const days = dateSlot.findMentions(utterance, lastDay?.date);
    const day = days.filter(({ startIndex, endIndex }) => isProposed(startIndex, endIndex)).at(-1);
    if (days.length > 0) lastDay = day && { date: day.value, index, text };
    if (!lastDay || index - lastDay.index > MAX_SENTENCE_DISTANCE) return;
    const timeMatch = [...text.matchAll(TIME_PATTERN)]
      .filter(
        ({ 0: phrase, 1: fraction, 5: meridiem, 6: suffix, index: startIndex }) =>
          !days.some((mention) => startIndex >= mention.startIndex && startIndex < mention.endIndex) &&
          Boolean(fraction ?? meridiem ?? suffix ?? TIME_PREFIX_PATTERN.test(text.slice(0, startIndex))) &&
          isProposed(startIndex, startIndex + phrase.length),
      )
      .at(-1);
    // After a question about something else, a bare number is its answer.
    if (!timeMatch && !day && utterance.isQuestion && !/\b(?:time|when|morning|afternoon)\b/.test(text))
      lastDay = undefined;
    if (!timeMatch || !lastDay) return;
    const { date } = lastDay;
    const isAdditional = /\b(?:also|another|second|other|and then)\b/.test(text);
    if (!isAdditional)
      proposals = proposals.filter(
        (other) => other.appointment.date !== date && index - other.index > MAX_SENTENCE_DISTANCE,
      );
    const replyText = reply?.text ?? '';
    if (REFUSAL_PATTERN.test(replyText) || /\bnot (?:do|make|work)\b/.test(replyText)) return;
    proposals.push({
      appointment: { date, time: readTime(timeMatch, `${lastDay.text} ${text}`), quote, startMs },
      index,
    });
  });
  return proposals.map(({ appointment }) => appointment);
}
