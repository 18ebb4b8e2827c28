import { splitStems, sumBy } from '@cuemark/domain';
import type { Source } from '../knowledge';
import { computeInverseFrequency, saturateFrequency } from './bm25';
import type { Query } from './query';
import { createStemCounter } from './termVector';

/** Bounds the Firestore reads of one question. */
export const MAX_CANDIDATE_COUNT = 16;
const HEADING_FREQUENCY = 5;
/** Having every term outweighs repeating one. */
const PRESENCE_SCORE = 2;

/** The sources whose passages are worth reading, chosen from the term vectors alone. */
export function selectSources(sources: readonly Source[], { terms }: Query): Source[] {
  const entries = sources.map((source) => ({ source, headingStems: splitStems(source.heading), score: 0 }));
  const averageLength = sumBy(sources, ({ termVector }) => termVector.length) / sources.length || 1;

  function countInEntries(stem: string): number[] {
    const countStem = createStemCounter(stem);
    return entries.map(
      ({ source, headingStems }) =>
        countStem(source.termVector) + (headingStems.includes(stem) ? HEADING_FREQUENCY : 0),
    );
  }

  for (const { weightByVariant, weight } of terms) {
    const variantFrequencies = [...weightByVariant].map(([stem, variantWeight]) =>
      countInEntries(stem).map((count) => count * variantWeight),
    );
    const frequencies = entries.map((_, index) => sumBy(variantFrequencies, (values) => values[index] ?? 0));
    const inverseFrequency = computeInverseFrequency(frequencies.filter(Boolean).length, entries.length);
    entries.forEach((entry, index) => {
      const frequency = frequencies[index];
      const lengthFactor = 0.5 + (0.5 * entry.source.termVector.length) / averageLength;
      if (frequency)
        entry.score +=
          weight * inverseFrequency * (PRESENCE_SCORE + saturateFrequency(frequency, lengthFactor));
    });
  }

  // Term vectors hold no phrases, so the latest sources fill the remaining candidates.
  const hasPhrases = terms.some(({ phrasePattern, isRequired }) => phrasePattern && isRequired);
  return entries
    .filter(({ score }) => score > 0 || hasPhrases)
    .sort((left, right) => right.score - left.score || right.source.createdAt - left.source.createdAt)
    .slice(0, MAX_CANDIDATE_COUNT)
    .map(({ source }) => source);
}
