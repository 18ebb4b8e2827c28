import type { Scenario } from '@cuemark/domain';
import type { AnalysisInput } from '../analyzer';
import { formatList, formatTitle, MAX_TITLE_LENGTH } from '../text/formatting';
import type { Sentence } from '../text/sentences';
import { isSmallTalk } from '../text/smallTalk';
import { countStems, extractStems } from '../text/words';
import { findAnnouncedSubject, findMeetingName } from './announcements';

const SCENARIO_PREFIXES: Record<Scenario, { title: string; overview: string }> = {
  meeting: { title: 'Meeting with', overview: 'A meeting about' },
  lecture: { title: 'Lesson with', overview: 'A lecture on' },
  visit: { title: 'Visit with', overview: 'A client conversation about' },
  memo: { title: 'Memo about', overview: 'A memo about' },
  imported: { title: 'Recording with', overview: 'A recording about' },
};
const MAX_OVERVIEW_TOPIC_COUNT = 5;
const MIN_TERM_MENTION_COUNT = 3;
const MIN_TERM_SHARE = 0.04;
const AGENDA_TOPIC_COUNT = 3;
const OPENING_SENTENCE_COUNT = 6;
const LONG_PASSAGE_SENTENCE_COUNT = 40;
const OWN_TASK = /\bI(?:'ll| will|'m| am)(?: going to)? (?:look|review|go)/;
const FIRST_TOPIC = /\b(?:first|(?:start|begin) with|next|mov\w+ on)\b/i;

/** The subject that one of the first `openingLength` sentences announces, if `sentences` go on to discuss it. */
export function findOpeningSubject(sentences: Sentence[], openingLength: number): string | undefined {
  const stemCounts = countStems(sentences);
  const lengthFactor = Math.ceil(sentences.length / LONG_PASSAGE_SENTENCE_COUNT);
  const minMentionCount = sentences[0]?.style.isFluent ? Math.min(2, lengthFactor) : lengthFactor;
  const isDiscussed = (stem: string) => (stemCounts.get(stem) ?? 0) >= minMentionCount;
  // From anyone but the opening speaker, "Today I'll look at X" is a status report.
  return sentences
    .slice(0, openingLength)
    .filter(({ speaker, text }) => speaker === sentences[0]?.speaker || !OWN_TASK.test(text))
    .flatMap((sentence) => findAnnouncedSubject(sentence) ?? [])
    .findLast((subject) => [...extractStems(subject)].some(isDiscussed));
}

/** Compound terms that recur, the most frequent first. A single noun or a single mention proves no subject. */
export function listRecurringTerms(sentences: Sentence[]): string[] {
  const statements = sentences.filter(({ phrases }) => phrases.length > 0);
  const minMentionCount = Math.max(MIN_TERM_MENTION_COUNT, MIN_TERM_SHARE * statements.length);
  const stemCounts = countStems(statements);
  const isRecurring = (stem: string) => (stemCounts.get(stem) ?? 0) >= minMentionCount;
  const terms = statements
    .flatMap(({ phrases }) => phrases)
    .filter(({ stems, isRole }) => new Set(stems).size > 1 && !isRole && stems.every(isRecurring));
  return [...new Map(terms.reverse().map((term) => [term.stems.join(' '), term])).values()]
    .map(({ text, hasDeterminer }) => {
      const singular = text.toLowerCase().replace(/s$/, '');
      return {
        text: hasDeterminer ? `the ${text}` : text,
        count: statements.filter((statement) => statement.text.toLowerCase().includes(singular)).length,
      };
    })
    .filter(({ count }) => count >= minMentionCount)
    .sort((left, right) => right.count - left.count)
    .map(({ text }) => text);
}

function findAnnouncedRecordingSubject(sentences: Sentence[]): string | undefined {
  const firstContentIndex = sentences.findIndex(
    ({ text, phrases }) => phrases.length > 0 && !isSmallTalk(text),
  );
  const opening = sentences.slice(0, Math.max(OPENING_SENTENCE_COUNT, firstContentIndex + 1));
  // "Let's start with X" names the first topic, not the recording.
  const firstTopicIndex = opening.findIndex(
    (sentence) => findAnnouncedSubject(sentence) && FIRST_TOPIC.test(sentence.spokenText),
  );
  return findOpeningSubject(sentences, firstTopicIndex < 0 ? opening.length : firstTopicIndex);
}

/** The meeting's spoken name, its first announced topics, or the only sentence of a memo. */
function findSpokenTitle(sentences: Sentence[]): string | undefined {
  const meetingName = sentences.slice(0, LONG_PASSAGE_SENTENCE_COUNT).map(findMeetingName).find(Boolean);
  if (meetingName) return `${meetingName} meeting`;
  const topics = [...new Set(sentences.flatMap((sentence) => findAnnouncedSubject(sentence) ?? []))];
  if (sentences[0]?.style.isFluent && topics.length >= AGENDA_TOPIC_COUNT)
    return formatList(topics.slice(0, AGENDA_TOPIC_COUNT));
  const text = sentences.length === 1 && sentences[0]?.text;
  return text && text.length <= MAX_TITLE_LENGTH ? text : undefined;
}

/** No title is composed of keywords: without evidence of a subject it is null, and the note keeps its own. */
export function describeRecording(sentences: Sentence[], { scenario, client }: AnalysisInput) {
  const announcedSubject = findAnnouncedRecordingSubject(sentences);
  const subject = announcedSubject ?? listRecurringTerms(sentences)[0];
  const clientTitle = client && `${SCENARIO_PREFIXES[scenario].title} ${client.name}`;
  const title = announcedSubject ?? clientTitle ?? findSpokenTitle(sentences) ?? subject;
  return { subject, title: title ? formatTitle(title) : null };
}

export function writeOverview(scenario: Scenario, chapterSubjects: string[], subject?: string): string {
  const topics = chapterSubjects.filter((topic) => topic !== subject).slice(0, MAX_OVERVIEW_TOPIC_COUNT);
  const opening = subject ? `${SCENARIO_PREFIXES[scenario].overview} ${subject}.` : '';
  return topics.length > 0 ? `${opening} It covers ${formatList(topics)}.`.trim() : opening;
}
