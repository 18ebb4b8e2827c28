import { normalizeSpeech } from '../language';
import type { Utterance } from './dialogue';
import { APPROVAL, COMPLAINT, FAULT, MERIT, PRAISE } from './opinionWords';
import { REMOTE_PATTERN } from './stance';

export interface Opinion {
  sentiment: 'liked' | 'objected';
  /** One clause, as transcribed, without its leading interjections. */
  quote: string;
  startMs: number;
}

const CLAUSE_BOUNDARY_PATTERN =
  /[,;]? +(?:but|although|however,?|and(?= (?:the(?: \w+){1,2}|it|there)(?:['’]s| is| are)\b)) +|, (?:it['’]s )?just (?:that )?(?=the )/i;
const INTERJECTION_PATTERN =
  /^(?:(?:yeah|yes|no|okay|right|well|so|i mean), |(?:and|but|o+h|ah|u[hm]+|erm?|hm+|mm+|wow),? )+/i;
const QUESTION_TAG_PATTERN =
  /, (?:(?:is|are|was|does|do|has)(?: not)? (?:it|there|they)|\w+ not (?:you|we))[?.]$/;
/** Discourse markers that look like a condition, a concern or a negation, and repeated words. */
const DISFLUENCY_PATTERN =
  /\b(?:if i am (?:being )?honest|as far as \w+ \w+ concerned|i do not know,|not, i mean|can not (?:get over|believe)|not (?:going to|gonna) lie|no,|(\w+),? (?=\1\b))/g;

const ADVERBS = String.raw`(?:(?:\w+ly|do|does|did|both|all|just|quite|so|very|still|also|such|much|way|bit|little|tad|rather|pretty|kind|sort|of|an?) ){0,4}`;
const COPULA = String.raw`(?:is|are|was|were|look(?:s|ed)?|feels?|felt|seem(?:s|ed)?)`;
const NOUN_SUBJECT = String.raw`(?:the|this|that|these|those|your) (?:\w+ ){1,3}${COPULA}`;

const joinPatterns = (...sources: string[]) => new RegExp(String.raw`\b(?:${sources.join('|')})\b`);

const OBJECTION_PATTERN = joinPatterns(
  String.raw`too (?:${FAULT}|${COMPLAINT}|big|large|much|many|close|near|long|short|old|hot|dear|heavy|hard|complicated)`,
  String.raw`(?:^|${COPULA} )${ADVERBS}(?:${FAULT}|on the \w+ side|problem|issue|worry|far from|lot of (?:money|work))`,
  String.raw`(?:${NOUN_SUBJECT} ${ADVERBS}|(?:it|that) ${COPULA} a (?:bit|little) )${COMPLAINT}`,
  String.raw`(?:hate|dislike)[sd]? (?:the|this|that|these|those|it|how)|puts? \w+ off|deal ?breaker|downside|disappoint\w+`,
  String.raw`(?:worries|bothers?|concerns) (?:me|us)|(?:worried|concerned) (?:about|that|by)|(?:my|our|only) (?:\w+ )?(?:worry|concern)|shame (?:about|there|the|it)`,
  String.raw`(?:over|above|beyond|out of) (?:(?:our|my|their|his|her) )?(?:budget|price range)|smells? (?:of|damp|musty)|can ${ADVERBS}hear the`,
  String.raw`needs? (?:a lot of |so much )?(?:work|replacing|redoing|updating|gutting|ripping out)`,
);
/** Objections that are worded as a negation or a wish. */
const SHORTFALL_PATTERN = joinPatterns(
  String.raw`not ${ADVERBS}(?:too |that |as |feel |look |big |huge )?${ADVERBS}(?:(?<!is not )like|love|keen|happy|sold on|convinced|fan|for (?:us|me)|\w+ enough|enough|safe|as \w+ as|(?<!am not (?:\w+ )?)${PRAISE})`,
  String.raw`not (?:\w+ )?sure about (?:the|this|that|these|those)|can not (?:afford|stand)|more than (?:i|we) (?:\w+ ){1,3}(?:spend|pay|afford)|wish (?:the|it|there)`,
  String.raw`there (?:is|are) (?:no(?! (?:rush|hurry|problem|need|way|chain|pressure)\b)|nowhere|not (?:much|many|a lot of|any))`,
);
const LIKING_PATTERN = joinPatterns(
  String.raw`(?:(?:i|we|they) ${ADVERBS}(?:like|adore)|(?:lov|lik|ador)(?:es|ed|ing)|(?<!(?:i|we) would )love) (?:the|this|that|these|those|it|how|all)`,
  String.raw`(?:am|are|is|was|were) ${ADVERBS}(?:impressed|keen on|in love with|taken with)`,
  String.raw`see (?:us|myself|ourselves) (?:living|here)|(?:exactly|just) what (?:i|we)`,
);
const PRAISE_PATTERN = joinPatterns(
  String.raw`${NOUN_SUBJECT} ${ADVERBS}(?:${PRAISE}|huge|massive)|${COPULA} ${ADVERBS}${MERIT}|how ${PRAISE}|is a (?:\w+ )?(?:tick|plus|bonus)|ticks (?:\w+ ){1,3}box(?:es)?`,
  String.raw`(?:it|this|which) ${COPULA} ${ADVERBS}${APPROVAL}(?! to| that| of you)`,
  String.raw`(?:what|(?:it|that|this) (?:is|has)(?: got)?) ${ADVERBS}an? ${ADVERBS}${PRAISE} \w+`,
);
/** "Lovely big windows." It is tested with its commas, which exclude "Lovely, thanks". */
const PRAISE_FRAGMENT_PATTERN = new RegExp(
  String.raw`^${ADVERBS}${PRAISE}(?: (?!(?:to|one|stuff|morning|afternoon|evening|luck|thanks?|then|okay|yeah|you|job)\b)[a-z]+){1,2}[.!]?$`,
);
/** Small talk, scheduling, and the client's present situation. */
const OFF_TOPIC_PATTERN =
  /\b(?:weather|coffee|tea|question|idea|point|news|dates?|getting here|(?:kids|children|family) (?:is|are)|(?<!(?:saw|viewed) (?:\w+ )?)\w*day|tomorrow|oclock|(?:our|my) (?:current|old|present|flat|house|place|apartment)|at the moment)\b/;
/** A requirement or a condition is about no product in particular. */
const HYPOTHETICAL_PATTERN =
  /\b(?:if|unless|as long as|(?<!what )(?:i|we) (?:\w+ ){0,2}(?:want|need)|looking for|(?:any|some|no)thing|(?:any|some)where)\b/;
const NEGATED_PREFIX_PATTERN = /\b(?:not|no|never)(?: \w+){0,4} $/;

function readSentiment(clause: string, areSidesKnown: boolean): Opinion['sentiment'] | undefined {
  const phrase = clause.replace(QUESTION_TAG_PATTERN, '').replace(DISFLUENCY_PATTERN, '');
  const text = phrase.replace(/[, ]+/g, ' ').trim();
  function isAsserted(pattern: RegExp): boolean {
    const prefix = text.slice(0, pattern.exec(text)?.index);
    return prefix !== text && !NEGATED_PREFIX_PATTERN.test(prefix) && !HYPOTHETICAL_PATTERN.test(prefix);
  }
  if (OFF_TOPIC_PATTERN.test(text) || REMOTE_PATTERN.test(text.replace(/i wish|not sure/, '')))
    return undefined;
  if (isAsserted(SHORTFALL_PATTERN) || isAsserted(OBJECTION_PATTERN)) return 'objected';
  // Impersonal praise is also how a seller talks.
  const isPraise = areSidesKnown && (isAsserted(PRAISE_PATTERN) || PRAISE_FRAGMENT_PATTERN.test(phrase));
  return isPraise || isAsserted(LIKING_PATTERN) ? 'liked' : undefined;
}

/** What the client's side praised and objected to, in spoken order. */
export function findOpinions(utterances: readonly Utterance[]): Opinion[] {
  const areSidesKnown = utterances.some(({ isBySeller }) => isBySeller);
  return utterances
    .filter(
      ({ isBySeller, isQuestion, text }) => !isBySeller && (!isQuestion || QUESTION_TAG_PATTERN.test(text)),
    )
    .flatMap(({ quote: sentence, text, startMs }) =>
      sentence.split(CLAUSE_BOUNDARY_PATTERN).flatMap((clause) => {
        const quote = clause.replace(INTERJECTION_PATTERN, '');
        const sentiment = readSentiment(quote === sentence ? text : normalizeSpeech(quote), areSidesKnown);
        return sentiment ? { sentiment, quote, startMs } : [];
      }),
    );
}
