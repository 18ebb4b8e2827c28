import Bell from 'lucide-react-native/icons/bell';
import { useObservable } from '../../hooks/useObservable';
import { useServices } from '../../hooks/useServices';
import { Banner } from '../Banner';
import { useAsyncAction } from '../useAsyncAction';
import { useDismissal } from '../useDismissal';

/** Asks for the notification permission once there is something to be reminded of. */
export function ReminderBanner({ inset }: { inset?: boolean }) {
  const { reminderScheduler, dependencies } = useServices();
  const { permission, plannedCount } = useObservable(reminderScheduler.store, (state) => state);
  const [isDismissed, dismissBanner] = useDismissal('reminders');
  const isDenied = permission === 'denied';
  const [enableReminders] = useAsyncAction(() =>
    isDenied ? dependencies.system.openSettings() : reminderScheduler.requestPermission(),
  );

  if (permission === 'granted' || plannedCount === 0 || isDismissed) return null;
  return (
    <Banner
      inset={inset}
      icon={Bell}
      title="Reminders are off"
      message="Get a notification before an appointment, and at 9:00 when something is due."
      action={{ label: isDenied ? 'Open settings' : 'Turn on', onPress: enableReminders }}
      onClose={dismissBanner}
    />
  );
}
