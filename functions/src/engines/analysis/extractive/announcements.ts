import { splitWords } from '@cuemark/domain';
import { isSmallTalk } from '../text/smallTalk';
import { getNeighbors, type Sentence } from '../text/sentences';
import { hasTag } from '../text/tokens';
import { hasIncompleteEnd } from '../text/utterances';
import { extractStems, isContentWord } from '../text/words';

const INTENT = String.raw`(?:let's|let us|let me|(?:we|I)(?:'ll| will| want(?:ed)? to| need to|'d like to|(?:'re|'m| are| am)(?: going to| here to)?))(?: now| first| also| quickly)?`;
const TOPIC_VERB = String.raw`(?:talk(?:ing)? about|discuss(?:ing)?|mov(?:e|ing) on to|turn(?:ing)? to|(?:start|begin|finish) with|follow(?:ing)? up on)`;
const TOPIC_INTRODUCTIONS = [
  String.raw`${INTENT} ${TOPIC_VERB}`,
  String.raw`(?:(?:today|this week|now|next|first|finally),? ${INTENT}|let's|here to) (?:look(?:ing)? at|cover(?:ing)?|go(?:ing)? (?:over|through)|review(?:ing)?|plan|study(?:ing)?|consider|get into|focus on)`,
  String.raw`(?:moving on|turning|brings (?:us|me)|now on) to`,
  String.raw`(?:first|second|third|next|last|final|today's) (?:(?:topic|item|subject|up)(?: on the agenda| today)?(?: is|,|:)|(?:thing|point)[,:])`,
  String.raw`(?:lecture|class|session|meeting|call|talk|lesson)(?: today)? is (?:about|on(?! \w+day))`,
  String.raw`main (?:thing|topic|item)(?: for)? today is`,
  String.raw`(?:today|this week)(?: is (?:all )?about|,? we're doing)|call (?:this|the) meeting of`,
  String.raw`^(?:and |okay, |so,? )?(?:next is|(?:next,|(?:finally|lastly),(?= the))(?=(?: the)?(?: [\w-]+){1,2}\.$))`,
  String.raw`(?:calling|memo|notes?(?: to (?:my)?self)?|thoughts) (?:about|regarding)`,
  String.raw`today,? we (?:need|have) to (?:sort out|settle|decide on)`,
  String.raw`^(?:quick |a few |some )?(?:memo|notes?|thoughts|ideas?) (?:on|for|from|after)`,
];
const ANNOUNCEMENT = new RegExp(String.raw`\b(?:${TOPIC_INTRODUCTIONS.join('|')}) (.+)`, 'i');
const TRANSITION =
  /\b(?:let's move on|moving on|next (?:topic|item)|to (?:wrap|sum) up[.,]?$|switch(?:ing)? gears)/i;
const SUBJECT_END =
  /[,;:?!]|\.(?!\d)| (?:which|because|that|so|but|today|now|first|next|again|before|later|to order(?=\.)|for a|a (?:little )?bit|and (?:then|how|why|what|I|we|see))\b/i;
const MEETING_NAME =
  /\b(?:this is|welcome(?: \w+)? to|here for|start) (?:the|our|this|an?) (?:(?:first|second|third|final) )?((?:[\w-]+ )?[\w-]+) meeting\b/i;
const MAX_SUBJECT_WORD_COUNT = 7;

/** The subject that a sentence such as "Let's move on to the hiring plan" introduces. */
export function findAnnouncedSubject({ spokenText, tokens }: Sentence): string | null {
  const subject = ANNOUNCEMENT.exec(spokenText)?.[1]
    ?.split(SUBJECT_END)[0]
    ?.replace(/\b(?:our|your|my) /g, 'the ');
  if (
    !subject ||
    /^(?:is|are|was|and|with|about|in|to)\b|\b(?:I|we|you|it|this|that|them|these|those)\b/i.test(subject) ||
    hasIncompleteEnd(subject) ||
    // Without punctuation, the subject may run into the next sentence.
    tokens.some((token) => hasTag(token, 'PastTense', 'Copula') && subject.endsWith(` ${token.text}`))
  )
    return null;
  return splitWords(subject).length <= MAX_SUBJECT_WORD_COUNT && extractStems(subject).size > 0
    ? subject
    : null;
}

/** The name that `sentence` gives the meeting itself: "Welcome to the budget review meeting". */
export function findMeetingName({ text, tokens }: Sentence): string | null {
  const name = MEETING_NAME.exec(text)?.[1];
  const head = tokens[tokens.findIndex(({ word }) => word === 'meeting') - 1];
  // "A short meeting" describes the meeting and does not name it.
  return !hasTag(head, 'Adjective') && name?.toLowerCase().split(' ').every(isContentWord) ? name : null;
}

/** Whether `sentence` is the first answer with content to "How can I help you?". */
export function isReasonForCall(sentences: Sentence[], sentence: Sentence): boolean {
  const prompt = getNeighbors(sentences, sentence, -4, -1).findLast(
    ({ text, stems, speaker }) => speaker !== sentence.speaker || (stems.size > 0 && !isSmallTalk(text)),
  );
  return /\b(?:how (?:can|may) I help|what can I do for you|what brings you)\b/i.test(prompt?.text ?? '');
}

/** Whether `sentence` changes the topic and says little else. */
export function isTransition(sentence: Sentence): boolean {
  if (!TRANSITION.test(sentence.spokenText) && !ANNOUNCEMENT.test(sentence.spokenText)) return false;
  const subject = findAnnouncedSubject(sentence);
  return !subject || sentence.stems.size - extractStems(subject).size < 3;
}
