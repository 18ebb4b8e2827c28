import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import X from 'lucide-react-native/icons/x';
import { ScrollView, View } from 'react-native';
import { MAX_DOCKED_FONT_SCALE, useIsLargeText, TONE_TOKENS, useTheme, type Tone } from '../../theme';
import { Button, type ButtonProps } from '../Button';
import { Icon } from '../Icon';
import { IconButton } from '../IconButton';
import { MaxFontScaleContext, Text } from '../Text';
import type { IconComponent } from '../types';
import { useStyles } from './Banner.styles';
import { useIsFirstInQueue } from './bannerQueue';

const DEFAULT_ICONS: Record<Tone, IconComponent> = {
  neutral: Info,
  accent: Info,
  success: CircleCheck,
  warning: TriangleAlert,
  error: CircleAlert,
};

interface BannerProps {
  title: string;
  message?: string;
  tone?: Tone;
  icon?: IconComponent;
  action?: ButtonProps;
  onClose?: () => void;
  /** A screen shows one inset banner at a time. Disable it for a message inside padded content. */
  inset?: boolean;
}

export function Banner({
  title,
  message,
  tone = 'accent',
  icon = DEFAULT_ICONS[tone],
  action,
  onClose,
  inset = true,
}: BannerProps) {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const { tones } = useTheme();
  if (!useIsFirstInQueue(tone, inset)) return null;
  const texts = (
    <>
      <Text variant="label">{title}</Text>
      {message ? (
        <Text variant="supporting" color="textSecondary">
          {message}
        </Text>
      ) : null}
    </>
  );
  return (
    <View
      role={tone === 'error' ? 'alert' : undefined}
      aria-live="polite"
      style={[styles.banner, inset && styles.inset, { backgroundColor: tones[tone].background }]}
    >
      {!isLargeText && <Icon icon={icon} size={20} color={TONE_TOKENS[tone].foreground} />}
      <View style={styles.body}>
        <MaxFontScaleContext value={inset ? MAX_DOCKED_FONT_SCALE : undefined}>
          <View style={[styles.texts, !message && !isLargeText && styles.titleOnly]}>
            {inset && isLargeText ? (
              <ScrollView nestedScrollEnabled persistentScrollbar tabIndex={0} style={styles.scrollingTexts}>
                {texts}
              </ScrollView>
            ) : (
              texts
            )}
          </View>
          {action && <Button variant="outlined" size="small" {...action} style={styles.action} />}
        </MaxFontScaleContext>
      </View>
      {onClose && (
        <View style={styles.close}>
          <IconButton icon={X} label="Dismiss" size={32} color="textSecondary" onPress={onClose} />
        </View>
      )}
    </View>
  );
}
