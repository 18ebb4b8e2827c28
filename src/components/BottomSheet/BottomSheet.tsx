import X from 'lucide-react-native/icons/x';
import type { PropsWithChildren, ReactNode } from 'react';
import { Animated, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MAX_DOCKED_FONT_SCALE } from '../../theme';
import { DISCARD_CONFIRMATION, useConfirm } from '../ConfirmDialog';
import { IconButton } from '../IconButton';
import { Overlay } from '../Overlay';
import { ScrollContainer } from '../ScrollContainer';
import { Text } from '../Text';
import { useStyles } from './BottomSheet.styles';
import { useDragToClose } from './useDragToClose';

const TRANSITION_DURATION_MS = 280;
const MAX_HEIGHT_RATIO = 0.78;

interface BottomSheetProps extends PropsWithChildren {
  visible: boolean;
  title: string;
  onClose: () => void;
  footer?: ReactNode;
  /** When false, the sheet takes its maximum height and `children` handle their own scrolling. */
  scroll?: boolean;
  padded?: boolean;
  /** When true, dismissal by the user requires confirmation. */
  dirty?: boolean;
}

export function BottomSheet({
  visible,
  title,
  onClose,
  footer,
  scroll = true,
  padded = true,
  dirty = false,
  children,
}: BottomSheetProps) {
  const styles = useStyles();
  const confirm = useConfirm();
  const insets = useSafeAreaInsets();
  const maxHeight = useWindowDimensions().height * MAX_HEIGHT_RATIO;

  async function closeIfConfirmed() {
    if (!dirty || (await confirm(DISCARD_CONFIRMATION))) onClose();
  }
  const requestClose = () => void closeIfConfirmed();
  const { dragOffset, dragHandlers } = useDragToClose(requestClose);

  function renderContent(progress: Animated.Value) {
    const slideOffset = progress.interpolate({ inputRange: [0, 1], outputRange: [maxHeight, 0] });
    const layout = {
      maxHeight,
      height: scroll ? undefined : maxHeight,
      paddingBottom: insets.bottom,
      transform: [{ translateY: Animated.add(slideOffset, dragOffset) }],
    };
    return (
      <Animated.View role="dialog" aria-modal aria-label={title} style={[styles.sheet, layout]}>
        <View {...dragHandlers}>
          <View style={styles.handle} />
          <View style={styles.header}>
            <Text
              role="heading"
              variant="title"
              numberOfLines={2}
              maxFontSizeMultiplier={MAX_DOCKED_FONT_SCALE}
              selectable={false}
              style={styles.title}
            >
              {title}
            </Text>
            <IconButton icon={X} label="Close" color="textSecondary" onPress={requestClose} />
          </View>
        </View>
        {scroll ? (
          <ScrollContainer contentStyle={[styles.scrollContent, padded && styles.padded]}>
            {children}
          </ScrollContainer>
        ) : (
          <View style={[styles.fill, padded && styles.padded]}>{children}</View>
        )}
        {footer ? <View style={styles.footer}>{footer}</View> : null}
      </Animated.View>
    );
  }

  return (
    <Overlay
      visible={visible}
      durationMs={TRANSITION_DURATION_MS}
      layoutStyle={styles.layout}
      onClose={requestClose}
      renderContent={renderContent}
    />
  );
}
