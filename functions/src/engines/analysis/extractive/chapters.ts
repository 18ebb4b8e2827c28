import { MINUTE_MS } from '@cuemark/domain';
import { toItem, type ChapterFinding } from '../findings';
import { formatTitle } from '../text/formatting';
import { extractStems } from '../text/words';
import { findAnnouncedSubject } from './announcements';
import { DEFERRAL } from './cues';
import { extractBoundaryFeatures, getTalkShare, predictProbability } from './features';
import { createQuoter } from './passages';
import { isKeyStatement, isQuotable, selectSentences, type RankedSentence } from './salience';
import { findOpeningSubject, listRecurringTerms } from './titles';
import weights from './weights.json';

interface ExtractedChapter extends ChapterFinding {
  /** Cased as inside a sentence; undefined when the speakers named none. */
  subject: string | undefined;
}

const MIN_BOUNDARY_PROBABILITY = 0.25;
// Above any probability, so that a chapter starts at its announcement and not a sentence earlier.
const ANNOUNCEMENT_BONUS = 1;
const DISCUSSION_ANNOUNCEMENT_BONUS = 0.1;
const MIN_LEADING_TALK_SHARE = 0.6;
const MIN_CHAPTER_SHARE = 0.025;
const MAX_MIN_CHAPTER_MS = 4 * MINUTE_MS;
const MAX_CHAPTER_MS = 20 * MINUTE_MS;
const KEY_POINT_COUNT = 6;

function scoreBoundary(sentences: RankedSentence[], sentence: RankedSentence): number {
  const probability = predictProbability(weights.boundary, extractBoundaryFeatures(sentences, sentence));
  if (!findAnnouncedSubject(sentence) || DEFERRAL.test(sentence.text)) return probability;
  // A lecturer's announcement starts a topic, whereas a free discussion often does not follow one.
  const isStructured =
    sentence.style.isFluent || getTalkShare(sentence.speaker, sentences) >= MIN_LEADING_TALK_SHARE;
  return probability + (isStructured ? ANNOUNCEMENT_BONUS : DISCUSSION_ANNOUNCEMENT_BONUS);
}

function splitPassages(sentences: RankedSentence[]): RankedSentence[][] {
  const getTimeMs = (index: number) => sentences[index]?.startMs ?? sentences.at(-1)?.endMs ?? 0;
  const durationMs = getTimeMs(sentences.length) - getTimeMs(0);
  const minDurationMs = Math.max(1, Math.min(MAX_MIN_CHAPTER_MS, durationMs * MIN_CHAPTER_SHARE));
  const minChapterCount = Math.min(3, Math.ceil(durationMs / (4 * MINUTE_MS)));
  // Few sentences of spontaneous speech are quotable.
  const minStatementCount = sentences[0]?.style.isFluent ? 2 : 1;
  const statementIndexes = sentences.filter(isQuotable).map(({ index }) => index);
  const isValidChapter = (startIndex: number, endIndex: number) =>
    getTimeMs(endIndex) - getTimeMs(startIndex) >= minDurationMs &&
    statementIndexes.filter((index) => index >= startIndex && index < endIndex).length >= minStatementCount;

  const candidates = sentences
    .map((sentence) => ({ index: sentence.index, score: scoreBoundary(sentences, sentence) }))
    .sort((left, right) => right.score - left.score);
  const boundaries = [0, sentences.length];
  for (const { index, score } of candidates) {
    const insertionIndex = boundaries.findIndex((boundary) => boundary > index);
    const [startIndex = 0, endIndex = 0] = boundaries.slice(insertionIndex - 1);
    const isRequired =
      boundaries.length <= minChapterCount || getTimeMs(endIndex) - getTimeMs(startIndex) > MAX_CHAPTER_MS;
    if (!isRequired && score < MIN_BOUNDARY_PROBABILITY) continue;
    if (isValidChapter(startIndex, index) && isValidChapter(index, endIndex))
      boundaries.splice(insertionIndex, 0, index);
  }
  return boundaries.slice(1).map((endIndex, index) => sentences.slice(boundaries[index], endIndex));
}

const getSubjectKey = (subject: string) => [...extractStems(subject)].join(' ');

/** `outcomeSentences` (decisions and to-dos) are listed separately, so they are not key points. */
export function extractChapters(
  sentences: RankedSentence[],
  recordingSubject?: string,
  outcomeSentences: ReadonlySet<RankedSentence> = new Set(),
): ExtractedChapter[] {
  const passages = splitPassages(sentences);
  // The subject of the whole recording distinguishes none of several chapters.
  const excludedSubjects = new Set(
    recordingSubject && passages.length > 3 ? [getSubjectKey(recordingSubject)] : [],
  );
  return passages.flatMap((passage, index) => {
    const [first] = passage;
    if (!first) return [];
    const subject = [findOpeningSubject(passage, index === 0 ? 6 : 3), ...listRecurringTerms(passage)].find(
      (candidate) => candidate && !excludedSubjects.has(getSubjectKey(candidate)),
    );
    if (subject) excludedSubjects.add(getSubjectKey(subject));
    const candidates = passage.filter(isKeyStatement);
    const summaryPassages = createQuoter(sentences)(selectSentences(candidates, 2));
    const keySentences = selectSentences(
      candidates.filter((sentence) => !outcomeSentences.has(sentence)),
      KEY_POINT_COUNT,
    ).sort((left, right) => right.salience - left.salience);
    return {
      ...toItem(first),
      text: subject ? formatTitle(subject) : `Part ${index + 1}`,
      endMs: passages[index + 1]?.[0]?.startMs ?? Math.max(...passage.map(({ endMs }) => endMs)),
      summary: summaryPassages.map(({ text }) => text).join(' '),
      subject,
      keyPoints: createQuoter(sentences)(keySentences),
    };
  });
}
