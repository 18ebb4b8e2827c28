import { extractKeywords, groupBy, MAX_NAME_LENGTH } from '@cuemark/domain';
import { type Finding, hasNegation, type Sentence, splitClauses } from './sentences';

const MAX_NEED_WORD_COUNT = 5;
const MAX_NEED_COUNT_PER_SENTENCE = 10;

const NEED_PATTERNS = [
  /\b(?:i|we|she|he|they|do you(?= need)|it(?!(?: \w+)? needs (?!to have))|son|daughter|wife|husband|partner|mother|father|kids|children|client|customer)\b(?:'\w+)?(?: [\w']+){0,2}? (?:needs?|wants?|requires?|(?<=(?:would|'d)(?: \w+)? )(?:like|love|prefer)|(?:looking|hoping|searching) for|(?:must|should|has to|have to) have|struggl(?:es?|ing) with|(?<=can't |cannot |couldn't )(?:live|do) without|(?<=(?:'m|'re|am|are) )after) (?:to (?:have|find|buy|rent|get|be(?= near| close)) |help (?:with|in) )?(.+)/,
  /^(?:(?:and|also|well|oh),? )*(.+?) (?:is|are|would be)(?:n't| not)? (?:\w+ )?(?:a must|essential|important|a priority|necessary|(?<=^an? .*would be (?:\w+ )?)(?:nice|great|ideal|lovely))\b/,
];
const NEED_QUESTION_PATTERN =
  /\b(?:live without|must haves?|matters most|most important|requirements|(?:what|how much \w+) (?:else )?(?:do you need|are you looking for))\b/;
/** An answer to such a question can be a bare list: "Parking, and a second bathroom." */
const BARE_LIST_PATTERN = /^(?!.*\b(?:i|we|it|is|are|no|not|nothing)\b)(.+)/;
/** Continues the previous sentence's list: "And a garden for the dog." */
const CONTINUATION_PATTERN =
  /^(?:oh,? )?(?:and|plus) (?!.*\b(?:i|we|it|is|are|was|no|not)\b)((?:an?|some|\d+) .+)/;
/** A speech error with its correction marker: the first part of "2 bedrooms, sorry, 3 bedrooms". */
const SELF_CORRECTION_PATTERN =
  /(?<=^|, | and )(?:(?! and )[^,])+, (?:(?:sorry|i mean|no,? wait|make that),? )+/g;
const NEED_END_PATTERN =
  /[.!?]|,? with (?=the |our |my )|,? (?:not|no|without|in|for|under|up to|by|before|if|when|while|that|which|where|minimum|as well|too|please|anymore|any more|after all)\b/;
const NEED_SEPARATOR_PATTERN = /,? (?:and|or|with|plus) |, | (?=near |close to )/;
const LEADING_FILLER_PATTERN =
  /^(?:(?:a|an|and|like|lots? of|kind of|the|some|any|also|maybe|especially|ideally|preferably|definitely|really|at least|something|somewhere|um|uh) )+/;
/** Actions, pronouns, amounts and conversational objects ("a minute") describe no product. */
const NON_NEED_PATTERN =
  /^(?:to|not|of|at|on|in|make|see|do|go|get|be|been|then|now)\b|\d{3}| 1$|\b(?:i|we|you|your|it|they|them|him|her|what|how|me|us|this|that|these|those|is|are|something|somewhere|anything|place|minute|moment|second$|time|look|think|idea|answer|information|details|break|coffee|tea|drink|opinion|keys|solicitor|lawyer|water|budget|mortgage|loan|call|viewing|signature|proof|copy|appointment|sorry|and|will|well|yes|yeah|yep|okay)\b/;

function extractNeeds(clause: string, patterns: RegExp[]): { needs: string[]; isNegated: boolean } {
  const match = patterns.map((pattern) => pattern.exec(clause)).find(Boolean);
  const [statement = '', object = ''] = match ?? [];
  // "To view it and make an offer" is a list of actions.
  const phrases = object.startsWith('to ')
    ? []
    : (object.replace(SELF_CORRECTION_PATTERN, '').split(NEED_END_PATTERN)[0] ?? '').split(
        NEED_SEPARATOR_PATTERN,
      );
  const needs = phrases
    .map((phrase) => phrase.replace(/[, ]+$/, '').replace(LEADING_FILLER_PATTERN, ''))
    .filter(
      (need) =>
        /\p{L}{3}/u.test(need) &&
        need.length <= MAX_NAME_LENGTH &&
        need.split(' ').length <= MAX_NEED_WORD_COUNT &&
        !NON_NEED_PATTERN.test(need),
    );
  return { needs, isNegated: hasNegation(statement.replace(object, '')) };
}

/** Whether every keyword of `phrase` occurs in `text`. */
export function containsKeywords(text: string, phrase: string): boolean {
  const keywords = extractKeywords(text);
  return [...extractKeywords(phrase).keys()].every((stem) => keywords.has(stem));
}

/** One finding per sentence that states needs. A need that is later withdrawn, or that names an area, is left out. */
export function findNeeds(sentences: readonly Sentence[], isAreaName: (text: string) => boolean): Finding[] {
  const sentenceByNeed = new Map<string, Sentence>();
  let lastNeedIndex = -Infinity;
  for (const [index, sentence] of sentences.entries()) {
    const patterns = [...NEED_PATTERNS];
    if (NEED_QUESTION_PATTERN.test(sentence.question)) patterns.push(BARE_LIST_PATTERN);
    if (index === lastNeedIndex + 1) patterns.push(CONTINUATION_PATTERN);
    for (const { needs, isNegated } of splitClauses(sentence.text).map((clause) =>
      extractNeeds(clause, patterns),
    )) {
      if (needs.length > 0 && !isNegated) lastNeedIndex = index;
      for (const need of needs) {
        if (isNegated || sentence.isDenied) sentenceByNeed.delete(need);
        else if (!sentenceByNeed.has(need) && !isAreaName(need)) sentenceByNeed.set(need, sentence);
      }
    }
  }
  return [...groupBy(sentenceByNeed, ([, sentence]) => sentence)].map(([sentence, entries]) => ({
    fieldKey: 'needs',
    value: entries.slice(0, MAX_NEED_COUNT_PER_SENTENCE).map(([need]) => need),
    sentence,
  }));
}
