import type { CalendarDate } from '@cuemark/domain';
import Calendar from 'lucide-react-native/icons/calendar';
import Clock from 'lucide-react-native/icons/clock';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { View } from 'react-native';
import { useTheme } from '../../theme';
import { formatCalendarDate, formatTime, parseTime } from '../../utils/format';
import { Field, FieldBox, type FieldProps } from '../Field';
import { Icon } from '../Icon';
import { IconButton } from '../IconButton';
import { Text } from '../Text';
import { useUiAdapters } from '../useUiAdapters';
import { useStyles } from './DateField.styles';

const FORMATTERS = { date: formatCalendarDate, time: (time: string) => formatTime(parseTime(time)) };

export interface DateFieldProps extends FieldProps {
  /** With `time`, values are `HH:mm`. */
  mode?: 'date' | 'time';
  value: CalendarDate | null;
  onChange: (value: CalendarDate | null) => void;
  minimumDate?: CalendarDate;
  maximumDate?: CalendarDate;
  clearable?: boolean;
}

export function DateField({
  mode = 'date',
  value,
  onChange,
  minimumDate,
  maximumDate,
  clearable,
  ...fieldProps
}: DateFieldProps) {
  const { label, error, required, disabled = false } = fieldProps;
  const styles = useStyles();
  const { colors, isDark } = useTheme();
  const { DateInput } = useUiAdapters();
  const [isActive, setIsActive] = useState(false);
  const displayText = value ? FORMATTERS[mode](value) : `Choose a ${mode}`;

  function clearDate() {
    setIsActive(false);
    onChange(null);
  }

  return (
    <Field {...fieldProps}>
      <View>
        <DateInput
          mode={mode}
          label={label}
          value={value}
          displayText={displayText}
          onChange={onChange}
          minimumDate={minimumDate}
          maximumDate={maximumDate}
          disabled={disabled}
          active={isActive}
          onActiveChange={setIsActive}
          accentColor={colors.accent}
          colorScheme={isDark ? 'dark' : 'light'}
        >
          <FieldBox error={error} disabled={disabled} focused={isActive}>
            <View aria-hidden style={styles.display}>
              <Icon icon={mode === 'time' ? Clock : Calendar} size={18} />
              <Text color={value ? 'textPrimary' : 'textTertiary'} style={styles.text}>
                {displayText}
              </Text>
            </View>
          </FieldBox>
        </DateInput>
        {value && (clearable ?? !required) && !disabled ? (
          <View style={styles.clear}>
            <IconButton icon={X} label="Clear" size={32} color="textSecondary" onPress={clearDate} />
          </View>
        ) : null}
      </View>
    </Field>
  );
}
