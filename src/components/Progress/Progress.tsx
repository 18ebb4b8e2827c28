import { Platform, View, type ViewProps } from 'react-native';
import { Bar, Circle } from 'react-native-progress';
import { useReducedMotion, useTheme, type ColorToken } from '../../theme';
import { Spinner } from '../Spinner';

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
  return (
    <View {...getAccessibilityProps(label, progress)}>
      <Circle
        progress={progress}
        animated={false}
        size={size}
        thickness={3}
        borderWidth={0}
        strokeCap="round"
        fill="none"
        color={colors[color]}
        unfilledColor={colors.divider}
      />
    </View>
  );
}
