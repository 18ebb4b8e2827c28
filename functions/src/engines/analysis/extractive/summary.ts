import { type AiItem, type AiSection, KEY_POINTS_HEADING, MINUTE_MS, type Scenario } from '@cuemark/domain';
import { MARKERS_HEADING, SECTION_HEADINGS, type SectionHeading } from '../summarySections';
import { capitalizeFirst, formatList, removeEndPunctuation, truncateAtWord } from '../text/formatting';
import { hasTag, isPastTense } from '../text/tokens';
import { computeStemSimilarity } from '../text/words';
import type { ExtractedChapter } from './chapters';
import { CONCERN, DEFERRAL, MONEY, SPENDING_LIMIT, TIMING } from './cues';
import { hasDate, hasFigure, listNames } from './mentions';
import { quotePassage, type Quoter } from './passages';
import {
  isInformative,
  isKeyStatement,
  isReadable,
  isRedundant,
  selectSentences,
  type RankedSentence,
} from './salience';
import { answersMoneyQuestion, createCueTest, type SentenceTest, TOPIC_TESTS } from './topics';

/** In order of precedence: a sentence appears under the first heading that it matches. */
const SECTION_TESTS: [SectionHeading, SentenceTest][] = [
  ['For the exam', createCueTest(/\b(?:exam|midterm|quiz|on the (?:test|final|paper))\b/i)],
  ['Examples', TOPIC_TESTS.examples],
  ['Key concepts', TOPIC_TESTS.definitions],
  ['Budget and timing', answersMoneyQuestion],
  ['Budget and timing', createCueTest(SPENDING_LIMIT)],
  ['Needs', createCueTest(/\b(?:struggl\w+|help) with\b/i)],
  ['Concerns', createCueTest(CONCERN)],
  ['Budget and timing', createCueTest(MONEY, TIMING)],
  ['Needs', TOPIC_TESTS.needs],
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
const MAX_RECAP_ITEM_COUNT = 5;
const MAX_MARKER_LABEL_LENGTH = 100;

export function writeOverview(
  scenario: Scenario,
  subject: string | undefined,
  chapters: ExtractedChapter[],
): string {
  const topics = chapters
    .flatMap((chapter) => (chapter.subject && chapter.subject !== subject ? chapter.subject : []))
    .slice(0, MAX_OVERVIEW_TOPIC_COUNT);
  const opening = subject ? `${SCENARIO_NOUNS[scenario]} ${subject}.` : '';
  return topics.length > 0 ? `${opening} It covers ${formatList(topics)}.`.trim() : opening;
}

export function buildMarkerSection(sentences: RankedSentence[]): AiSection {
  const items = sentences
    .filter(({ markerTexts }) => markerTexts.length > 0)
    .map((sentence) => {
      const { text: quote, ...passage } = quotePassage(sentences, sentence);
      const label = [...new Set(sentence.markerTexts.map(removeEndPunctuation))].filter(Boolean).join('; ');
      const shortLabel = truncateAtWord(capitalizeFirst(label), MAX_MARKER_LABEL_LENGTH);
      return { ...passage, text: label ? `${shortLabel}: “${quote}”` : quote };
    });
  return { heading: MARKERS_HEADING, items };
}

function findHeading(sentences: RankedSentence[], sentence: RankedSentence, headings: SectionHeading[]) {
  const [heading, test] =
    SECTION_TESTS.find(([name, isMatch]) => headings.includes(name) && isMatch(sentence, sentences)) ?? [];
  // What something once cost, or when it happened, is not the client's budget or schedule.
  const isPast = test !== answersMoneyQuestion && isPastTense(sentence.tokens);
  return heading === 'Budget and timing' && isPast ? undefined : heading;
}

/** An answer without a noun or without a verb leaves its subject to the question. */
function isElliptical({ tokens, phrases }: RankedSentence): boolean {
  return tokens.length > 0 && (phrases.length === 0 || !tokens.some((token) => hasTag(token, 'Verb')));
}

/** `reportedSentences` are those that other parts of the summary already state. */
export function extractSections(
  sentences: RankedSentence[],
  scenario: Scenario,
  reportedSentences: RankedSentence[],
  quoteSentences: Quoter,
): AiSection[] {
  const headings: SectionHeading[] = SECTION_HEADINGS[scenario];
  const durationMs = sentences.at(-1)?.endMs ?? 0;
  const itemCount = Math.min(
    MAX_KEY_POINT_COUNT,
    MIN_KEY_POINT_COUNT + Math.round(durationMs / DURATION_PER_KEY_POINT_MS),
  );
  let candidates = sentences.filter(
    (sentence) =>
      isInformative(sentence) &&
      sentence.markerTexts.length === 0 &&
      !reportedSentences.some(({ stems }) => computeStemSimilarity(stems, sentence.stems) > 0.7),
  );
  function takePassages(isMatch: (sentence: RankedSentence) => boolean, count: number) {
    const selection = selectSentences(candidates.filter(isMatch), count);
    candidates = candidates.filter((sentence) => !isRedundant(sentence, selection));
    return selection.flatMap((sentence) =>
      quoteSentences([sentence], { includesQuestion: isElliptical(sentence) }),
    );
  }
  const itemsByHeading = new Map(
    headings.map((heading, index) => [
      heading,
      takePassages(
        (sentence) => findHeading(sentences, sentence, headings) === heading,
        index === 0 || heading === 'Budget and timing' ? 2 * itemCount : Math.floor(itemCount / 2),
      ),
    ]),
  );
  // People dictate lists and notes without a verb.
  const isDictated = ({ stems }: RankedSentence) =>
    scenario === 'memo' && stems.size >= MIN_DICTATED_STEM_COUNT;
  itemsByHeading.set(
    KEY_POINTS_HEADING,
    takePassages((sentence) => isKeyStatement(sentence) || isDictated(sentence), itemCount),
  );
  return [
    ...headings.map((heading) => ({ heading, items: itemsByHeading.get(heading) ?? [] })),
    {
      heading: 'Figures and dates',
      items: takePassages(
        (sentence) => hasFigure(sentence) || (hasDate(sentence) && sentence.phrases.length > 0),
        2 * itemCount,
      ),
    },
    { heading: 'Names', items: listNames(sentences) },
  ];
}

/** Questions about a named thing, each with the reply that follows it. In spontaneous speech that is seldom its answer. */
export function extractAnswers(
  sentences: RankedSentence[],
  reportedSentences: RankedSentence[],
  quoteSentences: Quoter,
): AiItem[] {
  const answers = sentences.filter((sentence) => {
    const question = sentences[sentence.index - 1];
    return (
      sentence.style.isFluent &&
      question?.isQuestion &&
      question.speaker !== sentence.speaker &&
      question.salience > 0 &&
      question.phrases.length > 0 &&
      isInformative(sentence) &&
      ![question, sentence].some((part) => reportedSentences.includes(part))
    );
  });
  return quoteSentences(selectSentences(answers, MAX_RECAP_ITEM_COUNT), { includesQuestion: true });
}

export function extractOpenIssues(sentences: RankedSentence[], quoteSentences: Quoter): AiItem[] {
  const candidates = sentences.filter(
    (sentence) => DEFERRAL.test(sentence.text) && isReadable(sentence) && sentence.phrases.length > 0,
  );
  return quoteSentences(selectSentences(candidates, MAX_RECAP_ITEM_COUNT));
}
