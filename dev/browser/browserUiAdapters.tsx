import { createAnimations } from '@tamagui/animations-css/extras';
import type { CSSProperties } from 'react';
import { View } from 'react-native';
import { captureRef } from 'react-native-view-shot';
import type { DateInputProps, UiAdapters } from '../../src/types';
import { trapFocus } from './trapFocus';

const TRANSPARENT_OVERLAY: CSSProperties = {
  position: 'absolute',
  width: '100%',
  height: '100%',
  boxSizing: 'border-box',
  opacity: 0,
  cursor: 'pointer',
};

function DateInput(props: DateInputProps) {
  return (
    <View>
      {props.children}
      <input
        type={props.mode}
        aria-label={props.label}
        value={props.value ?? ''}
        min={props.minimumDate}
        max={props.maximumDate ?? '9999-12-31'}
        disabled={props.disabled}
        onChange={(event) => props.onChange(event.target.value || null)}
        onClick={(event) => event.currentTarget.showPicker()}
        onFocus={() => props.onActiveChange(true)}
        onBlur={() => props.onActiveChange(false)}
        style={{ ...TRANSPARENT_OVERLAY, colorScheme: props.colorScheme }}
      />
    </View>
  );
}

/** html2canvas applies an ancestor's scale to boxes but not to text or SVG, so transforms are removed meanwhile. */
async function captureView(view: View): Promise<string> {
  const transformByAncestor = new Map<HTMLElement, string>();
  let ancestor = (view as unknown as HTMLElement).parentElement;
  for (; ancestor; ancestor = ancestor.parentElement) {
    transformByAncestor.set(ancestor, ancestor.style.transform);
    ancestor.style.transform = '';
  }
  try {
    return await captureRef(view, { format: 'png', result: 'data-uri' });
  } finally {
    for (const [{ style }, transform] of transformByAncestor) style.transform ||= transform;
  }
}

export const browserUiAdapters: UiAdapters = {
  DateInput,
  toastAnimations: createAnimations({}),
  triggerHaptic: () => undefined,
  trapFocus,
  captureView,
};
