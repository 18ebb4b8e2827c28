import Wrench from 'lucide-react-native/icons/wrench';
import { type PropsWithChildren, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { Header, IconButton, Screen } from '../../src/components';
import { devSettings } from '../devSettings';
import { PANEL_WIDTH, PHONE_WIDTH, useStyles } from './DevFrame.styles';
import { DevPanel } from './DevPanel';

/** Shows the dev panel beside the app in a wide window, and behind a handle on a phone. */
export function DevFrame({ children }: PropsWithChildren) {
  const styles = useStyles();
  const isPanelVisible = useStore(devSettings, (settings) => settings.isPanelVisible);
  const isWide = useWindowDimensions().width >= PHONE_WIDTH + PANEL_WIDTH;
  const [isOpen, setIsOpen] = useState(false);

  return (
    <View style={styles.frame}>
      <View style={[styles.app, isWide && styles.framedApp]}>{children}</View>
      {isPanelVisible && (isWide || isOpen) && (
        <View style={isWide ? styles.sidePanel : styles.overlayPanel}>
          <SafeAreaProvider>
            <Screen
              scroll
              header={<Header title="Dev panel" onBack={isWide ? undefined : () => setIsOpen(false)} />}
            >
              <DevPanel />
            </Screen>
          </SafeAreaProvider>
        </View>
      )}
      {isPanelVisible && !isWide && !isOpen && (
        <View style={styles.handle}>
          <IconButton
            icon={Wrench}
            label="Open dev panel"
            variant="tinted"
            size={28}
            onPress={() => setIsOpen(true)}
          />
        </View>
      )}
    </View>
  );
}
