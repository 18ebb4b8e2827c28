import { type AiItem, type AiSection, KEY_POINTS_HEADING, MINUTE_MS, type Scenario } from '@cuemark/domain';
import { MARKERS_HEADING, SECTION_HEADINGS, type SectionHeading } from '../summarySections';
import { capitalizeFirst, formatList, removeEndPunctuation, truncateAtWord } from '../text/formatting';
import { hasTag, isPastTense } from '../text/tokens';
import { computeStemSimilarity } from '../text/words';
import type { ExtractedChapter } from './chapters';
import { CONCERN, DEFERRAL, DEFINITION, EXAMPLE, MONEY, NEED, SPENDING_LIMIT, TIMING } from './cues';
import { hasDate, hasFigure, listNames } from './mentions';
import { findQuestion, quotePassage, type Quoter } from './passages';
import {
  isInformative,
  isKeyStatement,
  isReadable,
  isRedundant,
  selectSentences,
  type RankedSentence,
} from './salience';

/** In order of precedence: a sentence appears under the first heading that it matches. */
const SECTION_CUES: [SectionHeading, RegExp[]][] = [
  ['For the exam', [/\b(?:exam|midterm|quiz|on the (?:test|final|paper))\b/i]],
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
  return [
    subject && `${SCENARIO_NOUNS[scenario]} ${subject}.`,
    topics.length > 0 && `It covers ${formatList(topics)}.`,
  ]
    .filter(Boolean)
    .join(' ');
}

export function buildMarkerSection(sentences: RankedSentence[]): AiSection {
  const items = sentences
    .filter(({ markerTexts }) => markerTexts.length > 0)
    .map((sentence) => {
      const { text: quote, ...passage } = quotePassage(sentences, sentence);
      const label = [...new Set(sentence.markerTexts.map(removeEndPunctuation))].filter(Boolean).join('; ');
      return {
        ...passage,
        text: label
          ? `${truncateAtWord(capitalizeFirst(label), MAX_MARKER_LABEL_LENGTH)}: “${quote}”`
          : quote,
      };
    });
  return { heading: MARKERS_HEADING, items };
}

/** A figure has the topic of the question that it answers: "And the budget?" "Four twenty at most." */
function answersMoneyQuestion(sentence: RankedSentence, sentences: RankedSentence[]): boolean {
  return MONEY.test(findQuestion(sentences, sentence)?.text ?? '') && hasFigure(sentence);
}

export function isAboutMoney(sentence: RankedSentence, sentences: RankedSentence[]): boolean {
  const { text, isQuestion } = sentence;
  return (
    !isQuestion &&
    (MONEY.test(text) || SPENDING_LIMIT.test(text) || answersMoneyQuestion(sentence, sentences))
  );
}

function findHeading(sentences: RankedSentence[], sentence: RankedSentence, headings: SectionHeading[]) {
  if (headings.includes('Budget and timing') && answersMoneyQuestion(sentence, sentences))
    return 'Budget and timing';
  const heading = SECTION_CUES.find(
    ([name, cues]) => headings.includes(name) && cues.some((cue) => cue.test(sentence.text)),
  )?.[0];
  // What something once cost, or when it happened, is not the client's budget or schedule.
  return heading === 'Budget and timing' && isPastTense(sentence.tokens) ? undefined : heading;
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
