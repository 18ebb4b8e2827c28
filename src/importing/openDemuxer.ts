import { ADTS, CustomSource, FLAC, Input, MATROSKA, MP3, MP4, OGG, QTFF, WAVE, WEBM } from 'mediabunny';
import type { FileStore } from '../types';

/** The caller disposes the result. The playlist formats are omitted, because they open further files. */
export function openDemuxer(files: FileStore, path: string): Input {
  return new Input({
    formats: [MP4, QTFF, MATROSKA, WEBM, WAVE, OGG, FLAC, MP3, ADTS],
    source: new CustomSource({
      getSize: async () => (await files.getSize(path)) ?? 0,
      read: (offset, endOffset) => files.readBytes(path, { offset, length: endOffset - offset }),
      prefetchProfile: 'fileSystem',
    }),
  });
}
