import { PLAYABLE_PART_DURATION_MS } from '@cuemark/domain';
import { type AudioSource, runFfmpeg } from './ffmpeg';

/** 1,024 samples at 32 kHz, which divides a part's duration. */
const FRAME_DURATION_MS = 32;

/** The encoder prepends one frame, so the input starts one frame late and concatenated parts do not drift. */
export async function encodePlayablePart(
  ffmpegPath: string,
  source: AudioSource,
  partIndex: number,
): Promise<Buffer> {
  const chunks: Buffer[] = [];
  await runFfmpeg(ffmpegPath, source, {
    inputOptions: ['-ss', `${partIndex * PLAYABLE_PART_DURATION_MS + FRAME_DURATION_MS}ms`],
    outputOptions: [
      ['-t', `${PLAYABLE_PART_DURATION_MS - FRAME_DURATION_MS}ms`, '-af', 'aresample=32000:first_pts=0'],
      ['-c:a', 'aac', '-aac_coder', 'fast', '-b:a', '48k', '-f', 'adts'],
    ].flat(),
    onData: (chunk) => chunks.push(chunk),
  });
  return Buffer.concat(chunks);
}
