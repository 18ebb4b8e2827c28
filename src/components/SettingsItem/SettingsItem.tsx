import Check from 'lucide-react-native/icons/check';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { useStableCallback } from '../../hooks/useStableCallback';
import { useIsLargeText } from '../../theme';
import { Icon } from '../Icon';
import { Spinner } from '../Spinner';
import { Text } from '../Text';
import { Thumbnail } from '../Thumbnail';
import { Touchable } from '../Touchable';
import type { IconComponent } from '../types';
import { useStyles } from './SettingsItem.styles';

export interface SettingsItemProps {
  title: string;
  description?: string;
  icon?: IconComponent;
  value?: string;
  onPress?: () => void;
  /** When defined, the row is a radio option. */
  selected?: boolean;
  role?: 'button' | 'radio' | 'switch';
  checked?: boolean;
  destructive?: boolean;
  disabled?: boolean;
  busy?: boolean;
  chevron?: boolean;
  /** Rendered beside the pressable area, so it can be a control of its own. */
  trailing?: ReactNode;
}

export function SettingsItem({
  title,
  description,
  icon,
  value,
  onPress,
  selected,
  role,
  checked = selected,
  destructive = false,
  disabled = false,
  busy = false,
  trailing,
  chevron,
  children,
}: PropsWithChildren<SettingsItemProps>) {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const handlePress = useStableCallback(() => onPress?.());
  const hasChevron = chevron ?? (Boolean(onPress) && selected === undefined && !destructive && !trailing);
  return (
    <View style={[styles.row, selected && styles.selected]}>
      <Touchable
        role={role ?? (selected === undefined ? 'button' : 'radio')}
        aria-checked={checked}
        onPress={onPress && handlePress}
        disabled={disabled || busy}
        style={styles.touchable}
        contentStyle={[styles.content, disabled && styles.disabled]}
      >
        {icon && !isLargeText && (
          <Thumbnail icon={icon} shape="circle" size={36} tone={destructive ? 'error' : 'accent'} />
        )}
        <View style={styles.body}>
          <Text variant="rowTitle" color={destructive ? 'error' : 'textPrimary'}>
            {title}
          </Text>
          {description ? (
            <Text variant="supporting" color="textSecondary">
              {description}
            </Text>
          ) : null}
          {value && isLargeText ? <Text color="textSecondary">{value}</Text> : null}
        </View>
        {value && !isLargeText ? (
          <Text color="textSecondary" align="right" style={styles.value}>
            {value}
          </Text>
        ) : null}
        {children}
        {busy && <Spinner label="Working" />}
        {selected && <Icon icon={Check} size={20} color="accent" />}
        {hasChevron && !busy && <Icon icon={ChevronRight} size={18} color="textTertiary" />}
      </Touchable>
      {trailing ? <View style={styles.trailing}>{trailing}</View> : null}
    </View>
  );
}
