import { normalizeSpeech, type Utterance } from './dialogue';
import { NEGATION_PATTERN, REMOTE_PATTERN } from './stance';

export interface Opinion {
  sentiment: 'liked' | 'objected';
  /** One clause, as transcribed. */
  quote: string;
  startMs: number;
}

const CONTRAST_PATTERN = /[,;]? +(?:but|although|however,?) +/i;
const QUESTION_TAG_PATTERN = /, \w+ not \w+\?$/;
const ADVERBS = String.raw`(?:(?:\w+ly|do|does|did|both|all|just|quite|so|very|still|also|such|an?) )*`;
const PRAISE = String.raw`(?:lovely|great|perfect|beautiful|gorgeous|amazing|fantastic|wonderful|nice|good|ideal|spacious|bright|quiet|brilliant|stunning|excellent|reasonable|convenient|comfortable|helpful)`;
const COPULA = String.raw`(?:is|are|was|were|look(?:s|ed)?|feels?|felt|seem(?:s|ed)?)`;
const OBJECTION_PATTERN = new RegExp(
  String.raw`\b(?:(?<!not )too (?!bad)[a-z]{3,}|not ${ADVERBS}(?:too |that )?(?:like|love|keen|happy|sold on|convinced|sure about|fan|\w+ enough|enough|${PRAISE})|hate[sd]?|dislike[sd]?|puts? \w+ off|deal ?breaker|(?:over|above|beyond) (?:our|my|their|his|her) budget|can not afford|(?<!not |not an? |no |not too |not \w+ly )(?:worrie[sd]|concern(?:s|ed)?|bothers?|disappoint\w+|shame|downside|overpriced)|${COPULA} ${ADVERBS}(?:(?:bit|little|rather|pretty|kind|sort|of|an?) )*(?:problem|issue|worry|small|tiny|dark|noisy|loud|cramped|dated|damp|expensive|pricey|steep|tight|narrow|slow|awful|terrible)|needs (?:a lot of |so much )?(?:work|replacing|redoing|updating))\b`,
);
const LIKING_PATTERN = new RegExp(
  String.raw`\b(?:(?:(?:i|we|they) ${ADVERBS}(?:love|like|adore)|(?:love|like|adore)[sd]|love) (?=(?:the|this|that|these|those|it|how|all)\b)|(?:am|are|is|was|were) ${ADVERBS}(?:impressed|keen on|in love with))`,
);
const PRAISE_PATTERN = new RegExp(
  String.raw`\b(?:(?:the|this|that|these|those) (?:\w+ ){1,3}${COPULA} ${ADVERBS}${PRAISE}|(?:what|(?:it|that|this) is) ${ADVERBS}an? ${ADVERBS}${PRAISE} \w+)\b`,
);
/** Small talk, scheduling, and the client's present situation. */
const OFF_TOPIC_PATTERN =
  /\b(?:weather|coffee|tea|question|idea|point|\w*day|tomorrow|oclock|too (?:early|late|soon|kind)|(?:our|my) (?:current|old|present|flat|house|place|apartment)|at the moment|if)\b/;

function readSentiment(text: string, areSidesKnown: boolean): Opinion['sentiment'] | undefined {
  if (OFF_TOPIC_PATTERN.test(text) || REMOTE_PATTERN.test(text)) return undefined;
  if (OBJECTION_PATTERN.test(text)) return 'objected';
  if (NEGATION_PATTERN.test(text.replace(QUESTION_TAG_PATTERN, '').split(/ (?:that|how) /)[0] ?? ''))
    return undefined;
  // Impersonal praise is also how a seller talks.
  return LIKING_PATTERN.test(text) || (areSidesKnown && PRAISE_PATTERN.test(text)) ? 'liked' : undefined;
}

/** What the client's side praised and objected to, in spoken order. */
export function findOpinions(utterances: readonly Utterance[]): Opinion[] {
  const areSidesKnown = utterances.some(({ isBySeller }) => isBySeller);
  return utterances
    .filter(
      ({ isBySeller, isQuestion, text }) => !isBySeller && (!isQuestion || QUESTION_TAG_PATTERN.test(text)),
    )
    .flatMap(({ quote: sentence, text, startMs }) =>
      sentence.split(CONTRAST_PATTERN).flatMap((quote) => {
        const sentiment = readSentiment(quote === sentence ? text : normalizeSpeech(quote), areSidesKnown);
        return sentiment ? { sentiment, quote, startMs } : [];
      }),
    );
}
