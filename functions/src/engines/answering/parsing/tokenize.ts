import {
  type AmountMention,
  findAmounts,
  getFieldOptions,
  groupBy,
  isNameField,
  type QueryContext,
  type QueryField,
  type QueryTable,
} from '@cuemark/domain';
import { findNameMentions, splitQuestion } from '../records/names';
import { type Period, PERIOD_PATTERN } from './periods';
import type { Meaning, Vocabulary } from './vocabulary';

const MAX_PHRASE_WORD_COUNT = 5;

/** A phrase of the question that must be accounted for. An unknown word has only `text` and `prefix`. */
export interface Token extends Meaning {
  text: string;
  startIndex: number;
  /** The fillers and commas since the previous token. */
  prefix: string;
  amount?: AmountMention;
  period?: Period;
  namesByField?: Map<QueryField, string[]>;
  /** Set once the query expresses it by other means than `condition`. */
  isBound?: boolean;
}

type Candidate = Partial<Token> & { wordCount: number };

/** Splits `question` into its longest known phrases. `hints` are the fields that its fillers accompany. */
export function tokenizeQuestion(
  context: QueryContext,
  table: QueryTable,
  vocabulary: Vocabulary,
  question: string,
) {
  const { text, words } = splitQuestion(question);
  const periods = [...text.matchAll(PERIOD_PATTERN)].filter(([phrase]) => phrase.length > 'may'.length);
  const nameMentions = table.fields.filter(isNameField).flatMap((field) =>
    findNameMentions(words, getFieldOptions(context, table, field)).map((mention) => ({
      ...mention,
      field,
    })),
  );
  // Neither "cheaper than 12 Mill Lane" nor "which one" has an amount.
  const amounts = findAmounts(text).filter(
    ({ endIndex }) =>
      !nameMentions.some(({ wordIndex }) => words[wordIndex]?.endIndex === endIndex) &&
      !/(?:which|the|est|that|this) one$/.test(text.slice(0, endIndex)),
  );

  /** In order of precedence among those of one length. */
  function findCandidates(index: number): Candidate[] {
    const remainingWords = words.slice(index);
    const { startIndex } = remainingWords[0] ?? {};
    const countWords = (endIndex: number) =>
      remainingWords.filter((word) => word.endIndex <= endIndex).length;
    const phraseWords = remainingWords.slice(0, MAX_PHRASE_WORD_COUNT).map((word) => word.text);
    const startingMentions = nameMentions.filter(({ wordIndex }) => wordIndex === index);
    const phrases = phraseWords.flatMap((_, lastIndex) => {
      const meaning = vocabulary.findMeaning(phraseWords.slice(0, lastIndex + 1));
      return meaning ? [{ ...meaning, wordCount: lastIndex + 1 }] : [];
    });
    return [
      ...phrases.filter(({ role }) => role !== 'filler'),
      ...periods
        .filter((match) => match.index === startIndex)
        .map((match) => ({ period: match.groups, wordCount: countWords(match.index + match[0].length) })),
      ...amounts
        .filter((amount) => amount.startIndex === startIndex)
        .map((amount) => ({ amount, wordCount: countWords(amount.endIndex) })),
      ...[...groupBy(startingMentions, ({ wordCount }) => wordCount)].map(([wordCount, mentions]) => ({
        namesByField: new Map(mentions.map(({ field, names }) => [field, names])),
        wordCount,
      })),
      ...phrases,
      { wordCount: 1, role: phraseWords[0] === ',' ? 'filler' : undefined },
    ];
  }

  const tokens: Token[] = [];
  const hints: QueryField[] = [];
  let prefix = '';
  for (let index = 0; index < words.length;) {
    const { wordCount, ...candidate } = findCandidates(index).reduce((left, right) =>
      right.wordCount > left.wordCount ? right : left,
    );
    const startIndex = words[index]?.startIndex ?? 0;
    const phrase = text.slice(startIndex, words[index + wordCount - 1]?.endIndex);
    if (candidate.role === 'filler') {
      prefix += `${phrase} `;
      hints.push(...(candidate.fields ?? []));
    } else {
      tokens.push({ fields: [], namedFields: [], ...candidate, text: phrase, startIndex, prefix });
      prefix = '';
    }
    index += wordCount;
  }
  return { text, tokens, hints };
}
