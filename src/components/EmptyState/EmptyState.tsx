import { Animated, useWindowDimensions, View } from 'react-native';
import { useIsLargeText, type ColorToken } from '../../theme';
import { Button, type ButtonProps } from '../Button';
import { Icon } from '../Icon';
import { ScrollContainer } from '../ScrollContainer';
import { Stack } from '../Stack';
import { Text } from '../Text';
import type { IconComponent } from '../types';
import { useTransitionProgress } from '../useTransitionProgress';
import { WaveformArtwork } from '../WaveformArtwork';
import { useStyles } from './EmptyState.styles';

const REVEAL_DURATION_MS = 500;
const MAX_COMPACT_WINDOW_HEIGHT = 700;

interface EmptyStateProps {
  title: string;
  message?: string;
  icon?: IconComponent;
  action?: ButtonProps;
  secondaryAction?: ButtonProps;
}

export function EmptyState({ title, message, icon, action, secondaryAction }: EmptyStateProps) {
  const styles = useStyles();
  const isCompact = useWindowDimensions().height <= MAX_COMPACT_WINDOW_HEIGHT;
  const isLargeText = useIsLargeText();
  const progress = useTransitionProgress(1, REVEAL_DURATION_MS);
  const artworkStyle = {
    opacity: progress,
    transform: [{ scale: progress.interpolate({ inputRange: [0, 1], outputRange: [0.94, 1] }) }],
  };
  const textOpacity = progress.interpolate({ inputRange: [0, 0.5, 1], outputRange: [0, 0, 1] });

  return (
    <ScrollContainer
      contentStyle={[styles.large, isCompact && styles.compact, isLargeText && styles.withLargeText]}
    >
      {!isLargeText && (
        <Animated.View style={artworkStyle}>
          <WaveformArtwork icon={icon} />
        </Animated.View>
      )}
      <Animated.View style={[styles.column, { opacity: textOpacity }]}>
        <Text role="heading" variant="headline" align="center">
          {title}
        </Text>
        {message ? (
          <Text color="textSecondary" align="center">
            {message}
          </Text>
        ) : null}
      </Animated.View>
      {(action ?? secondaryAction) && (
        <View style={styles.column}>
          {action && <Button size="large" {...action} />}
          {secondaryAction && (
            <Button variant="outlined" size={action ? 'large' : 'medium'} {...secondaryAction} />
          )}
        </View>
      )}
    </ScrollContainer>
  );
}

interface MinorEmptyStateProps {
  icon: IconComponent;
  iconColor?: ColorToken;
  title?: string;
  message: string;
  action?: ButtonProps;
}

export function MinorEmptyState({
  icon,
  iconColor = 'textTertiary',
  title,
  message,
  action,
}: MinorEmptyStateProps) {
  const styles = useStyles();
  return (
    <View aria-live="polite" style={styles.minor}>
      <Icon icon={icon} size={40} color={iconColor} />
      <Stack gap="xs" style={styles.minorTexts}>
        {title ? (
          <Text role="heading" variant="title" align="center">
            {title}
          </Text>
        ) : null}
        <Text color="textSecondary" align="center">
          {message}
        </Text>
      </Stack>
      {action && <Button variant="tinted" {...action} />}
    </View>
  );
}
