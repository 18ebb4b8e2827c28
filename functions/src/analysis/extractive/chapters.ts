import { MINUTE_MS } from '@cuemark/domain';
import { toItem, type ChapterFinding } from '../findings';
import { formatList, formatTitle } from '../text/formatting';
import { findAnnouncedSubject } from './announcements';
import { DEFERRAL } from './cues';
import { extractBoundaryFeatures, predictProbability } from './features';
import { isQuotable, selectSentences, type RankedSentence } from './salience';
import { countStems, findSubjects, getSubjectKey } from './titles';
import weights from './weights.json';

export interface ExtractedChapter extends ChapterFinding {
  /** The phrases of the title, cased as inside a sentence. */
  subjects: string[];
}

const MIN_BOUNDARY_PROBABILITY = 0.2;
// Above any probability, so that a chapter starts at its announcement and not a sentence earlier.
const ANNOUNCEMENT_BONUS = 1;
const MIN_CHAPTER_SHARE = 0.04;
const MIN_CHAPTER_STATEMENT_COUNT = 2;
const MAX_MIN_CHAPTER_MS = 4 * MINUTE_MS;
const MAX_CHAPTER_MS = 20 * MINUTE_MS;
const KEY_POINT_COUNT = 3;

function splitPassages(sentences: RankedSentence[]): RankedSentence[][] {
  const getTimeMs = (index: number) => sentences[index]?.startMs ?? sentences.at(-1)?.endMs ?? 0;
  const durationMs = getTimeMs(sentences.length) - getTimeMs(0);
  const minDurationMs = Math.max(1, Math.min(MAX_MIN_CHAPTER_MS, durationMs * MIN_CHAPTER_SHARE));
  const minChapterCount = Math.min(3, Math.ceil(durationMs / (4 * MINUTE_MS)));
  let statementCount = 0;
  const statementCounts = [
    0,
    ...sentences.map((sentence) => (statementCount += Number(isQuotable(sentence)))),
  ];
  const isValidChapter = (startIndex: number, endIndex: number) =>
    getTimeMs(endIndex) - getTimeMs(startIndex) >= minDurationMs &&
    (statementCounts[endIndex] ?? 0) - (statementCounts[startIndex] ?? 0) >= MIN_CHAPTER_STATEMENT_COUNT;

  const candidates = sentences
    .map((sentence) => ({
      index: sentence.index,
      score:
        predictProbability(weights.boundary, extractBoundaryFeatures(sentences, sentence)) +
        (findAnnouncedSubject(sentence) && !DEFERRAL.test(sentence.text) ? ANNOUNCEMENT_BONUS : 0),
    }))
    .sort((left, right) => right.score - left.score);
  const boundaries = [0, sentences.length];
  for (const { index, score } of candidates) {
    const insertionIndex = boundaries.findIndex((boundary) => boundary > index);
    const [startIndex = 0, endIndex = 0] = boundaries.slice(insertionIndex - 1);
    const isRequired =
      boundaries.length <= minChapterCount || getTimeMs(endIndex) - getTimeMs(startIndex) > MAX_CHAPTER_MS;
    if (
      (isRequired || score >= MIN_BOUNDARY_PROBABILITY) &&
      isValidChapter(startIndex, index) &&
      isValidChapter(index, endIndex)
    ) {
      boundaries.splice(insertionIndex, 0, index);
    }
  }
  return boundaries.slice(1).map((endIndex, index) => sentences.slice(boundaries[index], endIndex));
}

/** `outcomeSentences` (decisions and to-dos) are listed separately, so they are not key points. */
export function extractChapters(
  sentences: RankedSentence[],
  outcomeSentences?: ReadonlySet<RankedSentence>,
): ExtractedChapter[] {
  const totalCounts = countStems(sentences);
  const excludedSubjects = new Set<string>();
  return splitPassages(sentences).flatMap((passage, index, passages) => {
    const quotableSentences = passage.filter(isQuotable);
    const candidates =
      quotableSentences.length > 0 ? quotableSentences : passage.filter(({ stems }) => stems.size > 0);
    const summary = selectSentences(candidates, 2)
      .map(({ text }) => text)
      .join(' ');
    const [first] = passage;
    if (!first || !summary) return [];
    const subjects = findSubjects(passage, {
      totalCounts,
      openingLength: index === 0 ? 6 : 3,
      excludedSubjects,
    });
    for (const subject of subjects) excludedSubjects.add(getSubjectKey(subject));
    return {
      ...toItem(first),
      text: formatTitle(formatList(subjects) || summary),
      endMs:
        passages[index + 1]?.[0]?.startMs ??
        passage.reduce((maximum, { endMs }) => Math.max(maximum, endMs), 0),
      summary,
      subjects,
      keyPoints: selectSentences(
        candidates.filter((sentence) => !outcomeSentences?.has(sentence)),
        KEY_POINT_COUNT,
      )
        .sort((left, right) => right.salience - left.salience)
        .map(toItem),
    };
  });
}
