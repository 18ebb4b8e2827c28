import { NavigationContext, NavigationRouteContext } from '@react-navigation/native';
import { memo, useContext, useState, type ReactNode } from 'react';
import type { Animated } from 'react-native';
import { Portal } from 'react-native-paper';
import { OverlayLayer, type OverlayLayerProps } from './OverlayLayer';
import { useIsOwnerFocused } from './useIsOwnerFocused';

interface OverlayContentProps {
  visible: boolean;
  progress: Animated.Value;
  renderContent: (progress: Animated.Value) => ReactNode;
}

// Skips updates during the exit transition, when the caller has usually cleared the content's data.
const OverlayContent = memo(
  function OverlayContent({ progress, renderContent }: OverlayContentProps) {
    return renderContent(progress);
  },
  (_previousProps, nextProps) => !nextProps.visible,
);

/**
 * The base of sheets and dialogs. It uses a portal because iOS cannot present a second native modal,
 * a picker or the share sheet while a `Modal` is open or closing.
 */
export function Overlay({ visible, renderContent, ...layerProps }: Omit<OverlayLayerProps, 'onExit'>) {
  const navigation = useContext(NavigationContext);
  const route = useContext(NavigationRouteContext);
  const isShown = useIsOwnerFocused(visible);
  const [presence, setPresence] = useState({ visible, isMounted: visible, openCount: 0 });

  if (visible !== presence.visible) {
    setPresence({ visible, isMounted: true, openCount: presence.openCount + (visible ? 1 : 0) });
  }
  if (!presence.isMounted) return null;

  return (
    <Portal key={presence.openCount}>
      <NavigationContext value={navigation}>
        <NavigationRouteContext value={route}>
          <OverlayLayer
            {...layerProps}
            visible={isShown}
            onExit={() => setPresence((current) => ({ ...current, isMounted: current.visible }))}
            renderContent={(progress) => (
              <OverlayContent visible={visible} progress={progress} renderContent={renderContent} />
            )}
          />
        </NavigationRouteContext>
      </NavigationContext>
    </Portal>
  );
}
