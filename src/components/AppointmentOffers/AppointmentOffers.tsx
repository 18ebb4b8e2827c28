import {
  createSchedule,
  DEFAULT_REMINDER_MINUTES,
  deriveId,
  getCurrentDueTime,
  type Note,
} from '@cuemark/domain';
import { useNavigation } from '@react-navigation/native';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import X from 'lucide-react-native/icons/x';
import { addTask, formatSchedule } from '../../clients';
import { useClock } from '../../hooks/useClock';
import { useRecord } from '../../hooks/useRecords';
import { useServices } from '../../hooks/useServices';
import { useVisits } from '../../hooks/useVisits';
import { isOwnNote } from '../../notes';
import type { Visit } from '../../visits';
import { NoteTimestampChip } from '../AiItems';
import { DetailItem } from '../DetailItem';
import { IconButton } from '../IconButton';
import { SettingsGroup } from '../SettingsGroup';
import { SettingsItem } from '../SettingsItem';
import { useToast } from '../ToastHost';
import { useAsyncAction } from '../useAsyncAction';
import { useDismissal } from '../useDismissal';

function AppointmentOffer({ note, appointment }: { note: Note; appointment: Visit['appointments'][number] }) {
  const { date, time, quote, startMs } = appointment;
  const navigation = useNavigation();
  const { database, dependencies } = useServices();
  const { clock } = dependencies;
  const { now } = useClock();
  const { showToast } = useToast();
  const client = useRecord('clients', note.clientId);
  const taskId = deriveId('appointment', note.id, date, time);
  const task = useRecord('tasks', taskId);
  const [isDismissed, dismissOffer] = useDismissal(taskId);
  const schedule = createSchedule({ date, time, reminderMinutes: DEFAULT_REMINDER_MINUTES }, note.timeZone);
  const [acceptOffer] = useAsyncAction(async () => {
    const text = client ? `Meet ${client.name}` : 'Next meeting';
    const productId = note.productIds.length === 1 ? (note.productIds[0] ?? null) : null;
    const links = { clientId: note.clientId, productId, noteId: note.id, startMs };
    await addTask(database, { id: taskId, kind: 'appointment', text, ...schedule, ...links }, clock.now());
    // Otherwise deleting the appointment would offer it again.
    dismissOffer();
    showToast('Added to your agenda', {
      label: 'Edit',
      onPress: () => navigation.navigate('TaskForm', { taskId }),
    });
  });
  if (task || isDismissed || (getCurrentDueTime(schedule)?.at ?? 0) < now) return null;
  return (
    <SettingsGroup>
      <DetailItem
        label="Suggested appointment"
        value={`“${quote}”`}
        trailing={<NoteTimestampChip noteId={note.id} startMs={startMs} />}
      />
      <SettingsItem
        icon={CalendarPlus}
        title="Add to agenda"
        description={formatSchedule(schedule)}
        onPress={acceptOffer}
        trailing={
          <IconButton icon={X} label="Dismiss appointment" color="textSecondary" onPress={dismissOffer} />
        }
      />
    </SettingsGroup>
  );
}

/** The future appointments that were agreed in the user's own `note` and are not in the agenda. */
export function AppointmentOffers({ note }: { note: Note }) {
  const { visits } = useVisits(isOwnNote(useServices().database, note) ? [note] : []);
  return visits
    .flatMap(({ appointments }) => appointments)
    .map((appointment, index) => <AppointmentOffer key={index} note={note} appointment={appointment} />);
}
