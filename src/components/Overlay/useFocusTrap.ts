import { type RefObject, useEffect, useEffectEvent, useState } from 'react';
import { Platform, type View } from 'react-native';

const IS_WEB = Platform.OS === 'web';
const TAB_STOP_SELECTOR = ':is(button, input, textarea, select, [tabindex]):not(:disabled, [tabindex="-1"])';

/** Wraps the focus around when Tab would move it out of `layer`. */
function wrapFocus(layer: HTMLElement, event: KeyboardEvent): void {
  const tabStops = Array.from(layer.querySelectorAll<HTMLElement>(TAB_STOP_SELECTOR));
  if (event.shiftKey) tabStops.reverse();
  if (tabStops.slice(0, -1).some((tabStop) => tabStop === document.activeElement)) return;
  event.preventDefault();
  tabStops[0]?.focus();
}

/**
 * In a browser, keeps the keyboard focus inside the layer while `isActive`, calls `onEscape` on Escape and
 * returns the focus to the opener on unmount. Phones get the same from `aria-modal`.
 */
export function useFocusTrap(
  layerRef: RefObject<View | null>,
  isActive: boolean,
  onEscape: () => void,
): void {
  const [opener] = useState(() => (IS_WEB ? (document.activeElement as HTMLElement | null) : null));
  const handleEscape = useEffectEvent(onEscape);

  useEffect(() => {
    const layer: unknown = layerRef.current;
    if (!IS_WEB || !isActive || !(layer instanceof HTMLElement)) return;
    if (!layer.contains(document.activeElement))
      layer.querySelector<HTMLElement>(TAB_STOP_SELECTOR)?.focus({ preventScroll: true });

    const handleKeyDown = (event: KeyboardEvent) => {
      if (event.key === 'Escape' && !event.isComposing) handleEscape();
      if (event.key === 'Tab') wrapFocus(layer, event);
    };
    // Text inputs stop the propagation of key events, so the listener uses the capture phase.
    document.addEventListener('keydown', handleKeyDown, true);
    return () => document.removeEventListener('keydown', handleKeyDown, true);
  }, [isActive, layerRef]);

  useEffect(
    () => () => {
      if (opener && document.activeElement === document.body) opener.focus({ preventScroll: true });
    },
    [opener],
  );
}
