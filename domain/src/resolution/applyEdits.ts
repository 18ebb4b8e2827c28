import type { AiItem, Chapter } from '../analysis';
import { SECOND_MS } from '../common';
import type { OutputEdit, OutputEditKind, TranscriptSegment } from '../notes';
import {
  compareByStart,
  findIndexAtOffset,
  matchItems,
  type MatchRule,
  MIN_TEXT_SIMILARITY,
} from './matchItems';
import type { ResolvedItem, Revision } from './resolvedNote';
import type { SourceChanges } from './sourceChanges';

/** Below it, a regenerated line of the same moment is another statement. */
const MIN_REWORDING_SIMILARITY = 0.2;
const MAX_SHIFT_MS = 30 * SECOND_MS;

export interface EditContext {
  edits: readonly OutputEdit[];
  segments: readonly TranscriptSegment[];
  changes: SourceChanges;
}

type EditReference = Pick<OutputEdit, 'text' | 'startMs'> & { edit: OutputEdit };

/** The line that is being said at `startMs`, as the evidence of an item that the user wrote. */
export function citeMoment(segments: readonly TranscriptSegment[], startMs: number) {
  const segment = segments[Math.max(0, findIndexAtOffset(segments, startMs))];
  return { startMs, segmentIds: segment ? [segment.id] : [], speaker: segment?.speaker ?? '' };
}

function createMatchRule(segments: readonly TranscriptSegment[]): MatchRule<EditReference, AiItem> {
  return ({ edit, startMs }, item, similarity) => {
    const isNear = Math.abs(item.startMs - startMs) <= MAX_SHIFT_MS;
    if (edit.kind === 'chapter') return edit.originalText === null ? item.startMs === startMs : isNear;
    if (edit.originalText === null) return similarity === 1;
    const isSameLine = citeMoment(segments, startMs).segmentIds.some((id) => item.segmentIds.includes(id));
    return isSameLine ? similarity >= MIN_REWORDING_SIMILARITY : isNear && similarity >= MIN_TEXT_SIMILARITY;
  };
}

/** An edit whose line regeneration no longer produces stays, as one of `addedLines`. */
export function applyEdits<Item extends AiItem & { heading?: string }>(
  kind: OutputEditKind,
  items: readonly Item[],
  { edits, segments, changes }: EditContext,
) {
  const references = edits
    .filter((edit) => edit.kind === kind)
    .sort((left, right) => left.createdAt - right.createdAt)
    .map((edit): EditReference => ({ edit, text: edit.originalText ?? edit.text, startMs: edit.startMs }));
  const itemByReference = matchItems<EditReference, Item>(references, items, [createMatchRule(segments)]);
  const editByItem = new Map([...itemByReference].map(([{ edit }, item]) => [item, edit]));

  const revisions = items.map((original): Revision & { current: (Item & ResolvedItem) | null } => {
    const edit = editByItem.get(original);
    const { text: originalText, startMs, heading = '' } = original;
    const target = { kind, id: edit?.id, originalText, startMs, heading };
    const current = { ...changes.resolveItem(original), target };
    if (!edit) return { original, current };
    const editedLine = { ...current, text: edit.text, isDoubtful: undefined, isOutdated: false };
    return { original, current: edit.isDeleted ? null : editedLine };
  });
  const addedLines = references
    .filter((reference) => !itemByReference.has(reference) && !reference.edit.isDeleted)
    .map(({ edit: { id, text, startMs, heading } }) => ({
      ...citeMoment(segments, startMs),
      text,
      target: { kind, id, originalText: null, startMs, heading },
    }));
  return { revisions, addedLines, keptLines: revisions.flatMap(({ current }) => current ?? []) };
}

/** A deleted chapter joins the one before it, and an added one splits the chapter around it. */
export function resolveChapters(items: readonly Chapter[], context: EditContext) {
  const { revisions, keptLines, addedLines } = applyEdits('chapter', items, context);
  const endMs = items.at(-1)?.endMs ?? context.segments.at(-1)?.endMs ?? 0;
  const generatedEnds = new Map(items.map((item, index) => [items[index + 1]?.startMs, item.endMs]));
  const lines = [...keptLines, ...addedLines.map((line) => ({ ...line, speaker: undefined, summary: '' }))];
  const chapters = lines.sort(compareByStart).map((line, index) => {
    const nextStartMs = lines[index + 1]?.startMs;
    return { ...line, endMs: Math.max(line.startMs, generatedEnds.get(nextStartMs) ?? nextStartMs ?? endMs) };
  });
  return { chapters, revisions };
}
