import { View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import { useTheme } from '../../theme';
import { Icon } from '../Icon';
import type { IconComponent } from '../types';
import { useStyles } from './WaveformArtwork.styles';

const BAR_HEIGHTS = [8, 16, 28, 18, 36, 24, 44, 30, 16, 24, 10];
const CUE_BAR_INDEX = 6;
const WAVEFORM_CENTER_Y = 84;

/** Three fanned note cards; the front one holds a waveform under a cue marker, or under `icon`. */
export function WaveformArtwork({ icon }: { icon?: IconComponent }) {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View aria-hidden style={styles.frame}>
      <Svg width={220} height={170} viewBox="0 0 220 170">
        <G transform="rotate(-12 60 92)">
          <Rect x={15} y={32} width={90} height={120} rx={10} fill={colors.accentContainer} />
          {[52, 74, 96].map((y) => (
            <G key={y}>
              <Path
                d={`M26 ${y}l3.5 3.5 6.5-7`}
                fill="none"
                stroke={colors.accent}
                strokeWidth={2}
                strokeLinecap="round"
                strokeLinejoin="round"
              />
              <Rect x={43} y={y - 2} width={44} height={4} rx={2} fill={colors.accent} opacity={0.3} />
            </G>
          ))}
        </G>
        <G transform="rotate(12 160 92)">
          <Rect x={115} y={32} width={90} height={120} rx={10} fill={colors.activeSegmentBackground} />
          {[64, 56, 64, 48, 60].map((width, index) => (
            <Rect
              key={index}
              x={128}
              y={50 + index * 13}
              width={width}
              height={4}
              rx={2}
              fill={colors.warning}
              opacity={0.35}
            />
          ))}
        </G>
        <Rect
          x={55}
          y={10}
          width={110}
          height={148}
          rx={12}
          fill={colors.surface}
          stroke={colors.divider}
          strokeWidth={1.5}
        />
        {BAR_HEIGHTS.map((height, index) => (
          <Rect
            key={index}
            x={68 + index * 8}
            y={WAVEFORM_CENTER_Y - height / 2}
            width={4}
            height={height}
            rx={2}
            fill={colors.accent}
            opacity={index <= CUE_BAR_INDEX ? 1 : 0.3}
          />
        ))}
        <Circle cx={110} cy={38} r={17} fill={colors.accentContainer} />
        {!icon && (
          <Path
            d="M105 31h10v14.5l-5-3.5-5 3.5z"
            fill={colors.accent}
            stroke={colors.accent}
            strokeWidth={2}
            strokeLinejoin="round"
          />
        )}
        <Rect x={64} y={116} width={92} height={14} rx={4} fill={colors.activeSegmentBackground} />
        <Rect x={69} y={121} width={78} height={4} rx={2} fill={colors.textSecondary} />
        <Rect x={69} y={137} width={54} height={4} rx={2} fill={colors.divider} />
      </Svg>
      {icon && (
        <View style={styles.icon}>
          <Icon icon={icon} size={20} color="accent" />
        </View>
      )}
    </View>
  );
}
