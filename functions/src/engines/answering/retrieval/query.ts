import { FUNCTION_WORDS, splitStems } from '@cuemark/domain';
import { findValuePattern } from './answerTypes';
import { PARAPHRASE_WEIGHT, SYNONYM_WEIGHT } from './bm25';
import { getParaphrases } from './paraphrases';
import { FRAMING_STEMS, getSynonyms, OPTIONAL_STEMS } from './stems';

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
  /** Whose words or affairs the question is about. A source must have this name to answer it. */
  person: string | null;
  /** Matches the kind of value that the question asks for. */
  valuePattern: RegExp | null;
  isAboutDecision: boolean;
  /** "What did Maria say?", unlike "What is Maria's job?", which anyone can answer. */
  isAboutSpeech: boolean;
  /** The stems of each part of a list such as "the venue and the catering". An answer can cover one part. */
  conjuncts: string[][];
}

const MAX_TERM_COUNT = 24;
const MIN_DERIVED_STEM_LENGTH = 8;
const OPTIONAL_TERM_WEIGHT = 0.4;
const SETTING_TERM_WEIGHT = 0.5;

export const SPEECH_VERB_PATTERN =
  /\b(?:says?|said|thinks?|thought|feel|(?:mention|discuss|talk|suggest|explain|complain|ask)(?:s|ed|ing)?|(?:propos|promis|decid|agre|advis)(?:es?|ed|ing)|told|tell(?! me))\b/i;
const SUBJECT_PATTERN = new RegExp(
  `\\b(?:did|does|do|has|have|was|is) ((?:\\S+ ){1,3}?)(?:${SPEECH_VERB_PATTERN.source}|(?:want|need|like|prefer|worried|concerned)\\b)`,
  'i',
);
const NAME_PATTERN = /according to ((?:\p{Lu}\S* ?)+)|(?<= )((?:\p{Lu}[\p{L}-]* )*\p{Lu}[\p{L}-]*)['’]s\b/u;
const TITLE_PATTERN = /^(?:the (?=\p{Lu})|(?:[Mm]rs?|[Mm]s|[Dd]r)\.? )/u;
/** "… when discussing the venue" locates the answer without being its subject. */
const SETTING_PATTERN = /\b(?:when|while|during) (?:\w+ing|the discussion)\b[^,?]*/i;

/** A verb or adjective, which an answer often words differently: "orders were affected", "did we compensate". */
const PREDICATE_PATTERN =
  /(?<=\b(?:i|we|you|they|he|she|who|(?:have|need|want) to) )\w+|(?<=^how much .*)\bcost\b|\bdue\b|(?<!\b(?:the|an?|about|of|for|on|in|with|and|or|any|ha(?:s|ve))|['’]s) [a-z]{2,}(?:[^e\W]ed|ing|ous|able|ful)\b/g;

function findPerson(question: string): string | null {
  const nameMatch = NAME_PATTERN.exec(question);
  const candidates = [SUBJECT_PATTERN.exec(question)?.[1], nameMatch?.[1], nameMatch?.[2]];
  const names = candidates.map(
    (candidate) =>
      candidate
        ?.replace(TITLE_PATTERN, '')
        .replace(/['’]s\b.*|[?,.]/g, '')
        .trim() ?? '',
  );
  const isName = (name: string) =>
    !FUNCTION_WORDS.has(name.toLowerCase().replace(/ .*/, '')) &&
    splitStems(name).some((stem) => !OPTIONAL_STEMS.has(stem) && !FRAMING_STEMS.has(stem));
  return names.find(isName) ?? null;
}

function findVariants(stem: string): Pick<QueryTerm, 'weightByVariant' | 'phrasePattern'> {
  const { relatedStems, phrasePattern } = getParaphrases(stem);
  // A second pass relates derived words: "intentionality" stems to "intention", and that to "intent".
  const synonyms = [
    ...getSynonyms(stem),
    ...(stem.length >= MIN_DERIVED_STEM_LENGTH ? splitStems(stem) : []),
  ];
  const weightByVariant = new Map([
    ...relatedStems.map((variant) => [variant, PARAPHRASE_WEIGHT] as const),
    ...synonyms.map((variant) => [variant, SYNONYM_WEIGHT] as const),
    [stem, 1],
  ]);
  return { weightByVariant, phrasePattern };
}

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

export function parseQuestion(question: string): Query {
  const terms = [
    ...createTerms(question.replace(SETTING_PATTERN, ''), 1, true),
    ...createTerms(SETTING_PATTERN.exec(question)?.[0] ?? '', SETTING_TERM_WEIGHT, false),
    ...createTerms(/\bhow much\b/i.test(question) ? 'cost' : '', OPTIONAL_TERM_WEIGHT, false),
  ];
  return {
    question,
    terms: terms
      .filter((term, index) => terms.findIndex(({ stem }) => stem === term.stem) === index)
      .slice(0, MAX_TERM_COUNT),
    person: findPerson(question),
    valuePattern: findValuePattern(question),
    isAboutSpeech: SPEECH_VERB_PATTERN.test(question),
    conjuncts: question.split(/,(?=.* (?:and|or) )| (?:and|or) /).map(splitStems),
    isAboutDecision: /\b(?:decid|decision|agree|cho(?:o?se)|conclu)/i.test(question),
  };
}
