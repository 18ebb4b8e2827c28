import { Platform, View, type ViewProps } from 'react-native';
import { Bar } from 'react-native-progress';
import Svg, { Circle } from 'react-native-svg';
import { useReducedMotion, useTheme, type ColorToken } from '../../theme';
import { Spinner } from '../Spinner';

const RING_THICKNESS = 3;

interface ProgressProps {
  label: string;
  /** A fraction from 0 to 1; undefined renders the indeterminate state. */
  progress?: number;
  color?: ColorToken;
}

function getAccessibilityProps(label: string, progress: number | undefined): ViewProps {
  const props: ViewProps = { accessible: true, role: 'progressbar', 'aria-label': label };
  if (progress === undefined) return props;
  return { ...props, 'aria-valuemin': 0, 'aria-valuemax': 100, 'aria-valuenow': Math.round(progress * 100) };
}

export function ProgressBar({
  label,
  progress,
  color = 'accent',
  height = 4,
}: ProgressProps & { height?: number }) {
  const { colors } = useTheme();
  const isMotionReduced = useReducedMotion();
  return (
    <View {...getAccessibilityProps(label, progress)}>
      <Bar
        progress={progress ?? 0}
        indeterminate={progress === undefined && !isMotionReduced}
        animated={!isMotionReduced}
        useNativeDriver={Platform.OS !== 'web'}
        width={null}
        height={height}
        borderWidth={0}
        borderRadius={height / 2}
        color={colors[color]}
        unfilledColor={colors.divider}
      />
    </View>
  );
}

export function ProgressRing({
  label,
  progress,
  color = 'accent',
  size = 30,
}: ProgressProps & { size?: number }) {
  const { colors } = useTheme();
  if (progress === undefined) return <Spinner label={label} size={size} color={color} />;
  const center = size / 2;
  const radius = center - RING_THICKNESS / 2;
  const circumference = 2 * Math.PI * radius;
  const ringProps = { cx: center, cy: center, r: radius, fill: 'none', strokeWidth: RING_THICKNESS };
  return (
    <View {...getAccessibilityProps(label, progress)}>
      <Svg width={size} height={size}>
        <Circle {...ringProps} stroke={colors.divider} />
        <Circle
          {...ringProps}
          stroke={colors[color]}
          strokeLinecap="round"
          strokeDasharray={[circumference * progress, circumference]}
          transform={`rotate(-90 ${center} ${center})`}
        />
      </Svg>
    </View>
  );
}
