import { CUSTOM_FIELD_PREFIX, MAX_PREFERRED_AREA_COUNT } from '../clients';
import { deduplicateNames, type FieldSpec } from '../fields';
import {
  findAmounts,
  foldText,
  MONTH_SOURCE,
  normalizeSpeech,
  splitStems,
  splitWords,
  WEEKDAY_SOURCE,
} from '../language';
import type { Utterance } from './dialogue';
import { FACTS, SYNONYMS, TOPICS } from './templatePhrases';
import type { Mention, Slot } from './trackSlot';

type Phrase = Omit<Mention, 'startIndex' | 'endIndex'> & { source: string };

const PROPER_NAME = String.raw`\p{Lu}\p{Ll}{1,30}(?: \p{Lu}\p{Ll}{1,30}){0,2}`;
const NEW_AREA_SOURCE = String.raw`\b(?:to (?:live|be|buy|rent)|looking|somewhere|something|place|house|home|flat|apartment) (?:in|around) (${PROPER_NAME}(?:(?:,|,? or|,? and) ${PROPER_NAME})*)`;
const DATE_NAME_SOURCE = `^(?:${MONTH_SOURCE}|${WEEKDAY_SOURCE}|spring|summer|autumn|fall|winter|christmas|easter)$`;
const BARE_COUNT_SUFFIX_PATTERN = /^(?:[,.?!]|$| (?:is|would|will|at|or|and|but|if|now|then|\w+ly|please)\b)/;

const getSource = (sources: Record<string, string>, name: string) =>
  new Map(Object.entries(sources)).get(foldText(name)) ?? '(?!)';

/** Ignores spaces and a plural ending, as a recogniser writes "river side" and people say "houses". */
const getLetters = (name: string) => normalizeSpeech(name).replace(/[^\p{L}\d]|s$/gu, '');
const createNamePhrase = (value: string) => ({
  value,
  source: `${[...getLetters(value)].join('\\W{0,3}') || '(?!)'}s?`,
});

/** Of two phrases that start at one word, a fact is taken, or else the longer name. */
function createPhraseFinder(phrases: Phrase[]): Slot['findMentions'] {
  const getRank = ({ isFact, source }: Phrase) => source.length + (isFact ? 1e6 : 0);
  phrases.sort((left, right) => getRank(right) - getRank(left));
  const pattern = new RegExp(`\\b(?:${phrases.map(({ source }) => `(${source})|`).join('')}(?!))\\b`, 'g');
  return ({ text }) =>
    (text.search(pattern) < 0 ? [] : [...text.matchAll(pattern)]).flatMap((match) => {
      const phrase = phrases[match.slice(1).findIndex(Boolean)];
      return phrase ? { ...phrase, startIndex: match.index, endIndex: match.index + match[0].length } : [];
    });
}

/** "Three bedrooms" or "a three-bed" for the `noun` bedrooms, and a small number on its own. A range gives its minimum. */
function findCounts(text: string, noun: string): Mention[] {
  return findAmounts(/\d|\bone\b/.test(text) ? text : '').flatMap(({ startIndex, endIndex, ...amount }) => {
    const value = amount.lowerValue ?? amount.value;
    if (amount.currencyMarker || !/^\d{1,6}$/.test(value)) return [];
    const [words, word] = /^(?: double| good)? ([a-z]{3,}?)s?\b/.exec(text.slice(endIndex)) ?? [''];
    if (word && noun.startsWith(word)) return { value, startIndex, endIndex: endIndex + words.length };
    const isBare =
      BARE_COUNT_SUFFIX_PATTERN.test(text.slice(endIndex)) && !/(?:\bat |:)$/.test(text.slice(0, startIndex));
    return isBare && value.length === 1 ? { value, startIndex, endIndex, isAmbiguous: true } : [];
  });
}

/** Text and date fields have no slot: only a language model can tell their values. */
export function createFieldSlots({ key, label, type, options }: FieldSpec): Slot[] {
  const stems = splitStems(label).map((stem) => `${stem.replace(/i$/, '')}\\w*`);
  const source = stems.join('(?: \\w+){0,3} ') || '(?!)';
  const slot = {
    fieldKey: CUSTOM_FIELD_PREFIX + key,
    topicPattern: new RegExp(`\\b(?:${getSource(TOPICS, label)}|${source})\\b`),
  };
  const noun = splitWords(label).at(-1) ?? '';
  if (type === 'number') return [{ ...slot, findMentions: ({ text }) => findCounts(text, noun) }];
  const [yes, no] = ['yes', 'no'].map((word) => options.find((option) => foldText(option) === word));
  const optionPhrases = options.flatMap((value) => [
    { value, source: getSource(FACTS, value), isFact: true },
    { value, source: getSource(SYNONYMS, value) },
    createNamePhrase(value),
  ]);
  // "The loan was approved" answers a field named Loan approved.
  const phrases = yes && no ? [{ value: yes, oppositeValue: no, source, isFact: true }] : optionPhrases;
  return phrases.length > 0 ? [{ ...slot, findMentions: createPhraseFinder(phrases) }] : [];
}

/** Tracks `knownAreas`, and capitalised names after a phrase such as "to live in". */
export function createAreaSlot(utterances: readonly Utterance[], knownAreas: readonly string[]): Slot {
  const quotes = utterances.map(({ quote }) => quote).join('\n');
  const newAreas = [...quotes.matchAll(new RegExp(NEW_AREA_SOURCE, 'gu'))]
    .flatMap(([, names = '']) => names.split(/,? (?:or|and) |, /))
    .filter((name) => !new RegExp(DATE_NAME_SOURCE, 'i').test(name));
  const letters = utterances.map(({ text }) => text.replace(/[ -/]/g, '')).join('');
  const areas = deduplicateNames([...knownAreas, ...newAreas]).filter((name) =>
    letters.includes(getLetters(name)),
  );
  return {
    fieldKey: 'preferredAreas',
    topicPattern:
      /\b(?:where.*you|(?:any)?where\w*\W*$|area|neighbou?rhood|suburb|location|(?:part|side|end) of (?:town|the city)|anywhere)/,
    findMentions: createPhraseFinder(areas.slice(0, MAX_PREFERRED_AREA_COUNT).map(createNamePhrase)),
  };
}
