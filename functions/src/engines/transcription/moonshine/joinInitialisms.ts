import { getEnclosingRange } from '../audio/samples';
import type { Word } from '../recognizer';
import { splitWhere } from '../spans/splitWords';

/** Moonshine often writes "TV" as the words "T." and "V.", each of which would end a sentence. */
export function joinInitialisms(words: Word[]): Word[] {
  return splitWhere(
    words,
    (previous, next) => !/^\p{Lu}\.$/u.test(previous.text) || !/^\p{Lu}\.[,?!]?$/u.test(next.text),
  ).map((group, index, groups) => {
    if (group.length === 1) return group[0]!;
    // The utterance keeps its final full stop.
    const periodPattern = index === groups.length - 1 ? /\.(?!$)/g : /\./g;
    return {
      ...getEnclosingRange(group),
      text: group
        .map(({ text }) => text)
        .join('')
        .replace(periodPattern, ''),
    };
  });
}
