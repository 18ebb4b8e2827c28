// A person, property or meeting that a question names is a condition that every passage must meet.
import { foldText, groupBy, splitStems, splitWords } from '@cuemark/domain';
import type { Knowledge, Passage, Source } from '../knowledge';
import { parseRecordQuery } from '../parsing/parseRecordQuery';
import { findAddresses, findSubjects, MEETING_PATTERN, type Subject } from '../parsing/subjects';
import { runQuery } from '../records/runQuery';
import { createStemCounter } from './termVector';

/** A mention in passing makes its subject the topic of this many passages, its own included. */
const MENTION_PASSAGE_COUNT = 3;

/** "14 Mill Lane" is also "Mill Lane" and "Mill", but not "12 Mill Lane", "Mill Road" or "the mill". */
function createMentionTest({ name }: Subject): (text: string) => boolean {
  const [[, houseNumber, word, street = ''] = []] = findAddresses(name);
  const stems = splitStems(word ?? name);
  return (text) => {
    const textStems = splitStems(text);
    if (!stems.every((stem) => textStems.includes(stem))) return false;
    if (!word) return true;
    const addresses = findAddresses(text).filter((address) => foldText(address[2] ?? '') === foldText(word));
    if (addresses.length === 0)
      return !text.includes(word.toLowerCase()) || foldText(text).includes(foldText(`${word} ${street}`));
    return addresses.some(
      ([, otherNumber = houseNumber, , otherStreet = '']) =>
        foldText(otherStreet) === foldText(street) && (houseNumber ?? otherNumber) === otherNumber,
    );
  };
}

export function isNamedSpeaker(speaker: string, { name }: Subject): boolean {
  const [shorterWords = [], longerWords = []] = [splitWords(speaker), splitWords(name)].sort(
    (left, right) => left.length - right.length,
  );
  return shorterWords.length > 0 && shorterWords.every((word) => longerWords.includes(word));
}

/**
 * Blanks the sentences that are not about `subject`. A source is about the subject of its heading or its first
 * address, except where it digresses to another address. Any other mention covers what directly follows it.
 */
function restrictPassages(
  passages: readonly Passage[],
  heading: string,
  subject: Subject,
  isInFocus: boolean,
): Passage[] {
  const mentionsSubject = createMentionTest(subject);
  const isProduct = subject.kind === 'product';
  if (!isProduct && (isInFocus || passages.some(({ speaker = '' }) => isNamedSpeaker(speaker, subject))))
    return [...passages];
  let isMainSubject =
    mentionsSubject(heading) || (isProduct && findAddresses(heading).length === 0 ? null : false);
  let [isMentioned, mentionEndIndex] = [false, 0];
  return passages.map((passage, index) => {
    const sentences = passage.text.split('\n').filter((sentence) => {
      const isMention = mentionsSubject(sentence);
      if (isMention || (isProduct && findAddresses(sentence).length > 0)) {
        isMentioned = isMention;
        mentionEndIndex = index + (passage.kind === 'field' ? 1 : MENTION_PASSAGE_COUNT);
        isMainSubject ??= isMention;
      }
      return index < mentionEndIndex ? isMentioned : isMainSubject;
    });
    return { ...passage, text: sentences.join('\n') };
  });
}

/** Null when `phrase` names no note, as in "at the board meeting" for one that was only talked about. */
function selectMeetingSources(knowledge: Knowledge, phrase: string): Source[] | null {
  const context = { ...knowledge, todos: [] };
  const { query, unknownPhrases } = parseRecordQuery(context, 'note', phrase);
  if (unknownPhrases.length > 0) return null;
  const noteIds = new Set(runQuery(context, query).rows.map(({ id }) => id));
  return knowledge.sources.filter(({ noteId }) => noteId !== undefined && noteIds.has(noteId));
}

/** The sources that can answer `typedQuestion`, and the question without the meeting that selected them. */
export function restrictSources(knowledge: Knowledge, typedQuestion: string) {
  const isInFocus = knowledge.focus?.kind === 'note';
  const [phrase = '', meeting, details = ''] = (!isInFocus && MEETING_PATTERN.exec(typedQuestion)) || [];
  const meetingSources = meeting
    ? (selectMeetingSources(knowledge, meeting + details) ?? selectMeetingSources(knowledge, meeting))
    : null;
  const question = meetingSources ? typedQuestion.replace(phrase, () => details) : typedQuestion;
  const subjects = findSubjects(knowledge, question);
  if (meeting && !meetingSources) subjects.push({ kind: 'other', name: meeting });

  const conditions = subjects.map((subject) => ({
    ...subject,
    stems: splitStems(findAddresses(subject.name)[0]?.[2] ?? subject.name),
  }));
  // The people, or the properties, of a question are alternatives: "What did Tom and Maria say?".
  const groups = [...groupBy(conditions, ({ kind }) => kind).values()];
  const hasStem = ({ heading, termVector }: Source, stem: string) =>
    createStemCounter(stem)(termVector) > 0 || splitStems(heading).includes(stem);

  function restrictSource(source: Source): Source {
    async function readPassages(): Promise<Passage[]> {
      const passages = await source.readPassages();
      const variantsByGroup = groups.map((group) =>
        group.map((subject) => restrictPassages(passages, source.heading, subject, isInFocus)),
      );
      return passages.flatMap((passage, index) => {
        const isKept = (sentence: string) =>
          variantsByGroup.every((variants) => variants.some((kept) => kept[index]?.text.includes(sentence)));
        const text = passage.text.split('\n').filter(isKept).join('\n');
        return text ? { ...passage, text } : [];
      });
    }
    return { ...source, readPassages };
  }
  const sources = (meetingSources ?? knowledge.sources).filter((source) =>
    groups.every((group) => group.some(({ stems }) => stems.some((stem) => hasStem(source, stem)))),
  );
  return { question, subjects, sources, restrictSource };
}
