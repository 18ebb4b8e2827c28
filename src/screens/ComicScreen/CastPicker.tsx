import { useState } from 'react';
import { type CastMember, CHARACTER_COUNT, chooseCharacter } from '../../comic';
import { BottomSheet, Stack, Text, Touchable, useAsyncAction } from '../../components';
import { useServices } from '../../hooks/useServices';
import { lightTheme, ThemeOverride } from '../../theme';
import { CharacterFigure, useCharacterIndex } from './CharacterFigure';
import { useStyles } from './ComicScreen.styles';

interface PortraitProps {
  member: CastMember;
  characterIndex: number;
  /** When defined, the portrait is a radio option. */
  selected?: boolean;
  onPress: () => void;
}

function Portrait({ member, characterIndex, selected, onPress }: PortraitProps) {
  const styles = useStyles();
  const isOption = selected !== undefined;
  return (
    <Touchable
      role={isOption ? 'radio' : 'button'}
      aria-label={isOption ? `Character ${characterIndex + 1}` : `Change the character of ${member.name}`}
      aria-checked={selected}
      onPress={onPress}
      style={[styles.portrait, selected && styles.selectedPortrait]}
      contentStyle={styles.portraitContent}
    >
      <CharacterFigure member={member} characterIndex={characterIndex} size={72} />
      {!isOption && (
        <Text variant="caption" align="center" numberOfLines={1} style={styles.portraitName}>
          {member.name}
        </Text>
      )}
    </Touchable>
  );
}

/** Portraits use the light theme because their outlines are black. */
export function CastPicker({ member }: { member: CastMember }) {
  const { database } = useServices();
  const selectedIndex = useCharacterIndex(member);
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const [saveCharacter] = useAsyncAction(async (characterIndex: number) => {
    await chooseCharacter(database, member, characterIndex);
    setIsSheetVisible(false);
  });
  return (
    <>
      <ThemeOverride theme={lightTheme}>
        <Portrait member={member} characterIndex={selectedIndex} onPress={() => setIsSheetVisible(true)} />
      </ThemeOverride>
      <BottomSheet
        visible={isSheetVisible}
        title={`Who plays ${member.name}?`}
        onClose={() => setIsSheetVisible(false)}
      >
        <ThemeOverride theme={lightTheme}>
          <Stack role="radiogroup" aria-label="Characters" direction="row" justify="center" gap="sm" wrap>
            {Array.from({ length: CHARACTER_COUNT }, (_, index) => (
              <Portrait
                key={index}
                member={member}
                characterIndex={index}
                selected={index === selectedIndex}
                onPress={() => saveCharacter(index)}
              />
            ))}
          </Stack>
        </ThemeOverride>
      </BottomSheet>
    </>
  );
}
