import { foldText, splitStems, sumBy } from '@cuemark/domain';
import { loadDictionary } from '../common/englishDictionary';
import type { Knowledge } from './knowledge';
import { findSubjects } from './parsing/subjects';
import { parseQuestion } from './retrieval/query';
import { createStemCounter } from './retrieval/termVector';

/** Five letters or more. A capital after the first word marks a name, which is never corrected. */
const CORRECTABLE_WORD_PATTERN = /(?:^[A-Z]|(?<=^| )[a-z])[a-z]{4,19}(?=[?!.,]*(?: |$))/g;
const OMITTED_APOSTROPHE_PATTERN =
  /(?<=\b(?:what|who|when|where|how))(?=s\b)|(?<=\b(?:do|does|did|is|are|was|has|have)n)(?=t\b)/gi;
const LETTERS = [...'abcdefghijklmnopqrstuvwxyz'];

/** Every transposition, deletion, insertion and substitution of one letter after the first. */
function generateEdits(word: string): string[] {
  return [...word].flatMap((_, index) => {
    const [prefix, suffix] = [word.slice(0, index + 1), word.slice(index + 1)];
    return [
      suffix.slice(1, 2) + suffix.slice(0, 1) + suffix.slice(2),
      suffix.slice(1),
      ...LETTERS.flatMap((letter) => [letter + suffix, letter + suffix.slice(1)]),
    ].map((editedSuffix) => prefix + editedSuffix);
  });
}

function containsStem({ sources }: Knowledge, stem: string): boolean {
  const countStem = createStemCounter(stem);
  return sources.some(({ termVector }) => countStem(termVector) > 0);
}

function findUnknownWords(knowledge: Knowledge, question: string): string[] {
  const { sources, clients, products, assignees } = knowledge;
  const words = (question.match(CORRECTABLE_WORD_PATTERN) ?? [])
    .map((word) => word.toLowerCase())
    .filter((word) => !splitStems(word).every((stem) => containsStem(knowledge, stem)));
  if (words.length === 0) return [];
  const names = foldText(
    [
      ...findSubjects(knowledge, question).map(({ name }) => name),
      ...sources.map(({ heading }) => heading),
      ...[...clients, ...products, ...assignees].map(({ name }) => name),
    ].join('\n'),
  );
  return words.filter((word) => !names.includes(word));
}

/** Prefers a word that would find something in `knowledge`, then the more common one. */
function findCorrection(knowledge: Knowledge, dictionary: ReadonlyMap<string, number>, word: string) {
  const candidates = generateEdits(word).flatMap((edit) => {
    const level = dictionary.get(edit);
    if (level === undefined) return [];
    const variants = parseQuestion(edit).terms.flatMap(({ weightByVariant }) => [...weightByVariant]);
    const relevance = sumBy(variants, ([stem, weight]) => (containsStem(knowledge, stem) ? weight : 0));
    return { edit, level, relevance };
  });
  return candidates.sort((left, right) => right.relevance - left.relevance || left.level - right.level)[0]
    ?.edit;
}

/** Replaces each word that is neither English nor in `knowledge` with an English word one edit away. */
export function correctSpelling(knowledge: Knowledge, typedQuestion: string): string {
  const question = typedQuestion.replace(OMITTED_APOSTROPHE_PATTERN, "'");
  const unknownWords = findUnknownWords(knowledge, question);
  if (unknownWords.length === 0) return question;
  const dictionary = loadDictionary();
  return question.replace(CORRECTABLE_WORD_PATTERN, (typedWord) => {
    const word = typedWord.toLowerCase();
    const isMisspelled = unknownWords.includes(word) && !dictionary.has(word);
    return (isMisspelled && findCorrection(knowledge, dictionary, word)) || typedWord;
  });
}
