import { CARDINAL_WORD_SOURCE, MONTH_SOURCE, ORDINAL_WORD_SOURCE, WEEKDAY_SOURCE } from '@cuemark/domain';

const VALUE_KINDS = [
  String.raw`[$€£]?\d+(?:[.,:]\d+)*(?:st|nd|rd|th|%)?|one(?! second)|(?!hundred|thousand|.illion)${CARDINAL_WORD_SOURCE}|${ORDINAL_WORD_SOURCE}`,
  'hundred',
  'thousand|million',
  `${WEEKDAY_SOURCE}|today|tomorrow|tonight`,
  MONTH_SOURCE,
];
const VALUE_KIND_PATTERNS = VALUE_KINDS.map((words) => new RegExp(String.raw`\b(?:${words})\b`, 'i'));
const VALUE_WORD = String.raw`(?:${VALUE_KINDS.join('|')})(?![\w'])`;
const VALUE = `(?:(?:the|next|this) )?${VALUE_WORD}(?:[ -](?:of |(?<=(?:hundred|thousand) )and )?${VALUE_WORD}){0,6}`;
const PREPOSITION = '(?:by|on|at|in|to|for|before|until) ';
const MARKER =
  '[,.] (?:(?:no|oh|actually),? )?(?:(?:sorry|I meant?|no,? wait|make that|or rather),? ){1,2}(?:no, )?';
const HAS_MARKER = new RegExp(MARKER, 'i');
// The new value must end its phrase: in "Sorry, Monday is a holiday" it starts another statement.
const PHRASE_END = String.raw`(?:[,.?!](?!\d)|$| (?:and|but|so|because) | ${PREPOSITION})`;
const CORRECTION = new RegExp(
  String.raw`(?<![\w'])(${PREPOSITION})?(${VALUE})((?: \w+){0,3})${MARKER}(${PREPOSITION})?(?=(${VALUE})\3${PHRASE_END})`,
  'gi',
);

/** Keeps only the corrected date or figure: "by Friday, sorry, Monday" becomes "by Monday". */
export function resolveSelfCorrections(text: string): string {
  if (!HAS_MARKER.test(text)) return text;
  return text.replace(CORRECTION, (match, ...groups: (string | undefined)[]) => {
    const [oldPreposition = '', oldValue = '', , newPreposition, newValue = ''] = groups;
    // "The fourth of July, sorry, the fifth" corrects only a part, and would lose its month.
    const isReplacement = VALUE_KIND_PATTERNS.every((kind) => kind.test(oldValue) === kind.test(newValue));
    return isReplacement ? (newPreposition?.toLowerCase() ?? oldPreposition) : match;
  });
}
