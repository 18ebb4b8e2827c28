import type { AiItem, AiSection, Scenario } from '@cuemark/domain';
import { mergeSegmentIds, sortByTime, toItem } from '../findings';
import {
  KEY_POINTS_HEADING,
  MARKERS_HEADING,
  SECTION_HEADINGS,
  type SectionHeading,
} from '../summarySections';
import { startsWithPronoun } from '../text/clarity';
import {
  capitalizeFirst,
  formatList,
  removeEndPunctuation,
  shortenSentence,
  truncateText,
} from '../text/formatting';
import { countSharedStems, extractStems, getSimilarity } from '../text/words';
import type { ExtractedChapter } from './chapters';
import { CONCERN, DEFERRAL, MONEY, NEED, TIMING } from './cues';
import { isQuotable, isStatement, MIN_CLARITY, selectSentences, type RankedSentence } from './salience';

export const DEFINITION =
  /\b(?:(?:is|are) (?:called|known as|defined as)|refers? to|we call|stands for|(?:states|says) that|definition)\b|^(?!(?:this|that|it|there|here|which|what|I|we|you|they|he|she|today)\b)(?:[\w'-]+ ){1,4}(?:(?:is|are) (?:simply |just )?(?:an?|the(?! most)|when|what|how)|means|measures|describes|(?:happens|occurs) when)\b/i;
export const EXAMPLE =
  /\b(?:for (?:example|instance)|an? (?:\w+ )?example)\b|^(?:imagine|suppose|consider|think of)\b/i;

/** In order of precedence: a sentence appears under the first heading that it matches. */
const SECTION_CUES: [SectionHeading, RegExp[]][] = [
  ['For the exam', [/\b(?:exam|midterm|quiz|on the (?:test|final))\b/i]],
  ['Examples', [EXAMPLE]],
  ['Key concepts', [DEFINITION]],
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
const MAX_ITEM_LENGTH = 220;
const MAX_MARKER_LABEL_LENGTH = 100;

export function writeOverview(
  scenario: Scenario,
  subject: string | null,
  chapters: ExtractedChapter[],
): string {
  if (!subject) return '';
  const subjectStems = extractStems(subject);
  const longestChapters = [...chapters]
    .sort((left, right) => right.endMs - right.startMs - (left.endMs - left.startMs))
    .slice(0, MAX_OVERVIEW_TOPIC_COUNT);
  const topics = sortByTime(longestChapters).flatMap(
    ({ subjects }) =>
      subjects.find(
        (topic) => countSharedStems(extractStems(topic), subjectStems) < extractStems(topic).size,
      ) ?? [],
  );
  const opening = `${SCENARIO_NOUNS[scenario]} ${subject}.`;
  return chapters.length > 1 && topics.length > 0 ? `${opening} It covers ${formatList(topics)}.` : opening;
}

export function buildMarkerSection(sentences: RankedSentence[]): AiSection {
  const items = sentences
    .filter(({ markerTexts }) => markerTexts.length > 0)
    .map((sentence) => {
      const quote = shortenSentence(sentence.text, MAX_ITEM_LENGTH);
      const label = [...new Set(sentence.markerTexts.map(removeEndPunctuation))].filter(Boolean).join('; ');
      return {
        ...toItem(sentence),
        text: label ? `${truncateText(capitalizeFirst(label), MAX_MARKER_LABEL_LENGTH)}: “${quote}”` : quote,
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
    Math.max(count, chapters.length),
    (sentence) => sentence.salience * (chapterLeaders.has(sentence) ? 2 : 1),
  );
}

/** A sentence that starts with "It" or "That" cannot stand alone, but completes the one before it. */
function appendElaboration(sentences: RankedSentence[], sentence: RankedSentence): AiItem {
  const next = sentences[sentence.index + 1];
  if (next?.speaker !== sentence.speaker || !startsWithPronoun(next.text) || !isStatement(next))
    return toItem(sentence);
  const text = `${sentence.text} ${next.text}`;
  return text.length > MAX_ITEM_LENGTH
    ? toItem(sentence)
    : { text, startMs: sentence.startMs, segmentIds: mergeSegmentIds(sentence, next) };
}

/** `reportedSentences` are those that other parts of the summary already state. */
export function extractSections(
  sentences: RankedSentence[],
  scenario: Scenario,
  chapters: ExtractedChapter[],
  reportedSentences: RankedSentence[],
): AiSection[] {
  const headings: SectionHeading[] = SECTION_HEADINGS[scenario];
  let candidates = sentences.filter(
    (sentence) =>
      isQuotable(sentence) &&
      sentence.markerTexts.length === 0 &&
      !reportedSentences.some(({ stems }) => getSimilarity(stems, sentence.stems) > 0.7),
  );
  const itemCount = Math.min(15, 4 + Math.round(Math.sqrt(candidates.length) / 3));
  const selections = new Map<SectionHeading, RankedSentence[]>();
  for (const [heading, cues] of SECTION_CUES.filter(([name]) => headings.includes(name))) {
    const matches = candidates.filter(({ text }) => cues.some((cue) => cue.test(text)));
    const selection = selectSentences(
      matches,
      heading === headings[0] ? 2 * itemCount : Math.ceil(itemCount / 2),
    );
    selections.set(heading, selection);
    candidates = candidates.filter(({ text }) => !selection.some((selected) => selected.text === text));
  }
  selections.set(KEY_POINTS_HEADING, selectKeyPoints(candidates, chapters, itemCount));
  return headings.map((heading) => ({
    heading,
    items: (selections.get(heading) ?? []).map((sentence) => appendElaboration(sentences, sentence)),
  }));
}

export function extractOpenIssues(sentences: RankedSentence[]): AiItem[] {
  const candidates = sentences.filter(
    ({ text, clarity, phrases }) => DEFERRAL.test(text) && clarity >= MIN_CLARITY && phrases.length > 0,
  );
  return selectSentences(candidates, 5).map(toItem);
}
