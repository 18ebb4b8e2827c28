import { splitWords } from '@cuemark/domain';
import { isGarbled } from '../text/clarity';
import { removeLeadIn } from '../text/disfluencies';
import { capitalizeFirst, removeEndPunctuation } from '../text/formatting';
import { TASK_VERBS } from '../text/lexicon';
import type { Sentence } from '../text/sentences';
import { hasTag, isRoleNoun } from '../text/tokens';
import { isContentWord } from '../text/words';
import { SCOPE_OPERATOR } from './cues';

export interface Commitment {
  /** Who is to act: the speaker, the listener, the group, a named third party, or unstated (imperative). */
  agent: 'speaker' | 'listener' | 'group' | 'named' | 'unstated';
  /** The name or role that was said, as subject or as form of address. */
  name: string | null;
  /** The verb phrase, with any leading time phrase moved to its end. */
  action: string;
  clause: string;
  /** Introduced as a task in so many words: "remind me to", "action item". */
  isLabelled: boolean;
  hasTaskVerb: boolean;
}

const MAX_SPONTANEOUS_WORD_COUNT = 30;
const ADVERBS = String.raw`(?:(?:also|just|therefore|still|then|really|definitely|certainly|all|both|each|now|please|go ahead and|try (?:to|and)|make sure to) )*`;
const MODAL = String.raw`(?:'ll|(?:'m|'re|'s| am| are| is) ${ADVERBS}(?:going|supposed) to|(?:'ve|'s| have| has)? got to| ${ADVERBS}(?:will|shall|must|should|can|needs? to|ha(?:ve|s) to|(?:agreed|promised|offered) to|(?:said|says) s?he(?:'d|'ll| would| will)))(?: (?:have|need) to)?`;
const TASK_VERB = [...TASK_VERBS].join('|');
const createPattern = (opening: string) => new RegExp(String.raw`${opening} ${ADVERBS}(?<action>.+)`, 'i');

const LABELLED = createPattern(
  String.raw`(?:\bremind me to|(?:^|, |please |need to |must )(?:remember to|(?:don't|do not) forget to|make sure (?:to|you)|be sure to)|^(?:note to self|to-?do|action item|reminder)(?: for (?<assignee>(?!me|us|you|\w+day|tomorrow)\w+))?[:,]|\b(?:homework|assignment|action item|next step|your task)\b.{0,30}? is to|^for homework,?)`,
);
const REQUEST = String.raw`^(?:(?:can|could|would|will) you|I(?:'d like| would like| need| want) you(?: \w+)? to|(?:the two of |both of )?you(?: two| guys)?(?:${MODAL}| get to)|you(?= take care of| handle)|what I(?:'d like| would like| need| want) you(?: \w+)? to do is(?: to)?|please)`;
const DELEGATION = String.raw`^I(?:'d like| would like| need| want|'ve asked| asked) (?<subject>(?:\S+ ){0,3}?\S+) to`;
const ASSIGNMENT = String.raw`^(?<subject>(?:[^\s,]+ ){0,3}?[^\s,']+),?(?:(?: you)?${MODAL}| (?:is|are|will be)(?= responsible for| in charge of))`;
const AGENT_PATTERNS: [Commitment['agent'], RegExp][] = [
  ['listener', createPattern(REQUEST)],
  ['named', createPattern(DELEGATION)],
  ['speaker', createPattern(`^(?:I${MODAL}|(?:got|need|have) to|must|let me(?= (?:ring|${TASK_VERB}) ))`)],
  ['group', createPattern(`^(?:(?:we|someone|somebody|everyone|everybody|he|she)${MODAL}|let's)`)],
  ['named', createPattern(ASSIGNMENT)],
];
const FRAMING =
  /^(?:I (?:think|guess)(?: that)?|we (?:agreed|decided) that|what we(?:'re going to|'ll) do\b.{0,30}? is) /i;
const CLAUSE_BOUNDARY = new RegExp(
  String.raw`(?:,? (?:and|but|so)|[,;])(?: then)? (?=(?:(?:today|tomorrow|tonight) )?(?:I|we|you|\p{Lu}\p{Ll}+)${MODAL} |remind me|don't forget|(?:can|could) you )`,
  'u',
);
const ACTION_BOUNDARY = new RegExp(
  String.raw`(?<=\S+ \S+)(?:,? and|,)(?: then| also)? (?=(?:${TASK_VERB}|pick up) (?:the|an?|my|our|some|\p{Lu}\p{Ll}+)\b)`,
  'u',
);
const TIME_PREFIX =
  /^((?:(?:by|before|on|for|after|in) (?:the )?)?(?:tomorrow|today|tonight|(?:next|this|end of (?:the|next)) \w+|\w+day|meantime|meeting|lunch)(?: morning| afternoon| evening)?),? (?=\w)/i;
const ADDRESS_PREFIX = /^(\p{Lu}\p{Ll}+)(?:, | (?=(?:can|could|would|will) you|please))/u;
const ADDRESS_SUFFIX = /, (\p{Lu}\p{Ll}+)$/u;

/** Whether `phrase` denotes a person, a role or a team. Unknown capitalised words count only before a task verb. */
function isAgentName(phrase: string, { tokens }: Sentence, hasTaskVerb: boolean): boolean {
  const words = splitWords(phrase);
  const head = words.at(-1) ?? '';
  const token = tokens.find(({ word }) => word === head);
  if (
    !isContentWord(head) ||
    words.some((word) => /^(?:an?|if|that|when|what|i|we|you|users?|customers?)$/.test(word))
  )
    return false;
  if (hasTag(token, 'Person') || isRoleNoun(token) || /^(?:team|department)$/.test(head)) return true;
  return hasTaskVerb && /^(?:\p{Lu}\S+ ?){1,2}$/u.test(phrase) && !hasTag(token, 'Plural', 'Date');
}

function startsWithTaskVerb(action: string): boolean {
  return (
    TASK_VERBS.has(action.split(' ')[0]?.toLowerCase() ?? '') ||
    /^(?:pick up|drop off|set up|write up|look into|find out|get back to|check with|(?:talk|speak) (?:to|with)|put together|take care of|hand in)\b/i.test(
      action,
    )
  );
}

/** An action is listed whole or not at all, because its end may be a condition. */
function isReadableAction(action: string, { style }: Sentence): boolean {
  return (
    !isGarbled(action, style) && (style.isFluent || splitWords(action).length <= MAX_SPONTANEOUS_WORD_COUNT)
  );
}

function parseClause(clause: string, sentence: Sentence, speakers: ReadonlySet<string>): Commitment[] {
  const address = ADDRESS_PREFIX.exec(clause) ?? ADDRESS_SUFFIX.exec(clause);
  const addressee =
    address?.[1] && (speakers.has(address[1]) || isAgentName(address[1], sentence, true)) ? address[1] : null;
  const statement = (address && addressee ? clause.replace(address[0], '') : clause).replace(FRAMING, '');
  const timePhrase = TIME_PREFIX.exec(statement)?.[1]?.replace(/^(?!\w+day)\w|^T(?=oday)/, (letter) =>
    letter.toLowerCase(),
  );
  const { action: labelledAction, assignee } = LABELLED.exec(statement)?.groups ?? {};
  const body = labelledAction ?? statement.replace(TIME_PREFIX, '');

  const createCommitments = (agent: Commitment['agent'], action: string, name: string | null) =>
    (agent === 'named' ? [action] : action.split(ACTION_BOUNDARY))
      .filter((part) => isReadableAction(part, sentence))
      .map((part) => ({
        agent,
        name,
        action: [part.replace(/,? please$/, ''), timePhrase].filter(Boolean).join(' '),
        clause: labelledAction ?? clause,
        isLabelled: labelledAction !== undefined,
        hasTaskVerb: startsWithTaskVerb(part),
      }));
  for (const [agent, pattern] of AGENT_PATTERNS) {
    const { action, subject } = pattern.exec(body)?.groups ?? {};
    if (!action) continue;
    if (!subject) return createCommitments(agent, action, agent === 'listener' ? addressee : null);
    if (speakers.has(subject) || isAgentName(subject, sentence, startsWithTaskVerb(action))) {
      return createCommitments(agent, action, capitalizeFirst(subject.replace(/^(?:the|our) /i, '')));
    }
  }
  // An imperative without an object is an interjection: "Hang on", "Come in".
  const isImperative =
    /^\S+ (?:up |off |out )?(?:the|an?|my|our|your|some|chapters?|pages?|\p{Lu}\p{Ll}+)\b/u.test(body) ||
    (startsWithTaskVerb(body) && !sentence.tokens.slice(1).some((token) => hasTag(token, 'Verb')));
  return labelledAction || isImperative ? createCommitments('unstated', body, assignee ?? addressee) : [];
}

/** The clauses of `sentence` that have the grammatical form of a promise, a request or an assignment. */
export function parseCommitments(sentence: Sentence, speakers: ReadonlySet<string>): Commitment[] {
  const text = removeEndPunctuation(sentence.text).replace(/, (?:okay|ok|alright|all right)$/i, '');
  // "By Friday, I will", "Tom and Maria will" and "Tom, you will" are one clause each.
  const clauses = text.replace(TIME_PREFIX, '$1 ').split(CLAUSE_BOUNDARY);
  const [subject = '', predicate] = clauses;
  const hasSplitSubject =
    predicate && splitWords(subject).length <= 3 && isAgentName(subject, sentence, true);
  if (hasSplitSubject) return parseClause(removeLeadIn(text), sentence, speakers);
  const scopeIndex = clauses.findIndex((clause) => SCOPE_OPERATOR.test(clause));
  return clauses
    .slice(0, scopeIndex < 0 ? undefined : scopeIndex + 1)
    .flatMap((clause) => parseClause(removeLeadIn(clause), sentence, speakers));
}
