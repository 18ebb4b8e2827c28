import { splitStems } from '@cuemark/domain';

/** A synonym's occurrence counts as this fraction of the term's own. */
const SYNONYM_WEIGHT = 0.6;
export const PARAPHRASE_WEIGHT = 0.5;

const SYNONYM_GROUPS =
  `budget afford spend, price cost fee charge expensive cheap, deadline due, buy purchase,
  hire recruit, begin start, end expire finish, concern worry afraid objection, problem issue trouble fault bug,
  child kid, flat apartment, house home, garden yard, parking garage, bedroom bed, phone telephone, screen display,
  salary wage income, delay late postpone, deliver arrive ship, fix repair, capacity hold, venue location, pet dog cat,
  discount reduction, warranty guarantee, compute calculate, decide decision agree choose, exam test, loan mortgage,
  allow permit, contract agreement, want need prefer, revenue sales turnover, complaint complain, grade mark score,
  book textbook, class lesson seminar, supplier vendor provider, goal aim objective purpose, introduction introduce,
  requirement spec specification, advantage benefit upside, disadvantage drawback downside`
    .split(',')
    .map(splitStems);

/** The words of a question, and what people say instead. Unlike synonyms, these apply in one direction. */
const PARAPHRASES: [questionWords: string, answerWords: string, answerPhrases?: RegExp][] = [
  [
    'budget afford spend',
    'ceiling finance financial',
    /\bgo (?:up to|above|over|beyond|as high)\b|\bprice range\b|\b(?:figure|price)\b.{0,20} in mind\b|\bat a push\b/,
  ],
  [
    'price cost fee charge rate quote',
    'pay quote',
    /[$£€]\d|\b(?:dollars?|pounds|euros?|sold for|sells for)\b/,
  ],
  ['deposit', 'upfront', /\b(?:put(?:ting)? down|down payment)\b/],
  ['mortgage loan bank lender financing', 'mortgage loan bank lender preapproved', /\bin principle\b/],
  ['discount compensate', 'voucher coupon rebate', /\b(?:percent|\d%) off\b/],
  [
    'area neighbourhood location live',
    'area neighbourhood neighborhood district suburb whereabouts',
    /\bpart of town\b/,
  ],
  [
    'viewing visit appointment',
    'viewing visit appointment tour',
    /\b(?:(?:could|can) you see it|second look|show you (?:a?round|it)|come and see)\b/,
  ],
  ['child kid family', 'son daughter baby twins toddler teenager'],
  ['pet', 'puppy kitten rabbit'],
  ['partner spouse', 'wife husband partner'],
  [
    'job profession occupation',
    'job profession career employer',
    /\b(?:works? (?:as|at(?! all)|for an?)|what do you (?:\w+ )?do(?=\?)|for a living|by trade)\b/,
  ],
  ['phone telephone mobile', 'mobile', /(?:\b0|\+)\d[\d -]{7,}\d|\b\d{3}[ -]\d{3}[ -]\d{4}\b/],
  ['email', '', /\w@\w/],
  ['contact', '', /\b(?:reach|text|call|ring|write to|e-?mail) (?:me|us)\b/],
  ['available availability', 'suit convenient', /\b(?:i'm|we're|are you) free\b/],
  ['concern worry afraid objection', 'hesitation nervous anxious scare fear doubt bother uneasy'],
  ['struggle difficulty', 'struggle difficult hardest weak stuck'],
  ['exam test', 'midterm quiz examination assessment'],
  ['homework assignment coursework', 'homework assignment coursework essay worksheet', /\bproblem sets?\b/],
  ['deadline due', 'submit', /\b(?:hand|turn)(?:ed)? (?:it |them )?in\b/],
  ['penalty', 'lose deduct'],
  ['effect impact consequence', 'effect impact consequence result', /\ble(?:d|ads?) to\b/],
  ['discover invent', 'discover invent', /\b(?:worked out|came up with)\b/],
  ['release launch', 'release launch rollout', /\bgo(?:es|ing)? live\b/],
  [
    'delay postpone reschedule',
    'slip reschedule',
    /\bpush(?:ed|ing)? (?:\w+ ){0,3}(?:back|to)\b|\bmoved to\b|\bbehind schedule\b|(?:not going to|won't) make (?:it|the)\b/,
  ],
  ['end expire', '', /\b(?:runs?|ran) out\b/],
  ['outage downtime', 'outage downtime offline', /\b(?:was|went|been) down\b/],
  ['leave quit resign', 'leave quit resign', /\b(?:his|her|their|my) (?:notice|last day)\b/],
  [
    'holiday vacation absent',
    'holiday vacation',
    /(?:'m|'s|\bbe|\bis) (?:off|away)\b|\bon leave\b|\b(?:days?|time) off\b/,
  ],
  ['role responsibility', 'role responsible position', /\bin charge\b/],
  ['evaluation assessment review', 'evaluate assess review'],
  ['audience demographic target', 'audience demographic target', /\baim(?:ed|ing)? at\b/],
  ['increase rise grow', 'increase rise rose raise grow', /\b(?:go(?:es|ne|ing)?|went) up\b/],
  ['decrease fall drop reduce', 'decrease fall fell drop reduce', /\b(?:go(?:es|ne|ing)?|went) down\b/],
];

const ENTRIES = PARAPHRASES.map(([questionWords, answerWords, answerPhrases]) => ({
  questionStems: splitStems(questionWords),
  answerStems: splitStems(answerWords),
  answerPhrases,
}));

/** `phrasePattern` matches phrases of function words or digits, which have no stem to search for. */
export function findVariants(stem: string) {
  const entries = ENTRIES.filter(({ questionStems }) => questionStems.includes(stem));
  const synonyms = SYNONYM_GROUPS.find((group) => group.includes(stem)) ?? [];
  const phrases = entries.flatMap(({ answerPhrases }) => answerPhrases?.source ?? []);
  const weightByVariant = new Map([
    ...entries.flatMap(({ answerStems }) => answerStems.map((other) => [other, PARAPHRASE_WEIGHT] as const)),
    ...synonyms.map((other) => [other, SYNONYM_WEIGHT] as const),
    [stem, 1],
  ]);
  return { weightByVariant, phrasePattern: phrases.length > 0 ? new RegExp(phrases.join('|'), 'i') : null };
}
