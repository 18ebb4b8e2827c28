import { SECOND_MS } from '@cuemark/domain';
import * as Notifications from 'expo-notifications';
import type { PauseNotification } from '../types';

export const PAUSE_NOTIFICATION_ID = 'recording-paused';

export const expoPauseNotification: PauseNotification = {
  requestPermission: async () => void (await Notifications.requestPermissionsAsync()),
  async scheduleDelivery(delayMs) {
    await Notifications.scheduleNotificationAsync({
      identifier: PAUSE_NOTIFICATION_ID,
      content: {
        title: 'Recording paused',
        body: 'Everything so far is saved. Open Cuemark to continue.',
        sound: true,
      },
      trigger:
        delayMs > 0
          ? { type: Notifications.SchedulableTriggerInputTypes.TIME_INTERVAL, seconds: delayMs / SECOND_MS }
          : null,
    });
  },
  async cancelDelivery() {
    await Notifications.cancelScheduledNotificationAsync(PAUSE_NOTIFICATION_ID);
    await Notifications.dismissNotificationAsync(PAUSE_NOTIFICATION_ID);
  },
};
