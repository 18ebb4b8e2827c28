import { FUNCTION_WORDS } from '../../analysis/text/lexicon';
import { FRAMING_STEMS, getSynonyms, OPTIONAL_STEMS, splitStems } from './stems';

export interface QueryTerm {
  /** As typed. */
  word: string;
  stem: string;
  synonyms: string[];
  weight: number;
  /** Whether a passage without this term is weaker evidence. */
  isRequired: boolean;
}

export interface Query {
  question: string;
  terms: QueryTerm[];
  /** Whose words or affairs the question is about. A source must have this name to answer it. */
  person: string | null;
  /** Matches the kind of value that the question asks for. */
  valuePattern: RegExp | null;
  isAboutDecision: boolean;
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

const DEFINITION_PATTERN =
  /^(?:what(?:['’]s| is| are| does)|define|explain) (?:an? |the )?([\w-]+(?: [\w-]+){0,2}?)(?: mean)?\W*$/i;
const NUMBER_PATTERN =
  /\d|\b(?:two|three|four|five|six|seven|eight|nine|ten|twelve|\w+teen|(?:twen|thir|for|fif|six|seven|eigh|nine)ty|hundred|thousand|million|half)\b/i;
const VALUE_PATTERNS: [question: RegExp, value: RegExp][] = [
  [
    /^when (?!\w+ing)|\b(?:what (?:time|day|date)|deadline|by when)\b/i,
    /\b(?:\w+day|tomorrow|tonight|week|month|noon|o'clock|january|february|march|april|(?:in|of|\d) may|june|july|august|\w+ember|october|\d+(?:st|nd|rd|th|:\d\d| ?[ap]m)|20\d\d)\b/i,
  ],
  [/^why\b/i, /\b(?:because|since|so that|reason|due to|cause)\b/i],
  [/\b(?:how (?:much|many|long|big|old|far)|price|cost|budget|number|age|code)\b/i, NUMBER_PATTERN],
];

function findValuePattern(question: string): RegExp | null {
  const valuePattern = VALUE_PATTERNS.find(([pattern]) => pattern.test(question))?.[1];
  const definedWord = DEFINITION_PATTERN.exec(question)?.[1];
  if (valuePattern || !definedWord) return valuePattern ?? null;
  return new RegExp(
    `${definedWord} (?:is (?:an?|the|when)|are|means|refers)\\b|(?:called|known as) (?:the |an? )?${definedWord}`,
    'i',
  );
}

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

function createTerms(text: string, weight: number, isRequired: boolean): QueryTerm[] {
  return text.split(/\s+/).flatMap((word) =>
    splitStems(word)
      .filter((stem) => !FRAMING_STEMS.has(stem))
      .map((stem) => ({
        word: word.replace(/^\p{P}+|\p{P}+$/gu, ''),
        stem,
        // A second pass relates derived words: "intentionality" stems to "intention", and that to "intent".
        synonyms: [...getSynonyms(stem), ...(stem.length >= MIN_DERIVED_STEM_LENGTH ? splitStems(stem) : [])],
        weight: OPTIONAL_STEMS.has(stem) ? weight * OPTIONAL_TERM_WEIGHT : weight,
        isRequired: isRequired && !OPTIONAL_STEMS.has(stem),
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
    isAboutDecision: /\b(?:decid|decision|agree|cho(?:o?se)|conclu)/i.test(question),
  };
}
