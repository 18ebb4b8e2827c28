import { createWordSet } from '../language';

/** What a clause says of a value. `unrelated` is the present state, the past, a listing or someone else's wish. */
export type Stance = 'affirmed' | 'rejected' | 'unrelated';

/** The words of a mention's clause, before and after it. */
export interface Context {
  prefix: string;
  suffix: string;
}

/** Regular expression sources by stance. */
type Cues = Partial<Record<Stance, string>>;

const STANCES = ['rejected', 'affirmed', 'unrelated'] as const;
const OPPOSITES = { rejected: 'affirmed', affirmed: 'rejected', unrelated: 'unrelated' } as const;
const NEGATION = String.raw`(?:not|never|no longer|no|nor)(?: (?:\w+ly|ever|even|so|that|too|very|be|have|an?|want to|going to|able to|think (?:i|we)(?: would| could| can)?)){0,3} `;
const VALUE_NEGATION = '(?:not?|nothing|never|nowhere)(?: (?:so much|really|in|near|an?|the|on|more))*(?= $)';
export const NEGATION_PATTERN = /\b(?:not|no(?!,)|never|nothing|without)\b/;

const CLAUSE_BOUNDARY_PATTERN =
  /(?<!any(?:where|thing)) (?:but|however|although|though|because|which|(?<!not |or )so) |[;:] |(?:,| and) (?=(?:and )?(?:i(?! mean)|we|you|it|she|he|they|there|my|our|his|her|just|only|can|could|shall)\b)/g;
/** Someone else's affairs, a counterfactual or the past. The client's own household is not someone else. */
export const REMOTE_PATTERN =
  /\b(?:(?:sister|brother|mother|father|friend|colleague|neighbou?r|cousin|owner|seller|vendor|landlord|people|other \w+|another \w+)s?(?: of \w+)? (?:\w+s|\w+ed|can|could|would|will|have|had|are|said|want|love|like)|not sure(?!,)|i wish|if only|if (?:i|we) (?:won|had(?! to)|were)|used to|at first|originally|last time|one day)\b(?!.*\b(?:now|so)\b)/;
/** In "we want to see the house", the wish is about the action and not about its object. */
const OTHER_ACTION_PATTERN =
  /\bto (?!(?:be|live|buy|rent|find|get|have|move|stay|go|look|do|study|learn|spend|pay|keep|an?|the|about|you|me|us)\b)[a-z]+ /;
/** Words that an elliptical answer, a correction or a counter-proposal can have besides its value. */
const ELLIPSIS_WORDS = createWordSet(`
  a about absolute absolutely actually after afternoon all also an and any around as at back better both but call can
  could definitely do either else even evening first for guess here hopefully how i ideally in instead is it just least let's
  lunch mainly make maybe mean minimum morning mostly move much now of okay on or per perhaps please plus possibly
  preferably probably push really roughly say shall so somewhere sorry sort still suppose that the then think though to too us
  wait we weight well what yeah yes`);

export function getContext(text: string, startIndex: number, endIndex: number): Context {
  let [clauseStart, clauseEnd] = [0, text.length];
  for (const { 0: boundary, index } of text.matchAll(CLAUSE_BOUNDARY_PATTERN)) {
    if (index + boundary.length <= startIndex) clauseStart = index + boundary.length;
    else if (index >= endIndex) clauseEnd = Math.min(clauseEnd, index);
  }
  return { prefix: text.slice(clauseStart, startIndex), suffix: text.slice(endIndex, clauseEnd) };
}

/** A fact is its own evidence, unless it is negated or only expected. */
export function readFact({ prefix }: Context, phrase: string): Stance {
  const words = `${prefix.split(', ').at(-1)}${phrase}`;
  if (/\b(?:if|once|when|until|whether|hop\w+|waiting|might|should|(?:need|have|going|yet) to)\b/.test(words))
    return 'unrelated';
  return NEGATION_PATTERN.test(words) ? 'rejected' : 'affirmed';
}

/** Whether the value stands alone between its commas: "probably Riverside", "make that 420", "Monday then". */
export function isElliptical({ prefix, suffix }: Context): boolean {
  const phrase = `${prefix.split(', ').at(-1)} ${suffix.split(',')[0]}`;
  return (phrase.match(/that is|is it|[a-z']+/g) ?? []).every((word) => ELLIPSIS_WORDS.has(word));
}

/**
 * A predicate directly after the value decides its stance, and otherwise the nearest cue before it. A negation
 * counts only when it is attached to a cue, so "we can't wait to move to" and "I don't know, probably" reject nothing.
 */
export function createStanceReader(prefixCues: Required<Cues>, suffixCues: Cues) {
  const joinCues = (cues: Cues) => STANCES.map((stance) => `(${cues[stance] ?? '(?!)'})`).join('|');
  const cues = joinCues({ ...prefixCues, rejected: `${VALUE_NEGATION}|${prefixCues.rejected}` });
  const prefixPattern = new RegExp(String.raw`\b(${NEGATION})?(?:${cues})(?!\w)`, 'g');
  const suffixPattern = new RegExp(String.raw`^,? (?:${joinCues(suffixCues)})(?!\w)`);
  return ({ prefix, suffix }: Context): Stance | undefined => {
    let stance: Stance | undefined;
    let cueEndIndex = 0;
    for (const match of prefix.matchAll(prefixPattern)) {
      const cueStance = STANCES[match.slice(2).findIndex(Boolean)] ?? 'unrelated';
      // In "we don't want to move to", the second cue is the complement of the first.
      const isComplement = /^ (?:to |be )*$/.test(prefix.slice(cueEndIndex, match.index));
      if (stance !== 'rejected' || !isComplement) stance = match[1] ? OPPOSITES[cueStance] : cueStance;
      cueEndIndex = match.index + match[0].length;
    }
    if (stance && OTHER_ACTION_PATTERN.test(prefix.slice(cueEndIndex))) stance = 'unrelated';
    const suffixStance = STANCES[suffixPattern.exec(suffix)?.slice(1).findIndex(Boolean) ?? -1];
    const isSubject = prefix.endsWith(', ');
    return suffixStance === 'affirmed' && stance && !isSubject ? stance : (suffixStance ?? stance);
  };
}

const COPULA = String.raw`(?:\w+ )?(?:is|are|was|(?:would|could|will|might)(?: \w+ly)? be|looks?|looked|sounds?|seems?|feels?)(?: (?:\w+ly|just|still|also|both|much|way|far|a bit|very|so|all))*`;
/** A wish whose object precedes it: "Riverside we would love". */
const FRONTED_WISH = String.raw`(?:\w+ly )?(?:love|like|want|prefer)(?=[,.!]|$)`;

/** Wishes against the present state, for any kind of value. */
export const readPreference = createStanceReader(
  {
    rejected: String.raw`avoid|hated?|dislike|(?<=not )mind|(?:live|do) without|rul(?:e|ed|ing) out|(?:gone|went) off|given up on|done with|forget|drop|scrap|cross off|rather than|instead of|except|other than|any(?:where|thing) but|away from|can not (?:stand|face)`,
    affirmed: String.raw`requires?|struggl\w+|wants?|wanting|needs?|(?<=(?:i|we|you|they|would|ly|do|not|also|both|quite|still) )liked?|likes|love[sd]?|prefers?|fancy|look(?:ing)? (?:for|to|in|around)|(?:are|am|would|could|will)(?: \w+)? look(?:ing)? at|interested|keen|hoping|consider(?:ing)?|open to|ready to|thinking|you thought (?:of|about)|(?:can|could) you(?= $)|rather|(?<=(?:am|are|is) (?:\w+ )?)after|(?:has|have|got) to (?:be|have)|must (?:be|have)|mov(?:e|ing) to|happy (?:with|to)|(?<=be (?:\w+ )?)happy in|(?:would|could|will) (?:take|go for|live with|settle for)|ideally|preferably|keep|add|stick (?:to|with)|set on|in mind|focus on|plan(?:ning)? to|decided (?:to|on)|(?:choice|preference|priority|ideal) (?:is|would be)`,
    unrelated: String.raw`(?<!(?:to|would|could|can|will|must|should|be) )(?:li(?:ves?|ving|ved)|rent(?:s|ed|ing)?|work(?:s|ed|ing)?|ha(?:ve|s|d)(?! you)|got|owns?)|grew up|(?:am|are|is|was|were|been) (?:in|at)|bought|sold|sell(?:ing)?|saw|viewed|showed|there (?:is|are)|(?:it|this) is (?:an?|our|my|his|her|their) [\w ]{1,30}(?=,)|commute|current\w*|at (?:the moment|present)|from|(?:our|my|your|his|her|their|this|(?<!make )that|old|the|(?<!(?:looking|hoping|go|settle) )for)(?=(?: \d+ \w+)? $)`,
  },
  {
    rejected: String.raw`${COPULA} (?:too|out|off|a no|no good|not(?! bad))|(?:would|will|does|do) not (?:\w+ly )?(?:work|do|suit|be)|(?:i|we) (?:do|would) not ${FRONTED_WISH}|not interested|off the list|(?:\w+ ){0,4}and (?:hated|did not like) it`,
    affirmed: String.raw`${COPULA} (?:fine|good|great|perfect|ideal|lovely|nice|okay|best|better|easier|enough|plenty|essential|important|a must|a priority|(?:the|our|my) (?:dream|favou?rite|first choice|preference|priority|minimum))|(?:(?:would|could|will) (?:do|work|suit)|works|suits)|(?:i|we) (?:do |would )?${FRONTED_WISH}|(?:as a )?minimum|if (?:we can|possible)|(?:\w+ ){0,4}and (?:\w+ly )?(?:loved|liked) it`,
  },
);
