import type { ComicMood, ComicPanel } from '@cuemark/domain';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import CloudLightning from 'lucide-react-native/icons/cloud-lightning';
import Flag from 'lucide-react-native/icons/flag';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import Play from 'lucide-react-native/icons/play';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Sun from 'lucide-react-native/icons/sun';
import { Pressable, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import type { CastMember } from '../../comic';
import { Icon, type IconComponent, Text } from '../../components';
import { useServices } from '../../hooks/useServices';
import { getSpeakerColorToken, useTheme } from '../../theme';
import { formatOffset } from '../../utils/format';
import { CharacterFigure } from './CharacterFigure';
import { OUTLINE_WIDTH, useStyles } from './Panel.styles';
import { PanelBackdrop } from './PanelBackdrop';

const MOOD_SYMBOLS: Record<ComicMood, IconComponent> = {
  neutral: Lightbulb,
  happy: Sun,
  excited: Sparkles,
  curious: CircleQuestionMark,
  worried: CloudLightning,
  determined: Flag,
};

/** Sizes in dp. `tailInset` moves the bubble's tail from the centre, away from the speaker's side. */
const WIDE_LAYOUT = { speakerSize: 128, symbolSize: 56, tailInset: -56 };
const NARROW_LAYOUT = { speakerSize: 108, symbolSize: 26, tailInset: 52 };
const LISTENER_SIZE = 110;

export interface Scene {
  panel: ComicPanel;
  speaker: CastMember;
  listener?: CastMember;
  isMirrored: boolean;
}

function BubbleTail({ isMirrored }: { isMirrored: boolean }) {
  const { colors } = useTheme();
  const outline = isMirrored ? 'M20 2Q20 14 28 22Q8 17 4 2' : 'M10 2Q10 14 2 22Q22 17 26 2';
  return (
    <Svg width={30} height={24}>
      <Path d={`${outline}V0H${isMirrored ? 20 : 10}Z`} fill={colors.surface} />
      <Path
        d={outline}
        fill="none"
        stroke={colors.textPrimary}
        strokeWidth={OUTLINE_WIDTH}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}

export function Panel({
  scene: { panel, speaker, listener, isMirrored },
  isWide,
}: {
  scene: Scene;
  isWide: boolean;
}) {
  const styles = useStyles();
  const { player } = useServices();
  const { caption, text, mood, startMs } = panel;
  const { speakerSize, symbolSize, tailInset } = isWide ? WIDE_LAYOUT : NARROW_LAYOUT;
  const timestamp = formatOffset(startMs);

  return (
    <Pressable
      role="button"
      aria-label={`${caption}. ${text} ${speaker.name}, ${timestamp}`}
      accessibilityHint="Plays this moment"
      onPress={() => player.playAt(speaker.noteId, startMs)}
      style={({ pressed }) => [styles.panel, pressed && styles.pressed]}
    >
      <PanelBackdrop mood={mood} />
      <View style={styles.caption}>
        <Text variant="sectionHeading" color="textOnFill">
          {caption}
        </Text>
      </View>
      <View style={[styles.speech, isWide && styles.wideSpeech]}>
        <View style={styles.bubble}>
          <Text variant={isWide ? 'button' : 'label'} align="center">
            {text}
          </Text>
        </View>
        <View style={[styles.tail, isMirrored ? { marginRight: tailInset } : { marginLeft: tailInset }]}>
          <BubbleTail isMirrored={isMirrored} />
        </View>
      </View>
      <View style={[styles.stage, isWide && styles.wideStage, isMirrored && styles.mirroredStage]}>
        <CharacterFigure
          member={speaker}
          size={speakerSize}
          mood={mood}
          role="speaker"
          isFacingLeft={isMirrored}
        />
        {isWide && listener ? (
          <CharacterFigure member={listener} size={LISTENER_SIZE} mood={mood} isFacingLeft={!isMirrored} />
        ) : (
          <View style={styles.symbol}>
            <Icon icon={MOOD_SYMBOLS[mood]} size={symbolSize} color="textPrimary" />
          </View>
        )}
      </View>
      <View style={styles.footer}>
        <Text
          variant="label"
          color={getSpeakerColorToken(speaker.speakerIndex)}
          numberOfLines={1}
          style={styles.name}
        >
          {speaker.name}
        </Text>
        <Icon icon={Play} size={9} color="accent" solid />
        <Text variant="mono" color="accent">
          {timestamp}
        </Text>
      </View>
    </Pressable>
  );
}
