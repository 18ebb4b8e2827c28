import { type AiItem, findOutput, type Note, type ResolvedNote } from '@cuemark/domain';

/** The first `Speaker N` that is neither displayed nor renamed. */
export function createSpeakerLabel(speakers: readonly string[], speakerNames: Note['speakerNames']): string {
  const usedLabels = new Set([...speakers, ...Object.entries(speakerNames).flat()]);
  let ordinal = 1;
  while (usedLabels.has(`Speaker ${ordinal}`)) ordinal += 1;
  return `Speaker ${ordinal}`;
}

/** The name that was said for `speaker`, until they are renamed or another speaker has it. */
export function findSuggestedName({ outputs }: ResolvedNote, speaker: string): AiItem | undefined {
  const viewpoints = findOutput(outputs, 'speakers')?.content.speakers;
  return viewpoints?.find((viewpoint) => viewpoint.speaker === speaker)?.suggestedName;
}
