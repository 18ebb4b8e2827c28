import { type DecisionItem, type Scenario, sumBy } from '@cuemark/domain';
import { MAX_LIST_LENGTH, toItem } from '../findings';
import { hasInvalidSyntax } from '../text/clarity';
import { formatSentence, removeEndPunctuation } from '../text/formatting';
import { getNeighbors } from '../text/sentences';
import { hasTag } from '../text/tokens';
import { extractStems, isContentWord, removeDuplicates, splitWords } from '../text/words';
import { isTransition } from './announcements';
import { CONDITION, DEFERRAL, HEDGE, NEGATION } from './cues';
import { extractStatementFeatures, predictProbability } from './features';
import { getReplies, isAgreement, isRejected } from './replies';
import { isQuotable, selectSentences, type RankedSentence } from './salience';
import weights from './weights.json';

interface ExtractedDecision extends DecisionItem {
  sentence: RankedSentence;
}

const MIN_THRESHOLD = 0.04;
const MAX_THRESHOLD = 0.1;
const MIN_PROBABILITY_SHARE = 0.007;
const MIN_IMPLICIT_CLARITY = 0.4;
const MIN_STEM_COUNT = 2;
const MIN_EXPLICIT_CLARITY = 0.3;
const ADVERBS = String.raw`(?:(?:have|has|had|all|both|also|already|just|now|\w+ly) )*`;
const DECLARATION = new RegExp(
  [
    String.raw`\b(?:we|I|everyone|the (?:team|board|committee|group|client|council)|management)(?:'ve)? ${ADVERBS}(?:decided|agreed(?! with)|chosen?|settled on|approved|voted|opted|resolved to)\b`,
    String.raw`\b(?:we|everyone)(?:'re| are)? ${ADVERBS}agree[sd]? (?:to|that|on)\b`,
    String.raw`\b(?:the|our|my|final) decision (?:is|was) (?:to|that|we)\b|^(?:final )?decision(?: made)?[:,]`,
    String.raw`\b(?:let's|we(?:'ll| will|(?:'re| are)(?: going to)?)) ${ADVERBS}(?:go(?:ing)? (?:ahead )?(?:with|for)|stick(?:ing)? (?:with|to))\b(?!.{0,12}(?:presentation|agenda|lunch|a (?:walk|break|coffee)\b))`,
    String.raw`(?:\b(?:is|are|was|been)|'s) (?:decided|agreed|settled|approved)\b`,
    String.raw`^agreed[,:] (?:we|let's)\b|\bthat's final\b|^(?:the|our) plan is to\b`,
  ].join('|'),
  'i',
);
// "We'll" with a verb that selects between options; other verbs usually predict or describe.
const RESOLUTION = new RegExp(
  String.raw`^we(?:(?:'ll| will|(?:'re| are) going to) ${ADVERBS}(?:keep|use|move(?! on)|drop|switch|launch|release|ship|cancel|postpone|delay|adopt|cut|raise|lower|skip(?! through| ahead)|omit|offer|charge|replace|make \w+ an offer)|(?:'re| are) ${ADVERBS}(?:keeping|moving(?! on)|dropping|switching|cancell?ing|postponing|delaying))\b`,
  'i',
);
const PROPOSAL =
  /^(?:I (?:think|say) )?(?:let's|(?:maybe )?we (?:should|could|ought to|will)|we'll|I (?:propose|move|suggest|recommend)(?: that)? we|(?:how about|why don't|shall|should) we) (?:just |also )?(.+)/i;
const ASSENT = /^(?:okay|ok|yes|sure|fine|perfect|great|alright|all right)[.!]?$/i;
const MOTION = /^I (?:propose|move)\b/i;
const MOTION_CARRIED =
  /^(?:(?:the )?motion(?: is)?|that(?:'s| is)?|it's) (?:carried|carries|passed|passes)(?: unanimously)?\.|^carried(?: unanimously)?\./i;
const MOTION_LOOKAHEAD_COUNT = 60;
// "Fair enough, the release stays on Tuesday then" closes a debate.
const CONCESSION =
  /^(?:fair enough|fine|agreed|okay|alright), .*\b(?:stays?|remains?|moves?|goes) .* then\.$/i;
const PROCEDURE =
  /^(?:see|say|start|begin|get (?:started|going)|move on|(?:go ahead and )?wrap|stay here|look|have a (?:look|discussion|chat)|take a (?:look|break)|talk|discuss|think|hear|go (?:on|back|through|over)|not)\b/i;
const CONFIRMATION_PREFIX =
  /^(?:(?:agreed|(?:that's|it's) (?:settled|decided|agreed)(?: then)?|scratch that|on second thoughts?)[,:] )+/i;
const COMMITMENT =
  /\b(?:will|going (?:to|for|with)|should|must|(?:has|have|got|needs?) to|let's|aim|target|goal|maximum|minimum|limit|requirements?|budget|supposed to|(?:company|management|board) wants?|we(?:'re| are) \w+ing|we(?:'d)? (?:also |just |only |\w+ly )?(?:want|need|like|use|go|keep|make|take))\b|'ll\b/i;
const TENTATIVE =
  /\b(?:if|either|otherwise|could|decide|determine|discuss|hop(?:e|ing)|I expect|I think it will|think about|what|how)\b/i;
const ABOUT_THE_CONVERSATION =
  /\b(?:meeting|minutes|instructions|we'll see|out of time|go(?:ing)? (?:through|to the)|white ?board|to present|to (?:close|finish|start)\b(?=\.)|presentations?|agenda|I(?:'ll| will|'m| am| have to)|you(?:'ll| will|'re| are))\b/i;

function isDeclared({ text, isQuestion }: RankedSentence): boolean {
  const match = DECLARATION.exec(text);
  if (!match || isQuestion) return false;
  if (/that's final/i.test(match[0])) return true;
  const prefix = text.slice(0, match.index);
  return ![NEGATION, CONDITION, HEDGE, /\bthought\b/].some((cue) =>
    cue.test(/^after\b.*, $/i.test(prefix) ? '' : prefix),
  );
}

/** Whether the fitted model may classify `sentence`: an affirmative, readable statement of intent. */
function isDecisionCandidate(sentence: RankedSentence): boolean {
  const { text, isQuestion, clarity, stems, salience } = sentence;
  return (
    !isQuestion &&
    salience > 0 &&
    clarity >= MIN_IMPLICIT_CLARITY &&
    stems.size >= MIN_STEM_COUNT &&
    COMMITMENT.test(text) &&
    !hasInvalidSyntax(text) &&
    ![NEGATION, HEDGE, TENTATIVE, ABOUT_THE_CONVERSATION].some((cue) => cue.test(text))
  );
}

/** False for "We decided that" and "Let's go with five", which mean nothing out of context. */
function hasExplicitSubject({ tokens }: RankedSentence, text: string): boolean {
  const words = splitWords(text.replace(DECLARATION, '')).filter(isContentWord);
  return words.some(
    (word) =>
      !hasTag(
        tokens.find((token) => token.word === word),
        'Value',
      ),
  );
}

function isCarriedMotion(sentences: RankedSentence[], sentence: RankedSentence): boolean {
  if (!MOTION.test(sentence.text)) return false;
  const outcome = getNeighbors(sentences, sentence, 1, MOTION_LOOKAHEAD_COUNT).find(
    ({ text }) =>
      MOTION.test(text) || MOTION_CARRIED.test(text) || /\bmotion\b.*\b(?:fail|defeated|lost)/i.test(text),
  );
  return MOTION_CARRIED.test(outcome?.text ?? '');
}

function describeExplicitDecision(
  sentences: RankedSentence[],
  sentence: RankedSentence,
  isLecture: boolean,
): string | null {
  if (sentence.clarity < MIN_EXPLICIT_CLARITY || DEFERRAL.test(sentence.text)) return null;
  const text = formatSentence(sentence.text.replace(CONFIRMATION_PREFIX, ''));
  if (isDeclared(sentence)) return hasExplicitSubject(sentence, text) ? text : null;

  if (
    !isLecture &&
    isQuotable(sentence) &&
    (RESOLUTION.test(text) || CONCESSION.test(sentence.spokenText)) &&
    !TENTATIVE.test(text) &&
    !HEDGE.test(text)
  )
    return text;

  const action = PROPOSAL.exec(text)?.[1];
  if (
    !action ||
    hasInvalidSyntax(action) ||
    /\blet's\b/.test(action) ||
    PROCEDURE.test(action) ||
    isTransition(sentence) ||
    extractStems(action).size < 2
  )
    return null;
  const isAccepted =
    getReplies(sentences, sentence).some(
      (reply) => isAgreement(reply) || (/^let's/i.test(text) && ASSENT.test(reply.spokenText)),
    ) ||
    getNeighbors(sentences, sentence, /^we(?:'ll| will)/i.test(text) ? -1 : 1, 2).some(
      (neighbor) => neighbor.stems.size <= 1 && isDeclared(neighbor),
    );
  return isCarriedMotion(sentences, sentence) ||
    (isAccepted && sentence.clarity >= MIN_IMPLICIT_CLARITY && !isRejected(sentences, sentence))
    ? `Agreed to ${removeEndPunctuation(action)}.`
    : null;
}

/** Statements of intent that the fitted model ranks highest, for groups that decide without saying so. */
function findImplicitDecisions(sentences: RankedSentence[]): RankedSentence[] {
  const predictions = sentences
    .filter(({ stems, clarity }) => stems.size > 0 && clarity > 0)
    .map((sentence) => ({
      sentence,
      probability: predictProbability(weights.decision, extractStatementFeatures(sentences, sentence)),
    }));
  // Speaking styles shift all probabilities of a meeting together, so the threshold follows their sum.
  const totalProbability = sumBy(predictions, ({ probability }) => probability);
  const threshold = Math.min(
    MAX_THRESHOLD,
    Math.max(MIN_THRESHOLD, totalProbability * MIN_PROBABILITY_SHARE),
  );
  return predictions
    .filter(
      ({ sentence, probability }) =>
        probability >= threshold && isDecisionCandidate(sentence) && !isRejected(sentences, sentence),
    )
    .map(({ sentence }) => sentence);
}

/** Declared decisions and accepted proposals; in a discussion, also the fitted model's selection. */
export function extractDecisions(
  sentences: RankedSentence[],
  scenario: Scenario,
  { isDiscussion, todoSentences }: { isDiscussion: boolean; todoSentences: ReadonlySet<RankedSentence> },
): ExtractedDecision[] {
  // In a visit, "we want" and "it has to" state the client's needs, not decisions.
  const includesImplicit = isDiscussion && scenario !== 'visit';
  const implicitSentences = new Set(
    includesImplicit ? selectSentences(findImplicitDecisions(sentences), MAX_LIST_LENGTH) : [],
  );
  const decisions = sentences
    .filter(
      (sentence) =>
        !sentence.isWithdrawn &&
        (!todoSentences.has(sentence) ||
          getNeighbors(sentences, sentence, -1, 0).some(
            (neighbor) => isDeclared(neighbor) && (neighbor === sentence || neighbor.stems.size === 0),
          )),
    )
    .flatMap((sentence) => {
      const text =
        describeExplicitDecision(sentences, sentence, scenario === 'lecture') ??
        (implicitSentences.has(sentence) ? sentence.text : null);
      return text ? { ...toItem(sentence), text, speaker: sentence.speaker, sentence } : [];
    });
  return removeDuplicates(decisions);
}
