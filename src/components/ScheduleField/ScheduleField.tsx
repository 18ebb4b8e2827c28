import type { ScheduleInput } from '@cuemark/domain';
import { formatReminder } from '../../clients';
import { DateField } from '../DateField';
import { SelectField } from '../SelectField';

const NO_REMINDER = 'none';
const REMINDER_OPTIONS = [null, 0, 10, 30, 60, 120, 1440].map((reminderMinutes) => ({
  value: String(reminderMinutes ?? NO_REMINDER),
  label: formatReminder(reminderMinutes),
}));

interface ScheduleFieldProps {
  value: ScheduleInput;
  onChange: (value: ScheduleInput) => void;
  error?: string;
}

/** A date, then a time once there is a date, then a reminder once there is a time. */
export function ScheduleField({ value, onChange, error }: ScheduleFieldProps) {
  return (
    <>
      <DateField
        label="Date"
        value={value.date}
        error={error}
        onChange={(date) => onChange({ ...value, date })}
      />
      {value.date !== null && (
        <DateField
          mode="time"
          label="Time"
          value={value.time}
          onChange={(time) => onChange({ ...value, time })}
        />
      )}
      {value.date !== null && value.time !== null && (
        <SelectField<string>
          label="Reminder"
          options={REMINDER_OPTIONS}
          value={String(value.reminderMinutes ?? NO_REMINDER)}
          onChange={(option: string) =>
            onChange({ ...value, reminderMinutes: option === NO_REMINDER ? null : Number(option) })
          }
        />
      )}
    </>
  );
}
