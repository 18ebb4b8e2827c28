import { type Note, toCalendarDate } from '@cuemark/domain';
import { resolveDueDate } from '@cuemark/domain/src/language/dueDate';
import { CORRECTION_PATTERN, type Finding, hasNegation, type Sentence, splitClauses } from './sentences';

const CONTACT_PATTERN =
  /\b(?:call|ring|phone|follow up|get back|check in|in touch|touch base|meet|see you|speak|talk again|catch up|come (?:back|by)|(?:next|second|another) (?:lesson|session|viewing|visit|meeting|appointment))\b(?! (?:to |with )?(?:the(?! day| week| \d)|my|our|his|her|their|him|them)\b)/;
/** Settles on another date after the first was declined: "Monday it is". */
const CONFIRMATION_PATTERN = /^(?:\S+ ){1,4}(?:it is|then|instead|is (?:fine|better)|works|suits)\b/;
/** On the day of the recording only a call is a follow-up, unlike "nice to meet you today". */
const CALL_PATTERN = /\b(?:call|ring|phone|follow up|get back|in touch)\b/;
const CONFIRMATION_LOOKBACK_COUNT = 3;
const PART_BOUNDARY_PATTERN = new RegExp(`,? (?=not )|\\? | and (?:then )?(?=${CONTACT_PATTERN.source})`);

function isAboutContact(sentence: Sentence | undefined): boolean {
  return (
    sentence !== undefined &&
    !sentence.isDenied &&
    CONTACT_PATTERN.test(`${sentence.question} ${sentence.text}`)
  );
}

/** The last agreed date of contact, relative to the day of the recording. */
export function findFollowUpDate(
  sentences: readonly Sentence[],
  { createdAt, timeZone }: Pick<Note, 'createdAt' | 'timeZone'>,
): Finding[] {
  for (const [index, sentence] of [...sentences.entries()].reverse()) {
    const isCorrection = CORRECTION_PATTERN.test(sentence.text) && isAboutContact(sentences[index - 1]);
    const isConfirmation =
      CONFIRMATION_PATTERN.test(sentence.text) &&
      sentences.slice(Math.max(0, index - CONFIRMATION_LOOKBACK_COUNT), index).some(isAboutContact);
    if (!isCorrection && !isConfirmation && !isAboutContact(sentence)) continue;
    // The quote keeps ordinals such as "twenty first" intact.
    const parts = splitClauses(sentence.quote.toLowerCase())
      .flatMap((clause) => clause.split(CORRECTION_PATTERN))
      .flatMap((part) => part.split(PART_BOUNDARY_PATTERN));
    for (const part of parts.reverse()) {
      const date = hasNegation(part) ? null : resolveDueDate(part, { recordedAt: createdAt, timeZone });
      if (
        date === toCalendarDate(createdAt, timeZone) &&
        !CALL_PATTERN.test(`${sentence.question} ${sentence.text}`)
      )
        continue;
      if (date) return [{ fieldKey: 'nextFollowUpAt', value: date, sentence }];
    }
  }
  return [];
}
