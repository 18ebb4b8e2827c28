import type { CalendarDate } from '../common';
import { classifyReply } from '../language';
import type { Utterance } from './dialogue';
import { createFollowUpSlot } from './followUpSlot';
import { findSpokenTimes } from './spokenTimes';
import { getContext, isElliptical, type Stance } from './stance';
import type { Mention, Slot } from './trackSlot';

export interface SpokenAppointment {
  date: CalendarDate;
  /** `HH:mm` in the recording's time zone. */
  time: string;
  quote: string;
  startMs: number;
}

/** `index` is that of the utterance. */
type Proposal = SpokenAppointment & { index: number };
type Option = Partial<Pick<SpokenAppointment, 'date' | 'time'>>;

/** A day and its time, or a proposal and its replacement, are at most this many sentences apart. */
const MAX_SENTENCE_DISTANCE = 4;

const MEETING_PATTERN =
  /\b(?:meet|see (?:you|it)|(?:i|we|you)(?: \w+){0,3} (?:come|pop|swing|drop (?:by|in|round)|stop by|be there|bring)|^(?:come|pop)|(?:call|ring|show|take|pick|book|put|fit|give) you|(?:let|squeeze|get) (?:us|you) in|do you (?:want to|wanna)|speak|talk|catch up|pencil|schedule[sd]?|arranged?|booked|confirmed|(?:i|we) (?:will|(?:am|are) going to)(?! be| have)|your (?:\w+ ){1,2}(?:is|will be)|slot|invite|open house|viewing|showing|appointment|meeting|demo|next (?:lesson|session)|and the (?:other|second))\b/;
const PROPOSAL_PATTERN =
  /\b(?:(?:how|what) about|how is|let's|shall (?:we|i)|say|(?:can|could)(?: \w+){0,2} (?:do|make|manage)|make (?:it|that)|thinking|any chance|earliest|free|available|(?:still|we are) on for|works|work for|suits?|(?:is|be|sounds?) (?:\w+ )?(?:good|fine|great|okay|perfect|better|best)|too (?:early|late))\b|\b(?:that is|i have got(?: an?)?) [ #]/;
const UNAVAILABLE_PATTERN =
  /\b(?:(?<!why |why do )not(?! wait| a problem)|no good|away|busy|working|tricky|cancel|scrap)\b/;
/** The past, a habit, a deadline or another engagement. */
const UNRELATED_PATTERN =
  /\b(?:last|yesterday|(?:was|were)(?! thinking| hoping| wondering)|every|usually|(?<!(?:come|pop|swing|drop|stop) )by|until|at work|dentist|doctor|(?:i|we) have (?:got )?(?:an?|another) (?:meeting|appointment))\b/;
const MONEY_PATTERN = /\b(?:price|rent|offer|budget|deposit|pounds|dollars|euros|a month)\b/;
const REPLACEMENT_PATTERN = /\b(?:instead|same time|make (?:it|that))\b/;
const ADDITION_PATTERN = /\b(?:also|another|second|other|and then)\b/;

/** A day or a time needs evidence: a word of meeting or proposing in its clause, or no other content. */
function readStance(maskedText: string, { startIndex, endIndex }: Mention): Stance | undefined {
  const context = getContext(maskedText, startIndex, endIndex);
  const clause = `${context.prefix} ${context.suffix}`;
  const phrase = `${context.prefix.replace(/.*(?=\b(?:how|what) about)/, '')} ${context.suffix.split(',')[0]}`;
  if (UNAVAILABLE_PATTERN.test(phrase)) return 'rejected';
  if (UNRELATED_PATTERN.test(phrase)) return 'unrelated';
  const isProposed = (PROPOSAL_PATTERN.test(clause) && !MONEY_PATTERN.test(clause)) || isElliptical(context);
  return isProposed || MEETING_PATTERN.test(clause) ? 'affirmed' : undefined;
}

/** The proposed day and time of each alternative in `utterance`, and the days that it rules out. */
function readOptions(utterance: Utterance, dateSlot: Slot, lastDay?: { date: CalendarDate; text: string }) {
  const { text } = utterance;
  let offset = 0;
  const alternatives = text.split(/(?<= )or /).map((part) => {
    const days = dateSlot.findMentions({ ...utterance, text: part }, lastDay?.date);
    const times = findSpokenTimes(part, days.length > 0 ? part : `${lastDay?.text} ${text}`).filter(
      ({ startIndex }) => !days.some((day) => startIndex >= day.startIndex && startIndex < day.endIndex),
    );
    const addOffset = ({ value, startIndex, endIndex }: Mention) => ({
      value,
      startIndex: startIndex + offset,
      endIndex: endIndex + offset,
    });
    const mentions = { days: days.map(addOffset), times: times.map(addOffset) };
    offset += part.length + 'or '.length;
    return mentions;
  });
  const days = alternatives.flatMap((alternative) => alternative.days);
  // Words of time are masked, so that a clause of nothing else is elliptical. Indexes stay valid.
  const maskedText = [...days, ...alternatives.flatMap(({ times }) => times)]
    .reduce(
      (result, { startIndex, endIndex }) =>
        result.slice(0, startIndex).padEnd(endIndex, '#') + result.slice(endIndex),
      text,
    )
    .replace(/(?:between|from) (?=#+ (?:and|to) )|after work/g, (word) => '#'.repeat(word.length));
  // A day can also precede the proposal of its time: "What are you doing on Monday?"
  const defaultDayStance = utterance.isQuestion || MEETING_PATTERN.test(text) ? 'affirmed' : undefined;
  const listValues = (mentions: Mention[], stance: Stance, defaultStance?: Stance) =>
    mentions
      .filter((mention) => (readStance(maskedText, mention) ?? defaultStance) === stance)
      .map(({ value }) => value);
  return {
    dates: days.map(({ value }) => value),
    rejectedDates: listValues(days, 'rejected'),
    options: alternatives.map((alternative): Option => ({
      date: listValues(alternative.days, 'affirmed', defaultDayStance).at(-1),
      time: listValues(alternative.times, 'affirmed').at(-1),
    })),
  };
}

/** After a price or a question about something else, a bare number is not a time. */
function changesTopic({ text, isQuestion }: Utterance): boolean {
  return MONEY_PATTERN.test(text) || (isQuestion && !/\b(?:time|when|morning|afternoon)\b/.test(text));
}

/** Each day and time that was proposed, and neither refused, replaced nor cancelled. */
export function findAppointments(
  utterances: readonly Utterance[],
  recording: { recordedAt: number; timeZone: string },
): SpokenAppointment[] {
  const dateSlot = createFollowUpSlot(recording);
  let proposals: Proposal[] = [];
  let lastOffers: Proposal[] = [];
  let lastDay: { date: CalendarDate; index: number; text: string } | undefined;
  utterances.forEach((utterance, index) => {
    const { text, quote, startMs } = utterance;
    const isRecent = (other: { index: number }) => index - other.index <= MAX_SENTENCE_DISTANCE;
    const { dates, rejectedDates, options } = readOptions(utterance, dateSlot, lastDay);
    const spokenDate = options.find(({ date }) => date)?.date;
    const spokenTime = options.find(({ time }) => time)?.time;
    const offers = lastOffers.filter(isRecent);
    proposals = proposals.filter(({ date }) => !rejectedDates.includes(date));
    const hasOtherDay = rejectedDates.length > 0 || dates.some((date) => date !== lastDay?.date);
    if (spokenDate) lastDay = { date: spokenDate, index, text };
    else if (hasOtherDay || (!spokenTime && changesTopic(utterance))) lastDay = undefined;

    // A day alone chooses among the offered alternatives.
    if (!spokenTime && offers.some(({ date }) => date === spokenDate)) {
      proposals = proposals.filter((other) => !offers.includes(other) || other.date === spokenDate);
      return;
    }
    const defaultTime =
      spokenTime ?? (spokenDate && REPLACEMENT_PATTERN.test(text) ? offers[0]?.time : undefined);
    const defaultDate =
      spokenDate ??
      offers.find(({ time }) => dates.length === 0 && offers.length > 1 && time === spokenTime)?.date ??
      (lastDay && isRecent(lastDay) ? lastDay.date : undefined);
    if (!defaultDate || !defaultTime) return;
    lastOffers = options
      .filter(({ date, time }) => date ?? time)
      .map(({ date = defaultDate, time = defaultTime }) => ({ date, time, quote, startMs, index }));
    lastDay = { text, ...lastDay, date: defaultDate, index };
    proposals = proposals.filter((other) =>
      ADDITION_PATTERN.test(text)
        ? !lastOffers.some(({ date, time }) => date === other.date && time === other.time)
        : other.date !== defaultDate && !isRecent(other),
    );
    if ((classifyReply(utterance.reply?.text) ?? 'accepted') === 'accepted') proposals.push(...lastOffers);
  });
  return proposals.map(({ date, time, quote, startMs }) => ({ date, time, quote, startMs }));
}
