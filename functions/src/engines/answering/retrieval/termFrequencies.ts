import { splitStems, sumBy } from '@cuemark/domain';
import type { Passage } from '../knowledge';
import { PARAPHRASE_WEIGHT } from './paraphrases';
import type { Query, QueryTerm } from './query';

export interface PassageRow {
  passage: Passage;
  stems: string[];
}

/** A term in one source. Each array has an element for each passage. */
export interface SourceTerm extends QueryTerm {
  frequencies: number[];
  /** Including the adjacent sentences. */
  localFrequencies: number[];
  /** Including the surrounding minutes. */
  nearbyFrequencies: number[];
  isInHeading: boolean;
}

/** A term's influence on other passages halves with each run of this many stems; a stem is about a second of speech. */
const LOCAL_HALF_LIFE = 10;
const NEARBY_HALF_LIFE = 120;
/** One occurrence at most one half-life away. */
export const MIN_NEARBY_FREQUENCY = 0.5;
const INHERITED_FREQUENCY = 0.6;

export function countTerm(
  text: string,
  stems: readonly string[],
  { weightByVariant, phrasePattern }: QueryTerm,
): number {
  const frequency = sumBy(stems, (stem) => weightByVariant.get(stem) ?? 0);
  return frequency + (phrasePattern?.test(text) ? PARAPHRASE_WEIGHT : 0);
}

/** Each row's frequency plus that of the other rows, decayed by their distance. */
function smoothFrequencies(frequencies: readonly number[], decays: readonly number[]): number[] {
  const smoothedFrequencies = [...frequencies];
  for (const indexes of [[...frequencies.keys()], [...frequencies.keys()].reverse()]) {
    let carriedFrequency = 0;
    for (const index of indexes) {
      smoothedFrequencies[index] = (smoothedFrequencies[index] ?? 0) + carriedFrequency;
      carriedFrequency = (carriedFrequency + (frequencies[index] ?? 0)) * (decays[index] ?? 0);
    }
  }
  return smoothedFrequencies;
}

export function locateTerms(rows: readonly PassageRow[], heading: string, query: Query): SourceTerm[] {
  const computeDecays = (halfLife: number) => rows.map(({ stems }) => 0.5 ** (stems.length / halfLife));
  const localDecays = computeDecays(LOCAL_HALF_LIFE);
  const nearbyDecays = computeDecays(NEARBY_HALF_LIFE);
  const headingStems = splitStems(heading);
  return query.terms.map((term) => {
    const ownFrequencies = rows.map(({ passage, stems }) => countTerm(passage.text, stems, term));
    // The first decision after a term inherits it: "Let's go with the warehouse" concludes the talk about the venue.
    let carriedFrequency = 0;
    const frequencies = ownFrequencies.map((frequency, index) => {
      const isDecision = query.isAboutDecision && rows[index]?.passage.kind === 'decisions';
      const inheritsTerm = isDecision && carriedFrequency >= MIN_NEARBY_FREQUENCY;
      carriedFrequency = isDecision ? 0 : (carriedFrequency + frequency) * (nearbyDecays[index] ?? 0);
      return frequency || (inheritsTerm ? INHERITED_FREQUENCY : 0);
    });
    return {
      ...term,
      frequencies,
      localFrequencies: smoothFrequencies(frequencies, localDecays),
      nearbyFrequencies: smoothFrequencies(ownFrequencies, nearbyDecays),
      isInHeading: headingStems.includes(term.stem),
    };
  });
}
