// Replaces the native modules behind the audio adapters. Import this file before them.

/** expo-keep-awake on Android: the first tag sets the flag, on the window of that moment. */
export const keepAwake = {
  tags: new Set<string>(),
  isWindowFlagSet: false,
  async activateKeepAwakeAsync(tag: string) {
    if (keepAwake.tags.size === 0) keepAwake.isWindowFlagSet = true;
    keepAwake.tags.add(tag);
  },
  async deactivateKeepAwake(tag: string) {
    if (keepAwake.tags.delete(tag) && keepAwake.tags.size === 0) keepAwake.isWindowFlagSet = false;
  },
};

let requests: { identifier: string; title: string; deliveryAt: number }[] = [];

function removeRequest(identifier: string, isDelivered: boolean) {
  requests = requests.filter(
    (request) => request.identifier !== identifier || request.deliveryAt <= Date.now() !== isDelivered,
  );
}

/** expo-notifications on iOS: a request replaces the pending one with its identifier. */
export const notifications = {
  SchedulableTriggerInputTypes: { TIME_INTERVAL: 'timeInterval' },
  isPermitted: false,
  requestPermissionsAsync: async () => (notifications.isPermitted = true),
  async scheduleNotificationAsync({ identifier, content: { title }, trigger }) {
    removeRequest(identifier, false);
    if (notifications.isPermitted)
      requests.push({ identifier, title, deliveryAt: Date.now() + (trigger?.seconds ?? 0) * 1000 });
  },
  cancelScheduledNotificationAsync: async (identifier: string) => removeRequest(identifier, false),
  dismissNotificationAsync: async (identifier: string) => removeRequest(identifier, true),
  listDeliveredTitles: () =>
    requests.filter(({ deliveryAt }) => deliveryAt <= Date.now()).map(({ title }) => title),
};

jest.mock('expo-audio', () => ({
  ...jest.requireActual('./expoRecorderDouble'),
  ...jest.requireActual('./expoPlayerDouble'),
}));
jest.mock('react-native', () => jest.requireActual('./expoRecorderDouble'));
jest.mock('../../modules/audio-events', () => jest.requireActual('./expoRecorderDouble'));
jest.mock('expo-keep-awake', () => jest.requireActual('./audioModuleDoubles').keepAwake);
jest.mock('expo-notifications', () => jest.requireActual('./audioModuleDoubles').notifications);
