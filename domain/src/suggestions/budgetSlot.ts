import Decimal from 'decimal.js';
import { decodeBudget, encodeBudget } from '../clients';
import { type AmountMention, findAmounts, getAmountBounds } from '../language';
import { createStanceReader, getContext, NEGATION_PATTERN } from './stance';
import type { Mention, Slot } from './trackSlot';

/** Smaller figures are counts. */
const MIN_AMOUNT = 10;
/** "Four fifty" means thousands when a known price is within this factor of 450,000. */
const MAX_SCALE_RATIO = 4;
/** After a budget, a figure this many times smaller is a deposit or a side cost. */
const MIN_SIDE_COST_RATIO = 3;

const NON_MONEY_PREFIX_PATTERN = /(?:\b(?:between|number|aged?|year|size)|\d) $|[:\d]$/;
const MONEY_SUFFIX_PATTERN =
  /^(?:[,.?!](?!\d)|$| (?:an?|per|each|all|and|or|but|so|is|was|would|will|could|if|for|in|at|on|to|with|including|plus|not|then|now|instead|range|mark|budget|limit|total|monthly|really|maybe|probably|i|we|you|no|sorry)\b)/;
const LIMIT = '(?:budget|limit|max|maximum|ceiling|cap|range|top end|the most)';

const readBudgetStance = createStanceReader(
  {
    affirmed: String.raw`(?<!(?:renovation|furniture|marketing|over|over our|over my) )${LIMIT}(?! was)|budgeted|afford|stretch|to play with|(?:can|could|would|will|to|rather)(?: \w+ly| just)? (?:pay|spend|go(?= (?:up )?to| as high| $))|of spending|(?:we are|i am) looking at|set aside|signed off|comfortable|keep it|approved (?:us |me )?for`,
    rejected: String.raw`(?:can|could|would|will|should) not (?:\w+ly )?(?:pay|spend|do|go to|go(?= $))`,
    unrelated: String.raw`listed|asking|priced|costs?|sold|selling|paid|paying|spent|(?<=(?:i|we|are|am) )(?:pay|spend(?:ing)?)|bought|on (?:the market|at|for)|going for|worth|valued|deposit|down payment|put(?:ting)? down|saved|savings|salary|earns?|income|fees?|charges?|quoted?|borrow|owe|rent is|offer(?:ed)?|(?:the|an?|one) (?:\w+ ){0,2}(?<!${LIMIT} )(?:at|for)(?= $)`,
  },
  {
    rejected: String.raw`(?:is|would be) (?:\w+ ){0,2}(?:over|above|beyond|outside|too|more than)`,
    affirmed: String.raw`(?:(?:is|would be) (?:\w+ ){0,3})?(?:${LIMIT}|at a (?:push|stretch)|(?:absolute )?tops)|to (?:play with|work with|spend)`,
    unrelated: String.raw`up ?front|down|(?:(?:as|for) (?:an?|the) )?deposit|in (?:rent|savings|fees)|saved|of (?:that|it)|(?:on|for) (?:\w+ )?(?:furniture|renovations?|repairs|fees|work)`,
  },
);

/** The factor that brings a figure which was said without its scale nearest to a known price. */
function inferScale(value: number, prices: readonly number[]): number {
  const getRatio = (figure: number) =>
    Math.min(...prices.map((price) => Math.max(price / figure, figure / price)));
  const scale = value < MIN_AMOUNT ? 1e6 : 1e3;
  return value < 1e3 && getRatio(value * scale) <= Math.min(MAX_SCALE_RATIO, getRatio(value) / 1.5)
    ? scale
    : 1;
}

function parseBudget(text: string, amount: AmountMention, prices: number[], lastAmount: number): Mention[] {
  const { startIndex, endIndex, relation, currencyMarker } = amount;
  const { prefix, suffix } = getContext(text, startIndex, endIndex);
  if (NON_MONEY_PREFIX_PATTERN.test(prefix) || /(?:^| )(?:20[2-4]\d$|0)/.test(amount.text)) return [];
  if (!currencyMarker && !MONEY_SUFFIX_PATTERN.test(suffix)) return [];
  const [period = ''] = /^ (?:(?:an?|per|each) \w+|monthly)\b/.exec(suffix) ?? [];
  const isExact = currencyMarker || period || amount.value.length === 1;
  const scale = isExact ? 1 : inferScale(Number(amount.value), lastAmount ? [lastAmount] : prices);
  const figure = Number(amount.value) * scale;
  const isSideCost = figure * MIN_SIDE_COST_RATIO < lastAmount && !/\b(?:our|my|the) budget\b/.test(prefix);
  // A recogniser writes the range "315, 350 thousand" as 315,350,000.
  const isMergedRange = figure >= 1e7 && figure % 1e6 >= figure / 1e3 && figure % 1e6 <= figure / 500;
  if (figure < MIN_AMOUNT || isSideCost || isMergedRange) return [];

  const { minimum, maximum } = getAmountBounds(amount);
  const isChange = amount.text.startsWith('from') && (!maximum || /\b(?:up|\w+ed)\b/.test(prefix));
  // "We can't go above 450" and "anything over 450 is too much" both state a maximum.
  const isDenied = NEGATION_PATTERN.test(prefix.split(', ').at(-1) ?? '') || /^ is (?:too|out)/.test(suffix);
  const isInverted = isDenied && (relation === 'over' || relation === 'under');
  const bounds = isInverted ? [maximum, minimum] : [isChange ? null : minimum, maximum];
  const [budgetMin = null, budgetMax = null] = bounds.map(
    (bound) => bound && Decimal.mul(bound, scale).toDP(2).toFixed(),
  );
  const value = encodeBudget({ budgetMin, budgetMax });
  const isAmbiguous = isInverted || /exactly|around/.test(relation) || (figure < 100 && !currencyMarker);
  const mention = { value, startIndex, endIndex: endIndex + period.length, isAmbiguous };
  return bounds.some(Boolean) ? [{ ...mention, oppositeValue: isInverted ? value : undefined }] : [];
}

/** In "six hundred, seven at a push", the digit has the magnitude of the figure before it. */
function inheritMagnitude(text: string, amount: AmountMention, previous?: AmountMention): AmountMention {
  const isRevision = previous && /^,(?: maybe| or)? $/.test(text.slice(previous.endIndex, amount.startIndex));
  if (!isRevision || amount.value.length > 1 || previous.value.includes('.')) return amount;
  const value = amount.value.padEnd(previous.value.length, '0');
  return Number(amount.value) === Number(previous.value[0]) + 1 ? { ...amount, value } : amount;
}

/** `knownPrices` give the scale of a figure that is said without one. */
export function createBudgetSlot(knownPrices: readonly number[]): Slot {
  // Two significant digits bound the number of distinct prices.
  const prices = [...new Set(knownPrices.map((price) => Number(price.toPrecision(2))))];
  return {
    fieldKey: 'budget',
    topicPattern:
      /\b(?:budget|afford|(?:to|of|you) (?:spend|spending|pay)|price (?:range|wise)|money|figure|numbers|how high|comfortable|(?:price|number)\b.*\bin mind|limit)\b/,
    readStance: readBudgetStance,
    findMentions({ text }, lastValue = '') {
      const lastAmount = Math.max(...Object.values(decodeBudget(lastValue)).map(Number));
      const amounts = /\d/.test(text) ? findAmounts(text) : [];
      return amounts.flatMap((amount, index) =>
        parseBudget(text, inheritMagnitude(text, amount, amounts[index - 1]), prices, lastAmount),
      );
    },
  };
}
