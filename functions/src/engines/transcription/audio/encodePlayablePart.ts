import { PLAYABLE_PART_DURATION_MS } from '@cuemark/domain';
import { type AudioSource, mixAudioTracks } from './ffmpeg';

/** 1,024 samples at 32 kHz, which divides a part's duration. */
const FRAME_DURATION_MS = 32;

/** The encoder prepends one frame, so the input starts one frame late and concatenated parts do not drift. */
export async function encodePlayablePart(
  ffmpegPath: string,
  source: AudioSource,
  partIndex: number,
): Promise<Buffer> {
  const chunks: Buffer[] = [];
  await mixAudioTracks(ffmpegPath, source, {
    inputOptions: ['-ss', `${partIndex * PLAYABLE_PART_DURATION_MS + FRAME_DURATION_MS}ms`],
    // Stereo stays stereo, because a downmix cancels channels of opposite polarity.
    trackFilter: 'aresample=32000:first_pts=0,aformat=channel_layouts=mono|stereo',
    outputOptions: [
      ['-t', `${PLAYABLE_PART_DURATION_MS - FRAME_DURATION_MS}ms`],
      ['-c:a', 'aac', '-aac_coder', 'fast', '-b:a', '48k', '-f', 'adts'],
    ].flat(),
    onData: (chunk) => chunks.push(chunk),
  });
  return Buffer.concat(chunks);
}
