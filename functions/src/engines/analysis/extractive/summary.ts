import { type AiSection, KEY_POINTS_HEADING, MINUTE_MS, type Scenario } from '@cuemark/domain';
import { MARKERS_HEADING, SECTION_HEADINGS, type SectionHeading } from '../summarySections';
import { capitalizeFirst, removeEndPunctuation, truncateAtWord } from '../text/formatting';
import { hasTag, isPastTense } from '../text/tokens';
import { computeStemSimilarity } from '../text/words';
import { CONCERN, DEFERRAL, MONEY, SPENDING_LIMIT, TIMING } from './cues';
import { hasDate, hasFigure, listNames } from './mentions';
import { createQuoter, quotePassage } from './passages';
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

const MIN_DICTATED_STEM_COUNT = 4;
const MIN_KEY_POINT_COUNT = 4;
const MAX_KEY_POINT_COUNT = 12;
const DURATION_PER_KEY_POINT_MS = 15 * MINUTE_MS;
const MAX_RECAP_ITEM_COUNT = 5;
const MAX_MARKER_LABEL_LENGTH = 100;

function buildMarkerSection(sentences: RankedSentence[]): AiSection {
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

/** The reply that follows a question about a named thing. In spontaneous speech that is seldom its answer. */
function isAnswer(sentence: RankedSentence, question: RankedSentence | undefined): boolean {
  if (!sentence.style.isFluent || !question?.isQuestion || question.speaker === sentence.speaker)
    return false;
  return question.salience > 0 && question.phrases.length > 0 && isInformative(sentence);
}

/** Quotes each passage once. `outcomes` (decisions and to-dos) are listed separately. */
export function quoteSummary(sentences: RankedSentence[], scenario: Scenario, outcomes: RankedSentence[]) {
  const quoteSentences = createQuoter(sentences);
  const deferrals = sentences.filter(({ text, phrases }) => DEFERRAL.test(text) && phrases.length > 0);
  const openIssues = quoteSentences(selectSentences(deferrals.filter(isReadable), MAX_RECAP_ITEM_COUNT));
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
      !outcomes.some(({ stems }) => computeStemSimilarity(stems, sentence.stems) > 0.7),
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
  const keyPoints = takePassages((sentence) => isKeyStatement(sentence) || isDictated(sentence), itemCount);
  itemsByHeading.set(KEY_POINTS_HEADING, keyPoints);
  const hasFact = (other: RankedSentence) => hasFigure(other) || (hasDate(other) && other.phrases.length > 0);
  const sections = [
    buildMarkerSection(sentences),
    ...[...itemsByHeading].map(([heading, items]) => ({ heading, items })),
    { heading: 'Figures and dates', items: takePassages(hasFact, 2 * itemCount) },
    { heading: 'Names', items: listNames(sentences) },
  ];
  const answers = sentences
    .filter((sentence) => isAnswer(sentence, sentences[sentence.index - 1]))
    .filter(({ index }) => !outcomes.some((outcome) => [index - 1, index].includes(outcome.index)));
  const topAnswers = selectSentences(answers, MAX_RECAP_ITEM_COUNT);
  return { openIssues, sections, answers: quoteSentences(topAnswers, { includesQuestion: true }) };
}
