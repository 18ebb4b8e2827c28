import { splitWords, type TodoItem } from '@cuemark/domain';
import { resolveDueDate } from '@cuemark/domain/src/language/dueDate';
import type { AnalysisInput } from '../analyzer';
import { mergeSegmentIds, toItem } from '../findings';
import { isGarbled } from '../text/clarity';
import { formatSentence, lowerCaseFirst, removeEndPunctuation } from '../text/formatting';
import { getNeighbors } from '../text/sentences';
import { isInterruption, isSmallTalk } from '../text/smallTalk';
import { getInfinitive, hasTag } from '../text/tokens';
import { countSharedStems, extractStems, removeDuplicates } from '../text/words';
import { isReasonForCall, isTransition } from './announcements';
import { parseCommitments, type Commitment } from './commitments';
import { DEFERRAL, HEDGE } from './cues';
import { extractStatementFeatures, predictProbability } from './features';
import { findAcceptance, getReplies, isOfferAccepted, isRejected } from './replies';
import { isQuotable, isReadable, type RankedSentence } from './salience';
import weights from './weights.json';

interface ExtractedTodo extends TodoItem {
  sentence: RankedSentence;
}

const MIN_CLARITY = 0.15;
const MIN_PROBABILITY = 0.1;
const MIN_UNPARSED_PROBABILITY = 0.22;
/** A hedge after this many characters qualifies a detail of the task, not the commitment. */
const HEDGE_SCOPE_LENGTH = 40;
const ANTECEDENT_LOOKBACK_COUNT = 3;
const NON_TASK_ACTION =
  /^(?:not|never|be(?! \w+ing\b)|have(?! (?:\S+ ){1,4}(?:ready|done|finished|by))|need|want|like|love|hate|enjoy|adore|appreciate|prefer|mind|know|see|say|admit|agree|think|hope|bet|mention|notice|recall|remember|imagine|understand|hear|lose|miss|receive|conclude|bring up|(?:open|close|end|finish) (?:the|this) meeting|meet (?:you|again)|start (?:in|again)|repeat|hold|wait|spell|explain|keep (?:it|this) (?:short|brief)|(?:tell|give|show|help|walk|remind) (?:me|us)|(?:go|stick) (?:with|for)|start with|get started|begin|stay|stop (?:here|there)|leave it|wrap|move on|(?:come|go) (?:back|on|home)|(?:do|make(?: it)?) (?:next )?(?:\w+day|tomorrow|week))\b/i;
const ASSIGNED_WORK =
  /^(?:be \w+ing|responsible for|in charge of|work|do|handle|own|lead|take (?:on|over)|come up with|produce|write|check|test|build|create|finish|sort out|look at|focus on|run|ask)\b/;
const PRONOUN_OBJECT =
  /^(?:\w+|take care) (?:(?:on|into|of|at|you) )?(?:it|them|an?(?:other| \w+) one$|(?:that|this|those)(?= (?:done|by|to|on|for|with|today|tomorrow|this|next|over|out|up|right)\b|$))(?!\w)/i;
const RECIPIENT_PRONOUN =
  /(?<=^(?:send|e-?mail|text|forward|bring)) (?:you|me|us)(?= (?:the|an?|some|this|my|our) )/i;
const PROGRESSIVE = /^be (\w+ing)\b(?!.* (?:and|or) \w+ing\b)/;
const RETURN_CALL = /^(?:(?:call|ring|phone) you|give you a (?:call|ring))(?: back)?\b/i;
const DEADLINE_STATEMENT = /(?:\b(?:is|are)|'s) due (?!to\b)/;
// A request to move, show or say something is carried out during the conversation.
const REQUEST =
  /\b(?:(?:can|could|would|will) you|I(?:'d like| need| want) you to) (?!(?:\w+ )?(?:go|move|scroll|zoom|click|press|open|close|pass|turn|read|describe|speak|put|come|sit|take a)\b|.*\b(?:for me|here|now|again)\b)/i;
const IMMEDIATE_INTENT = /^I(?:'ll| will|'m| am) just\b/;
const OBLIGATION = /^(?:(?:I|we)(?:'ve| have)? )?(?:\w+ )?(?:(?:got|have) to|must)\b/i;
const TRANSPORT = /^(?:pick|drop|collect|fetch|run)\b/;
const PERSONAL_ERRAND =
  /^(?:(?:pick|drop|collect|fetch|feed|walk)(?: up| off)? (?:the|my|our) (?:\w+ )?(?:kids|children|boys|girls|twins|baby|son|daughter|wife|husband|m[uo]m|mother|dad|father|dogs?|cats?)\b(?!')|catch (?:an?|the|my|our) (?:\S+ ){0,2}(?:train|bus|flight|plane)\b|(?:pick|drop|get|take|drive|go|run) (?:\S+ ){0,3}(?:to|from|at) (?:school|nursery|daycare|the (?:dentist|doctor|vet|gym))\b|do the school run)/;
const FUTURE =
  /\b(?:will|going to|(?:have|has|need|supposed|you) to|should|assignments?|tasks?|get to|work(?:ing)? (?:on|together))\b|'ll\b/i;

/** Whether the fitted model may classify `sentence` as a to-do. */
function isTodoCandidate({ text, isQuestion, clarity, stems }: RankedSentence): boolean {
  return (
    !isQuestion &&
    clarity >= MIN_CLARITY &&
    stems.size > 0 &&
    FUTURE.test(text) &&
    !/\bnot\b|n't\b|\b(?:was|were) (?:supposed|going)/.test(text)
  );
}

/** A task as an imperative that is addressed to no one: "I'll be sending you the quote" gives "send the quote". */
function describeTask({ agent, action, clause }: Commitment): string {
  const imperative = action.replace(PROGRESSIVE, (_, gerund: string) => getInfinitive(gerund));
  // A leading time phrase moves to the end of `action`, where it would qualify a later clause.
  const hasLaterClause = action.includes(',') && !clause.includes(action);
  if (agent === 'named' || hasLaterClause || /^be\b/.test(imperative)) return clause;
  return imperative.replace(RECIPIENT_PRONOUN, '').replace(RETURN_CALL, 'call back');
}

function mentionsAssignee({ tokens, text }: RankedSentence): boolean {
  const isPassive = /\b(?:(?:get|have)(?! to| a chance)|(?:give|send) you|receive|be (?:sent|\w+ed))\b/.test(
    text.split(' and ')[0] ?? '',
  );
  return (
    !isPassive &&
    !HEDGE.test(text) &&
    !/^(?:I'll|I will|how)\b/i.test(text) &&
    tokens.some((token) => token.word === 'you' || hasTag(token, 'Person', 'Actor'))
  );
}

function isActionable({ action, agent, clause, hasTaskVerb }: Commitment, sentence: RankedSentence): boolean {
  if (sentence.isQuestion && agent !== 'listener') return false;
  // In spontaneous speech, a verb alone ("Share with you") is seldom a task.
  const hasDetail =
    extractStems(action.replace(/^\S+/, '')).size > 0 || /\bto(?:morrow|night)\b/.test(action);
  if (!sentence.style.isFluent && !hasDetail) return false;
  const isReceipt = /(?:'ll|will|going to) (?:all |also |each )?get (?!back)/.test(clause);
  if (isReceipt && agent !== 'speaker' && agent !== 'named') return false;
  const [verb, ...objectWords] = splitWords(action);
  const hasObject = sentence.tokens.some(
    (token) => hasTag(token, 'Noun', 'Determiner', 'Date', 'Gerund') && objectWords.includes(token.word),
  );
  const isVerb = sentence.tokens.some(
    (token) => token.word === verb && hasTag(token, agent === 'unstated' ? 'Infinitive' : 'Verb'),
  );
  return hasObject && (isVerb || hasTaskVerb || ASSIGNED_WORK.test(action)) && !NON_TASK_ACTION.test(action);
}

/** "I've got to" reports a duty that the speaker has elsewhere, unless it names work or a date. */
function isPersonalMatter(commitment: Commitment, hasDueDate: boolean): boolean {
  const { agent, action, clause, isLabelled, hasTaskVerb } = commitment;
  if (isLabelled || (agent !== 'speaker' && agent !== 'group')) return false;
  const isWork = (hasTaskVerb || ASSIGNED_WORK.test(action)) && !TRANSPORT.test(action);
  return PERSONAL_ERRAND.test(action) || (OBLIGATION.test(clause) && !hasDueDate && !isWork);
}

/** Stricter if `isUnstructured`: in a long spontaneous conversation, most promises concern the conversation itself. */
function isEvidentTask(
  commitment: Commitment,
  hasDueDate: boolean,
  { scenario }: AnalysisInput,
  isUnstructured: boolean,
): boolean {
  const { agent, action, isLabelled, name, clause, hasTaskVerb } = commitment;
  if (isLabelled) return true;
  // A lecturer's "we will" and imperatives are exposition, unless they set a deadline for the audience.
  if (scenario === 'lecture') {
    return agent === 'speaker'
      ? hasTaskVerb && !/^(?:call|review|apply)/.test(action)
      : agent !== 'group' && (hasDueDate || /^please/i.test(clause));
  }
  if (agent === 'group' && hasDueDate) return hasTaskVerb || /\b(?:needs?|ha(?:ve|s)) to\b/.test(clause);
  if (agent === 'group')
    return hasTaskVerb && !isUnstructured && !/^(?:let's|we should|we can)/i.test(clause);
  if (hasDueDate) return true;
  if (/^you can\b/i.test(clause) || (agent === 'named' && /\bcan\b/.test(clause))) return false;
  if (hasTaskVerb) return !isUnstructured || agent === 'speaker' || name !== null;
  if (/\bcan\b/.test(clause) && agent !== 'listener') return false;
  if (name !== null && ASSIGNED_WORK.test(action)) return true;
  return scenario === 'memo'
    ? agent !== 'listener'
    : !isUnstructured && (agent === 'speaker' || name !== null);
}

/** "Fix it" is meaningless in a list, so what "it" refers to is quoted after it. Empty without an antecedent. */
function addAntecedent(todo: ExtractedTodo, sentences: RankedSentence[], earlierTodos: ExtractedTodo[]) {
  const candidates = getNeighbors(sentences, todo.sentence, -ANTECEDENT_LOOKBACK_COUNT, -1);
  const antecedent = candidates.findLast(({ phrases, clarity }) => phrases.length > 0 && clarity > 0.3);
  if (!antecedent) return [];
  // Quoting a whole to-do would list it twice.
  const isListed = earlierTodos.some(({ sentence }) => sentence === antecedent);
  const quote = isListed ? antecedent.phrases[0]?.text : lowerCaseFirst(antecedent.text.replace(/\.$/, ''));
  const text = `${removeEndPunctuation(todo.text)} (${quote}).`;
  return [{ ...todo, text, segmentIds: mergeSegmentIds(todo, antecedent) }];
}

/** Drops "Sam will write it" after a speaker's "I'll write it", although that speaker's name is unknown. */
function removeRestatements(todos: ExtractedTodo[]): ExtractedTodo[] {
  const promises = todos.filter(({ owner, sentence }) => owner === sentence.speaker);
  return todos.filter(({ text, owner, dueDate }) => {
    if (!owner || !text.startsWith(owner)) return true;
    const stems = extractStems(text.slice(owner.length));
    const isRestated = (promise: ExtractedTodo) =>
      promise.dueDate === dueDate && countSharedStems(stems, promise.sentence.stems) === stems.size;
    return stems.size < 3 || !promises.some(isRestated);
  });
}

export function extractTodos(
  sentences: RankedSentence[],
  input: AnalysisInput,
  { isDiscussion, isUnstructured }: { isDiscussion: boolean; isUnstructured: boolean },
): ExtractedTodo[] {
  const speakers = new Set(sentences.map(({ speaker }) => speaker));
  const todos: ExtractedTodo[] = [];
  // "Somebody should warn the neighbours" becomes a to-do only when a listener volunteers.
  let suggestion: ExtractedTodo | undefined;
  for (const sentence of sentences) {
    const { text, clarity, stems } = sentence;
    const isHypothetical = /^(?:if|unless|suppose|imagine)\b/i.test(text);
    if (clarity === 0 || sentence.isWithdrawn || isTransition(sentence) || isHypothetical) continue;
    const probability =
      isDiscussion && isTodoCandidate(sentence)
        ? predictProbability(weights.todo, extractStatementFeatures(sentences, sentence))
        : 0;
    const commitments = parseCommitments(sentence, speakers).filter(
      (commitment) =>
        isActionable(commitment, sentence) &&
        // "Let me check" is done at once, unless it has a date.
        !isSmallTalk(resolveDueDate(commitment.action, input) ? commitment.action : commitment.clause) &&
        !DEFERRAL.test(commitment.clause) &&
        !HEDGE.test(commitment.clause.split(/,|\bwhether\b/)[0]?.slice(0, HEDGE_SCOPE_LENGTH) ?? ''),
    );
    if (
      commitments.length === 0 &&
      ((probability >= MIN_UNPARSED_PROBABILITY && isReadable(sentence) && mentionsAssignee(sentence)) ||
        (isQuotable(sentence) && DEADLINE_STATEMENT.test(text)))
    ) {
      todos.push({ ...toItem(sentence), owner: null, dueDate: resolveDueDate(text, input), sentence });
    }
    for (const commitment of commitments) {
      const { action, agent, name, clause, isLabelled, hasTaskVerb } = commitment;
      const acceptance = findAcceptance(sentences, sentence);
      const ownerSentence = agent === 'speaker' ? sentence : agent === 'listener' ? acceptance : undefined;
      const dueDate = resolveDueDate(isLabelled && commitments.length === 1 ? text : action, input);
      const todo = {
        ...toItem(sentence),
        text: formatSentence(describeTask(commitment)),
        owner: name ?? ownerSentence?.speaker ?? null,
        dueDate,
        sentence,
      };
      const hasPronounObject = PRONOUN_OBJECT.test(action);
      const request = [suggestion, todos.at(-1)].find(
        (previous) => previous && getReplies(sentences, previous.sentence).includes(sentence),
      );
      const isSameTask = hasPronounObject || (request && countSharedStems(request.sentence.stems, stems) > 1);
      // "I'll do it by Friday" completes the request that it answers.
      if (request && agent === 'speaker' && isSameTask && request.owner !== request.sentence.speaker) {
        if (!hasPronounObject) request.text = todo.text;
        request.owner ??= todo.owner;
        request.dueDate = dueDate ?? request.dueDate;
        request.segmentIds = mergeSegmentIds(request, todo);
        if (!todos.includes(request)) todos.push(request);
        continue;
      }
      if (agent !== 'speaker' && isRejected(sentences, sentence)) continue;
      if (dueDate === null && isReasonForCall(sentences, sentence)) continue;
      if (input.scenario !== 'memo' && isPersonalMatter(commitment, dueDate !== null)) continue;
      const isImmediate = isInterruption(text) || IMMEDIATE_INTENT.test(clause);
      if (isImmediate && dueDate === null && !hasTaskVerb) continue;
      const isEvident =
        isEvidentTask(commitment, dueDate !== null, input, isUnstructured) ||
        (agent === 'speaker' && isOfferAccepted(sentences, sentence)) ||
        (REQUEST.test(clause) && !hasPronounObject && acceptance !== undefined);
      const isTask = isEvident || probability >= MIN_PROBABILITY;
      suggestion = isTask || hasPronounObject || agent === 'speaker' ? undefined : todo;
      if (!isTask) continue;
      if (!hasPronounObject) todos.push(todo);
      else if (text.indexOf(clause) > 20) todos.push({ ...todo, text });
      // "I'll believe it when I see it" has only the form of a promise.
      else if (dueDate || hasTaskVerb || ASSIGNED_WORK.test(action))
        todos.push(...addAntecedent(todo, sentences, todos));
    }
  }
  const isListable = ({ text, dueDate, sentence }: ExtractedTodo) =>
    (dueDate || extractStems(text).size > 0) && !isGarbled(text, sentence.style);
  return removeRestatements(removeDuplicates(todos.filter(isListable)));
}
