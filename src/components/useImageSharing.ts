import { useRef } from 'react';
import type { View } from 'react-native';
import { useServices } from '../hooks/useServices';
import { createFileName } from '../utils/createFileName';
import { useAsyncAction } from './useAsyncAction';

/** Shares the view that receives `viewRef` as a PNG named after `title`. */
export function useImageSharing(title: string) {
  const { ui, sharing } = useServices().dependencies;
  const viewRef = useRef<View>(null);
  const [shareImage, isSharing] = useAsyncAction(async () => {
    if (!viewRef.current) return;
    const uri = await ui.captureView(viewRef.current);
    await sharing.shareFile({ uri, fileName: createFileName(title, 'png'), mime: 'image/png' });
  });
  return { viewRef, shareImage, isSharing };
}
