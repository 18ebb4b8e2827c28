import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { IconButton, type IconButtonProps } from '../IconButton';
import { Text } from '../Text';
import type { IconComponent } from '../types';
import { useStyles } from './Header.styles';

/** The title shares one line with up to four buttons, so it grows less than other text. */
const MAX_TITLE_SCALE = 1.3;

interface HeaderProps {
  title: string;
  caption?: string;
  onBack?: () => void;
  backIcon?: IconComponent;
  backLabel?: string;
  actions?: readonly IconButtonProps[];
  trailing?: ReactNode;
}

export function Header({
  title,
  caption,
  onBack,
  backIcon = ChevronLeft,
  backLabel = 'Back',
  actions,
  trailing,
}: HeaderProps) {
  const styles = useStyles();
  return (
    <View style={styles.header}>
      {onBack && <IconButton icon={backIcon} label={backLabel} size={44} onPress={onBack} />}
      <View style={[styles.titles, !onBack && styles.titlesAtGutter]}>
        <Text
          role="heading"
          variant="title"
          align="left"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_TITLE_SCALE}
        >
          {title}
        </Text>
        {caption ? (
          <Text
            variant="caption"
            color="textTertiary"
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_TITLE_SCALE}
          >
            {caption}
          </Text>
        ) : null}
      </View>
      {actions?.map((action) => (
        <IconButton key={action.label} {...action} />
      ))}
      {trailing ? <View style={styles.trailing}>{trailing}</View> : null}
    </View>
  );
}
