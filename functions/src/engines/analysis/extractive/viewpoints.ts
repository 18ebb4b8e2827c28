import { mergeSegmentIds, STANCES, toItem, type Ranked, type Viewpoint } from '../findings';
import { getNeighbors } from '../text/sentences';
import { CONCERN } from './cues';
import { quotePassage } from './passages';
import { isAgreement } from './replies';
import { isKeyStatement, isQuotable, selectSentences, type RankedSentence } from './salience';

const ITEMS_PER_STANCE = 3;

/** A bare "Agreed" is shown with the statement that it answers. */
function describeAgreement(sentences: RankedSentence[], sentence: RankedSentence): RankedSentence[] {
  if (isQuotable(sentence) && /^agreed|\b(?:I|we)(?:'\w+)?(?: \w+){0,2} agree/i.test(sentence.text))
    return [sentence];
  // "The deputies agreed" reports other people's agreement.
  if (/\w agreed/.test(sentence.text) && sentence.stems.size > 1) return [];
  const statement = getNeighbors(sentences, sentence, -3, -1)
    .filter(({ speaker, stems }) => stems.size > (speaker === sentence.speaker ? 1 : 0))
    .at(-1);
  if (!statement || statement.speaker === sentence.speaker || !isKeyStatement(statement)) return [];
  const segmentIds = mergeSegmentIds(statement, sentence);
  return [{ ...statement, segmentIds, text: `Agreed with “${statement.text}”` }];
}

export function extractViewpoints(
  sentences: RankedSentence[],
  todoSentences: ReadonlySet<RankedSentence>,
): Ranked<Viewpoint>[] {
  return [...new Set(sentences.map(({ speaker }) => speaker))].flatMap((speaker) => {
    const ownSentences = sentences.filter((sentence) => sentence.speaker === speaker);
    const statements = ownSentences.filter(
      (sentence) => isKeyStatement(sentence) && !isAgreement(sentence) && !todoSentences.has(sentence),
    );
    const candidatesByStance = {
      position: statements.filter(({ text }) => !CONCERN.test(text)),
      agreement: ownSentences
        .filter(isAgreement)
        .flatMap((sentence) => describeAgreement(sentences, sentence)),
      concern: statements.filter(({ text }) => CONCERN.test(text)),
    };
    return STANCES.flatMap((stance) =>
      selectSentences(candidatesByStance[stance], ITEMS_PER_STANCE).map((sentence) => ({
        ...toItem(stance === 'agreement' ? sentence : quotePassage(sentences, sentence)),
        speaker,
        stance,
        importance: sentence.salience,
      })),
    );
  });
}
