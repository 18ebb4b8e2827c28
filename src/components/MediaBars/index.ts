export { MediaBars, useHasActiveMedia } from './MediaBars';
