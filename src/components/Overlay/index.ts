export { Overlay } from './Overlay';
export { useHasOverlay } from './overlayStack';
export { useIsOwnerFocused } from './useIsOwnerFocused';
