import { classifyReply, normalizeSpeech, WEEKDAY_SOURCE } from '@cuemark/domain';
import { getNeighbors, type Sentence } from '../text/sentences';
import { countSharedStems } from '../text/words';
import { AGREEMENT, DEFERRAL, OBJECTION, WITHDRAWAL } from './cues';

/** Other speakers' sentences after `sentence`, up to and including the next one with content of its own. */
export function getReplies(sentences: Sentence[], sentence: Sentence): Sentence[] {
  const replies = getNeighbors(sentences, sentence, 1, 3).filter(
    ({ speaker }) => speaker !== sentence.speaker,
  );
  const statementIndex = replies.findIndex(({ stems }) => stems.size >= 2);
  return statementIndex < 0 ? replies : replies.slice(0, statementIndex + 1);
}

export function isAgreement({ spokenText, isQuestion }: Sentence): boolean {
  return (
    !isQuestion && AGREEMENT.test(spokenText) && !OBJECTION.test(spokenText) && !DEFERRAL.test(spokenText)
  );
}

export function isRejected(sentences: Sentence[], sentence: Sentence): boolean {
  return getReplies(sentences, sentence).some(({ spokenText }) => OBJECTION.test(spokenText));
}

const UNDERTAKING =
  /^(?:(?:yeah|yep|okay|ok),? )?(?:sure|yes|of course|will do|absolutely|certainly|no problem|I(?:'ll| will| can)(?!'t| not))\b/i;

/** A bare "Okay" or "Fine". In spontaneous speech, "Yeah" is more often a backchannel. */
export function isAssent({ spokenText, spokenWordCount, style }: Sentence): boolean {
  if (spokenWordCount > 1 || spokenText.endsWith(',')) return false;
  const text = normalizeSpeech(spokenText);
  return classifyReply(text) === 'accepted' && (style.isFluent || !text.startsWith('yeah'));
}

/** The reply with which a listener accepts the request `sentence`. "Great" approves, and takes nothing on. */
export function findAcceptance(sentences: Sentence[], sentence: Sentence): Sentence | undefined {
  const [reply] = getReplies(sentences, sentence);
  const isAcknowledged = reply && isAssent(reply) && /^(?:ok|ye)/i.test(reply.spokenText);
  return isAcknowledged || UNDERTAKING.test(reply?.spokenText ?? '') ? reply : undefined;
}

/** Whether a listener accepts the speaker's offer to do something. */
export function isOfferAccepted(sentences: Sentence[], sentence: Sentence): boolean {
  const [reply] = getReplies(sentences, sentence);
  return /^(?:please do|yes,? please|(?:great|perfect),? thank|that(?: would|'d) be (?:great|good|helpful))/i.test(
    reply?.spokenText ?? '',
  );
}

const REFUSAL = /^(?:(?:there's )?no need|don't bother|please don't)[,.!]/i;
const COUNTER_PROPOSAL = /\?$|\b(?:make (?:it|that)|instead|better|rather)\b/i;
const DAY = new RegExp(String.raw`\b(?:${WEEKDAY_SOURCE}|today|tomorrow|tonight)\b`, 'g');

const findDays = ({ text }: Sentence): string[] => text.toLowerCase().match(DAY) ?? [];

/** Whether a listener declines the speaker's offer or its day, or proposes another day for it. */
function isOfferDeclined(sentences: Sentence[], sentence: Sentence): boolean {
  const replies = /^I(?:'ll| will| can)\b/.test(sentence.text) ? getReplies(sentences, sentence) : [];
  const offeredDays = findDays(sentence);
  return replies.some((reply, index) => {
    const days = findDays(reply);
    const repeatsDay = days.some((day) => offeredDays.includes(day));
    if (index === 0 && REFUSAL.test(reply.text)) return true;
    if (classifyReply(normalizeSpeech(reply.text)) === 'unavailable')
      return repeatsDay || (index === 0 && reply.text.startsWith('That'));
    // A day with a subject of its own belongs to another event: "Is the survey on Monday?"
    const replacesDay = offeredDays.length > 0 && days.some((day) => !offeredDays.includes(day));
    return replacesDay && COUNTER_PROPOSAL.test(reply.text) && (repeatsDay || reply.stems.size <= 1);
  });
}

const WITHDRAWAL_LOOKBACK_COUNT = 200;

/** Declined offers, and what a later "scratch that" retracts: the sentences that it names, or else the one before it. */
export function findWithdrawnSentences(sentences: Sentence[]): Set<Sentence> {
  const withdrawnSentences = sentences.flatMap((sentence) => {
    const cue = WITHDRAWAL.exec(sentence.text)?.[0];
    if (!cue) return isOfferDeclined(sentences, sentence) ? [sentence] : [];
    const statements = getNeighbors(sentences, sentence, -WITHDRAWAL_LOOKBACK_COUNT, -1).filter(
      ({ stems }) => stems.size > 0,
    );
    const namedSentences = statements.filter(
      ({ stems }) => countSharedStems(stems, sentence.stems) >= Math.max(2, stems.size / 2),
    );
    if (/let's not|no longer/i.test(cue) && sentence.stems.size > 1) return namedSentences;
    const ownSentence = statements.slice(-4).findLast(({ speaker }) => speaker === sentence.speaker);
    return namedSentences.concat(ownSentence ?? statements.slice(-1));
  });
  return new Set(withdrawnSentences);
}
