import type { PropsWithChildren } from 'react';
import { View, type AccessibilityProps, type StyleProp, type ViewStyle } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

interface TouchableProps extends AccessibilityProps {
  onPress?: () => void;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
  contentStyle?: StyleProp<ViewStyle>;
}

/** A surface with the platform's pressed feedback, or a plain view when `onPress` is undefined. */
export function Touchable({
  onPress,
  style,
  contentStyle,
  children,
  ...touchableProps
}: PropsWithChildren<TouchableProps>) {
  if (!onPress) return <View style={[contentStyle, style]}>{children}</View>;
  return (
    <TouchableRipple role="button" {...touchableProps} onPress={() => onPress()} style={style}>
      <View style={contentStyle}>{children}</View>
    </TouchableRipple>
  );
}
