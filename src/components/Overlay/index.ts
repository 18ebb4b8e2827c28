export { Overlay } from './Overlay';
export { OverlayStackContext } from './overlayStack';
export { useIsOwnerFocused } from './useIsOwnerFocused';
