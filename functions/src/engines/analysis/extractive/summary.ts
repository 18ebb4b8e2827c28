import { type AiItem, type AiSection, MINUTE_MS, type Scenario } from '@cuemark/domain';
import { mergeSegmentIds, sortByTime, toItem } from '../findings';
import {
  KEY_POINTS_HEADING,
  MARKERS_HEADING,
  SECTION_HEADINGS,
  type SectionHeading,
} from '../summarySections';
import { MIN_CLARITY, startsWithPronoun } from '../text/clarity';
import {
  capitalizeFirst,
  formatList,
  removeEndPunctuation,
  shortenSentence,
  truncateAtWord,
} from '../text/formatting';
import { hasAbandonedPhrase } from '../text/restarts';
import { countSharedStems, extractStems, computeStemSimilarity } from '../text/words';
import type { ExtractedChapter } from './chapters';
import { CONCERN, DEFERRAL, MONEY, NEED, SPENDING_LIMIT, TIMING } from './cues';
import { isKeyStatement, isRedundant, isStatement, selectSentences, type RankedSentence } from './salience';

export const DEFINITION =
  /\b(?:(?:is|are|was|were) (?:called|known as|defined as)|refers? to|we call|stands for|(?:states|says) that|definition)\b|^(?!(?:this|that|it|there|here|which|what|I|we|you|they|he|she|today)\b)(?:[\w'-]+ ){1,4}(?:(?:is|are) (?:simply |just )?(?:an?|any|the(?! most)|when|what|how)|(?:was|were) (?:an?|everyone|anyone|the)(?: [\w-]+){0,4} (?:that|who|which|whose)|means|meant|measures|describes|(?:happens|occurs) when)\b/i;
export const EXAMPLE =
  /\b(?:for (?:example|instance)|an? (?:\w+ )?example)\b|^(?:imagine|suppose|consider|think of|let's say)\b/i;

/** In order of precedence: a sentence appears under the first heading that it matches. */
const SECTION_CUES: [SectionHeading, RegExp[]][] = [
  ['For the exam', [/\b(?:exam|midterm|quiz|on the (?:test|final))\b/i]],
  ['Examples', [EXAMPLE]],
  ['Key concepts', [DEFINITION]],
  ['Budget and timing', [SPENDING_LIMIT]],
  ['Needs', [/\b(?:struggl\w+|help) with\b/i]],
  ['Concerns', [CONCERN]],
  ['Budget and timing', [MONEY, TIMING]],
  ['Needs', [NEED]],
];

const SCENARIO_NOUNS: Record<Scenario, string> = {
  meeting: 'A meeting about',
  lecture: 'A lecture on',
  visit: 'A client conversation about',
  memo: 'A memo about',
  imported: 'A recording about',
};
const MAX_OVERVIEW_TOPIC_COUNT = 5;
const MIN_DICTATED_STEM_COUNT = 4;
const MIN_KEY_POINT_COUNT = 4;
const MAX_KEY_POINT_COUNT = 12;
const DURATION_PER_KEY_POINT_MS = 15 * MINUTE_MS;
const MAX_ITEM_LENGTH = 220;
const MAX_MARKER_LABEL_LENGTH = 100;

/** What the longest chapters add to the recording's `subject`, the longest first. */
export function listTopics(subject: string, chapters: ExtractedChapter[]) {
  const subjectStems = extractStems(subject);
  return (chapters.length > 1 ? [...chapters] : [])
    .sort((left, right) => right.endMs - right.startMs - (left.endMs - left.startMs))
    .flatMap(({ subjects, startMs }) => {
      const text = subjects.find((topic) => countSharedStems(extractStems(topic), subjectStems) === 0);
      return text ? { text, startMs } : [];
    })
    .slice(0, MAX_OVERVIEW_TOPIC_COUNT);
}

export function writeOverview(scenario: Scenario, subject: string, chapters: ExtractedChapter[]): string {
  const topics = sortByTime(listTopics(subject, chapters)).map(({ text }) => text);
  const opening = `${SCENARIO_NOUNS[scenario]} ${subject}.`;
  return topics.length > 0 ? `${opening} It covers ${formatList(topics)}.` : opening;
}

export function buildMarkerSection(sentences: RankedSentence[]): AiSection {
  const items = sentences
    .filter(({ markerTexts }) => markerTexts.length > 0)
    .map((sentence) => {
      const quote = shortenSentence(sentence.text, MAX_ITEM_LENGTH);
      const label = [...new Set(sentence.markerTexts.map(removeEndPunctuation))].filter(Boolean).join('; ');
      return {
        ...toItem(sentence),
        text: label
          ? `${truncateAtWord(capitalizeFirst(label), MAX_MARKER_LABEL_LENGTH)}: “${quote}”`
          : quote,
      };
    });
  return { heading: MARKERS_HEADING, items };
}

/** Gives each chapter's best sentence precedence, so that the key points span the whole recording. */
function selectKeyPoints(
  candidates: RankedSentence[],
  chapters: ExtractedChapter[],
  count: number,
): RankedSentence[] {
  const chapterLeaders = new Set(
    chapters.flatMap((chapter) =>
      selectSentences(
        candidates.filter(({ startMs }) => startMs >= chapter.startMs && startMs < chapter.endMs),
        1,
      ),
    ),
  );
  return selectSentences(
    candidates,
    count,
    (sentence) => sentence.salience * (chapterLeaders.has(sentence) ? 2 : 1),
  );
}

/** A sentence that starts with "It" or "That" cannot stand alone, but completes the one before it. */
function appendElaboration(
  sentences: RankedSentence[],
  sentence: RankedSentence,
  listedSentences: ReadonlySet<RankedSentence>,
): AiItem {
  const next = sentences[sentence.index + 1];
  if (
    next?.speaker !== sentence.speaker ||
    !startsWithPronoun(next.text) ||
    !next.style.isFluent ||
    !isStatement(next) ||
    listedSentences.has(next)
  )
    return toItem(sentence);
  const text = `${sentence.text} ${next.text}`;
  return text.length > MAX_ITEM_LENGTH
    ? toItem(sentence)
    : { text, startMs: sentence.startMs, segmentIds: mergeSegmentIds(sentence, next) };
}

function isSummaryCandidate(sentence: RankedSentence, scenario: Scenario): boolean {
  if (isKeyStatement(sentence)) return true;
  const { text, stems, salience, clarity, isQuestion, style } = sentence;
  // A client often speaks for someone else, as a parent does for a pupil.
  if (scenario === 'visit') return isStatement(sentence) && /^(?:he|she|his|her)\b/i.test(text);
  // People dictate lists and notes without a verb.
  return (
    scenario === 'memo' &&
    salience > 0 &&
    !isQuestion &&
    stems.size >= MIN_DICTATED_STEM_COUNT &&
    style.isFluent &&
    clarity > 0 &&
    !hasAbandonedPhrase(text) &&
    !startsWithPronoun(text)
  );
}

/** `reportedSentences` are those that other parts of the summary already state. */
export function extractSections(
  sentences: RankedSentence[],
  scenario: Scenario,
  chapters: ExtractedChapter[],
  reportedSentences: RankedSentence[],
): AiSection[] {
  const headings: SectionHeading[] = SECTION_HEADINGS[scenario];
  const candidates = sentences.filter(
    (sentence) =>
      isSummaryCandidate(sentence, scenario) &&
      sentence.markerTexts.length === 0 &&
      !reportedSentences.some(({ stems }) => computeStemSimilarity(stems, sentence.stems) > 0.7),
  );
  const durationMs = sentences.at(-1)?.endMs ?? 0;
  const itemCount = Math.min(
    MAX_KEY_POINT_COUNT,
    MIN_KEY_POINT_COUNT + Math.round(durationMs / DURATION_PER_KEY_POINT_MS),
  );
  const sectionCues = SECTION_CUES.filter(([heading]) => headings.includes(heading));
  const findHeading = ({ text }: RankedSentence) =>
    sectionCues.find(([, cues]) => cues.some((cue) => cue.test(text)))?.[0];
  const selections = new Map(
    headings.map((heading, index) => [
      heading,
      selectSentences(
        candidates.filter((sentence) => findHeading(sentence) === heading),
        index === 0 ? 2 * itemCount : Math.floor(itemCount / (heading === 'Budget and timing' ? 1 : 2)),
      ),
    ]),
  );
  const cuedSentences = [...selections.values()].flat();
  const otherCandidates = candidates.filter((sentence) => !isRedundant(sentence, cuedSentences));
  selections.set(KEY_POINTS_HEADING, selectKeyPoints(otherCandidates, chapters, itemCount));
  const listedSentences = new Set([...reportedSentences, ...[...selections.values()].flat()]);
  return headings.map((heading) => ({
    heading,
    items: (selections.get(heading) ?? []).map((sentence) =>
      appendElaboration(sentences, sentence, listedSentences),
    ),
  }));
}

export function extractOpenIssues(sentences: RankedSentence[]): AiItem[] {
  const candidates = sentences.filter(
    ({ text, clarity, phrases }) => DEFERRAL.test(text) && clarity >= MIN_CLARITY && phrases.length > 0,
  );
  return selectSentences(candidates, 5).map(toItem);
}
