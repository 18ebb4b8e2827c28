import { foldText } from './folding';
import { convertSpokenNumbers } from './numbers';
import { joinCompounds } from './words';

const CLITICS = new Map(Object.entries({ d: 'would', ll: 'will', re: 'are', m: 'am', ve: 'have', s: 'is' }));
const FILLER_PATTERN =
  /\b(?:u[hm]+|erm?|hm+|mm+|ah|oh|ooh)\b[,.]? ?|\b(?:you know|like|well|honestly|basically), |^(?:(?:that is a )?good question|let(?: me|'s) (?:think|see)|well)\W*$/g;
const ACCEPTANCE_PATTERN =
  /^(?:(?:yes|yeah|yep|sure|definitely|absolutely|certainly|correct|exactly|of course|perfect|great|lovely|fine|brilliant|okay|ok|alright|all right|go on|either|both|please|no problem|no worries|will do|sounds (?:good|great)|see you|speak (?:to you )?then)\b(?!,? (?:no|not|do not|but)\b)|(?:\S+ ){1,3}(?:works|suits|it is|(?:is|would be) (?:fine|good|great|perfect|right|better))\b|(?:we|i) (?:(?:would |do |can )?(?:love|like|do|make) (?:it|that)\b|(?:would|will|do|can|am|are)(?: \w+ly| love to)?(?=[,.!]|$)))|^that\b.*, (?:yes|yeah)\W*$/;
const REFUSAL_PATTERN =
  /^(?:\w+,? )?(?:no\b(?! more| less| problem| worries| idea)|nope|not (?:really|yet|for|at all)|definitely not|(?:(?:that is|it is|way|much|a bit) )*too \w+)/;
const CONSENT_PATTERN =
  /\b(?:(?:that|it) (?:is|would be|should be) (?:fine|good|great|okay|perfect)|that works)\b/;
const UNAVAILABILITY_PATTERN =
  /\b(?:not (?:do|make|work|free)|can not(?! \w)|no good|let you know|(?:am|are) (?:away|busy|off|working)|\w+day is (?:my|our|out|tricky))\b/;

/** Folded, with numerals and full forms, and without fillers: "Um, we'd pay four fifty" gives "we would pay 450". */
export function normalizeSpeech(text: string): string {
  return convertSpokenNumbers(foldText(text).replace(/[a-z][a-z'-]+/g, joinCompounds))
    .replace(/\bwon't/g, 'will not')
    .replace(/(?<=\bcan)(?:'t|not)|(?<!ca)n't/g, ' not')
    .replace(/(?<!let)'([a-z]{1,2})\b/g, (clitic, letters: string) => ` ${CLITICS.get(letters) ?? clitic}`)
    .replace(/\b-(?=[a-z])/g, ' ')
    .replace(/\.{2,}| ?—/g, ',')
    .replace(FILLER_PATTERN, '')
    .replace(FILLER_PATTERN, '');
}

/** How `reply`, a result of `normalizeSpeech`, answers a proposal. `unavailable` declines only its day or time. */
export function classifyReply(reply = ''): 'accepted' | 'refused' | 'unavailable' | null {
  // "No, that's fine" refuses nothing.
  if (REFUSAL_PATTERN.test(reply) && !CONSENT_PATTERN.test(reply)) return 'refused';
  if (UNAVAILABILITY_PATTERN.test(reply)) return 'unavailable';
  return ACCEPTANCE_PATTERN.test(reply) ? 'accepted' : null;
}
