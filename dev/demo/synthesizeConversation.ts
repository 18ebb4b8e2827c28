import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import type { TranscriptSegment } from '@cuemark/domain';
import { runCommand } from '../scripts/subprocess';

const VOICES = ['slt', 'rms'];
const PCM_FORMAT = ['-f', 's16le', '-ar', '16000', '-ac', '1'];
const BYTES_PER_MS = 32;
const PAUSE_MS = 500;

/** Writes synthesised speech to a WAV file in `outputDirectory`, and returns it with its exact transcript. */
export async function synthesizeConversation(
  turns: readonly string[],
  speakerCount: number,
  outputDirectory: string,
) {
  const runFfmpeg = (...ffmpegArguments: string[]) =>
    runCommand('ffmpeg', ['-y', ...ffmpegArguments], { cwd: outputDirectory, encoding: 'buffer' });
  const chunks: Uint8Array[] = [];
  const segments: TranscriptSegment[] = [];
  let startMs = 0;
  for (const [index, text] of turns.entries()) {
    const speakerIndex = index % speakerCount;
    // A text file avoids the filter graph's escaping rules.
    await writeFile(path.join(outputDirectory, 'turn.txt'), `${text}\n`);
    const source = `flite=textfile=turn.txt:voice=${VOICES[speakerIndex]}`;
    const { stdout: samples } = await runFfmpeg('-f', 'lavfi', '-i', source, ...PCM_FORMAT, '-');
    const endMs = startMs + Math.floor(samples.length / BYTES_PER_MS);
    chunks.push(samples, new Uint8Array(PAUSE_MS * BYTES_PER_MS));
    segments.push({ id: `s${index}`, speaker: `Speaker ${speakerIndex + 1}`, startMs, endMs, text });
    startMs = endMs + PAUSE_MS;
  }
  await writeFile(path.join(outputDirectory, 'speech.pcm'), chunks);
  await runFfmpeg(...PCM_FORMAT, '-i', 'speech.pcm', 'speech.wav');
  return { audioPath: path.join(outputDirectory, 'speech.wav'), segments };
}
