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

const WITHDRAWAL_LOOKBACK_COUNT = 200;

/** Sentences that a later "scratch that" retracts: those that it names, or else the statement before it. */
export function findWithdrawnSentences(sentences: Sentence[]): Set<Sentence> {
  return new Set(
    sentences.flatMap((sentence) => {
      const cue = WITHDRAWAL.exec(sentence.text)?.[0];
      if (!cue) return [];
      const earlierSentences = getNeighbors(sentences, sentence, -WITHDRAWAL_LOOKBACK_COUNT, -1).filter(
        ({ stems }) => stems.size > 0,
      );
      const namedSentences = earlierSentences.filter(
        ({ stems }) => countSharedStems(stems, sentence.stems) >= Math.max(2, stems.size / 2),
      );
      if (/let's not|no longer/i.test(cue) && sentence.stems.size > 1) return namedSentences;
      const recentSentences = earlierSentences.slice(-4);
      const ownSentence = recentSentences.filter(({ speaker }) => speaker === sentence.speaker).at(-1);
      return namedSentences.concat(ownSentence ?? recentSentences.slice(-1));
    }),
  );
}
