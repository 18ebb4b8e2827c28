import {
  isFunctionWord,
  MONTH_SOURCE,
  splitStems,
  splitWords,
  splitWrittenRuns,
  WEEKDAY_SOURCE,
} from '@cuemark/domain';
import { isContentWord } from '../../analysis/text/words';
import type { Knowledge } from '../knowledge';
import { findNameMentions, splitQuestion, STREET_SOURCE } from '../records/names';
import { PERIOD_PATTERN } from './periods';
import { SPEECH_VERB_PATTERN } from './readQuestion';

/** A person, a property or another proper noun, as the question spells it. */
export interface Subject {
  kind: 'person' | 'product' | 'other';
  name: string;
}

const PROPER_NOUN = String.raw`(?!Mrs?\b|Ms\b|Dr\b)\p{Lu}\p{Ll}[\p{L}-]*(?: \p{Lu}\p{Ll}[\p{L}-]*)*`;
const ADDRESS_PATTERN = new RegExp(
  String.raw`(?<![\p{L}\d,.])(?:(\d+) )?(\p{L}+) (${STREET_SOURCE})\b`,
  'giu',
);
const AGENT_PATTERN = new RegExp(
  String.raw`(?<=\b(?:did|does|do|has|have|was|is) (?:the |mrs?\.? |ms\.? |dr\.? )?)(?:(?!the |mrs?\b|ms\b|dr\b)[\p{L}\d-]+ ){1,3}?(?=${SPEECH_VERB_PATTERN.source}(?<!ed|said|told)|(?:want|need|prefer|worried|concerned)\b)`,
  'giu',
);
const POSSESSOR_PATTERN = new RegExp(
  String.raw`(?<=according to )${PROPER_NOUN}|(?<= )${PROPER_NOUN}(?=['’]s\b)`,
  'gu',
);
const PROPER_NOUN_PATTERN = new RegExp(String.raw`(?<=[^.?!] |\b(?:Mrs?|Ms|Dr)\. )${PROPER_NOUN}`, 'gu');
const NON_NAME_PATTERN = new RegExp(
  String.raw`^(?:${WEEKDAY_SOURCE}|${MONTH_SOURCE}|(?:team|group)\b.*|(?:client|customer|buyer|member|participant|speaker|lecturer|teacher|agent)s?)$`,
  'i',
);
/** "… in the team meeting" or "… at my last visit with Maya on Tuesday". */
export const MEETING_PATTERN = new RegExp(
  String.raw`\b(?:in|at|from|during) (?!the next|an? )((?:(?!(?:in|at|from|during|of|for) )\S+ ){1,4}?(?:meeting|call|visit|viewing|lecture|memo|note|recording)s?\b)((?: with (?:the |mrs? )?[\p{L}-]+)?(?: ${PERIOD_PATTERN.source})?)`,
  'iu',
);

/** Matches of `[phrase, number, name, street]`. In lower case, only an unmistakable one counts: not "a parking place". */
export function findAddresses(text: string): RegExpExecArray[] {
  return [...text.matchAll(ADDRESS_PATTERN)].filter(
    ({ 1: houseNumber, 2: name = '', 3: street = '', index }) => {
      const isIntroduced =
        Boolean(houseNumber) || /\b(?:on|at|in|for|about|is|did|does) $/.test(text.slice(0, index));
      return (
        !isFunctionWord(name.toLowerCase()) &&
        (/^\p{Lu}/u.test(street) || (isIntroduced && /road|street|lane|avenue|drive|court/.test(street)))
      );
    },
  );
}

/** What `question` names. Of two subjects with a word in common, the more certain one stays. */
export function findSubjects({ clients, products }: Knowledge, question: string): Subject[] {
  const { words } = splitQuestion(question);
  const typedWords = splitWrittenRuns(question);
  const restoreCase = (text: string) => typedWords.find((word) => splitWords(word)[0] === text) ?? text;
  function findRecordNames(kind: Subject['kind'], records: readonly { name: string }[]): Subject[] {
    const names = records.map(({ name }) => name);
    return findNameMentions(words, names).map(({ wordIndex, wordCount }) => {
      const texts = words.slice(wordIndex, wordIndex + wordCount).map(({ text }) => restoreCase(text));
      return { kind, name: texts.filter((text) => !/^(?:mrs?|ms|dr|family|,)$/i.test(text)).join(' ') };
    });
  }
  const matchNames = (kind: Subject['kind'], pattern: RegExp) =>
    (question.match(pattern) ?? []).map((name) => ({ kind, name: name.trim() }));
  const isTitleCase = !/ \p{Ll}{3}/u.test(question) && typedWords.length > 3;
  const candidates = [
    ...findAddresses(question).map(([name]) => ({ kind: 'product' as const, name })),
    ...findRecordNames('person', clients).filter(
      ({ name }) => /\p{Lu}/u.test(name) || !question.includes(`the ${name}`) || name.endsWith('s'),
    ),
    ...findRecordNames('product', products),
    ...matchNames('person', AGENT_PATTERN),
    ...matchNames('person', POSSESSOR_PATTERN),
    ...(isTitleCase ? [] : matchNames('other', PROPER_NOUN_PATTERN)),
  ];
  const usedStems = new Set<string>();
  return candidates.filter(({ name }) => {
    const stems = splitStems(name);
    const isName =
      splitWords(name).some(isContentWord) &&
      !isFunctionWord(splitWords(name)[0] ?? '') &&
      !NON_NAME_PATTERN.test(name);
    if (!isName || stems.some((stem) => usedStems.has(stem))) return false;
    for (const stem of stems) usedStems.add(stem);
    return true;
  });
}
