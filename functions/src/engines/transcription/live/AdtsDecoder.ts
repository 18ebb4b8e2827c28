import { type ChildProcessByStdio, spawn } from 'node:child_process';
import type { Socket } from 'node:net';
import { CHUNK_FORMATS, PCM_BYTES_PER_SAMPLE, SECOND_MS } from '@cuemark/domain';
import { createChildEnvironment } from '../../common/childEnvironment';
import { SAMPLE_RATE, SAMPLES_PER_MS } from '../audio/samples';

/** ffmpeg buffers the end of its input, so each request is followed by frames whose output is skipped. */
const PADDING_FRAME_COUNT = 12;
const DECODE_TIMEOUT_MS = 20 * SECOND_MS;

const FFMPEG_ARGUMENTS = [
  ['-v', 'quiet', '-xerror', '-threads', '1', '-filter_threads', '1', '-protocol_whitelist', 'pipe'],
  ['-probesize', '32', '-analyzeduration', '1', '-f', 'aac', '-i', 'pipe:0'],
  ['-ac', '1', '-ar', String(SAMPLE_RATE), '-f', 's16le', '-flush_packets', '1', 'pipe:1'],
].flat();

const toByteOffset = (timeMs: number) => Math.round(timeMs * SAMPLES_PER_MS) * PCM_BYTES_PER_SAMPLE;

/**
 * An ffmpeg process that serves successive requests, because starting one costs more than decoding a chunk. Forged
 * frames can shift one request's output into the next, so an instance must serve only one recording.
 */
export class AdtsDecoder {
  private readonly child: ChildProcessByStdio<Socket, Socket, null>;
  private readonly output: AsyncIterator<Buffer, undefined>;
  private writtenMs = 0;
  private readByteCount = 0;
  private failure: unknown;

  constructor(ffmpegPath: string) {
    this.child = spawn(ffmpegPath, FFMPEG_ARGUMENTS, {
      env: createChildEnvironment(),
      stdio: ['pipe', 'pipe', 'ignore'],
    }) as typeof this.child;
    for (const handle of [this.child, this.child.stdin, this.child.stdout]) {
      handle.on('error', (error: unknown) => (this.failure ??= error));
      handle.unref();
    }
    this.output = this.child.stdout[Symbol.asyncIterator]();
  }

  /** Returns 16 kHz mono 16-bit PCM. Calls must not overlap, and none may follow a rejection. */
  async decodeFrames(frames: Uint8Array): Promise<Buffer> {
    const { measureFrames } = CHUNK_FORMATS.adts;
    const firstFrame = measureFrames(frames, 1);
    const endMs = this.writtenMs + measureFrames(frames, Infinity).durationMs;
    const [start, end] = [toByteOffset(this.writtenMs), toByteOffset(endMs)];
    const padding = Array<Uint8Array>(PADDING_FRAME_COUNT).fill(frames.subarray(0, firstFrame.byteLength));
    this.child.stdin.write(Buffer.concat([frames, ...padding]));
    this.writtenMs = endMs + PADDING_FRAME_COUNT * firstFrame.durationMs;

    const firstOffset = this.readByteCount;
    const parts: Buffer[] = [];
    const timer = setTimeout(() => this.close(), DECODE_TIMEOUT_MS);
    try {
      while (this.readByteCount < end) {
        const { value: part } = await this.output.next();
        if (!part)
          throw new Error(`ffmpeg ended at byte ${this.readByteCount} of ${end}`, { cause: this.failure });
        parts.push(part);
        this.readByteCount += part.length;
      }
    } finally {
      clearTimeout(timer);
    }
    return Buffer.concat(parts).subarray(start - firstOffset, end - firstOffset);
  }

  close(): void {
    this.child.kill('SIGKILL');
    this.child.stdout.destroy();
  }
}
