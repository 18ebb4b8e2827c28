import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext, type PropsWithChildren, type ReactNode } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { BannerQueue } from '../Banner';
import { ScrollContainer } from '../ScrollContainer';
import { ToastArea } from '../ToastHost';
import { useStyles } from './Screen.styles';

interface ScreenProps extends PropsWithChildren {
  header?: ReactNode;
  /** Docked below the content and above the keyboard. */
  footer?: ReactNode;
  /** Positioned over the content without scrolling with it. */
  floating?: ReactNode;
  scroll?: boolean;
  padded?: boolean;
  footerPadded?: boolean;
}

export function Screen({
  header,
  footer,
  floating,
  scroll = false,
  padded = scroll,
  footerPadded = true,
  children,
}: ScreenProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  // The tab bar already covers the bottom inset of the screens inside it.
  const bottomInset = useContext(BottomTabBarHeightContext) === undefined ? insets.bottom : 0;
  const paddingStyle = padded && styles.padded;

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-bottomInset}
      style={[
        styles.screen,
        { paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right },
      ]}
    >
      <BannerQueue>
        {header}
        <ToastArea>
          {scroll ? (
            <ScrollContainer contentStyle={[paddingStyle, Boolean(floating) && styles.belowFloating]}>
              {children}
            </ScrollContainer>
          ) : (
            <View style={[styles.body, paddingStyle]}>{children}</View>
          )}
          {floating}
        </ToastArea>
      </BannerQueue>
      {footer ? (
        <View style={[styles.footer, { paddingBottom: bottomInset }]}>
          <View style={footerPadded && styles.footerPadded}>{footer}</View>
        </View>
      ) : (
        <View style={{ height: bottomInset }} />
      )}
    </KeyboardAvoidingView>
  );
}
