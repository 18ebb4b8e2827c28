import { toCalendarDate } from '@cuemark/domain';
import { subDays } from 'date-fns/subDays';
import { BottomSheet, Button, Chip, DateField, Stack } from '../../components';
import { useClock } from '../../hooks/useClock';
import type { NoteFilter } from '../../notes';
import { formatCalendarDate } from '../../utils/format';
import { FilterChip } from './FilterChip';

type DateRange = Pick<NoteFilter, 'startDate' | 'endDate'>;

const DAY_COUNT_BY_PRESET = { 'Any date': null, Today: 1, 'Last 7 days': 7, 'Last 30 days': 30 };

function describeRange({ startDate, endDate }: DateRange): string | null {
  const [start, end] = [startDate, endDate].map((date) => date && formatCalendarDate(date));
  if (start && end) return start === end ? start : `${start} – ${end}`;
  if (start) return `Since ${start}`;
  return end ? `Until ${end}` : null;
}

export function DateFilter({ range, onChange }: { range: DateRange; onChange: (range: DateRange) => void }) {
  const { now, timeZone } = useClock();
  const { startDate, endDate } = range;
  const presets = Object.entries(DAY_COUNT_BY_PRESET).map(([label, dayCount]) => ({
    label,
    startDate: dayCount === null ? null : toCalendarDate(subDays(now, dayCount - 1).getTime(), timeZone),
  }));
  const selectedPreset = presets.find((preset) => endDate === null && preset.startDate === startDate);
  return (
    <FilterChip
      label="Date"
      selectedLabel={(startDate && selectedPreset?.label) ?? describeRange(range)}
      renderSheet={(sheetProps) => (
        <BottomSheet {...sheetProps} footer={<Button label="Done" onPress={sheetProps.onClose} />}>
          <Stack role="radiogroup" aria-label="Period" direction="row" gap="sm" wrap>
            {presets.map((preset) => (
              <Chip
                key={preset.label}
                role="radio"
                label={preset.label}
                selected={preset === selectedPreset}
                onPress={() => {
                  onChange({ startDate: preset.startDate, endDate: null });
                  sheetProps.onClose();
                }}
              />
            ))}
          </Stack>
          <DateField
            clearable
            label="From"
            value={startDate}
            maximumDate={endDate ?? undefined}
            onChange={(date) => onChange({ startDate: date, endDate })}
          />
          <DateField
            clearable
            label="To"
            value={endDate}
            minimumDate={startDate ?? undefined}
            onChange={(date) => onChange({ startDate, endDate: date })}
          />
        </BottomSheet>
      )}
    />
  );
}
