import { foldText } from './folding';
import { memoizeByText } from './memoizeByText';

/** Applied in order to a folded word. `S`, `C` and `T` stand for sh, ch and th. */
const SPELLING_RULES: [RegExp, string][] = [
  [/[^\p{L}\p{N}]/gu, ''],
  [/sch|sh|sz|zh|[ts]i(?=on)/g, 'S'],
  [/ch(?=[lr])|ck|q(?!u)/g, 'k'],
  [/t?ch|cz/g, 'C'],
  [/th/g, 'T'],
  [/ph/g, 'f'],
  [/qu/g, 'kw'],
  [/^x/g, 'z'],
  [/x/g, 'ks'],
  [/c(?=[eiy])/g, 's'],
  [/c/g, 'k'],
  [/d[gj]/g, 'j'],
  [/^k(?=n)|^w(?=r)|(?<=[iu])gh|(?<=[bdgkrw])h|(?<=[aeiou])h(?![aeiouy])/g, ''],
  [/ee|ea|ie|ey$|y/g, 'i'],
  [/oo|ou|ew/g, 'u'],
  [/(?<=[ao])w(?![aeiou])|(?<=[aeiou][^aeiou]{1,2})e$/g, ''],
  [/(\D)\1+/g, '$1'],
];

const VOWELS = 'aeiou';
/** A recogniser confuses the sounds within a class. */
const SOUND_CLASSES = [VOWELS, 'pb', 'tdT', 'kg', 'fvT', 'bvw', 'szS', 'CjS', 'gj', 'mn', 'lr', 'uw', 'ij'];
/** Often inserted or dropped. */
const WEAK_SOUNDS = `${VOWELS}hwr`;
const WEAK_SOUND_WEIGHT = 0.5;
const VOWEL_SUBSTITUTION_COST = 0.3;
const CLASS_SUBSTITUTION_COST = 0.45;
const ASCII_SIZE = 128;

const SUBSTITUTION_COSTS = new Float32Array(ASCII_SIZE * ASCII_SIZE).fill(1);
for (const sounds of SOUND_CLASSES)
  for (const left of sounds)
    for (const right of sounds)
      SUBSTITUTION_COSTS[left.charCodeAt(0) * ASCII_SIZE + right.charCodeAt(0)] =
        sounds === VOWELS ? VOWEL_SUBSTITUTION_COST : CLASS_SUBSTITUTION_COST;

/** An approximate pronunciation. */
export interface Sounds {
  codes: number[];
  /** The cost of inserting or deleting each sound. */
  weights: number[];
  totalWeight: number;
}

const respellWord = memoizeByText((word) =>
  SPELLING_RULES.reduce((text, [pattern, sound]) => text.replace(pattern, sound), foldText(word)),
);

export function convertToSounds(words: readonly string[]): Sounds {
  const sounds = words
    .map(respellWord)
    .join('')
    .replace(/(\D)\1/g, '$1')
    .split('');
  const weights = sounds.map((sound) => (WEAK_SOUNDS.includes(sound) ? WEAK_SOUND_WEIGHT : 1));
  return {
    codes: sounds.map((sound) => sound.charCodeAt(0)),
    weights,
    totalWeight: weights.reduce<number>((sum, weight) => sum + weight, 0),
  };
}

function getSubstitutionCost(left: number, right: number): number {
  if (left === right) return 0;
  return left < ASCII_SIZE && right < ASCII_SIZE ? SUBSTITUTION_COSTS[left * ASCII_SIZE + right]! : 1;
}

/** One minus the weighted edit distance per sound; 0 when that is below `minSimilarity`. */
export function compareSounds(left: Sounds, right: Sounds, minSimilarity: number): number {
  const totalWeight = Math.max(left.totalWeight, right.totalWeight);
  const maxDistance = (1 - minSimilarity) * totalWeight;
  if (Math.abs(left.totalWeight - right.totalWeight) > maxDistance) return 0;
  const row = [0];
  for (const weight of right.weights) row.push(row[row.length - 1]! + weight);
  for (let leftIndex = 0; leftIndex < left.codes.length; leftIndex++) {
    const weight = left.weights[leftIndex]!;
    let diagonal = row[0]!;
    let rowMinimum = (row[0] = diagonal + weight);
    for (let index = 0; index < right.codes.length; index++) {
      const distance = Math.min(
        diagonal + getSubstitutionCost(left.codes[leftIndex]!, right.codes[index]!),
        row[index + 1]! + weight,
        row[index]! + right.weights[index]!,
      );
      diagonal = row[index + 1]!;
      row[index + 1] = distance;
      if (distance < rowMinimum) rowMinimum = distance;
    }
    if (rowMinimum > maxDistance) return 0;
  }
  const distance = row[row.length - 1]!;
  return distance > maxDistance ? 0 : 1 - distance / totalWeight;
}
