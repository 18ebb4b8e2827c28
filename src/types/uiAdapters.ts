import type { CalendarDate } from '@cuemark/domain';
import type { CreateTamaguiProps } from '@tamagui/core';
import type { ComponentType, ReactNode } from 'react';
import type { View } from 'react-native';

export interface DateInputProps {
  /** With `time`, values are `HH:mm`. */
  mode: 'date' | 'time';
  label: string;
  value: CalendarDate | null;
  onChange: (value: CalendarDate | null) => void;
  minimumDate?: CalendarDate;
  maximumDate?: CalendarDate;
  /** The formatted `value`, announced by screen readers. */
  displayText: string;
  disabled: boolean;
  active: boolean;
  onActiveChange: (active: boolean) => void;
  accentColor: string;
  colorScheme: 'light' | 'dark';
  /** The visible field; pressing it opens the platform's date picker. */
  children: ReactNode;
}

export interface UiAdapters {
  DateInput: ComponentType<DateInputProps>;
  toastAnimations: CreateTamaguiProps['animations'];
  triggerHaptic(kind: 'selection' | 'impact' | 'success' | 'warning'): void;
  /** Renders `view` to a PNG and returns its URI. */
  captureView(view: View): Promise<string>;
  /** Keeps the keyboard focus inside `view` until the returned function is called. Browsers only. */
  trapFocus?(view: View, onEscape: () => void): () => void;
}
