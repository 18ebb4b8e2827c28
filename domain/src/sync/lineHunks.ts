import { findHunks, type Hunk } from './hunks';

const MIN_SIMILARITY = 0.5;
/** Bounds the lines that are compared with one edited line. */
const MAX_LOOKAHEAD_COUNT = 20;
/** A word, or one character of a script without spaces. A ticked checkbox and a list number are neither. */
const WORD_PATTERN = /[\u3040-\u9fff]|(?!(?<=\[)x\]|^\d+\. )[\p{L}\p{N}]+/gimu;

type WordSet = ReadonlySet<string>;

const toWordSet = (text: string): WordSet => new Set(text.toLowerCase().match(WORD_PATTERN));

/** The Dice coefficient. */
function getSimilarity(left: WordSet, right: WordSet): number {
  if (left.size > right.size) return getSimilarity(right, left);
  let sharedCount = 0;
  for (const word of left) if (right.has(word)) sharedCount += 1;
  return sharedCount && (2 * sharedCount) / (left.size + right.size);
}

/** The candidate, from `startIndex` on, that is most like `words`. */
function findBestMatch(words: WordSet, candidates: WordSet[], startIndex: number) {
  const similarities = candidates
    .slice(startIndex, startIndex + MAX_LOOKAHEAD_COUNT)
    .map((candidate) => getSimilarity(words, candidate));
  const similarity = Math.max(...similarities);
  return { index: startIndex + similarities.indexOf(similarity), similarity };
}

/** Gives each edited line a hunk of its own, apart from the lines that were added or removed beside it. */
function separateEditedLines(base: string[], { start, end, tokens }: Hunk): Hunk[] {
  const [baseWords, changedWords] = [base.slice(start, end).map(toWordSet), tokens.map(toWordSet)];
  const hunks: Hunk[] = [];
  let tokenIndex = 0;
  const addHunk = (hunkEnd: number, tokenEnd: number) => {
    hunks.push({
      start: hunks.at(-1)?.end ?? start,
      end: hunkEnd,
      tokens: tokens.slice(tokenIndex, tokenEnd),
    });
    tokenIndex = tokenEnd;
  };
  baseWords.forEach((words, baseIndex) => {
    const { index: changedIndex, similarity } = findBestMatch(words, changedWords, tokenIndex);
    if (similarity < MIN_SIMILARITY) return;
    const precludesBetterMatch = changedWords
      .slice(tokenIndex, changedIndex + 1)
      .some((candidate) => findBestMatch(candidate, baseWords, baseIndex + 1).similarity > similarity);
    if (precludesBetterMatch) return;
    addHunk(start + baseIndex, changedIndex);
    addHunk(start + baseIndex + 1, changedIndex + 1);
  });
  addHunk(end, tokens.length);
  return hunks.filter((hunk) => hunk.end > hunk.start || hunk.tokens.length > 0);
}

/** Reunites the parts of a line that was split or joined, which are more similar together than apart. */
function joinLineParts(base: string[], hunks: Hunk[]): Hunk[] {
  const getHunkSimilarity = ({ start, end, tokens }: Hunk) =>
    getSimilarity(toWordSet(base.slice(start, end).join('\n')), toWordSet(tokens.join('\n')));
  const joinedHunks: Hunk[] = [];
  hunks.forEach((hunk, index) => {
    const previous = hunks[index - 1];
    if (previous && previous === joinedHunks.at(-1)) {
      const joined = { start: previous.start, end: hunk.end, tokens: previous.tokens.concat(hunk.tokens) };
      if (getHunkSimilarity(joined) > Math.max(getHunkSimilarity(previous), getHunkSimilarity(hunk))) {
        joinedHunks[joinedHunks.length - 1] = joined;
        return;
      }
    }
    joinedHunks.push(hunk);
  });
  return joinedHunks;
}

/** The changes from the lines `base` to the lines `changed`, in the smallest hunks that can merge on their own. */
export function findLineHunks(base: string[], changed: string[]): Hunk[] {
  return findHunks(base, changed)
    .flatMap((hunk) => joinLineParts(base, separateEditedLines(base, hunk)))
    .flatMap((hunk) =>
      hunk.tokens.length > 0
        ? hunk
        : base
            .slice(hunk.start, hunk.end)
            .map((_, index) => ({ start: hunk.start + index, end: hunk.start + index + 1, tokens: [] })),
    );
}
