import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { createAnimations } from '@tamagui/animations-react-native';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import { startOfToday } from 'date-fns/startOfToday';
import * as Haptics from 'expo-haptics';
import { Keyboard, Platform, Pressable } from 'react-native';
import { captureRef } from 'react-native-view-shot';
import type { DateInputProps, UiAdapters } from '../types';
import { parseTime } from '../utils/format';
import { runInBackground } from '../utils/logError';

const HAPTIC_EFFECTS = {
  selection: () => Haptics.selectionAsync(),
  impact: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium),
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  warning: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Warning),
};

const DEFAULT_TIME = '09:00';

function getPickerValue({ mode, value }: DateInputProps): Date {
  if (mode === 'time') return parseTime(value ?? DEFAULT_TIME);
  return value ? parseISO(value) : startOfToday();
}

/** Opens the system dialog on Android and expands an inline calendar on iOS. */
function DateInput(props: DateInputProps) {
  const { mode, label, value, minimumDate, maximumDate, active, onActiveChange } = props;
  const selectDate = (date: Date) =>
    props.onChange(lightFormat(date, mode === 'time' ? 'HH:mm' : 'yyyy-MM-dd'));
  const pickerProps = {
    mode,
    value: getPickerValue(props),
    minimumDate: minimumDate ? parseISO(minimumDate) : undefined,
    maximumDate: maximumDate ? parseISO(maximumDate) : undefined,
    onValueChange: (_event: unknown, date: Date) => selectDate(date),
  };

  function togglePicker() {
    Keyboard.dismiss();
    if (Platform.OS === 'android') return DateTimePickerAndroid.open(pickerProps);
    // The inline calendar emits no event for its preselected date.
    if (!active && !value) selectDate(pickerProps.value);
    onActiveChange(!active);
  }

  return (
    <>
      <Pressable
        role="button"
        aria-label={label}
        aria-valuetext={props.displayText}
        disabled={props.disabled}
        onPress={togglePicker}
      >
        {props.children}
      </Pressable>
      {active && (
        <DateTimePicker
          {...pickerProps}
          display={mode === 'time' ? 'spinner' : 'inline'}
          accentColor={props.accentColor}
          themeVariant={props.colorScheme}
        />
      )}
    </>
  );
}

export const phoneUiAdapters: UiAdapters = {
  DateInput,
  toastAnimations: createAnimations({}),
  triggerHaptic(kind) {
    runInBackground('triggerHaptic', HAPTIC_EFFECTS[kind]());
  },
  async captureView(view) {
    // iOS returns a bare path and Android a file URI.
    const location = await captureRef(view, { format: 'png', result: 'tmpfile' });
    return location.startsWith('/') ? `file://${location}` : location;
  },
};
