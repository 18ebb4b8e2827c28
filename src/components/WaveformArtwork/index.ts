export { WaveformArtwork } from './WaveformArtwork';
