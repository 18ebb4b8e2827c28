import nlp from 'compromise/two';
import { stemmer } from 'stemmer';
import { isContentWord } from './words';

export interface Token {
  text: string;
  /** Lower case, with contractions expanded: "we'll" is the tokens `we` and `will`. */
  word: string;
  /** Part-of-speech tags as compromise names them. */
  tags: ReadonlySet<string>;
  /** Whitespace and punctuation after the token. */
  separator: string;
}

export interface NounPhrase {
  text: string;
  stems: string[];
  hasDeterminer: boolean;
}

const MAX_PHRASE_WORD_COUNT = 3;

export function tagTokens(text: string): Token[] {
  return nlp(text)
    .termList()
    .map((term) => ({
      text: term.text,
      word: 'implicit' in term && typeof term.implicit === 'string' ? term.implicit : term.normal,
      tags: term.tags ?? new Set(),
      separator: term.post,
    }));
}

export function hasTag(token: Token | undefined, ...tags: string[]): boolean {
  return tags.some((tag) => token?.tags.has(tag));
}

function isPhraseToken(token: Token): boolean {
  return (
    hasTag(token, 'Noun', 'Adjective') &&
    !hasTag(
      token,
      'Pronoun',
      'Date',
      'Duration',
      'Value',
      'Person',
      'Possessive',
      'Currency',
      'Unit',
      'Comparative',
    ) &&
    (token.text.length > 2 || /^\p{Lu}[\p{Lu}\d]$/u.test(token.text)) &&
    isContentWord(token.word)
  );
}

/** Runs of adjectives and nouns that end in a noun. Names of people, dates and amounts are excluded. */
export function extractNounPhrases(tokens: Token[]): NounPhrase[] {
  const phrases: NounPhrase[] = [];
  let run: Token[] = [];
  let precedingToken: Token | undefined;
  const formatToken = (token: Token) => {
    const hasSentenceCase =
      token === tokens[0] && !hasTag(token, 'ProperNoun') && !/.\p{Lu}/u.test(token.text);
    return (hasSentenceCase ? token.text.toLowerCase() : token.text) + (token.separator === '-' ? '-' : ' ');
  };
  const closeRun = () => {
    while (run.length > 0 && !hasTag(run.at(-1), 'Noun')) run.pop();
    const phraseTokens = run.slice(-MAX_PHRASE_WORD_COUNT);
    run = [];
    if (phraseTokens.length === 0) return;
    phrases.push({
      text: phraseTokens.map(formatToken).join('').slice(0, -1),
      stems: phraseTokens.map(({ word }) => stemmer(word)),
      hasDeterminer: hasTag(precedingToken, 'Determiner', 'Possessive'),
    });
  };
  for (const token of tokens) {
    const isIncluded = isPhraseToken(token) || token.separator === '-' || run.at(-1)?.separator === '-';
    if (isIncluded) run.push(token);
    if (!isIncluded || /[^\s-]/.test(token.separator)) closeRun();
    if (run.length === 0 && !hasTag(token, 'Adjective')) precedingToken = token;
  }
  closeRun();
  return phrases;
}
