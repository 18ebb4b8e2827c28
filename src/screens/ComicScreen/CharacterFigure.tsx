import { SvgXml } from 'react-native-svg';
import {
  type CastMember,
  CHARACTER_BOUNDS,
  CHARACTER_CHOICES,
  CHARACTER_COUNT,
  type CharacterPose,
  drawCharacter,
  getCharacterChoiceId,
} from '../../comic';
import { useLocalRow } from '../../hooks/useRecords';

const { x, y, width, height } = CHARACTER_BOUNDS;

export function useCharacterIndex(member: CastMember): number {
  return (
    useLocalRow(CHARACTER_CHOICES, getCharacterChoiceId(member))?.characterIndex ??
    member.speakerIndex % CHARACTER_COUNT
  );
}

interface CharacterFigureProps extends Partial<CharacterPose> {
  member: CastMember;
  /** Width in dp. */
  size: number;
  /** Overrides the character of `member`. */
  characterIndex?: number;
}

export function CharacterFigure({
  member,
  size,
  characterIndex,
  mood = 'neutral',
  role = 'listener',
  isFacingLeft = false,
}: CharacterFigureProps) {
  const selectedIndex = useCharacterIndex(member);
  const markup = drawCharacter(
    { characterIndex: characterIndex ?? selectedIndex, speakerIndex: member.speakerIndex },
    { mood, role, isFacingLeft },
  );
  return (
    <SvgXml
      xml={markup}
      viewBox={`${x} ${y} ${width} ${height}`}
      width={size}
      height={Math.floor((size * height) / width)}
    />
  );
}
