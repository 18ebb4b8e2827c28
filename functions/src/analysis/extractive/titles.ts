import { countOccurrences, sumBy } from '@cuemark/domain';
import { isSmallTalk } from '../text/clarity';
import { formatList } from '../text/formatting';
import type { Sentence } from '../text/sentences';
import type { NounPhrase } from '../text/tokens';
import { extractStems } from '../text/words';
import { findAnnouncedSubject, isReasonForCall } from './announcements';
import { NEED } from './cues';

const SECOND_PHRASE_SCORE_RATIO = 0.6;
const PURPOSE_WEIGHT = 8;
const LONG_PASSAGE_SENTENCE_COUNT = 40;
/** Nouns of quantity and of a meeting's own procedure, which name no subject. */
const GENERIC_PHRASE =
  /\b(?:majority|minority|amount|bunch|rest|recap|overview|summary|comments?|suggestions?)$|^(?:lunch|break|number)$/i;
const OWN_TASK = /\bI(?:'ll| will|'m| am)(?: going to)? (?:look|review|go)/;

export function countStems(sentences: Sentence[]): Map<string, number> {
  return countOccurrences(sentences.flatMap(({ stems }) => [...stems]));
}

/** Noun phrases by frequency in `sentences`, weighted by how specific they are against `totalCounts`. */
function rankPhrases(
  sentences: Sentence[],
  totalCounts: Map<string, number>,
  purpose: NounPhrase | undefined,
) {
  const stemCounts = countStems(sentences);
  const phrases = sentences
    .filter(({ text }) => !isSmallTalk(text))
    .flatMap((sentence) => sentence.phrases)
    .filter(({ text, stems }) => new Set(stems).size === stems.length && !GENERIC_PHRASE.test(text));
  const phraseCounts = countOccurrences(phrases.map(({ stems }) => stems.join(' ')));
  const scoreStem = (stem: string) => {
    const count = stemCounts.get(stem) ?? 0;
    return Math.log(1 + count) * Math.sqrt(count / (totalCounts.get(stem) ?? 1));
  };
  return phrases
    .map(({ text, stems, hasDeterminer }) => {
      const meanStemScore = sumBy(stems, scoreStem) / stems.length;
      const weight = (stems.length > 1 ? 2 : 1) * (text === purpose?.text ? PURPOSE_WEIGHT : 1);
      const mentionCount = phraseCounts.get(stems.join(' ')) ?? 0;
      return {
        mentionCount,
        text: hasDeterminer && !/[^s]s$/.test(text) ? `the ${text}` : text,
        stems,
        score: Math.log(1 + mentionCount) * meanStemScore * weight,
      };
    })
    .sort((left, right) => right.score - left.score);
}

export function getSubjectKey(subject: string): string {
  return [...extractStems(subject)].join(' ');
}

interface SubjectOptions {
  /** Stem counts of the whole transcript. */
  totalCounts: Map<string, number>;
  /** Number of leading sentences in which an announcement names the whole passage. */
  openingLength: number;
  /** `getSubjectKey` of the subjects that earlier passages already have. */
  excludedSubjects?: ReadonlySet<string>;
}

/** One or two phrases that name a passage: what a speaker announced, or else its key noun phrases. */
export function findSubjects(
  sentences: Sentence[],
  { totalCounts, openingLength, excludedSubjects }: SubjectOptions,
): string[] {
  const isAvailable = (subject: string) => !excludedSubjects?.has(getSubjectKey(subject));
  const stemCounts = countStems(sentences);
  const minMentionCount = Math.ceil(sentences.length / LONG_PASSAGE_SENTENCE_COUNT);
  const announcedSubject = sentences
    .slice(0, openingLength)
    // From anyone but the opening speaker, "Today I'll look at X" is a status report.
    .filter(({ speaker, text }) => speaker === sentences[0]?.speaker || !OWN_TASK.test(text))
    .flatMap((sentence) => findAnnouncedSubject(sentence) ?? [])
    .findLast(
      (subject) =>
        isAvailable(subject) &&
        [...extractStems(subject)].some((stem) => (stemCounts.get(stem) ?? 0) >= minMentionCount),
    );
  if (announcedSubject) return [announcedSubject];

  // In a short exchange, the first request states the purpose: "I need a new cheque book".
  const request =
    sentences.length < LONG_PASSAGE_SENTENCE_COUNT
      ? sentences
          .filter(({ text, phrases }) => phrases.length > 0 && !isSmallTalk(text))
          .slice(0, 2)
          .find(
            (sentence) =>
              NEED.test(sentence.text) || (sentences[0]?.index === 0 && isReasonForCall(sentences, sentence)),
          )
      : undefined;
  const [first, ...others] = rankPhrases(sentences, totalCounts, request?.phrases[0]).filter(({ text }) =>
    isAvailable(text),
  );
  if (!first) return [];
  const second = others.find(
    ({ stems, mentionCount }) =>
      mentionCount >= Math.min(2, minMentionCount) &&
      stems.every((stem) => !first.stems.includes(stem)) &&
      (stems.length > 1 || stems.some((stem) => (stemCounts.get(stem) ?? 0) > minMentionCount + 1)),
  );
  return second && second.score >= first.score * SECOND_PHRASE_SCORE_RATIO
    ? [first.text, second.text]
    : [first.text];
}

export function findRecordingSubject(sentences: Sentence[]): string | null {
  // "Let's start with X" names the first topic, not the recording.
  const firstTopicIndex = sentences
    .slice(0, 6)
    .findIndex(
      (sentence) =>
        findAnnouncedSubject(sentence) &&
        /\b(?:first|(?:start|begin) with|next|mov\w+ on)\b/i.test(sentence.spokenText),
    );
  const openingLength = firstTopicIndex < 0 ? 6 : firstTopicIndex;
  return formatList(findSubjects(sentences, { totalCounts: countStems(sentences), openingLength })) || null;
}
