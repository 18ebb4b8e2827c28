import { ActivityIndicator } from 'react-native';
import { useTheme, type ColorToken } from '../../theme';

interface SpinnerProps {
  label: string;
  size?: 'small' | 'large' | number;
  color?: ColorToken;
}

export function Spinner({ label, size = 'small', color = 'accent' }: SpinnerProps) {
  const { colors } = useTheme();
  return <ActivityIndicator aria-label={label} size={size} color={colors[color]} />;
}
