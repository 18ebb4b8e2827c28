import { createWordSet, isFunctionWord, splitWords } from '@cuemark/domain';
import { FAULT, PRAISE } from '@cuemark/domain/src/suggestions/opinionWords';

const PLACEHOLDER = '[name]';
const CONTACT_PATTERN = /\S{1,64}@\S+\w|\+?\d(?:[ ()-]{0,2}\d){7,}/g;
const WORD_PATTERN = /(?<!['’\p{L}])(?:[OD]['’])?\p{L}{2,}(?!\p{L}|['’]t\b)|(?<=['’])\p{Lu}\p{L}+/gu;
/** What follows a person, also in a transcript without capitals: "tom loves", "tom and I both". */
const PERSON_SUFFIX_PATTERN =
  /^(?: and I (?:both|are|were)\b|(?:['’]s)?(?: (?:\w+ly|is|was|not|just|so|a bit|\w+n['’]t))* (?:(?:love|like|hate|adore|dislike)[sd]|thinks|thought|said|worried|concerned|keen|impressed)\b)/i;
const ADJECTIVE_PATTERN = new RegExp(`^(?:${PRAISE}|${FAULT})$`);
/** Words that often start an opinion, in the singular. */
const COMMON_WORDS = createWordSet(`
  absolutely actually area balcony bathroom bedroom bit boiler carpet ceiling children dad daughter decor
  definitely floor frankly garage garden honestly house husband kid kitchen layout light like liked location look
  lounge love loved mom mum neighbourhood obviously ok okay parking partner personally plus price pretty road roof
  room shame slightly smell son sorry stair storage street traffic tv unfortunately view way wife window yeah`);

const isCommonWord = (word: string) =>
  COMMON_WORDS.has(word) || COMMON_WORDS.has(word.replace(/s$/, '')) || ADJECTIVE_PATTERN.test(word);

/**
 * Replaces `names`, contact details, and any word that can be a person's name: a capitalised word stays only if it
 * is a common one or occurs in `publicText`.
 */
export function removeNames(quote: string, names: readonly string[], publicText: string): string {
  const nameWords = new Set(splitWords(names.join(' ')));
  const publicWords = new Set(splitWords(publicText));
  return quote
    .replace(CONTACT_PATTERN, '…')
    .replace(WORD_PATTERN, (spelling, index: number, text: string) => {
      const [word = ''] = splitWords(spelling);
      const isCapitalized = /^\p{Lu}/u.test(spelling);
      const isKnownName = /^(?:will|may)$/.test(word) || (nameWords.has(word) && !/^(?:the|and)$/.test(word));
      if (isKnownName) return isCapitalized || !isFunctionWord(word) ? PLACEHOLDER : spelling;
      if (publicWords.has(word) || isFunctionWord(word) || isCommonWord(word)) return spelling;
      return isCapitalized || PERSON_SUFFIX_PATTERN.test(text.slice(index + spelling.length))
        ? PLACEHOLDER
        : spelling;
    })
    .replace(/(?:\[name\][ -])+(?=\[name\])/g, '');
}
