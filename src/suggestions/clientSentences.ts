import { groupBy } from '@cuemark/domain';
import { isConsultation } from './isConsultation';
import type { Sentence } from './sentences';

const MIN_SELLER_CUE_COUNT = 2;

const SELLER_CUE_PATTERN =
  /\b(?:your budget|(?:are you|you're) looking|would you (?:consider|like|prefer)|do you (?:need|want|prefer)|(?:can|may) i help|asking price|(?:i|we) (?:charge|offer|stock)|i(?:'d| would)? recommend|(?:i'll|i will|i can|let me) (?:\w+ )?(?:show|send|e ?mail|call|ring) you|my (?:clients|customers|students)|thanks? (?:you )?for (?:coming|calling))\b/;
const CLIENT_CUE_PATTERN =
  /\b(?:(?:our|my) (?:budget|mortgage|loan|son|daughter|wife|husband|partner)|(?:we(?:'re| are)|i(?:'m| am)) looking|we(?:'d| would)?(?: \w+)? (?:need|want|like|love|prefer)|(?:we|i) \S+ (?:afford|spend))\b/;
/** A seller's recap states the client's wishes: "So you want Riverside". */
const RECAP_PATTERN =
  /\byour (?:budget|mortgage|loan)\b|\byou(?:'d|'re| would| are| can| don't)? (?:want|need|like|prefer|looking|spend|afford)\b/;
const THIRD_PARTY_PATTERN =
  /^(?:\S+ ){0,3}(?:(?:owner|seller|vendor|landlord|neighbou?r)s? (?:says?|said|wants?|needs?)|(?:sister|brother|friend|colleague)s? (?:loves?|likes?|prefers?|wants?))\b(?!.*\b(?:i|we|our)\b)/;
const OFFER_PATTERN =
  /\b(?:i|we)(?: have|'ve got)\b.*\b(?:you (?:might|may) like|(?:show|suit|interest) you)\b/;

const HYPOTHESIS_PATTERN = /\b(?:i wish|if only|if (?:i|we) (?:won|had(?! to)|were rich))\b(?!.*\bbut\b)/;
/** Counts in any recording. */
const EXPLICIT_BUDGET_PATTERN =
  /\b(?:(?:our|my) budget(?:'s| is)|your budget|(?:i|we) can (?:only )?(?:afford|go up to))\b/;

function isSeller(sentences: readonly Sentence[]): boolean {
  const countMatches = (pattern: RegExp) => sentences.filter(({ text }) => pattern.test(text)).length;
  return countMatches(SELLER_CUE_PATTERN) >= MIN_SELLER_CUE_COUNT * (1 + countMatches(CLIENT_CUE_PATTERN));
}

/** Removes what the seller says about their own offer, what other people want, and counterfactuals. */
export function selectClientSentences(sentences: readonly Sentence[]): Sentence[] {
  if (!isConsultation(sentences))
    return sentences.filter(({ question, text }) => EXPLICIT_BUDGET_PATTERN.test(`${question} ${text}`));
  const groups = [...groupBy(sentences, ({ speaker }) => speaker)];
  const sellers = new Set(groups.filter(([, group]) => isSeller(group)).map(([speaker]) => speaker));
  // The speaker labels did not separate the two sides.
  if (sellers.size === groups.length) sellers.clear();
  return sentences.filter(({ speaker, text, question }) => {
    if ([THIRD_PARTY_PATTERN, OFFER_PATTERN, HYPOTHESIS_PATTERN].some((pattern) => pattern.test(text)))
      return false;
    // A speaker label can be wrong, so a sentence in a client's words counts under any label.
    return (
      !sellers.has(speaker) ||
      CLIENT_CUE_PATTERN.test(text) ||
      RECAP_PATTERN.test(text) ||
      SELLER_CUE_PATTERN.test(question)
    );
  });
}
