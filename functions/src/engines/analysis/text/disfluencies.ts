import { CARDINAL_WORD_SOURCE } from '@cuemark/domain';
import { resolveSelfCorrections } from './selfCorrections';
import { isContentWord } from './words';

// Case-sensitive, so that "ER" and "UM" survive; "mm" after a number is a unit.
const FILLER =
  /(, )?(?<![\p{L}\d'-]|\d )(?:[HhMmUu][mh]{1,2}(?: ?- ?)?h(?:m+|uh)|[Uu][hm]+|[Ee]rm?|[Ee]h|[Aa]h|[Hh]m+|[Mm]h?m+|[Hh]uh)(?![\p{L}'-])(,)?/gu;
const NUMBER_WORD = new RegExp(String.raw`\d|\b(?:oh|one|${CARDINAL_WORD_SOURCE})\b`, 'i');
const REPETITION = /(?<![\p{L}'])((?:[\p{L}']+ ){0,3}[\p{L}']+)(?:,? \1(?![\p{L}]))+/giu;
// A clause abandoned and begun again with the same two words: "we could have we could make".
const REPAIR =
  /\b((?:I|we|you|it|they) [\w']+|(?:I|we|you|it|they|that|there)'\w+) (?:(?!(?:and|or|but|if|so|because|when|what|that|not|as|then|think|sure|know|say)\b)[\w']+ ){1,2}(?=\1\b)/gi;
const RESTART = /(?<![\p{L}\d'-])([A-Za-z]?[a-z])-? (?=(?:\S+ )?(\p{L}+))/gu;
const STANCE_ADVERB = String.raw`(?:basically|honestly|actually|obviously|literally)\b`;

const REPLACEMENTS: [RegExp, string][] = [
  [/(?<![\p{L}.-])i(?=[ ']|$)/gu, 'I'],
  [/(?<![\w-])(to)-(?=morrow|day|night)/gi, '$1'],
  [/\b(g)onna\b/gi, '$1oing to'],
  [/\b(w)anna\b/gi, '$1ant to'],
  [/\b(g)otta\b/gi, '$1ot to'],
  [/\b(d)unno\b/gi, "$1on't know"],
  [/\b(kind|sort)a\b/gi, '$1 of'],
  [/(?<!\w)'cause\b/gi, 'because'],
  [/(?<!\w)'em\b/gi, 'them'],
];
const DISCOURSE_MARKERS = [
  /,? ?(?<!\b(?:do|did|don't|if|as|let|that|what) )\byou know\b(?! (?:what|how|where|who|why|when|about)\b),?/gi,
  /,? ?(?<!\bwhat )\bI mean\b,?/gi,
  /, (?:like|well|say),|, like(?= by | before )/gi,
  /(?<=\b(?:have|has|get|got|need|want|use|with|of|for|in|on|an?|any|some)) like(?= )/gi,
  /(?<!left), (?:right|okay)(?=,)/gi,
  /(?<=\w),? (?:yeah|yep)\b,?(?= )/g,
  /(?<=\b(?:is|are|was|be|just|to|it|we|I|you|they|can|and|like)|'s|'re|'m) (?:kind|sort) of\b/gi,
  new RegExp(String.raw`(?:^|, )${STANCE_ADVERB},?| ${STANCE_ADVERB}`, 'gi'),
  /, (?:to be honest|please|of course|hey|so|yeah|okay|(?<!left, )right|also|then|like|but|and)(?=[.,]?$)/gi,
  /,? (?:or something|or whatever|and stuff|and things)(?: like that)?(?=[.,?]|$)/gi,
  // An abandoned subject or article directly before its replacement: "it's we have", "a the case".
  /\b(?:I|we|they|(?:it|that|there)'s|(?:I|we|you|they)'(?:m|re|ve|ll))(?: just)?,? (?=(?:I|we|they|it's|that's|there's)\b)/gi,
  /\b(?:an?|the),? (?=(?:an?|the|our|your|this) )/g,
];

const LEAD_IN =
  /^(?:[\s,.;:–—-]+|(?:okay|ok|hi|hello|yeah|yep|oh|alright|all right|anyway|finally|furthermore|moreover|[b-hj-z](?= (?:we|I|you|but|so) )|and|but|then|also|or|so(?! far| many| much| that\b(?!'))|well(?!-| done)|now(?! that\b(?!')))(?![\p{L}'-])|(?:yes|no|nah|nope|mm-mm|uh-uh|aha|right|great|good|sure|fine|perfect|like|look|plus|again|lastly|first|second|third|next|first of all|of course|honestly|by the way|fair enough|thanks|sorry),|my name is(?: \p{L}+){1,3},? and(?= )|(?:like|right|yes)(?= (?:I|we|you|if|it|so|okay)\b))+/iu;

function normalizeSpacing(text: string): string {
  return text
    .replace(/\s+/g, ' ')
    .replace(/ (?=[,.?!;](?!\d))/g, '')
    .replace(/,(?=[,.?!])/g, '')
    .trim();
}

function removeRepetitions(text: string): string {
  return text.replace(REPETITION, (match, phrase: string) => (NUMBER_WORD.test(phrase) ? match : phrase));
}

function removeRestarts(text: string): string {
  return text.replace(RESTART, (match, fragment: string, laterWord: string, offset: number) => {
    const prefix = fragment.toLowerCase();
    const isWord = prefix === 'a' || (prefix.length > 1 && !isContentWord(prefix));
    const nextWord = text.slice(offset + match.length);
    const isRestart = [nextWord, laterWord].some(
      (word) => /^\p{L}{2}/u.test(word) && word.toLowerCase().startsWith(prefix),
    );
    return isRestart && !isWord ? '' : match;
  });
}

/** Removes English fillers, stutters, self-corrections and captions such as "[music]" without changing what is stated. */
export function removeDisfluencies(rawText: string): string {
  let text = normalizeSpacing(
    rawText
      .replaceAll('’', "'")
      .replace(/\[(?!unclear)[\w ]+\]/g, ' ')
      .replace(FILLER, (_, commaBefore?: string, commaAfter?: string) =>
        commaBefore && !commaAfter ? ', ' : ' ',
      ),
  );
  text = removeRepetitions(removeRestarts(resolveSelfCorrections(text))).replace(REPAIR, '');
  for (const [pattern, replacement] of REPLACEMENTS) text = text.replace(pattern, replacement);
  for (const pattern of DISCOURSE_MARKERS) text = text.replace(pattern, '');
  return removeRepetitions(normalizeSpacing(text));
}

/** Removes discourse markers such as "Okay, so" from the start of `text`. */
export function removeLeadIn(text: string): string {
  return text.replace(LEAD_IN, '');
}
