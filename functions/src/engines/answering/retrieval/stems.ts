import { getWordStem, tokenizeText, toTerm } from '@cuemark/domain';
import { CONVERSATION_WORDS, FUNCTION_WORDS } from '../../analysis/text/lexicon';

const MAX_CACHED_STEM_COUNT = 100_000;
const CONTRACTION_PATTERN = /\b[a-z]{1,6}n['’]t\b|['’](?:s|re|ve|ll|d|m)\b/gi;
/** `350,000` and `350000` are one term, as are `L_C_D_` and `LCD`, `e-mail` and `email`. */
const INNER_SEPARATOR_PATTERN =
  /,(?<=\d,)(?=\d{3})|_(?<=(?:\b|_)[a-z]_)|-(?<=\b(?:e|wi|off|on)-)(?=mail|fi|site|line)/gi;

/** Irregular forms and British spellings, which the stemmer does not relate. */
const BASE_FORMS = new Map(
  `bought:buy sold:sell paid:pay spent:spend sent:send built:build chose:choose chosen:choose met:meet held:hold
  wrote:write written:write broke:break broken:break began:begin grew:grow taught:teach brought:bring spoke:speak
  children:child colour:color colours:color centre:center licence:license programme:program`
    .split(/\s+/)
    .map((pair) => pair.split(':') as [string, string]),
);

/** Their stems are words with another meaning. */
const UNSTEMMED_WORDS = new Set(['parking', 'evening', 'university', 'takings', 'living']);

const stemByToken = new Map<string, string>();

/** ASCII text gives the same tokens without the Unicode classes, which dominate the time of a question. */
function splitTokens(text: string): string[] {
  return /[^\n -~]/.test(text)
    ? tokenizeText(text).map((token) => token.text)
    : (text.match(/[A-Za-z\d]+/g) ?? []);
}

function convertToken(token: string): string {
  const term = toTerm(token);
  if (FUNCTION_WORDS.has(term) || /^(?:[a-z]|u[hm]|[hm]+m)$/.test(term)) return '';
  if (UNSTEMMED_WORDS.has(term)) return term;
  return getWordStem(BASE_FORMS.get(term) ?? term.replace(/(?<=\w{4})is(?=e[ds]?$|ing$|ations?$)/, 'iz'));
}

/** The stems of `text` in order, without function words. Change `INDEX_FORMAT_VERSION` with this rule. */
export function splitStems(text: string): string[] {
  if (stemByToken.size > MAX_CACHED_STEM_COUNT) stemByToken.clear();
  const stems: string[] = [];
  for (const token of splitTokens(
    text.replace(CONTRACTION_PATTERN, '').replace(INNER_SEPARATOR_PATTERN, ''),
  )) {
    let stem = stemByToken.get(token);
    if (stem === undefined) stemByToken.set(token, (stem = convertToken(token)));
    if (stem) stems.push(stem);
  }
  return stems;
}

export function containsStems(text: string, stems: readonly string[]): boolean {
  const textStems = stems.length > 0 ? splitStems(text) : [];
  return stems.every((stem) => [stem, ...getSynonyms(stem)].some((variant) => textStems.includes(variant)));
}

/** Words that frame a question and are not expected in its answer. */
export const FRAMING_STEMS: ReadonlySet<string> = new Set(
  splitStems(`according advise ask comment conversation describe desire detail discuss discussion explain feel find
  group happen hello hey hi thanks information know meeting member mention note opinion overview participant point presentation propose
  recap recommend recording regarding remind said say speak suggest summarise summary talk team tell think thought
  told`),
);

/** Words that improve a match but that an answer can do without. */
export const OPTIONAL_STEMS: ReadonlySet<string> = new Set(
  splitStems(`${[...CONVERSATION_WORDS].join(' ')} activity amount approach cause client current customer
  date define definition document exercise expect latest list method number old option pick plan policy prefer process
  project rate recent remain situation status step true`),
);

const SYNONYM_GROUPS =
  `budget afford spend, price cost fee charge expensive cheap, deadline due, buy purchase,
  hire recruit, begin start, end expire finish, concern worry afraid objection, problem issue trouble fault,
  child kid, flat apartment, house home, garden yard, parking garage, bedroom bed, phone telephone, screen display,
  salary wage, delay late postpone, deliver arrive ship, fix repair, capacity hold, venue location, pet dog cat,
  discount reduction, warranty guarantee, compute calculate, decide decision agree choose, exam test, loan mortgage,
  allow permit, contract agreement, want need prefer`
    .split(',')
    .map(splitStems);

export function getSynonyms(stem: string): string[] {
  return SYNONYM_GROUPS.find((group) => group.includes(stem))?.filter((other) => other !== stem) ?? [];
}
