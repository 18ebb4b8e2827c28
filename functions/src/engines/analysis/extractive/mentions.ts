import { type AiItem, findAmounts } from '@cuemark/domain';
import { loadDictionary } from '../../common/englishDictionary';
import { type Ranked, selectTopItems } from '../findings';
import type { Sentence } from '../text/sentences';
import { hasTag, type Token } from '../text/tokens';
import { isContentWord } from '../text/words';

const MAX_NAME_COUNT = 8;
// A smaller number is more often a determiner ("two things") than a figure.
const MIN_FIGURE = 4;
const CAPITALIZED_RUN = /(?<![\p{L}'-])\p{Lu}\p{Ll}+(?: \p{Lu}\p{Ll}+){0,3}(?![\p{L}-])/gu;

export function hasFigure({ text }: Sentence): boolean {
  return findAmounts(text).some(({ value, currencyMarker }) => currencyMarker || Number(value) >= MIN_FIGURE);
}

export function hasDate({ tokens }: Sentence): boolean {
  return tokens.some((token) => hasTag(token, 'WeekDay', 'Month'));
}

/** A recogniser also capitalises ordinary words after a pause, so a capital alone does not make a name. */
function findNames({ text, tokens }: Sentence): string[] {
  const isNamePart = (token: Token) =>
    isContentWord(token.word) && !hasTag(token, 'Date', 'Value', 'Currency');
  return [...text.matchAll(CAPITALIZED_RUN)].flatMap(({ 0: name, index }) => {
    const parts = tokens.filter(
      (token) => token.text && token.offset >= index && token.offset < index + name.length,
    );
    if (parts.length === 0 || !parts.every(isNamePart)) return [];
    const isKnownName = parts.some((token) => hasTag(token, 'Person', 'Place', 'Organization'));
    const isOrdinaryWord = loadDictionary().has(name.toLowerCase());
    return (index === 0 ? isKnownName && !isOrdinaryWord : isKnownName || !isOrdinaryWord) ? name : [];
  });
}

/** The people, places and organisations that were named most often, each at its first mention. */
export function listNames(sentences: Sentence[]): AiItem[] {
  const itemByName = new Map<string, Ranked<AiItem>>();
  for (const sentence of sentences) {
    const { startMs, segmentIds } = sentence;
    for (const text of findNames(sentence)) {
      const item = itemByName.get(text) ?? { text, startMs, segmentIds, importance: 0 };
      itemByName.set(text, { ...item, importance: item.importance + text.split(' ').length });
    }
  }
  return selectTopItems([...itemByName.values()], MAX_NAME_COUNT);
}
