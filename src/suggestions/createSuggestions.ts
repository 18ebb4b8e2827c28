import {
  type AiItem,
  type ClientValue,
  deriveId,
  MAX_FIELD_TEXT_LENGTH,
  type SuggestionDecision,
  type TranscriptSegment,
} from '@cuemark/domain';
import { truncateText } from '../utils/truncateText';

const SUMMARY_SENTENCE_COUNT = 3;

/** `id` depends only on the note, client, field and suggested value, and is the id of its decision. */
export type Suggestion = ClientValue & Pick<SuggestionDecision, 'id' | 'clientId' | 'noteId'>;

interface SuggestionSources extends Pick<Suggestion, 'clientId' | 'noteId'> {
  values: readonly ClientValue[];
  segments: readonly TranscriptSegment[];
  summaryItems: readonly Pick<AiItem, 'text' | 'startMs' | 'isDoubtful'>[];
}

/** Uses the note's summary; without one, the sentences behind the other values. */
function createFollowUpValues({ values, summaryItems, segments }: SuggestionSources): ClientValue[] {
  // A follow-up is plain text, so a doubtful item would lose its warning.
  const confirmedItems = summaryItems.filter(({ isDoubtful }) => !isDoubtful);
  const items =
    confirmedItems.length > 0
      ? confirmedItems
      : values
          .map(({ quote, startMs }) => ({ text: quote, startMs }))
          .sort((left, right) => left.startMs - right.startMs);
  const [firstItem] = items;
  if (!firstItem) return [];
  const summary = [...new Set(items.map(({ text }) => text))].slice(0, SUMMARY_SENTENCE_COUNT).join(' ');
  const quote = segments.find(({ startMs }) => startMs === firstItem.startMs)?.text ?? firstItem.text;
  return [
    {
      fieldKey: 'followUp',
      value: truncateText(summary, MAX_FIELD_TEXT_LENGTH),
      quote,
      startMs: firstItem.startMs,
    },
  ];
}

/** Ignores a follow-up's text, because a regenerated summary must not offer the same follow-up again. */
export function getSuggestionId({
  noteId,
  clientId,
  fieldKey,
  value,
}: Pick<Suggestion, 'noteId' | 'clientId' | 'fieldKey' | 'value'>): string {
  return deriveId('suggestion', noteId, clientId, fieldKey, fieldKey === 'followUp' ? '' : String(value));
}

/** A suggestion for each value, and one to log the conversation as a follow-up. */
export function createSuggestions(sources: SuggestionSources): Suggestion[] {
  const { noteId, clientId, values } = sources;
  return [...values, ...createFollowUpValues(sources)].map(({ fieldKey, value, quote, startMs }) => ({
    id: getSuggestionId({ noteId, clientId, fieldKey, value }),
    clientId,
    noteId,
    fieldKey,
    value,
    quote: truncateText(quote, MAX_FIELD_TEXT_LENGTH),
    startMs,
  }));
}
