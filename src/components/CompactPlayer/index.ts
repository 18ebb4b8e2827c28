export { CompactPlayer } from './CompactPlayer';
