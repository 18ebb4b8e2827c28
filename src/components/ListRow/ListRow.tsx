import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { useStableCallback } from '../../hooks/useStableCallback';
import { MAX_INLINE_FONT_SCALE, useIsLargeText } from '../../theme';
import { MaxFontScaleContext, Text } from '../Text';
import { useStyles } from './ListRow.styles';

interface ListRowProps {
  title: string;
  subtitle?: ReactNode;
  /** Decoration, omitted at large text sizes. */
  leading?: ReactNode;
  /** Rendered beside the pressable area, so it can be a control of its own. */
  trailing?: ReactNode;
  onPress?: () => void;
  onLongPress?: () => void;
  selected?: boolean;
  'aria-label'?: string;
}

const LONG_PRESS_ACTIONS = [{ name: 'longpress', label: 'More actions' }];

export function ListRow({
  title,
  subtitle,
  leading,
  trailing,
  onPress,
  onLongPress,
  selected = false,
  'aria-label': accessibleName,
  children,
}: PropsWithChildren<ListRowProps>) {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  // The pressed tint spans `trailing` too, which is outside the Pressable.
  const [isPressed, setIsPressed] = useState(false);
  const handlePress = useStableCallback(() => onPress?.());
  const handleLongPress = useStableCallback(() => onLongPress?.());
  const contentStyle = [styles.content, Boolean(trailing) && styles.contentBeforeTrailing];
  const content = (
    <>
      {!isLargeText && leading}
      <View style={styles.body}>
        <Text variant="contentTitle" align="left" numberOfLines={isLargeText ? 2 : 1}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="supporting" color="textSecondary" numberOfLines={isLargeText ? 3 : 2}>
            {subtitle}
          </Text>
        ) : null}
        {children ? <View style={styles.details}>{children}</View> : null}
      </View>
    </>
  );

  return (
    <View style={[styles.row, selected && styles.selected, isPressed && styles.pressed]}>
      {onPress ? (
        <Pressable
          role="button"
          aria-label={accessibleName}
          onPress={handlePress}
          onLongPress={onLongPress && handleLongPress}
          onPressIn={() => setIsPressed(true)}
          onPressOut={() => setIsPressed(false)}
          accessibilityActions={onLongPress && LONG_PRESS_ACTIONS}
          onAccessibilityAction={handleLongPress}
          style={contentStyle}
        >
          {content}
        </Pressable>
      ) : (
        <View style={contentStyle}>{content}</View>
      )}
      {trailing ? (
        <View style={styles.trailing}>
          <MaxFontScaleContext value={MAX_INLINE_FONT_SCALE}>{trailing}</MaxFontScaleContext>
        </View>
      ) : null}
    </View>
  );
}
