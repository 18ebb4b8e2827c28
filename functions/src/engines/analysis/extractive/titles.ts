import { countOccurrences, sumBy } from '@cuemark/domain';
import { isSmallTalk } from '../text/smallTalk';
import { formatList, formatTitle, MAX_TITLE_LENGTH, removeArticles } from '../text/formatting';
import { hasNonWord } from '../text/restarts';
import type { Sentence } from '../text/sentences';
import type { NounPhrase } from '../text/tokens';
import { countSharedStems, extractStems } from '../text/words';
import { findAnnouncedSubject, findMeetingName, isReasonForCall } from './announcements';
import { NEED } from './cues';
import { SHORT_TRANSCRIPT_SENTENCE_COUNT } from './salience';

const SECOND_PHRASE_SCORE_RATIO = 0.6;
const PURPOSE_WEIGHT = 8;
const COMPOUND_WEIGHT = 2.2;
// In spontaneous speech, a role more often names a participant than a subject.
const ROLE_WEIGHT = 0.2;
const PART_COUNT = 12;
const AGENDA_TOPIC_COUNT = 3;
const OPENING_SENTENCE_COUNT = 6;
const LONG_PASSAGE_SENTENCE_COUNT = 40;
/** Nouns of quantity and of a meeting's own procedure, which name no subject. */
const GENERIC_PHRASE =
  /\b(?:majority|minority|amount|bunch|rest|recap|overview|summary|comments?|suggestions?|details)$|^(?:lunch|break|number|information|options?|place|top|bottom|middle|words?|names?|participants?)$|^(?:particular|specific) /i;
const REQUESTED_ACTION =
  /^I(?:'d like| would like| need| want) to (\w+ (?:an?|the|my|our|your)(?: [\w-]+){1,2})\.$/;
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
  const mentions = sentences.flatMap(({ text, phrases, style, isProcedural }, index) =>
    isSmallTalk(text) || (!style.isFluent && isProcedural)
      ? []
      : phrases
          .filter(
            (phrase) =>
              new Set(phrase.stems).size === phrase.stems.length &&
              !GENERIC_PHRASE.test(phrase.text) &&
              !hasNonWord(phrase.text, style.wordCounts),
          )
          .map((phrase) => ({ ...phrase, partIndex: Math.floor((PART_COUNT * index) / sentences.length) })),
  );
  const mentionsByPhrase = new Map<string, typeof mentions>();
  for (const mention of mentions) {
    const key = mention.stems.join(' ');
    mentionsByPhrase.set(key, [...(mentionsByPhrase.get(key) ?? []), mention]);
  }
  const scoreStem = (stem: string) => {
    const count = stemCounts.get(stem) ?? 0;
    return Math.log(1 + count) * Math.sqrt(count / (totalCounts.get(stem) ?? 1));
  };
  return [...mentionsByPhrase]
    .map(([key, group]) => {
      const stems = key.split(' ');
      const [text = ''] =
        [...countOccurrences(group.map((mention) => mention.text))].sort(
          (left, right) => right[1] - left[1],
        )[0] ?? [];
      const hasDeterminer = 2 * group.filter((mention) => mention.hasDeterminer).length >= group.length;
      // In spontaneous speech, a compound that is said once is more often a speech error than a term.
      const isTerm = stems.length > 1 && (group.length > 1 || sentences[0]?.style.isFluent);
      // A subject recurs throughout the passage, whereas a digression is confined to one part of it.
      const partCount = new Set(group.map(({ partIndex }) => partIndex)).size;
      return {
        mentionCount: group.length,
        text: hasDeterminer && !/[^s]s$/.test(text) ? `the ${text}` : text,
        stems,
        score:
          Math.log(1 + partCount) *
          (sumBy(stems, scoreStem) / stems.length) *
          (isTerm ? COMPOUND_WEIGHT : 1) *
          (!sentences[0]?.style.isFluent && group.some(({ isRole }) => isRole) ? ROLE_WEIGHT : 1) *
          (key === purpose?.stems.join(' ') ? PURPOSE_WEIGHT : 1),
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
  const minAnnouncedCount = sentences[0]?.style.isFluent ? Math.min(2, minMentionCount) : minMentionCount;
  const announcedSubject = sentences
    .slice(0, openingLength)
    // From anyone but the opening speaker, "Today I'll look at X" is a status report.
    .filter(({ speaker, text }) => speaker === sentences[0]?.speaker || !OWN_TASK.test(text))
    .flatMap((sentence) => findAnnouncedSubject(sentence) ?? [])
    .findLast(
      (subject) =>
        isAvailable(subject) &&
        !GENERIC_PHRASE.test(subject) &&
        [...extractStems(subject)].some((stem) => (stemCounts.get(stem) ?? 0) >= minAnnouncedCount),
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
  const requestedAction =
    request &&
    sentences[0]?.index === 0 &&
    isReasonForCall(sentences, request) &&
    REQUESTED_ACTION.exec(request.text)?.[1];
  if (requestedAction) return [`a request to ${requestedAction.replace(/\b(?:my|our|your)\b/, 'the')}`];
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

/** The first announced topics, if there are several and some of them never mention `subjectStems`. */
function findAgenda(sentences: Sentence[], subjectStems: ReadonlySet<string>): string[] | null {
  const topics = sentences.flatMap((sentence) => {
    const text = findAnnouncedSubject(sentence);
    return text ? { text, startIndex: sentence.index } : [];
  });
  const hasCommonSubject = topics.every(({ startIndex }, index) =>
    sentences
      .slice(startIndex, topics[index + 1]?.startIndex)
      .some(({ stems }) => countSharedStems(subjectStems, stems) > 0),
  );
  const agenda = [...new Set(topics.map(({ text }) => text))];
  return agenda.length < AGENDA_TOPIC_COUNT || hasCommonSubject ? null : agenda.slice(0, AGENDA_TOPIC_COUNT);
}

/** Whether `findRecordingSubjects` returned separate topics rather than one common subject. */
export function isAgenda(subjects: string[]): boolean {
  return subjects.length === AGENDA_TOPIC_COUNT;
}

export function findRecordingSubjects(sentences: Sentence[]): string[] {
  const firstContentIndex = sentences.findIndex(
    ({ text, phrases }) => phrases.length > 0 && !isSmallTalk(text),
  );
  const maxOpeningLength = Math.max(OPENING_SENTENCE_COUNT, firstContentIndex + 1);
  // "Let's start with X" names the first topic, not the recording.
  const firstTopicIndex = sentences
    .slice(0, maxOpeningLength)
    .findIndex(
      (sentence) =>
        findAnnouncedSubject(sentence) &&
        /\b(?:first|(?:start|begin) with|next|mov\w+ on)\b/i.test(sentence.spokenText),
    );
  const openingLength = firstTopicIndex < 0 ? maxOpeningLength : firstTopicIndex;
  const subjects = findSubjects(sentences, { totalCounts: countStems(sentences), openingLength });
  if (!sentences[0]?.style.isFluent || sentences.slice(0, openingLength).some(findAnnouncedSubject))
    return subjects;
  return findAgenda(sentences, extractStems(subjects[0] ?? '')) ?? subjects;
}

export function findRecordingSubject(sentences: Sentence[]): string | null {
  return formatList(findRecordingSubjects(sentences)) || null;
}

/**
 * Every meeting of a long project has the same most frequent noun, so that alone is not a title. It is
 * qualified by the name that the meeting was given, or else by the subjects of its longest chapters.
 */
export function writeTitle(subjects: string[], sentences: Sentence[], topics: string[]): string {
  const title = formatTitle(formatList(subjects));
  if (sentences.length <= SHORT_TRANSCRIPT_SENTENCE_COUNT || isAgenda(subjects)) return title;
  const otherTopics = [...subjects.slice(1), ...topics];
  const [name] = sentences
    .slice(0, LONG_PASSAGE_SENTENCE_COUNT)
    .flatMap((sentence) => findMeetingName(sentence) ?? []);
  return (
    [name && `${name} meeting`, formatList(otherTopics.slice(0, 2)), otherTopics[0]]
      .flatMap((qualifier) =>
        qualifier ? `${formatTitle(subjects[0] ?? '')}: ${removeArticles(qualifier)}` : [],
      )
      .find(({ length }) => length <= MAX_TITLE_LENGTH) ?? title
  );
}
