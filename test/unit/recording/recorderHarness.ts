import '../../support/audioModuleDoubles';
import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createExpoAudioCapture } from '../../../src/platform/expoAudioCapture';
import { Recorder } from '../../../src/recording';
import { DATABASE_DIRECTORY, getMediaPath, QUARANTINE_DIRECTORY } from '../../../src/storage';
import type { FileStore } from '../../../src/types';
import { createTestDatabase } from '../../support/createTestDatabase';
import type { SimulatedPhone } from '../../support/expoRecorderDouble';
import { synthesizeSignal, transcodeFixture } from '../../support/speechFixtures';

const STEP_MS = 100;

export const REQUEST = { scenario: 'meeting', clientId: null } as const;

/** Returns 16-bit samples at the file's own rate, and throws on any decoding error. */
export function decodeAudio(content: Uint8Array, inputOptions: string[] = []): Buffer {
  const directory = mkdtempSync(path.join(tmpdir(), 'cuemark-decode-'));
  try {
    writeFileSync(path.join(directory, 'input'), content);
    const ffmpegArguments = ['-v', 'error', '-xerror', ...inputOptions, '-i', 'input', '-f', 's16le', '-'];
    return execFileSync(process.env.FFMPEG_PATH || 'ffmpeg', ffmpegArguments, {
      cwd: directory,
      maxBuffer: Infinity,
    });
  } finally {
    rmSync(directory, { recursive: true });
  }
}

// Noise never repeats, so one dropped or duplicated frame changes every later sample.
const noisePath = synthesizeSignal('anoisesrc=seed=1:amplitude=0.3', 60_000);
export const SOURCES = {
  aac: readFileSync(transcodeFixture(noisePath, 'aac', ['-ar', '24000', '-b:a', '32k'])),
  wav: decodeAudio(readFileSync(noisePath)),
};
const SOURCE_SAMPLES = {
  adts: { samples: decodeAudio(SOURCES.aac), bytesPerMs: 48 },
  wav: { samples: SOURCES.wav, bytesPerMs: 32 },
};

/** Asserts that ffmpeg decodes `content` to exactly the source's first `durationMs`. */
export function expectGaplessAudio(content: Uint8Array, format: 'adts' | 'wav', durationMs: number) {
  const { samples, bytesPerMs } = SOURCE_SAMPLES[format];
  const decodedSamples = decodeAudio(content);
  expect(Math.round(decodedSamples.length / bytesPerMs)).toBe(Math.round(durationMs));
  expect(decodedSamples.equals(samples.subarray(0, decodedSamples.length))).toBe(true);
}

/** The real recorder, database and expo-audio adapter on `phone`. Requires fake timers. */
export async function launchRecorder(
  phone: SimulatedPhone,
  { files = phone.files as FileStore, format = 'adts' } = {},
) {
  const storedValues = new Map([['cuemark.captureFormat', format]]);
  const database = await createTestDatabase({ files });
  const capture = createExpoAudioCapture(files);
  const pausePlayback = jest.fn();
  const recorder = new Recorder({
    database,
    files,
    capture,
    captureFiles: capture.files,
    pausePlayback,
    clock: { now: () => Date.now(), getTimeZone: () => 'UTC' },
    lifecycle: { getState: () => phone, subscribe: () => () => {} },
    keyValueStorage: {
      getItem: async (key) => storedValues.get(key) ?? null,
      setItem: async (key, value) => void storedValues.set(key, value),
      removeItem: async (key) => void storedValues.delete(key),
    },
  });
  const getNotes = () => database.getTable('notes').getAll();

  return {
    recorder,
    database,
    pausePlayback,
    getNotes,
    getState: recorder.store.getState,
    readAudio: (note = getNotes()[0]) => files.readBytes(getMediaPath(note.id, note.audio!)),
    listAudioPaths: () =>
      [...phone.files.contentByPath.keys()].filter(
        (name) => !name.startsWith(DATABASE_DIRECTORY) && !name.startsWith(QUARANTINE_DIRECTORY),
      ),
    /** Runs both the native recorder and JavaScript timers. */
    async advanceTime(durationMs: number) {
      for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += STEP_MS) {
        phone.capture(STEP_MS);
        await jest.advanceTimersByTimeAsync(STEP_MS);
      }
    },
  };
}
