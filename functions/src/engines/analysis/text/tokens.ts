import { getWordStem } from '@cuemark/domain';
import nlp from 'compromise/two';
import { isContentWord } from './words';

export interface Token {
  text: string;
  /** Lower case, with contractions expanded: "we'll" is the tokens `we` and `will`. */
  word: string;
  /** Part-of-speech tags as compromise names them. */
  tags: ReadonlySet<string>;
  /** Index of the token's first character in the tagged text. */
  offset: number;
  /** Whitespace and punctuation after the token. */
  separator: string;
}

export interface NounPhrase {
  text: string;
  stems: string[];
  hasDeterminer: boolean;
  /** Whether it denotes one person by their occupation: "the treasurer". */
  isRole: boolean;
}

const MAX_PHRASE_WORD_COUNT = 3;

export function tagTokens(text: string): Token[] {
  let nextOffset = 0;
  return nlp(text)
    .termList()
    .map((term) => {
      const word = 'implicit' in term && typeof term.implicit === 'string' ? term.implicit : term.normal;
      const offset = nextOffset;
      nextOffset += term.pre.length + term.text.length + term.post.length;
      return {
        text: term.text,
        word,
        tags: term.tags ?? new Set(),
        offset,
        separator: term.post,
      };
    });
}

export function getInfinitive(gerund: string): string {
  return nlp(gerund).tag('Gerund').compute('root').text('root');
}

export function hasTag(token: Token | undefined, ...tags: string[]): boolean {
  return tags.some((tag) => token?.tags.has(tag));
}

export function isPastTense(tokens: Token[]): boolean {
  const firstVerb = tokens.find((token) => hasTag(token, 'Verb'));
  return hasTag(firstVerb, 'PastTense') || /^(?:got|had|was|were)$/.test(firstVerb?.word ?? '');
}

export function isRoleNoun(token: Token | undefined): boolean {
  return (
    (hasTag(token, 'Actor') && !hasTag(token, 'Plural')) || /^(?:expert|specialist)$/.test(token?.word ?? '')
  );
}

function isPhraseToken(token: Token): boolean {
  return (
    hasTag(token, 'Noun', 'Adjective') &&
    !hasTag(token, 'Pronoun', 'Date', 'Value', 'Person', 'Possessive', 'Currency', 'Unit', 'Comparative') &&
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
    const noun = token.text.replace(/'(?:s|ll|d)$/, '');
    return (hasSentenceCase ? noun.toLowerCase() : noun) + (token.separator === '-' ? '-' : ' ');
  };
  const closeRun = () => {
    while (run.length > 0 && !hasTag(run.at(-1), 'Noun')) run.pop();
    const phraseTokens = run.slice(-MAX_PHRASE_WORD_COUNT);
    run = [];
    const isPhrasePart = (token: Token) =>
      isPhraseToken(token) || (token.separator === '-' && token !== phraseTokens.at(-1));
    if (phraseTokens.length === 0 || !phraseTokens.every(isPhrasePart)) return;
    phrases.push({
      text: phraseTokens.map(formatToken).join('').slice(0, -1),
      stems: phraseTokens.map(({ word }) => getWordStem(word)),
      hasDeterminer: hasTag(precedingToken, 'Determiner', 'Possessive'),
      isRole: isRoleNoun(phraseTokens.at(-1)),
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
