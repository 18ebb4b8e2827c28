import { loadDictionary } from '../../common/englishDictionary';
import { isContentWord } from './words';

const TRUNCATED_WORD = /(?<=^| )(?:([a-z]{3,})-? (?=\1[a-z])|(?:th|wh|sh) )/g;
// Words said again after an interruption: "in a big in a shed", "invoice invoices".
const REPEATED_WORDS =
  /\b(\w+ \w+) (?:\w+ )?(?<!\b(?:and|or|of|to) )\1\b|\b(\w{3,}) \2\w|\b(\w{4,})\w+ \3\b|^(\w+) \4\b/i;

// A phrase repeated within one clause: "for the price we want for the price".
const REPEATED_PHRASE = /\b(\w+ \w+ \w+) (?:(?!(?:and|or|but|than) )\w+ ){1,3}\1\b/i;

// Function words that are never adjacent in a finished sentence: "the for", "should we" in a statement.
const ABANDONED_PHRASE =
  /\b(?:an?|the|our|your|my)(?:,| (?:I|we|they|it|so|and|but|because|if|is|for|of|with|that)(?![\w-]))|\b(?:to|of|is,|will|should|could|would|can|I|we),? (?:I|we|they|it's|that's)\b|\b(?:I|we|will|should|could|would) (?:an?|the)\b|[\w,] (?:oh|yeah)\b/i;

// What remains of a word that was broken off: "we f need".
const WORD_FRAGMENT = /(?:^| )(?:[b-hj-z]|[bcdfgpstw][hlrt])(?=[ ,])/;

export function hasAbandonedPhrase(text: string): boolean {
  // "Plan A is" has no article, and a question may open with "Should we".
  return ABANDONED_PHRASE.test(
    text.replace(/ A\b/g, ' B').replace(/\b(?:will|should|could|would)\b(?=.*\?$)/gi, 'do'),
  );
}

/** Whether spontaneous speech still holds a false start. In fluent speech, words are repeated on purpose. */
export function hasRestart(text: string): boolean {
  return (
    hasAbandonedPhrase(text) ||
    [REPEATED_WORDS, REPEATED_PHRASE, WORD_FRAGMENT].some((pattern) => pattern.test(text))
  );
}

function isUnknownWord(word: string): boolean {
  return isContentWord(word) && !loadDictionary().has(word);
}

/** A word that is in no dictionary and occurs once is more often a recognition error than jargon. */
export function hasNonWord(text: string, wordCounts: ReadonlyMap<string, number>): boolean {
  return (text.match(/(?<=^| )[a-z]+(?=[ ,.?]|$)/g) ?? []).some(
    (word) => wordCounts.get(word) === 1 && isUnknownWord(word),
  );
}

/** Removes a word that the speaker broke off and said again: "the irrig irrigation pump". */
export function removeTruncatedWords(text: string): string {
  return text.replace(TRUNCATED_WORD, (match, word?: string) => (word && !isUnknownWord(word) ? match : ''));
}
