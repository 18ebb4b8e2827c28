import { type Scenario, SECOND_MS, splitWords, sumBy } from '@cuemark/domain';
import { MAX_LIST_LENGTH, toItem } from '../findings';
import { MIN_CLARITY, needsContext } from '../text/clarity';
import { formatSentence, removeEndPunctuation } from '../text/formatting';
import { hasRestart } from '../text/restarts';
import { getNeighbors, type Sentence } from '../text/sentences';
import { hasTag } from '../text/tokens';
import { extractStems, isContentWord, removeDuplicates } from '../text/words';
import { isTransition } from './announcements';
import { CONDITION, DEFERRAL, HEDGE, NEGATION, SCOPE_OPERATOR } from './cues';
import { extractStatementFeatures, predictProbability } from './features';
import { getReplies, isAgreement, isAssent, isRejected } from './replies';
import { isQuotable, selectSentences, type RankedSentence } from './salience';
import weights from './weights.json';

const MIN_SCORE = 0.2;
const NEIGHBOR_WEIGHT = 0.5;
const NEIGHBORHOOD_MS = 5 * SECOND_MS;
const MIN_EXPLICIT_CLARITY = 0.2;
const ADVERBS = String.raw`(?:(?:have|has|had|all|both|also|already|just|now|pretty much|\w+ly) )*`;
const DECLARATION = new RegExp(
  [
    String.raw`\b(?:we|I|everyone|the (?:team|board|committee|group|client|council|partners|trustees|directors|owners)|management)(?:'ve)? ${ADVERBS}(?:decided|agreed(?! with)|chosen?|settled on|approved|voted|opted|resolved to)\b`,
    String.raw`\b(?:we|everyone)(?:'re| are)? ${ADVERBS}(?:agree[sd]?|decided) (?:to|that|on)\b`,
    String.raw`\b(?:the|our|my|final) decision (?:is|was),? (?:to|that|we)\b|^(?:final )?decision(?: made)?[:,]`,
    String.raw`\b(?:let's|I'm(?= \w+ with the (?!.* to ))|we(?:'ll| will|(?:'re| are)(?: going to)?)) ${ADVERBS}(?:go(?:ing)? (?:ahead )?(?:with|for)|stick(?:ing)? (?:with|to))\b(?!.{0,12}(?:presentation|agenda|lunch|a (?:walk|break|coffee)\b))`,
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
// In a discussion, "I decided" reports on the speaker's own work.
const OWN_PAST_CHOICE = /\bI (?:\w+ )?(?<!have )(?:decided|chose|agreed|opted)\b/;
// "We've decided on the colour" does not say what was decided.
const TOPIC_ONLY = /\b(?:decided|agreed?) on the \w+\.$/;
const CONSENT_QUESTION =
  /^(?:(?:is |are )?(?:everyone|everybody|we all|all) (?:happy|okay|fine|agreed)(?: with that)?|agreed)\?$/i;
const SELECTION = /^(?:keep|use) (?:the|our|everything)\b/;
const REVERSAL = /\bbut (?:then\b|(?:\w+ ){1,2}changed (?:my|our|their) minds?)/;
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
// The main clause commits the group ("We want a garden") or specifies its work ("The door has to be red").
const COMMITMENT = new RegExp(
  String.raw`^(?:[^,]+, |(?:for|in|on|with) (?:\w+ ){1,4})?(?:${[
    String.raw`let's`,
    String.raw`we(?:'ve)? ${ADVERBS}(?:will|must|(?:have|got) to|do need|want|need|like|use|go|keep|make|take|choose|stick)`,
    String.raw`we(?:'ll|(?:'re| are) ${ADVERBS}(?:going (?:to|for|with)|looking for|aiming|targeting|using|having|doing|making|keeping))`,
    String.raw`(?!(?:I|we|you|most|some|people)\b)(?:(?!(?:I|you|it|that|and|so)\b)[\w-]+ ){1,7}(?:must|(?:has|have|needs?) to|will|(?:is|are) (?:going|supposed) to)`,
    String.raw`(?:[\w-]+ ){0,3}(?:aim|target|goal|maximum|minimum|limit|requirement|budget) (?:\w+ ){0,4}is`,
  ].join('|')})\b`,
  'i',
);
const TENTATIVE =
  /\b(?:if|either|otherwise|could|should|would|I think|decide|decisions?|determine|discuss\w*|consider|explore|see|say|guess|later|presumably|things?|something|hop(?:e|ing)|I expect|think (?:about|of)|what|how)\b/i;

function isDeclared({ text, isQuestion }: RankedSentence): boolean {
  const match = DECLARATION.exec(text);
  if (!match || isQuestion || REVERSAL.test(text.slice(match.index))) return false;
  if (/that's final/i.test(match[0])) return true;
  const prefix = text.slice(0, match.index);
  // In "We're not opening on Sundays, that's settled", the negation is part of what was decided.
  const denials = prefix.endsWith(', that') ? [] : [NEGATION];
  if (/^after\b.*, $/i.test(prefix)) return true;
  return ![...denials, CONDITION, HEDGE, SCOPE_OPERATOR].some((cue) => cue.test(prefix));
}

/** "That's decided, then" confirms an adjacent sentence. */
const isConfirmation = (sentence: RankedSentence) => sentence.stems.size <= 1 && isDeclared(sentence);

/** Whether `sentence` is readable alone, and neither hedged nor conditional. */
function isFirmStatement(sentence: RankedSentence, text = sentence.text): boolean {
  return isQuotable(sentence) && !HEDGE.test(text) && !TENTATIVE.test(text);
}

/** False for "We decided that" and "Let's go with five", which mean nothing out of context. */
function hasExplicitSubject({ tokens }: RankedSentence, text: string): boolean {
  const numberWords = tokens.filter((token) => hasTag(token, 'Value')).map(({ word }) => word);
  const words = splitWords(text.replace(DECLARATION, ''));
  return words.some((word) => isContentWord(word) && !numberWords.includes(word));
}

function isCarriedMotion(sentences: RankedSentence[], sentence: RankedSentence): boolean {
  if (!MOTION.test(sentence.text)) return false;
  const outcome = getNeighbors(sentences, sentence, 1, MOTION_LOOKAHEAD_COUNT).find(
    ({ text }) =>
      MOTION.test(text) || MOTION_CARRIED.test(text) || /\bmotion\b.*\b(?:fail|defeated|lost)/i.test(text),
  );
  return MOTION_CARRIED.test(outcome?.text ?? '');
}

/** Whether a listener agrees and none objects. A bare "Okay" counts only after "Let's" or a request for consent. */
function isAgreed(sentences: RankedSentence[], sentence: RankedSentence): boolean {
  const asksForConsent = /^let's\b/i.test(sentence.text) || CONSENT_QUESTION.test(sentence.text);
  const isConsent = (reply: Sentence) => isAgreement(reply) || (asksForConsent && isAssent(reply));
  return getReplies(sentences, sentence).some(isConsent) && !isRejected(sentences, sentence);
}

function isReadableDecision({ text, clarity, salience, phrases, style }: RankedSentence): boolean {
  return (
    clarity >= MIN_EXPLICIT_CLARITY &&
    (style.isFluent || (salience > 0 && phrases.length > 0 && !hasRestart(text) && !needsContext(text)))
  );
}

function describeExplicitDecision(
  sentences: RankedSentence[],
  sentence: RankedSentence,
  isLecture: boolean,
): string | null {
  if (!isReadableDecision(sentence) || DEFERRAL.test(sentence.text)) return null;
  // What other people decided is a lecture's subject matter.
  if (isLecture && !/\b(?:I|we|my|our|let's)\b/i.test(sentence.text)) return null;
  const text = formatSentence(sentence.text.replace(CONFIRMATION_PREFIX, ''));
  if (isDeclared(sentence)) return hasExplicitSubject(sentence, text) && !TOPIC_ONLY.test(text) ? text : null;

  const isResolution = RESOLUTION.test(text) || CONCESSION.test(sentence.spokenText);
  if (!isLecture && isResolution && isFirmStatement(sentence, text)) return text;

  const action = PROPOSAL.exec(text)?.[1];
  const next = sentences[sentence.index + 1];
  if (!action && next?.speaker === sentence.speaker && CONSENT_QUESTION.test(next.text))
    return isQuotable(sentence) && isAgreed(sentences, next) ? text : null;
  // "Let's not" alone steers the conversation. With an alternative, it is a choice between the two.
  if (action && /^not .*\binstead\b/.test(action) && isAgreed(sentences, sentence)) return text;
  if (
    !action ||
    /\blet's\b/.test(action) ||
    PROCEDURE.test(action) ||
    isTransition(sentence) ||
    extractStems(action).size < (SELECTION.test(action) ? 1 : 2)
  )
    return null;
  const isAccepted =
    isAgreed(sentences, sentence) ||
    getNeighbors(sentences, sentence, /^we(?:'ll| will)/i.test(text) ? -1 : 1, 2).some(isConfirmation);
  return isCarriedMotion(sentences, sentence) ||
    (isAccepted && sentence.clarity >= MIN_CLARITY && !isRejected(sentences, sentence))
    ? `Agreed to ${removeEndPunctuation(action)}.`
    : null;
}

/** A statement of intent that the fitted model ranks high, for groups that decide without saying so. */
function isImplicitDecision(sentences: RankedSentence[], sentence: RankedSentence): boolean {
  const isIntent = COMMITMENT.test(sentence.text) && !NEGATION.test(sentence.text);
  if (!isIntent || !isFirmStatement(sentence) || isRejected(sentences, sentence)) return false;
  // A group settles a point over several sentences, of which only some are well formed.
  const score = sumBy(getNeighbors(sentences, sentence, -8, 8), (neighbor) => {
    const distanceMs = Math.max(neighbor.startMs - sentence.startMs, sentence.startMs - neighbor.endMs);
    if (neighbor.stems.size === 0 || neighbor.clarity === 0 || distanceMs > NEIGHBORHOOD_MS) return 0;
    const probability = predictProbability(weights.decision, extractStatementFeatures(sentences, neighbor));
    return probability * (neighbor === sentence ? 1 : NEIGHBOR_WEIGHT);
  });
  return score >= MIN_SCORE;
}

/** Declared decisions and accepted proposals; in a discussion, also the fitted model's selection. */
export function extractDecisions(
  sentences: RankedSentence[],
  scenario: Scenario,
  { isDiscussion, todoSentences }: { isDiscussion: boolean; todoSentences: ReadonlySet<RankedSentence> },
) {
  // In a visit, "we want" and "it has to" state the client's needs, not decisions.
  const includesImplicit = isDiscussion && scenario !== 'visit';
  const candidates = sentences.filter((other) => includesImplicit && isImplicitDecision(sentences, other));
  const implicitSentences = new Set(selectSentences(candidates, MAX_LIST_LENGTH));
  const isOnlyTodo = (sentence: RankedSentence) =>
    todoSentences.has(sentence) &&
    !isDeclared(sentence) &&
    !getNeighbors(sentences, sentence, -1, -1).some(isConfirmation);
  const decisions = sentences.flatMap((sentence) => {
    if (sentence.isWithdrawn || isOnlyTodo(sentence)) return [];
    if (isDiscussion && OWN_PAST_CHOICE.test(sentence.text)) return [];
    const text =
      describeExplicitDecision(sentences, sentence, scenario === 'lecture') ??
      (implicitSentences.has(sentence) ? sentence.text : null);
    const { speaker, salience: importance } = sentence;
    return text ? { ...toItem(sentence), text, speaker, importance, sentence } : [];
  });
  return removeDuplicates(decisions);
}
