import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { MAX_INLINE_FONT_SCALE } from '../../theme';
import { Icon } from '../Icon';
import { IconButton, type IconButtonProps } from '../IconButton';
import { MaxFontScaleContext, Text } from '../Text';
import type { Action, IconComponent } from '../types';
import { useStyles } from './Header.styles';

interface HeaderProps {
  title: string;
  caption?: string;
  /** Makes the title and caption a button that opens a menu. */
  titleAction?: Action;
  onBack?: () => void;
  backIcon?: IconComponent;
  backLabel?: string;
  actions?: readonly IconButtonProps[];
  trailing?: ReactNode;
}

export function Header({
  title,
  caption,
  titleAction,
  onBack,
  backIcon = ChevronLeft,
  backLabel = 'Back',
  actions,
  trailing,
}: HeaderProps) {
  const styles = useStyles();
  return (
    <MaxFontScaleContext value={MAX_INLINE_FONT_SCALE}>
      <View style={styles.header}>
        {onBack && <IconButton icon={backIcon} label={backLabel} size={44} onPress={onBack} />}
        <View style={[styles.titles, !onBack && styles.titlesAtGutter]}>
          <View style={styles.titleRow}>
            <Text role="heading" variant="title" align="left" numberOfLines={1} style={styles.title}>
              {title}
            </Text>
            {titleAction && <Icon icon={ChevronDown} size={16} />}
          </View>
          {caption ? (
            <Text variant="caption" color="textTertiary" numberOfLines={1}>
              {caption}
            </Text>
          ) : null}
          {titleAction && (
            // A sibling of the heading, because screen readers flatten a button's children.
            <Pressable
              role="button"
              aria-label={titleAction.label}
              onPress={() => titleAction.onPress()}
              style={({ pressed }) => [styles.titleButton, pressed && styles.pressed]}
            />
          )}
        </View>
        {actions?.map((action) => (
          <IconButton key={action.label} {...action} />
        ))}
        {trailing ? <View style={styles.trailing}>{trailing}</View> : null}
      </View>
    </MaxFontScaleContext>
  );
}
