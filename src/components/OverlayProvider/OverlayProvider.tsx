import { useCallback, useState, type PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';
import type { UiAdapters } from '../../types';
import { ConfirmContext, ConfirmDialog, type ConfirmOptions, type ConfirmRequest } from '../ConfirmDialog';
import { OverlayStackContext } from '../Overlay';
import { ToastHost } from '../ToastHost';
import { UiAdaptersContext } from '../useUiAdapters';

/** Hosts dialogs, sheets and toasts. Their content can read only the contexts above this provider. */
export function OverlayProvider({ uiAdapters, children }: PropsWithChildren<{ uiAdapters: UiAdapters }>) {
  const overlayStack = useState<string[]>([]);
  const [overlayIds] = overlayStack;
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
        <OverlayStackContext value={overlayStack}>
          <Portal.Host>
            <View aria-hidden={overlayIds.length > 0} collapsable={false} style={StyleSheet.absoluteFill}>
              {children}
            </View>
            <ConfirmDialog request={confirmQueue[0]} />
          </Portal.Host>
          <ToastHost animations={uiAdapters.toastAnimations} />
        </OverlayStackContext>
      </ConfirmContext>
    </UiAdaptersContext>
  );
}
