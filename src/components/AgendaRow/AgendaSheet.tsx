import {
  addCalendarDays,
  createSchedule,
  getScheduleInput,
  type ScheduleInput,
  toCalendarDate,
} from '@cuemark/domain';
import { useNavigation } from '@react-navigation/native';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import ChevronsRight from 'lucide-react-native/icons/chevrons-right';
import Mic from 'lucide-react-native/icons/mic';
import Sun from 'lucide-react-native/icons/sun';
import Sunrise from 'lucide-react-native/icons/sunrise';
import { useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { type AgendaItem, createCalendarEvent, getItemProductId, rescheduleItem } from '../../clients';
import { useClock } from '../../hooks/useClock';
import { useRecord } from '../../hooks/useRecords';
import { useServices } from '../../hooks/useServices';
import { ActionSheet, type SheetAction } from '../ActionSheet';
import { FormSheet } from '../FormSheet';
import { ScheduleField } from '../ScheduleField';
import { useAsyncAction } from '../useAsyncAction';

const DATE_PRESETS = [
  { label: 'Move to today', icon: Sun, dayCount: 0 },
  { label: 'Move to tomorrow', icon: Sunrise, dayCount: 1 },
  { label: 'Move to a week from today', icon: ChevronsRight, dayCount: 7 },
];

/** Opens when it mounts. */
export function AgendaSheet({ item, extraActions }: { item: AgendaItem; extraActions: SheetAction[] }) {
  const { dueDate } = item;
  const navigation = useNavigation();
  const { database, dependencies } = useServices();
  const { calendar } = dependencies;
  const { now, timeZone } = useClock();
  const product = useRecord('products', getItemProductId(item));
  const [visibleSheet, setVisibleSheet] = useState<'actions' | 'form' | null>('actions');
  const closeSheet = () => setVisibleSheet(null);
  const initialInput = getScheduleInput(item, timeZone);
  const form = useForm({ defaultValues: { schedule: initialInput } });
  const { field } = useController({ control: form.control, name: 'schedule' });
  const saveSchedule = (input: ScheduleInput) =>
    rescheduleItem(database, item, createSchedule(input, timeZone));
  const [moveToDate] = useAsyncAction((date: string) => saveSchedule({ ...initialInput, date }));
  const [addToCalendar] = useAsyncAction((date: string) =>
    calendar.addEvent(createCalendarEvent({ ...item, dueDate: date }, product)),
  );

  const actions: SheetAction[] = DATE_PRESETS.flatMap(({ dayCount, ...preset }) => {
    const date = addCalendarDays(toCalendarDate(now, timeZone), dayCount);
    return date === initialInput.date ? [] : { ...preset, onPress: () => moveToDate(date) };
  });
  actions.push({
    label: 'Choose a date and time',
    icon: CalendarClock,
    onPress: () => setVisibleSheet('form'),
  });
  if (dueDate)
    actions.push({ label: 'Add to calendar', icon: CalendarPlus, onPress: () => addToCalendar(dueDate) });
  if (item.kind === 'appointment')
    actions.push({
      label: 'Record this appointment',
      icon: Mic,
      onPress: () => navigation.navigate('Recorder', { taskId: item.id }),
    });
  return (
    <>
      <ActionSheet
        visible={visibleSheet === 'actions'}
        title={item.title}
        onClose={closeSheet}
        actions={[...actions, ...extraActions]}
      />
      <FormSheet
        visible={visibleSheet === 'form'}
        title="Date and time"
        form={form}
        onSave={({ schedule }) => saveSchedule(schedule)}
        onClose={closeSheet}
      >
        <ScheduleField value={field.value} onChange={field.onChange} />
      </FormSheet>
    </>
  );
}
