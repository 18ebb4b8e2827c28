import { type AiItem, SECOND_MS } from '@cuemark/domain';
import { sortByTime } from '../findings';
import { capitalizeFirst, removeEndPunctuation } from '../text/formatting';
import type { Recording } from './recording';

// A user adds a marker after hearing something.
const REACTION_MS = 2 * SECOND_MS;
const LOOKBACK_MS = 40 * SECOND_MS;
const LOOKAHEAD_MS = 10 * SECOND_MS;

/** The user's markers, each with what was being said when it was added. */
export function locateMarkers({ input, lines }: Recording) {
  const parts = lines.flatMap((line) => line.parts.map((part) => ({ ...part, line })));
  return input.markers.flatMap(({ kind, atMs, text }) => {
    const part = parts.findLast(({ segment }) => segment.startMs <= atMs - REACTION_MS) ?? parts[0];
    return part && kind !== 'interruption' ? { ...part, atMs, label: text.trim() } : [];
  });
}

/** The model's items on the marked moments, and a quotation for each marker that it passed over. */
export function completeMarkedItems(recording: Recording, writtenItems: readonly AiItem[]): AiItem[] {
  const quotedItems = locateMarkers(recording)
    .filter(
      ({ atMs }) =>
        !writtenItems.some(({ startMs }) => startMs >= atMs - LOOKBACK_MS && startMs <= atMs + LOOKAHEAD_MS),
    )
    .map(({ segment, text, label }) => ({
      text: label ? `${capitalizeFirst(removeEndPunctuation(label))}: “${text}”` : text,
      startMs: segment.startMs,
      segmentIds: [segment.id],
    }));
  return sortByTime([...writtenItems, ...quotedItems]);
}
