import {
  type AiItem,
  type Client,
  findOutput,
  type Membership,
  type Note,
  type Profile,
  type ResolvedNote,
} from '@cuemark/domain';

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

export interface SpeakerChoice {
  kind: 'owner' | 'client' | 'teammate';
  name: string;
}

/** The people who are likely to speak in `note`. Its readers see the name, so a client must be in its workspace. */
export function listSpeakerChoices(
  { ownerId, orgId }: Note,
  { profile, client, members }: { profile: Profile; client?: Client; members: readonly Membership[] },
): SpeakerChoice[] {
  const owner = members.find(({ userId }) => userId === ownerId);
  const ownerName = (orgId && owner?.displayName) || profile.displayName || profile.businessCard.name || 'Me';
  const isInOwnerUnit = ({ unitId }: Membership) => Number(unitId === owner?.unitId);
  const teammates = members
    .filter((member) => member !== owner && member.displayName !== '')
    .sort((left, right) => isInOwnerUnit(right) - isInOwnerUnit(left));
  return [
    { kind: 'owner', name: ownerName },
    ...(client && (orgId === null || client.orgId === orgId)
      ? [{ kind: 'client', name: client.name } as const]
      : []),
    ...teammates.map(({ displayName }) => ({ kind: 'teammate', name: displayName }) as const),
  ];
}
