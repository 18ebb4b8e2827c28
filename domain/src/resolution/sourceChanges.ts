import { type AiItem, type AiOutput, createOutputSource, findOutput, type OutputSource } from '../analysis';
import { applyCorrections, getSpeakerName, type TranscriptSegment } from '../notes';
import type { NoteRecords, ResolvedItem } from './resolvedNote';

/** Translates an output from the transcript that it was generated from to the current one. */
export interface SourceChanges {
  /** False when speakers were only renamed, which the functions below apply in full. */
  isOutdated: boolean;
  resolveSpeaker(this: void, name: string, item?: AiItem): string;
  resolveText(this: void, text: string, item?: AiItem, formatName?: (name: string) => string): string;
  resolveItem<Item extends ResolvedItem>(this: void, item: Item): Item & ResolvedItem;
}

const WORD_CHARACTER_SOURCE = String.raw`[\p{Lu}\p{Ll}\d]`;

/** Release 1.0 stored no source: its corrections are told by their dates, and its names by the viewpoints. */
export function inferSource(output: AiOutput, records: NoteRecords): OutputSource {
  const { note, originalSegments, originalOutputs } = records;
  const corrections = records.corrections.filter(({ updatedAt }) => updatedAt < output.createdAt);
  const speakerNames = { ...note.speakerNames };
  for (const { speaker, startMs } of findOutput(originalOutputs, 'speakers')?.content.speakers ?? []) {
    const citedSegment = originalSegments.find((segment) => segment.startMs === startMs);
    const label = citedSegment && applyCorrections([citedSegment], corrections, {})[0]?.speaker;
    if (label) speakerNames[label] = speaker;
  }
  return createOutputSource({ ...note, speakerNames }, corrections);
}

function findCorrectedIds(...sources: [OutputSource, OutputSource]): Set<string> {
  const [previous, current] = sources.map(
    ({ corrections }) => new Map(corrections.map(({ segmentId, textChecksum }) => [segmentId, textChecksum])),
  );
  const ids = sources.flatMap(({ corrections }) => corrections.map(({ segmentId }) => segmentId));
  return new Set(ids.filter((id) => (previous?.get(id) ?? null) !== (current?.get(id) ?? null)));
}

export function compareSources(
  source: OutputSource,
  currentSource: OutputSource,
  originalSegments: readonly TranscriptSegment[],
  segments: readonly TranscriptSegment[],
): SourceChanges {
  const correctedIds = findCorrectedIds(source, currentSource);
  const labelById = new Map(source.corrections.map(({ segmentId, speaker }) => [segmentId, speaker]));
  const lineById = new Map<string, { segment: TranscriptSegment; previousName: string }>();
  /** For each previous name, the number of its lines under each current name. */
  const lineCounts = new Map<string, Map<string, number>>();
  segments.forEach((segment, index) => {
    const label = labelById.get(segment.id) ?? originalSegments[index]?.speaker ?? '';
    const previousName = getSpeakerName(label, source.speakerNames);
    const counts = lineCounts.get(previousName) ?? new Map<string, number>();
    lineCounts.set(previousName, counts.set(segment.speaker, (counts.get(segment.speaker) ?? 0) + 1));
    lineById.set(segment.id, { segment, previousName });
  });
  const mainNames = [...lineCounts].map(([name, counts]): [string, string] => [
    name,
    [...counts].sort((left, right) => right[1] - left[1])[0]?.[0] ?? name,
  ]);
  const isRegrouped =
    [...lineCounts.values()].some(({ size }) => size > 1) ||
    new Set(mainNames.map(([, name]) => name)).size < mainNames.length;
  const currentNames = new Map([...Object.entries(currentSource.speakerNames), ...mainNames]);
  const nameSource = [...currentNames.keys()]
    .sort((left, right) => right.length - left.length)
    .map((name) => name.replace(/[\\^$.*+?()[\]{}|]/g, '\\$&'))
    .join('|');
  const namePattern =
    (isRegrouped || [...currentNames].some(([name, currentName]) => name !== currentName)) &&
    new RegExp(`(?<!${WORD_CHARACTER_SOURCE})(?:${nameSource})(?!${WORD_CHARACTER_SOURCE})`, 'gu');

  const getCitedLines = ({ segmentIds }: AiItem) => segmentIds.flatMap((id) => lineById.get(id) ?? []);

  function resolveSpeaker(name: string, item?: AiItem): string {
    const lines = item ? getCitedLines(item).filter(({ previousName }) => previousName === name) : [];
    const line = lines.find(({ segment }) => segment.startMs === item?.startMs) ?? lines[0];
    return line?.segment.speaker ?? currentNames.get(name) ?? name;
  }

  function resolveText(text: string, item?: AiItem, formatName = (name: string) => name): string {
    if (!namePattern) return text;
    return text.replace(namePattern, (name) => {
      // A name that was said is part of a quotation, or an ordinary word such as "May".
      const evidence = item ? getCitedLines(item).map(({ segment }) => segment) : segments;
      const isSpoken = evidence.some((segment) => segment.text.includes(name));
      return isSpoken ? name : formatName(resolveSpeaker(name, item));
    });
  }

  return {
    isOutdated:
      correctedIds.size > 0 ||
      isRegrouped ||
      source.scenario !== currentSource.scenario ||
      source.notesLanguage !== currentSource.notesLanguage,
    resolveSpeaker,
    resolveText,
    resolveItem: (item) => ({
      ...item,
      text: resolveText(item.text, item),
      ...(item.speaker && { speaker: resolveSpeaker(item.speaker, item) }),
      ...(!('isUncited' in item) &&
        item.segmentIds.some((id) => correctedIds.has(id)) && { isOutdated: true }),
    }),
  };
}
