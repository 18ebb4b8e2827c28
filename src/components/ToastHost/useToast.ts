import { toast } from '@tamagui/toast';
import { AccessibilityInfo } from 'react-native';
import type { Action } from '../types';

const SHORT_DURATION_MS = 3000;
const LONG_DURATION_MS = 6000;

function publishToast(type: 'success' | 'error', message: string, action?: Action) {
  toast.dismiss();
  toast[type](message, {
    duration: type === 'error' || action ? LONG_DURATION_MS : SHORT_DURATION_MS,
    data: { action },
  });
  // VoiceOver does not support live regions.
  AccessibilityInfo.announceForAccessibility(message);
}

const toastApi = {
  showToast: (message: string, action?: Action) => publishToast('success', message, action),
  showErrorToast: (message: string, action?: Action) => publishToast('error', message, action),
};

/** Returns stable functions that show a toast; a new toast replaces the current one. */
export function useToast() {
  return toastApi;
}
