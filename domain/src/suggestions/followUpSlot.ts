import { toCalendarDate } from '../common';
import { MONTH_SOURCE, ORDINAL_WORD_SOURCE, WEEKDAY_NAMES, WEEKDAY_SOURCE } from '../language';
import { resolveDueDate } from '../language/dueDate';
import { createStanceReader } from './stance';
import type { Slot } from './trackSlot';

const ORDINAL = String.raw`(?:\d\d?(?:st|nd|rd|th)|(?:twenty |thirty )?${ORDINAL_WORD_SOURCE})`;
const DAY_OF_MONTH = String.raw`(?:the )?(?:${ORDINAL}|\d\d?) (?:of )?${MONTH_SOURCE}|${MONTH_SOURCE} (?:the )?(?:${ORDINAL}|\d\d?)|the ${ORDINAL}(?=[,.?!]|$| (?:at|then|is|it|works)\b)`;
const DATE_PATTERN = new RegExp(
  String.raw`\b(?:(?:${WEEKDAY_SOURCE},? )?(${DAY_OF_MONTH})|(?:(?:a|2) weeks? (?:on |from )?|the day after |next |this )?(?:${WEEKDAY_SOURCE}|today|tomorrow|tonight)|this (?:afternoon|evening)|in (?:a|one|\d+) (?:day|week|month|fortnight)s?|(?:the )?end of (?:the|this|next) (?:week|month))(?: morning| afternoon| evening)?\b`,
  'g',
);

const readContactStance = createStanceReader(
  {
    rejected: String.raw`(?:i|we) (?:am|are|will be) (?:away|busy|out|off|working|in \w+|on \w+)|not (?:do|make)`,
    affirmed: String.raw`(?<!(?:nice|good|lovely|great) to )(?:call|ring|phone|bell|get back|check in|in touch|touch base|meet|speak|talk|chat|catch up|get together|(?:come|pop|drop) (?:back|by|in|round|over))(?=,| $| (?:to |with )?(?:you|me|us|on|in|at|again|back|up|about|first|later|some\w*)\b)|see you|follow up|pencil|(?:book|arrange|do|try|next|another)(?: \w+){0,2} (?:lesson|session|viewing|visit|tour|appointment|meeting)`,
    unrelated: String.raw`send|email|post|deliver\w*|ready|mov(?:e|ing)|starts?|ends?|last|since|\w{3,}ed|spoke|met|was|were`,
  },
  {
    rejected: String.raw`is (?:my|the|our|tricky|difficult|bad)|(?:i|we) (?:can not|(?:am|are)(?! free| around))`,
  },
);

/** The next date of contact, relative to the day of the recording. */
export function createFollowUpSlot(recording: { recordedAt: number; timeZone: string }): Slot {
  const today = toCalendarDate(recording.recordedAt, recording.timeZone);
  const dateByPhrase = new Map<string, string | null>();
  function resolveDate(phrase: string): string | null {
    if (!dateByPhrase.has(phrase)) dateByPhrase.set(phrase, resolveDueDate(`on ${phrase}`, recording));
    const date = dateByPhrase.get(phrase) ?? null;
    // "Tuesday", said on a Tuesday, is a week away.
    return date === today && /^\w{3,}day/.test(phrase) ? resolveDate(`a week on ${phrase}`) : date;
  }
  return {
    fieldKey: 'nextFollowUpAt',
    isJoint: true,
    readStance: readContactStance,
    topicPattern: /\b(?:when|what day)\b.*\b(?:call|ring|meet|speak|talk|suits?|free|good for)\b/,
    findMentions: ({ text }, lastDate) =>
      [...text.matchAll(DATE_PATTERN)].flatMap(({ 0: phrase, 1: dayOfMonth, index }) => {
        const weekday = dayOfMonth ? undefined : /^\w{3,}day/.exec(phrase)?.[0];
        let value = resolveDate(dayOfMonth?.replace(/ the /, ' ') ?? phrase);
        if (weekday && /\b(?:next week|week after)\b/.test(text)) value = resolveDate(`${weekday} next week`);
        // After "Wednesday the eleventh", "Wednesday it is" means that one.
        else if (weekday && lastDate && WEEKDAY_NAMES[new Date(lastDate).getUTCDay()] === weekday)
          value = lastDate;
        const range = { startIndex: index, endIndex: index + phrase.length };
        const isAlternative = text.endsWith(' or ', index) || text.startsWith(' or ', range.endIndex);
        return value && !isAlternative ? { ...range, value, isAmbiguous: true } : [];
      }),
  };
}
