import type { View } from 'react-native';

const TAB_STOP_SELECTOR = ':is(button, input, textarea, select, [tabindex]):not(:disabled, [tabindex="-1"])';

/** Wraps the focus around when Tab would move it out of `layer`. */
function wrapFocus(layer: HTMLElement, event: KeyboardEvent): void {
  const tabStops = Array.from(layer.querySelectorAll<HTMLElement>(TAB_STOP_SELECTOR));
  if (event.shiftKey) tabStops.reverse();
  if (tabStops.slice(0, -1).some((tabStop) => tabStop === document.activeElement)) return;
  event.preventDefault();
  tabStops[0]?.focus();
}

export function trapFocus(view: View, onEscape: () => void): () => void {
  const layer = view as unknown as HTMLElement;
  const opener = document.activeElement as HTMLElement | null;
  if (!layer.contains(opener))
    layer.querySelector<HTMLElement>(TAB_STOP_SELECTOR)?.focus({ preventScroll: true });

  function handleKeyDown(event: KeyboardEvent) {
    if (event.key === 'Escape' && !event.isComposing) onEscape();
    if (event.key === 'Tab') wrapFocus(layer, event);
  }
  // Text inputs stop the propagation of key events, so the listener uses the capture phase.
  document.addEventListener('keydown', handleKeyDown, true);

  return () => {
    document.removeEventListener('keydown', handleKeyDown, true);
    const { activeElement, body } = document;
    if (activeElement === body || layer.contains(activeElement)) opener?.focus({ preventScroll: true });
  };
}
