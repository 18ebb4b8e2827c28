export { ClipSheet } from './ClipSheet';
export { ShareSheet } from './ShareSheet';
