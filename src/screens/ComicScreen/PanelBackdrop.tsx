import type { ComicMood } from '@cuemark/domain';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { type ColorToken, useTheme } from '../../theme';

// Patterns are single paths in a 100 × 100 view box whose focus is (50, 70).
const RAY_COUNT = 14;
const DOTS_PER_ROW = 17;

const repeatShape = (count: number, drawShape: (index: number) => string) =>
  Array.from({ length: count }, (_, index) => drawShape(index)).join('');

const drawCircle = (x: number, y: number, radius: number) =>
  `M${x - radius} ${y}a${radius} ${radius} 0 1 0 ${2 * radius} 0a${radius} ${radius} 0 1 0 ${-2 * radius} 0Z`;

function getRayEnd(position: number): string {
  const angle = (2 * Math.PI * position) / RAY_COUNT;
  return `${(50 + 120 * Math.cos(angle)).toFixed(1)} ${(70 + 120 * Math.sin(angle)).toFixed(1)}`;
}

const RAYS = repeatShape(RAY_COUNT, (index) => `M50 70L${getRayEnd(index)}L${getRayEnd(index + 0.5)}Z`);
const RINGS = repeatShape(9, (index) => drawCircle(50, 70, 18 + index * 9));
const HALFTONE = repeatShape(DOTS_PER_ROW ** 2, (index) => {
  const rowIndex = Math.floor(index / DOTS_PER_ROW);
  return drawCircle(
    ((index % DOTS_PER_ROW) + (rowIndex % 2) / 2) * 6.25,
    rowIndex * 6.25,
    0.5 + rowIndex / 8,
  );
});

const BACKDROPS: Record<ComicMood, { color: ColorToken; pattern: string }> = {
  neutral: { color: 'surfaceVariant', pattern: HALFTONE },
  happy: { color: 'accentContainer', pattern: RINGS },
  excited: { color: 'activeSegmentBackground', pattern: RAYS },
  curious: { color: 'warningContainer', pattern: RINGS },
  worried: { color: 'errorContainer', pattern: HALFTONE },
  determined: { color: 'successContainer', pattern: RAYS },
};

export function PanelBackdrop({ mood }: { mood: ComicMood }) {
  const { colors } = useTheme();
  const { color, pattern } = BACKDROPS[mood];
  return (
    <View style={[StyleSheet.absoluteFill, { backgroundColor: colors[color] }]}>
      <Svg width="100%" height="100%" viewBox="0 0 100 100" preserveAspectRatio="xMidYMid slice">
        <Path d={pattern} fill={colors.surface} fillOpacity={0.55} fillRule="evenodd" />
      </Svg>
    </View>
  );
}
