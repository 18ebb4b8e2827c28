import {
  type AiItem,
  deriveId,
  type FieldSpec,
  foldText,
  MAX_FIELD_TEXT_LENGTH,
  type Note,
  type SuggestionDecision,
  type TranscriptSegment,
} from '@cuemark/domain';
import { truncateText } from '../utils/truncateText';
import { yieldToEventLoop } from '../utils/yieldToEventLoop';
import { selectClientSentences } from './clientSentences';
import { findAreas } from './findAreas';
import { findBudget, findLargeAmounts } from './findBudget';
import { findFieldValues } from './findFieldValues';
import { findFollowUpDate } from './findFollowUpDate';
import { findNeeds } from './findNeeds';
import { type Finding, getSentences } from './sentences';

const SUMMARY_SENTENCE_COUNT = 3;
const MAX_UNINTERRUPTED_SENTENCE_COUNT = 250;

/** `id` depends only on the note, client, field and value, and is the id of its decision. */
export type Suggestion = Pick<
  SuggestionDecision,
  'id' | 'clientId' | 'noteId' | 'fieldKey' | 'value' | 'quote' | 'startMs'
>;

interface SuggestionSources {
  note: Pick<Note, 'id' | 'createdAt' | 'timeZone'>;
  clientId: string;
  /** The corrected transcript. */
  segments: readonly TranscriptSegment[];
  summaryItems: readonly Pick<AiItem, 'text' | 'startMs'>[];
  fields: readonly FieldSpec[];
  /** Null when the template has no areas. */
  knownAreas: readonly string[] | null;
  /** The prices of the workspace's products, which tell whether "four fifty" means thousands. */
  productPrices?: readonly number[];
}

/** Uses the note's summary; without one, the sentences behind the other findings. */
function createFollowUpFinding(
  { summaryItems, segments }: SuggestionSources,
  findings: readonly Finding[],
): Finding[] {
  const items =
    summaryItems.length > 0
      ? summaryItems
      : findings
          .map(({ sentence: { quote, startMs } }) => ({ text: quote, startMs }))
          .sort((left, right) => left.startMs - right.startMs);
  const [firstItem] = items;
  if (!firstItem) return [];
  const summary = [...new Set(items.map(({ text }) => text))].slice(0, SUMMARY_SENTENCE_COUNT).join(' ');
  const quote = segments.find(({ startMs }) => startMs === firstItem.startMs)?.text ?? firstItem.text;
  return [
    {
      fieldKey: 'followUp',
      value: truncateText(summary, MAX_FIELD_TEXT_LENGTH),
      sentence: { quote, startMs: firstItem.startMs },
    },
  ];
}

/** Everything that an English transcript says about a client, whatever the client's record holds. */
export async function extractSuggestions(sources: SuggestionSources): Promise<Suggestion[]> {
  const { note, clientId, segments, fields, knownAreas, productPrices = [] } = sources;
  const sentences = await getSentences(segments);
  const clientSentences = selectClientSentences(sentences);
  const areaKeys = new Set(knownAreas?.map(foldText));
  const finders = [
    () => findBudget(clientSentences, [...findLargeAmounts(sentences), ...productPrices]),
    () => (knownAreas ? findAreas(clientSentences, knownAreas) : []),
    () => findNeeds(clientSentences, (text) => areaKeys.has(text)),
    () => findFieldValues(clientSentences, fields),
    () => findFollowUpDate(sentences, note),
  ];
  const findings: Finding[] = [];
  for (const runFinder of finders) {
    // Keeps the screen responsive on a long transcript.
    if (sentences.length > MAX_UNINTERRUPTED_SENTENCE_COUNT) await yieldToEventLoop();
    findings.push(...(await runFinder()));
  }
  return [...findings, ...createFollowUpFinding(sources, findings)].map(({ fieldKey, value, sentence }) => ({
    // A regenerated summary must not offer the same follow-up again.
    id: deriveId('suggestion', note.id, clientId, fieldKey, fieldKey === 'followUp' ? '' : String(value)),
    clientId,
    noteId: note.id,
    fieldKey,
    value,
    quote: truncateText(sentence.quote, MAX_FIELD_TEXT_LENGTH),
    startMs: sentence.startMs,
  }));
}
