export { Overlay } from './Overlay';
export { OverlayStackContext } from './overlayStack';
