import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import type { Reminders } from '../types';
import { PAUSE_NOTIFICATION_ID } from './expoPauseNotification';
import { toSystemPermission } from './toSystemPermission';

const CHANNEL_NAMES = { reminders: 'Follow-ups and to-dos', results: 'Notes that are ready' };

/** Android 13 shows the permission prompt only after a channel exists. */
async function createChannel(channelId: keyof typeof CHANNEL_NAMES): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(channelId, {
    name: CHANNEL_NAMES[channelId],
    importance: Notifications.AndroidImportance.DEFAULT,
  });
}

export function createExpoReminders(): Reminders {
  // Without a handler, a notification is discarded while the app is in the foreground.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: false,
      shouldSetBadge: false,
    }),
  });

  return {
    getPermission: async () => toSystemPermission(await Notifications.getPermissionsAsync()),

    async requestPermission() {
      await createChannel('reminders');
      return toSystemPermission(await Notifications.requestPermissionsAsync());
    },

    async replaceAll(reminders) {
      const missingById = new Map(reminders.map((reminder) => [reminder.id, reminder]));
      for (const { identifier } of await Notifications.getAllScheduledNotificationsAsync()) {
        if (identifier === PAUSE_NOTIFICATION_ID) continue;
        if (!missingById.delete(identifier)) await Notifications.cancelScheduledNotificationAsync(identifier);
      }
      if (missingById.size > 0) await createChannel('reminders');
      for (const { id, target, title, body, triggerAt } of missingById.values()) {
        await Notifications.scheduleNotificationAsync({
          identifier: id,
          content: { title, body, data: target },
          trigger: {
            type: Notifications.SchedulableTriggerInputTypes.DATE,
            date: triggerAt,
            channelId: 'reminders',
          },
        });
      }
    },

    async showNow({ id, target, title, body }) {
      await createChannel('results');
      await Notifications.scheduleNotificationAsync({
        identifier: id,
        content: { title, body, data: target },
        trigger: { channelId: 'results' },
      });
    },

    subscribeToTaps(listener) {
      function handleResponse(response: Notifications.NotificationResponse | null) {
        if (!response) return;
        const { clientId, noteId, taskId } = response.notification.request.content.data ?? {};
        Notifications.clearLastNotificationResponse();
        if (typeof clientId === 'string') listener({ clientId });
        else if (typeof noteId === 'string') listener({ noteId });
        else if (typeof taskId === 'string') listener({ taskId });
      }
      const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
      handleResponse(Notifications.getLastNotificationResponse());
      return () => subscription.remove();
    },
  };
}
