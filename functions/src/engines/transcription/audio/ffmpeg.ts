import { spawn } from 'node:child_process';
import { createReadStream } from 'node:fs';
import path from 'node:path';
import { createChildEnvironment } from '../../common/childEnvironment';
import { TranscriptionError } from '../transcriptionError';

/** A seekable local file, or an HTTP(S) URL whose server supports Range requests. */
export type AudioSource = { filePath: string } | { url: string };

// Playlist and script demuxers (hls, concat, dash) are absent because they open further files and URLs.
const ALLOWED_DEMUXERS = 'aac,aiff,amr,asf,caf,flac,matroska,mov,mp3,ogg,w64,wav';
const NETWORK_TIMEOUT_MS = 30_000;
const PROCESS_TIMEOUT_MS = 8 * 60_000;
const MAX_LOG_LENGTH = 4000;
const SIGNATURE_LENGTH = 12;
// HEIF and AVIF pictures use the MP4 container, so ffmpeg reports them as damaged MP4 files.
const PICTURE_SIGNATURE_PATTERN = /^.{4}ftyp(?:hei[cxms]|hev[cx]|m[is]f1|avi[fs])/s;
// WAV, AIFF, FLAC, CAF, AMR, MP3 and ADTS.
const SINGLE_TRACK_SIGNATURE_PATTERN = /^(?:RIFF|FORM|fLaC|caff|#!AMR|ID3|\xff)/;
const MAX_TRACK_COUNT = 16;
const TRANSPORT_FAILURE_PATTERN =
  /^\[(https?|tcp|tls) @|Server returned|Connection (refused|reset|timed out)|Permission denied/m;

function getInput(source: AudioSource) {
  return 'url' in source
    ? { location: source.url, protocols: 'http,https,tcp,tls' }
    : { location: `file:${path.resolve(source.filePath)}`, protocols: 'file' };
}

async function openSource(source: AudioSource): Promise<AsyncIterable<Uint8Array> | Uint8Array[]> {
  if ('filePath' in source) return createReadStream(source.filePath);
  const response = await fetch(source.url, { signal: AbortSignal.timeout(NETWORK_TIMEOUT_MS) });
  if (response.ok) return response.body ?? [];
  await response.body?.cancel();
  throw new Error(`The media server returned HTTP ${response.status}`);
}

/** The first `SIGNATURE_LENGTH` bytes as Latin-1 text; shorter for a shorter file. */
async function readSignature(source: AudioSource): Promise<string> {
  let signature = '';
  for await (const chunk of await openSource(source)) {
    signature += Buffer.from(chunk.subarray(0, SIGNATURE_LENGTH)).toString('latin1');
    if (signature.length >= SIGNATURE_LENGTH) break;
  }
  return signature;
}

async function classifyFailure(source: AudioSource, log: string): Promise<Error> {
  const detail = log.split('\n')[0]?.replace(/^\[.*?\] /, '');
  const signature = await readSignature(source);
  if (!signature) return new TranscriptionError('empty_file', 'The file is empty (0 bytes)');
  if (TRANSPORT_FAILURE_PATTERN.test(log)) return new Error(`Reading the audio failed: ${detail}`);
  if (/matches no streams/.test(log) || PICTURE_SIGNATURE_PATTERN.test(signature))
    return new TranscriptionError('not_audio', 'The file has no audio stream');
  const demuxerPattern = new RegExp(`^\\[(${ALLOWED_DEMUXERS.replaceAll(',', '|')})|decod`, 'im');
  return demuxerPattern.test(log) && !/not on whitelist/.test(log)
    ? new TranscriptionError('corrupt_audio', `The audio is corrupt: ${detail}`)
    : new TranscriptionError('not_audio', 'The file is not in a supported audio format');
}

interface FfmpegRequest {
  /** The number of times that `source` is opened, each with `inputOptions`. Defaults to 1. */
  inputCount?: number;
  inputOptions: string[];
  outputOptions: string[];
  onData(chunk: Buffer): void;
}

/** Streams an untrusted `source` through ffmpeg. */
export async function runFfmpeg(
  ffmpegPath: string,
  source: AudioSource,
  request: FfmpegRequest,
): Promise<void> {
  const { location, protocols } = getInput(source);
  const inputArguments = [
    ['-threads', '1', '-rw_timeout', `${NETWORK_TIMEOUT_MS * 1000}`],
    ['-protocol_whitelist', protocols, '-format_whitelist', ALLOWED_DEMUXERS],
    // ffmpeg verifies no certificate by default, and refuses this option for another protocol.
    /^https:/i.test(location) ? ['-tls_verify', '1'] : [],
    [...request.inputOptions, '-i', location],
  ].flat();
  const ffmpegArguments = [
    ['-v', 'error', '-nostdin'],
    ...Array.from({ length: request.inputCount ?? 1 }, () => inputArguments),
    [...request.outputOptions, 'pipe:1'],
  ].flat();
  const child = spawn(ffmpegPath, ffmpegArguments, {
    env: createChildEnvironment(),
    stdio: ['ignore', 'pipe', 'pipe'],
    signal: AbortSignal.timeout(PROCESS_TIMEOUT_MS),
    killSignal: 'SIGKILL',
  });
  let log = '';
  child.stdout.on('data', request.onData);
  child.stderr.setEncoding('utf8').on('data', (text: string) => {
    // The URL holds an access token, which must not reach an error message.
    log = (log + text).replaceAll(location, 'input').slice(-MAX_LOG_LENGTH);
  });
  const exitCode = await new Promise<number | null>((resolve, reject) => {
    child.on('close', resolve);
    child.on('error', (error) =>
      reject(new Error(`Running ffmpeg at FFMPEG_PATH "${ffmpegPath}" failed: ${error.message}`)),
    );
  });
  if (exitCode === null) throw new Error(`ffmpeg was terminated by ${child.signalCode}`);
  // ffmpeg exits with 0 after a connection is lost in mid-stream.
  if (exitCode !== 0 || TRANSPORT_FAILURE_PATTERN.test(log)) throw await classifyFailure(source, log);
}

/** The indexes, among the audio tracks, of those whose codec ffmpeg knows. An iPhone's spatial track has none. */
export async function listAudioTracks(ffmpegPath: string, source: AudioSource): Promise<number[]> {
  if (SINGLE_TRACK_SIGNATURE_PATTERN.test(await readSignature(source))) return [0];
  let header = '';
  await runFfmpeg(ffmpegPath, source, {
    inputOptions: [],
    outputOptions: ['-map', '0:a', '-c', 'copy', '-t', '0', '-f', 'framecrc'],
    onData: (chunk) => (header += chunk.toString()),
  });
  const trackIndexes = [...header.matchAll(/^#codec_id (\d+): (?!none$)/gm)].map((match) => Number(match[1]));
  if (trackIndexes.length === 0 || trackIndexes.length > MAX_TRACK_COUNT) {
    throw new TranscriptionError(
      'not_audio',
      `The file has ${trackIndexes.length} supported audio tracks, expected 1 to ${MAX_TRACK_COUNT}`,
    );
  }
  return trackIndexes;
}

/**
 * Streams the sum of all audio tracks, each after `trackFilter`. Each track has its own input, because with a shared
 * one ffmpeg buffers the other tracks without limit while it searches for the next packet of a track that has ended.
 */
export async function mixAudioTracks(
  ffmpegPath: string,
  source: AudioSource,
  { trackFilter, ...request }: FfmpegRequest & { trackFilter: string },
): Promise<void> {
  const trackIndexes = await listAudioTracks(ffmpegPath, source);
  const chains = trackIndexes.map((trackIndex, index) => `[${index}:a:${trackIndex}]${trackFilter}`);
  const labels = chains.map((_, index) => `[track${index}]`);
  const filterGraph =
    chains.length === 1
      ? chains
      : [
          ...chains.map((chain, index) => chain + labels[index]),
          `${labels.join('')}amix=inputs=${labels.length}:normalize=0`,
        ];
  await runFfmpeg(ffmpegPath, source, {
    ...request,
    inputCount: trackIndexes.length,
    outputOptions: ['-filter_complex', filterGraph.join(';'), ...request.outputOptions],
  });
}
