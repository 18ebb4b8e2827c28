import type { ComicMood } from '@cuemark/domain';
import { createAvatar } from '@dicebear/core';
import * as openPeeps from '@dicebear/open-peeps';

type Face = NonNullable<openPeeps.Options['face']>[number];

/** Stored casts hold indexes into this list, so only append to it. */
const CHARACTERS: openPeeps.Options[] = [
  { head: ['medium1'], skinColor: ['d08b5b'] },
  { head: ['short4'], skinColor: ['ffdbb4'], headContrastColor: ['a55728'] },
  { head: ['dreads2'], skinColor: ['ae7242'] },
  { head: ['hatBeanie'], skinColor: ['edb98a'] },
  { head: ['bangs'], skinColor: ['ffdbb4'], headContrastColor: ['d6b370'] },
  { head: ['twists2'], skinColor: ['9a6643'] },
  { head: ['bun'], skinColor: ['ae7242'] },
  { head: ['short5'], skinColor: ['edb98a'], accessories: ['glasses'] },
  { head: ['medium3'], skinColor: ['edb98a'] },
  { head: ['short2'], skinColor: ['d08b5b'], facialHair: ['chin'] },
  { head: ['grayBun'], skinColor: ['ffdbb4'], headContrastColor: ['e8e1e1'], accessories: ['glasses2'] },
  { head: ['grayShort'], skinColor: ['edb98a'], headContrastColor: ['e8e1e1'] },
];
export const CHARACTER_COUNT = CHARACTERS.length;

/** Tints of the speaker colours, in the same order. */
const CLOTHING_COLORS = ['6f9fe0', 'ee9a62', 'ad8be3', 'aebd5c', 'ea86b4', '8fa9b8'];

const FACES: Record<ComicMood, Record<CharacterPose['role'], Face>> = {
  neutral: { speaker: 'explaining', listener: 'smile' },
  happy: { speaker: 'smile', listener: 'calm' },
  excited: { speaker: 'calm', listener: 'smile' },
  curious: { speaker: 'suspicious', listener: 'smile' },
  worried: { speaker: 'concerned', listener: 'solemn' },
  determined: { speaker: 'driven', listener: 'calm' },
};

/** Larger than the library's square, to include the shoulders. */
export const CHARACTER_BOUNDS = { x: -30, y: 0, width: 764, height: 800 };

interface Character {
  characterIndex: number;
  speakerIndex: number;
}

export interface CharacterPose {
  mood: ComicMood;
  role: 'speaker' | 'listener';
  isFacingLeft: boolean;
}

/** Returns SVG markup of groups and paths only. */
export function drawCharacter(
  { characterIndex, speakerIndex }: Character,
  { mood, role, isFacingLeft }: CharacterPose,
): string {
  const options = CHARACTERS[characterIndex % CHARACTER_COUNT];
  const colorIndex = speakerIndex % CLOTHING_COLORS.length;
  const avatar = createAvatar(openPeeps, {
    ...options,
    face: [FACES[mood][role]],
    clothingColor: CLOTHING_COLORS.slice(colorIndex, colorIndex + 1),
    accessoriesProbability: options?.accessories ? 100 : 0,
    facialHairProbability: options?.facialHair ? 100 : 0,
    maskProbability: 0,
    flip: isFacingLeft,
    clip: false,
  });
  // react-native-svg has no component for the RDF metadata.
  return avatar.toString().replace(/<metadata.*<\/metadata>/, '');
}
