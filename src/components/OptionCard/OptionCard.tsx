import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { useIsLargeText } from '../../theme';
import { Icon } from '../Icon';
import { Stack } from '../Stack';
import { Text } from '../Text';
import { useStyles } from './OptionCard.styles';

interface OptionCardProps extends PropsWithChildren {
  title: string;
  tagline?: string;
  figure?: string;
  figureCaption?: string;
  description?: string;
  active?: boolean;
}

export function OptionCard({
  title,
  tagline,
  figure,
  figureCaption,
  description,
  active = false,
  children,
}: OptionCardProps) {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  return (
    <View role="group" aria-label={title} style={[styles.card, active && styles.active]}>
      <Stack direction={isLargeText ? 'column' : 'row'} align="stretch" gap="md">
        <Stack gap="xs" style={!isLargeText && styles.heading}>
          <Stack direction="row" gap="sm">
            <Text variant="title" style={styles.title}>
              {title}
            </Text>
            {active && <Icon icon={CircleCheck} size={18} color="accent" />}
          </Stack>
          {tagline ? (
            <Text variant="label" color="accent">
              {tagline}
            </Text>
          ) : null}
        </Stack>
        <Stack gap="none" align={isLargeText ? 'flex-start' : 'flex-end'}>
          {figure ? <Text variant="headline">{figure}</Text> : null}
          {figureCaption ? (
            <Text variant="caption" color="textTertiary">
              {figureCaption}
            </Text>
          ) : null}
        </Stack>
      </Stack>
      {description ? (
        <Text variant="supporting" color="textSecondary">
          {description}
        </Text>
      ) : null}
      {children}
    </View>
  );
}
