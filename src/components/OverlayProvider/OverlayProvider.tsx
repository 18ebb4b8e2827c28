import { useCallback, useState, type PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';
import type { UiAdapters } from '../../types';
import { ConfirmContext, ConfirmDialog, type ConfirmOptions, type ConfirmRequest } from '../ConfirmDialog';
import { useHasOverlay } from '../Overlay';
import { ToastHost } from '../ToastHost';
import { UiAdaptersContext } from '../useUiAdapters';

function BaseLayer({ children }: PropsWithChildren) {
  return (
    <View aria-hidden={useHasOverlay()} collapsable={false} style={StyleSheet.absoluteFill}>
      {children}
    </View>
  );
}

/** Hosts dialogs, sheets and toasts. Their content can read only the contexts above this provider. */
export function OverlayProvider({ uiAdapters, children }: PropsWithChildren<{ uiAdapters: UiAdapters }>) {
  const [confirmQueue, setConfirmQueue] = useState<ConfirmRequest[]>([]);

  const confirm = useCallback(
    (options: ConfirmOptions) =>
      new Promise<boolean>((resolve) => {
        const request: ConfirmRequest = {
          ...options,
          resolve: (isConfirmed) => {
            setConfirmQueue((queue) => queue.filter((queuedRequest) => queuedRequest !== request));
            resolve(isConfirmed);
          },
        };
        setConfirmQueue((queue) => [...queue, request]);
      }),
    [],
  );

  return (
    <UiAdaptersContext value={uiAdapters}>
      <ConfirmContext value={confirm}>
        <Portal.Host>
          <BaseLayer>{children}</BaseLayer>
          <ConfirmDialog request={confirmQueue[0]} />
        </Portal.Host>
        <ToastHost animations={uiAdapters.toastAnimations} />
      </ConfirmContext>
    </UiAdaptersContext>
  );
}
