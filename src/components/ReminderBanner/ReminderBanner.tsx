import Bell from 'lucide-react-native/icons/bell';
import { useObservable } from '../../hooks/useObservable';
import { useLocalRow } from '../../hooks/useRecords';
import { useServices } from '../../hooks/useServices';
import type { LocalTableDefinition } from '../../storage';
import { Banner } from '../Banner';
import { useAsyncAction } from '../useAsyncAction';

const DISMISSED_BANNERS: LocalTableDefinition<{ id: string }> = { name: 'dismissedBanners' };
const BANNER_ID = 'reminders';

/** Asks for the notification permission once there is something to be reminded of. */
export function ReminderBanner({ inset }: { inset?: boolean }) {
  const { reminderScheduler, database, dependencies } = useServices();
  const { permission, plannedCount } = useObservable(reminderScheduler.store, (state) => state);
  const isDismissed = useLocalRow(DISMISSED_BANNERS, BANNER_ID) !== undefined;
  const isDenied = permission === 'denied';
  const [enableReminders] = useAsyncAction(() =>
    isDenied ? dependencies.system.openSettings() : reminderScheduler.requestPermission(),
  );
  const [dismissBanner] = useAsyncAction(() =>
    database.runTransaction((transaction) => transaction.setLocal(DISMISSED_BANNERS, { id: BANNER_ID })),
  );

  if (permission === 'granted' || plannedCount === 0 || isDismissed) return null;
  return (
    <Banner
      inset={inset}
      icon={Bell}
      title="Reminders are off"
      message="Get a notification at 9:00 on the day a follow-up or to-do is due."
      action={{ label: isDenied ? 'Open settings' : 'Turn on', onPress: enableReminders }}
      onClose={dismissBanner}
    />
  );
}
