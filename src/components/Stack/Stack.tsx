import { View, type ViewProps, type ViewStyle } from 'react-native';
import { useTheme, type SpacingToken } from '../../theme';

interface StackProps extends ViewProps {
  gap?: SpacingToken;
  direction?: 'column' | 'row';
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  wrap?: boolean;
}

export function Stack({
  gap = 'lg',
  direction = 'column',
  align = direction === 'row' ? 'center' : 'stretch',
  justify,
  wrap = false,
  style,
  ...viewProps
}: StackProps) {
  const { spacing } = useTheme();
  const layout: ViewStyle = {
    gap: spacing[gap],
    flexDirection: direction,
    alignItems: align,
    justifyContent: justify,
    flexWrap: wrap ? 'wrap' : 'nowrap',
  };
  return <View {...viewProps} style={[layout, style]} />;
}
