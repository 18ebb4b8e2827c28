import { countOccurrences, foldText } from '@cuemark/domain';
import { loadDictionary } from '../../common/englishDictionary';

const NAME_PATTERN = /(?<![\p{L}\p{N}])\p{Lu}[\p{L}\p{M}]{3,29}(?![\p{L}\p{N}]|['’]t)/gu;

/** The capitalised words of `texts` that the English dictionary lacks, most frequent first. */
export function findNames(texts: readonly string[]): string[] {
  const counts = countOccurrences(texts.flatMap((text) => text.match(NAME_PATTERN) ?? []));
  return [...counts]
    .filter(([word]) => !loadDictionary().has(foldText(word)))
    .sort(([, leftCount], [, rightCount]) => rightCount - leftCount)
    .map(([word]) => word);
}
