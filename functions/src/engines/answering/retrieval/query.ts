import { splitStems, splitWrittenRuns } from '@cuemark/domain';
import { SPEECH_VERB_PATTERN } from '../parsing/readQuestion';
import type { Subject } from '../parsing/subjects';
import { findValuePattern } from './answerTypes';
import { findVariants, PARAPHRASE_WEIGHT } from './paraphrases';
import { FRAMING_STEMS, OPTIONAL_STEMS } from './stems';

export interface QueryTerm {
  /** As typed. */
  word: string;
  stem: string;
  /** What one occurrence of the stem, a synonym or a related word counts as. */
  weightByVariant: ReadonlyMap<string, number>;
  phrasePattern: RegExp | null;
  weight: number;
  /** Whether a passage without this term is weaker evidence. */
  isRequired: boolean;
  isPredicate: boolean;
}

export interface Query {
  question: string;
  terms: QueryTerm[];
  subjects: readonly Subject[];
  /** Matches the kind of value that the question asks for. */
  valuePattern: RegExp | null;
  isAboutDecision: boolean;
  /** "What did Maria say?", unlike "What is Maria's job?", which anyone can answer. */
  isAboutSpeech: boolean;
  /** The stems of each part of a list such as "the venue and the catering". An answer can cover one part. */
  conjuncts: string[][];
}

const MAX_TERM_COUNT = 24;
const OPTIONAL_TERM_WEIGHT = 0.4;

/** A verb or adjective, which an answer often words differently: "orders were affected", "did we compensate". */
const PREDICATE_PATTERN =
  /(?<=\b(?:i|we|you|they|he|she|who|(?:have|need|want) to) )\w+|(?<=^how much .*)\bcost\b|\bdue\b|(?<!\b(?:the|an?|about|of|for|on|in|with|and|or|any|ha(?:s|ve))|['’]s) [a-z]{2,}(?:[^e\W]ed|ing|ous|able|ful)\b/g;

function createTerms(text: string, weight: number, isRequired: boolean): QueryTerm[] {
  const predicateStems = splitStems(text.toLowerCase().match(PREDICATE_PATTERN)?.join(' ') ?? '');
  return text.split(/\s+/).flatMap((word) =>
    splitStems(word)
      .filter((stem) => !FRAMING_STEMS.has(stem))
      .map((stem) => ({
        word: word.replace(/^\p{P}+|\p{P}+$/gu, ''),
        stem,
        ...findVariants(stem),
        weight: OPTIONAL_STEMS.has(stem) ? weight * OPTIONAL_TERM_WEIGHT : weight,
        isRequired: isRequired && !OPTIONAL_STEMS.has(stem),
        isPredicate: predicateStems.includes(stem),
      })),
  );
}

/** A term for each text of several words, such as "move in", which matches only those words in sequence. */
export function createPhraseTerms(texts: readonly string[]): QueryTerm[] {
  return texts.slice(0, MAX_TERM_COUNT).flatMap((text) => {
    const words = splitWrittenRuns(text);
    if (words.length < 2) return [];
    return {
      word: text,
      stem: text,
      weightByVariant: new Map(),
      phrasePattern: new RegExp(
        String.raw`(?<!\p{L})${words.join(String.raw`[\s\p{P}]{0,3}`)}(?!\p{L})`,
        'iu',
      ),
      weight: 1 / PARAPHRASE_WEIGHT,
      isRequired: true,
      isPredicate: false,
    };
  });
}

export function parseQuestion(question: string, subjects: readonly Subject[] = []): Query {
  const terms = [
    ...createTerms(question, 1, true),
    ...createTerms(/\bhow much\b/i.test(question) ? 'cost' : '', OPTIONAL_TERM_WEIGHT, false),
  ];
  return {
    question,
    terms: terms
      .filter((term, index) => terms.findIndex(({ stem }) => stem === term.stem) === index)
      .slice(0, MAX_TERM_COUNT),
    subjects,
    valuePattern: findValuePattern(question),
    isAboutSpeech: SPEECH_VERB_PATTERN.test(question),
    conjuncts: question.split(/,(?=.* (?:and|or) )| (?:and|or) /).map(splitStems),
    isAboutDecision: /\b(?:decid|decision|agree|cho(?:o?se)|conclu)/i.test(question),
  };
}
