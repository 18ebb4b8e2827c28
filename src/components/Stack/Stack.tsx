import { View, type ViewProps } from 'react-native';
import type { SpacingToken } from '../../theme';
import { alignStyles, justifyStyles, layoutStyles, useGapStyles } from './Stack.styles';

interface StackProps extends ViewProps {
  gap?: SpacingToken;
  direction?: 'column' | 'row';
  /** A row centres its children by default, and a column stretches them. */
  align?: keyof typeof alignStyles;
  justify?: keyof typeof justifyStyles;
  wrap?: boolean;
}

export function Stack({ gap = 'lg', direction, align, justify, wrap, style, ...viewProps }: StackProps) {
  const gapStyles = useGapStyles();
  return (
    <View
      {...viewProps}
      style={[
        gapStyles[gap],
        direction === 'row' && layoutStyles.row,
        wrap && layoutStyles.wrap,
        align && alignStyles[align],
        justify && justifyStyles[justify],
        style,
      ]}
    />
  );
}
