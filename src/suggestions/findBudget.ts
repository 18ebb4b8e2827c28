import { type Budget, decimalSchema, isBudgetOrdered } from '@cuemark/domain';
import Decimal from 'decimal.js';
import {
  CORRECTION_PATTERN,
  type Finding,
  hasNegation,
  isMentionNegated,
  PREFERENCE_PATTERN,
  type Sentence,
  splitClauses,
} from './sentences';

const EMPTY_BUDGET: Budget = { budgetMin: null, budgetMax: null };
const RANGE_SEPARATOR = '..';
/** Smaller figures are counts, not amounts. */
const MIN_AMOUNT = 10;
/** A figure this many times smaller than its neighbour was said without its scale: "three to four hundred thousand". */
const OMITTED_SCALE_RATIO = 100;
/** "Four fifty" means thousands when a known price is within this factor of 450,000. */
const MAX_PRICE_RATIO = 4;

const MIN_SIDE_COST_RATIO = 5;

const BUDGET_PATTERN =
  /\b(?:budget|afford|spending|price range|(?:price|figure)(?: \w+){0,3} in mind|most (?:i|we) (?:can|could)|how high (?:can|could)|comfortable (?:up to|at)|lend (?:us|me)|(?<=\d{3} )range|looking (?:at|around)(?: about| around)?(?= \D?\d{4})|to (?:play|work) with(?=[,.!]|$)|at a push|nothing (?:over|above)|max(?= \D?\d{3})|(?<=\d{3},? )(?:max|tops)|stretch|(?:can|could|to|would|will|not|cannot|\w+'(?:d|t|ll))(?: \w+)? (?:pay|spend)|(?:go|going) (?:up to|above|over|beyond|higher|as high)|approved (?:us |me )?for|(?:our|my|their|her|his) (?:\w+ )?(?:limit|max|maximum|ceiling))\b/;
const BOUND_PATTERN = /\b(?:up to|under|below|between|at most|no more than|maximum|tops)\b/;
const MONEY_PATTERN = /[$£€₹¥]|\d{3}|\d (?:dollars|pounds|euros|rupees|an hour|a lesson|per)\b/;
const OTHER_AMOUNT_PATTERN =
  /\b(?:listed|asking|priced|costs?|sold|selling|paid|bought|on the market|worth|valued|deposit|down payment|saved|savings|salary|earns?|income|fees?|charge|renovations?|number|ages?|aged|(?:this|that) (?:1|house|flat|apartment|property) is)\b/;
/** Someone else's budget, or one that no longer applies. */
const OTHER_BUDGET_PATTERN =
  /\b(?:(?:sister|brother|friend|colleague|neighbou?r|other (?:buyer|couple|bidder|family))s?(?:'s?| ha[sd]| have| can| could| would| will)|people (?:can|could|would|will)|used to)(?!\w)/;
/** After a far larger budget, "10,000 on furniture" and "1,500 a month" are side costs. */
const OTHER_PURPOSE_PATTERN = /^ (?:on|for|(?:a|per) (?:month|year)|monthly)\b/;
const EXCESS_PATTERN = /^ (?:is|would be) (?:\w+ ){0,2}(?:over|above|beyond|outside|more than)\b/;
const AMOUNT_PATTERN =
  /(?<![\w.:]|\d{3} )[$£€₹¥]?(\d+(?:\.\d+)?)(?:(?: dollars| pounds| euros)?(?: (?:to|and|or) | ?[-–] ?)[$£€₹¥]?(\d+(?:\.\d+)?))?(?![\w:]|\.\d)/g;
const UNIT_PATTERN =
  /^ ?(?:%|(?:per ?cent|out of|bed\w*|bath\w*|rooms?|square|sq|met\w+|miles?|kilomet\w+|minutes?|hours?|days?|weeks?|months?|years?|people|kids|children|lessons?|units?|pieces?|items?|o'clock|[ap]\.?m)\b)/;
const YEAR_PREFIX_PATTERN = /\b(?:in|by|for|until|since|before|during) $/;
const CHANGE_PREFIX_PATTERN = /\b(?:up|raised?|increased?|changed?|grown|risen)\b.* from $/;
/** A correction is a figure on its own, unlike "42 Elm Road". */
const STANDALONE_AMOUNT_PATTERN =
  /\d(?:[,.!](?!\d)|$| (?:dollars|pounds|euros|rupees|then|instead|at|is|would|an?|per)\b)/;
const UPDATE_PATTERN = /\b(?:now it(?:'s| is)|it(?:'s| is) now)\b/;
const EXACT_AMOUNT_PATTERN = /^ (?:dollars|pounds|euros|rupees|(?:an?|per|each) \w+|monthly|weekly)\b/;
const LOWER_BOUND_PATTERN = /\b(?:at least|minimum|starting|upwards of)\b[^,]*$/;
const ABOVE_PATTERN = /\b(?:(?:more|higher) than|over|above|beyond|exceed|past) (?:about )?$/;
const BELOW_PATTERN = /\b(?:(?:less|lower|cheaper) than|under|below) (?:about )?$/;

function encodeBudget({ budgetMin, budgetMax }: Budget): string {
  return [budgetMin, budgetMax].join(RANGE_SEPARATOR);
}

export function decodeBudget(value: string): Budget {
  const [budgetMin, budgetMax] = value.split(RANGE_SEPARATOR);
  return { budgetMin: budgetMin || null, budgetMax: budgetMax || null };
}

/** A bound that `update` leaves open is kept, unless it contradicts the new one. */
export function mergeBudgets(budget: Budget, update: Budget): Budget {
  const merged = {
    budgetMin: update.budgetMin ?? budget.budgetMin,
    budgetMax: update.budgetMax ?? budget.budgetMax,
  };
  return isBudgetOrdered(merged) ? merged : update;
}

function restoreScale(amount: string, reference: string | null, round: (exponent: number) => number): string {
  const ratio = Number(reference) / Number(amount);
  const isScaleOmitted = Number(amount) > 0 && Number(amount) < 1000 && ratio >= OMITTED_SCALE_RATIO;
  return new Decimal(amount).times(isScaleOmitted ? 10 ** round(Math.log10(ratio)) : 1).toFixed();
}

function restoreThousands(amount: string, prices: readonly number[]): string {
  const isNearPrice = (value: number) =>
    prices.some((price) => value <= price * MAX_PRICE_RATIO && value >= price / MAX_PRICE_RATIO);
  const value = Number(amount);
  return value < 1000 && !isNearPrice(value) && isNearPrice(value * 1000)
    ? new Decimal(amount).times(1000).toFixed()
    : amount;
}

function getBoundKind(prefix: string, suffix: string): keyof Budget | null {
  if (ABOVE_PATTERN.test(prefix)) return isMentionNegated(prefix, suffix) ? 'budgetMax' : 'budgetMin';
  if (BELOW_PATTERN.test(prefix)) return hasNegation(prefix) ? 'budgetMin' : 'budgetMax';
  if (isMentionNegated(prefix.split(CORRECTION_PATTERN).at(-1) ?? '', suffix)) return null;
  const isLowerBound =
    LOWER_BOUND_PATTERN.test(prefix) || /^ (?:minimum|or more|and up|upwards)\b/.test(suffix);
  return isLowerBound ? 'budgetMin' : 'budgetMax';
}

/** Applies each figure of `clause` in turn, so a speaker's correction replaces the earlier figure. */
function applyClause(initialBudget: Budget, clause: string, prices: readonly number[]): Budget {
  if (OTHER_BUDGET_PATTERN.test(clause)) return initialBudget;
  let budget = initialBudget;
  let prefixStart = 0;
  for (const { 0: mention, 1: first = '', 2: second, index } of clause.matchAll(AMOUNT_PATTERN)) {
    const prefix = clause.slice(prefixStart, index);
    const suffix = clause.slice(index + mention.length).replace(/^ (?:dollars|pounds|euros|rupees)/, '');
    const isYear = /^20\d\d$/.test(mention) && YEAR_PREFIX_PATTERN.test(prefix);
    if (isYear || UNIT_PATTERN.test(suffix) || Number(second ?? first) < MIN_AMOUNT) continue;
    prefixStart = index + mention.length;
    if (
      OTHER_AMOUNT_PATTERN.test(
        `${prefix.split(BUDGET_PATTERN).at(-1)} ${suffix.split(/,| including | plus | with | and /)[0]}`,
      )
    )
      continue;

    const spokenAmount = restoreScale(second ?? first, budget.budgetMax ?? budget.budgetMin, Math.round);
    const isExact = EXACT_AMOUNT_PATTERN.test(clause.slice(prefixStart));
    const amount = isExact ? spokenAmount : restoreThousands(spokenAmount, prices);
    const isSideCost =
      OTHER_PURPOSE_PATTERN.test(suffix) &&
      Number(budget.budgetMax) >= MIN_SIDE_COST_RATIO * Number(isExact ? (second ?? first) : amount);
    if (isSideCost || EXCESS_PATTERN.test(suffix)) continue;
    const boundKind = getBoundKind(prefix, suffix);
    if (!boundKind || !decimalSchema.safeParse(amount).success) continue;
    // "From 400,000 to 350,000" is a change, not a range.
    const isRange =
      second !== undefined && Number(first) <= Number(amount) && !CHANGE_PREFIX_PATTERN.test(prefix);
    budget = mergeBudgets(
      budget,
      isRange
        ? { budgetMin: restoreScale(first, amount, Math.floor), budgetMax: amount }
        : { ...EMPTY_BUDGET, [boundKind]: amount },
    );
  }
  return budget;
}

/** Round figures of 10,000 or more, which excludes years and most codes. */
export function findLargeAmounts(sentences: readonly Sentence[]): number[] {
  return [...new Set(sentences.flatMap(({ text }) => text.match(/\b[1-9]\d{2,}00\b/g) ?? []))].map(Number);
}

/** `prices` give the scale of a budget that is said without one. */
export function findBudget(sentences: readonly Sentence[], prices: readonly number[]): Finding[] {
  let budget = EMPTY_BUDGET;
  let evidenceIndex = -Infinity;
  sentences.forEach(({ text, question, isDenied }, index) => {
    // The correction marker can be a sentence of its own: "Sorry. 420,000."
    const distance = index - evidenceIndex;
    const isCorrection =
      distance <= 2 &&
      STANDALONE_AMOUNT_PATTERN.test(text) &&
      [text, distance === 2 ? sentences[index - 1]?.text : ''].some((part) =>
        CORRECTION_PATTERN.test(part ?? ''),
      );
    const isAboutBudget =
      BUDGET_PATTERN.test(`${question} ${text}`) ||
      (UPDATE_PATTERN.test(text) && BUDGET_PATTERN.test(sentences[index - 1]?.text ?? '')) ||
      [BOUND_PATTERN, PREFERENCE_PATTERN, MONEY_PATTERN].every((pattern) => pattern.test(text));
    if (isDenied || (!isAboutBudget && !isCorrection)) return;
    const updatedBudget = splitClauses(text).reduce(
      (result, clause) => applyClause(result, clause, prices),
      budget,
    );
    if (updatedBudget !== budget) evidenceIndex = index;
    budget = updatedBudget;
  });
  const sentence = sentences[evidenceIndex];
  return sentence ? [{ fieldKey: 'budget', value: encodeBudget(budget), sentence }] : [];
}
