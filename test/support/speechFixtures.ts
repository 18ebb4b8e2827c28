import { execFileSync } from 'node:child_process';
import { createHash, randomUUID } from 'node:crypto';
import { existsSync, mkdirSync, mkdtempSync, renameSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

interface SpeechTurn {
  /** A flite voice: `slt` is female, the others male. `slt` and `rms` are transcribed best. */
  voice: 'slt' | 'rms' | 'awb' | 'kal16';
  text: string;
  /** Silence after the turn. */
  pauseMs?: number;
}

const CACHE_DIRECTORY = path.join(tmpdir(), 'cuemark-speech-fixtures');
const DEFAULT_PAUSE_MS = 700;

function runFfmpeg(ffmpegArguments: string[], workingDirectory?: string) {
  execFileSync(process.env.FFMPEG_PATH || 'ffmpeg', ['-v', 'error', '-nostdin', ...ffmpegArguments], {
    cwd: workingDirectory,
  });
}

/** The rename is atomic, so concurrent test processes never read a partial file. */
function getCachedFile(cacheKey: unknown, extension: string, createFile: (outputPath: string) => void) {
  const digest = createHash('sha256').update(JSON.stringify(cacheKey)).digest('hex').slice(0, 24);
  const filePath = path.join(CACHE_DIRECTORY, `${digest}.${extension}`);
  if (!existsSync(filePath)) {
    mkdirSync(CACHE_DIRECTORY, { recursive: true });
    const temporaryPath = path.join(CACHE_DIRECTORY, `${randomUUID()}.${extension}`);
    createFile(temporaryPath);
    renameSync(temporaryPath, filePath);
  }
  return filePath;
}

/** Returns the path of a cached 16 kHz mono 16-bit WAV file in which `turns` are spoken in order. */
export function synthesizeSpeech(turns: SpeechTurn[]): string {
  return getCachedFile(turns, 'wav', (outputPath) => {
    // Text files avoid the filter graph's escaping rules.
    const textDirectory = mkdtempSync(path.join(CACHE_DIRECTORY, 'text-'));
    try {
      const sources = turns.map(({ voice, text, pauseMs = DEFAULT_PAUSE_MS }, index) => {
        writeFileSync(path.join(textDirectory, `${index}.txt`), `${text}\n`);
        return `flite=textfile=${index}.txt:voice=${voice},aresample=16000,apad=pad_len=${pauseMs * 16}[turn${index}]`;
      });
      const concatenation = `${turns.map((_, index) => `[turn${index}]`).join('')}concat=n=${turns.length}:v=0:a=1`;
      const filterGraph = [...sources, concatenation].join(';');
      runFfmpeg(['-filter_complex', filterGraph, '-ac', '1', '-bitexact', outputPath], textDirectory);
    } finally {
      rmSync(textDirectory, { recursive: true });
    }
  });
}

/** Returns the path of a cached WAV file of an ffmpeg source, such as `anullsrc` (silence) or `anoisesrc`. */
export function synthesizeSignal(sourceFilter: string, durationMs: number): string {
  // The default seed is random.
  const seededFilter = sourceFilter.replace(/anoisesrc(?!=)/g, 'anoisesrc=seed=1');
  return getCachedFile([seededFilter, durationMs], 'wav', (outputPath) =>
    runFfmpeg([
      '-f',
      'lavfi',
      '-i',
      seededFilter,
      '-t',
      `${durationMs}ms`,
      '-ar',
      '16000',
      '-ac',
      '1',
      '-bitexact',
      outputPath,
    ]),
  );
}

/** Returns the path of a cached copy of a fixture in the container that `extension` names (`aac`, `m4a`, `mp3`). */
export function transcodeFixture(
  fixturePath: string,
  extension: string,
  outputOptions: string[] = [],
): string {
  return getCachedFile([fixturePath, outputOptions], extension, (outputPath) =>
    runFfmpeg(['-i', fixturePath, ...outputOptions, outputPath]),
  );
}

/** Returns the path of a cached file with one track for each output of `filterGraph`, whose inputs are the fixtures. */
export function combineFixtures(fixturePaths: string[], filterGraph: string, extension = 'wav'): string {
  const inputs = fixturePaths.flatMap((fixturePath) => ['-i', fixturePath]);
  return getCachedFile([fixturePaths, filterGraph], extension, (outputPath) =>
    runFfmpeg([...inputs, '-filter_complex', filterGraph, outputPath]),
  );
}
