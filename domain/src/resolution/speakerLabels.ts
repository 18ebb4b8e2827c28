import type { AiItem } from '../analysis';
import { applyCorrections, getSpeakerName, type Note } from '../notes';
import type { NoteRecords } from './resolvedNote';

/**
 * Records store a speaker's label rather than the display `name`, so that they follow a rename or an undone merge.
 * Of merged labels, the first of `preferredLabels` wins. A name that is no speaker's is returned as it is.
 */
export function findSpeakerLabel(
  name: string,
  speakerNames: Note['speakerNames'],
  preferredLabels: readonly string[] = [],
): string {
  const labels = [
    ...preferredLabels,
    ...(/^Speaker \d+$/.test(name) ? [name] : []),
    ...Object.keys(speakerNames),
  ];
  return labels.find((label) => getSpeakerName(label, speakerNames) === name) ?? name;
}

/** Returns `findSpeakerLabel` for a to-do's owner: it prefers the labels of the lines that the to-do cites. */
export function createOwnerLabelFinder({
  note,
  originalSegments,
  corrections,
}: Pick<NoteRecords, 'note' | 'originalSegments' | 'corrections'>) {
  const segments = applyCorrections(originalSegments, corrections, {});
  const unnamedLabels = [...new Set(segments.map(({ speaker }) => speaker))].filter(
    (label) => !Object.hasOwn(note.speakerNames, label),
  );
  return (name: string, { segmentIds }: Pick<AiItem, 'segmentIds'>): string => {
    const citedLabels = segments.filter(({ id }) => segmentIds.includes(id)).map(({ speaker }) => speaker);
    return findSpeakerLabel(name, note.speakerNames, [...citedLabels, ...unnamedLabels]);
  };
}
