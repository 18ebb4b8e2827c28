import type { PropsWithChildren } from 'react';
import { Animated, View } from 'react-native';
import { MAX_DOCKED_FONT_SCALE, useIsLargeText } from '../../theme';
import { Button, type ButtonProps } from '../Button';
import { Overlay } from '../Overlay';
import { ScrollContainer } from '../ScrollContainer';
import { Stack } from '../Stack';
import { MaxFontScaleContext, Text } from '../Text';
import { useStyles } from './Dialog.styles';

const TRANSITION_DURATION_MS = 220;

interface DialogProps extends PropsWithChildren {
  visible: boolean;
  title: string;
  message?: string;
  onClose: () => void;
  /** Rendered top to bottom; the cancel action is last. */
  actions: readonly ButtonProps[];
}

export function Dialog({ visible, title, message, onClose, actions, children }: DialogProps) {
  const styles = useStyles();
  const isLargeText = useIsLargeText();

  function renderContent(progress: Animated.Value) {
    const scale = progress.interpolate({ inputRange: [0, 1], outputRange: [0.94, 1] });
    return (
      <Animated.View
        role="dialog"
        aria-modal
        aria-label={title}
        style={[styles.dialog, { opacity: progress, transform: [{ scale }] }]}
      >
        <ScrollContainer contentStyle={styles.content}>
          <Stack gap="sm">
            <Text role="heading" variant="title">
              {title}
            </Text>
            {message ? <Text color="textSecondary">{message}</Text> : null}
          </Stack>
          {children}
        </ScrollContainer>
        <View style={[styles.actions, isLargeText && styles.scrollEdge]}>
          <MaxFontScaleContext value={MAX_DOCKED_FONT_SCALE}>
            {actions.map((action) => (
              <Button key={action.label} {...action} />
            ))}
          </MaxFontScaleContext>
        </View>
      </Animated.View>
    );
  }

  return (
    <Overlay
      blurred
      visible={visible}
      durationMs={TRANSITION_DURATION_MS}
      layoutStyle={styles.layout}
      onClose={onClose}
      renderContent={renderContent}
    />
  );
}
