import { PCM_SAMPLE_RATE, SECOND_MS, sumBy } from '@cuemark/domain';
import { createWavHeader } from '../../src/recording/wavCodec';
import type { AudioCapture, CaptureSegment, FileStore, SystemPermission } from '../../src/types';
import { CaptureFile } from '../CaptureFile';

const PROCESSOR_NAME = 'pcm-capture';

/** Posts the input as blocks of 16-bit samples. Inline, because a recording must also start offline. */
const PROCESSOR_SOURCE = `
registerProcessor('${PROCESSOR_NAME}', class extends AudioWorkletProcessor {
  block = new Int16Array(1024);
  sampleCount = 0;

  process([input]) {
    for (const sample of input[0] ?? []) {
      this.block[this.sampleCount++] = Math.max(-1, Math.min(1, sample)) * 0x7fff;
      if (this.sampleCount < this.block.length) continue;
      this.port.postMessage(this.block);
      this.sampleCount = 0;
    }
    return true;
  }
});`;

const stopTracks = (stream: MediaStream) => stream.getTracks().forEach((track) => track.stop());

function getLevelDb(samples: Int16Array): number {
  const meanSquare = sumBy(samples, (sample) => (sample / 0x7fff) ** 2) / samples.length;
  return 10 * Math.log10(meanSquare);
}

async function getPermission(): Promise<SystemPermission> {
  const { state } = await navigator.permissions.query({ name: 'microphone' });
  return state === 'prompt' ? 'undetermined' : state;
}

async function requestPermission(): Promise<SystemPermission> {
  const permission = await getPermission();
  if (permission !== 'undetermined') return permission;
  try {
    stopTracks(await navigator.mediaDevices.getUserMedia({ audio: true }));
    return 'granted';
  } catch (error) {
    if (error instanceof DOMException && error.name === 'NotAllowedError') return 'denied';
    throw error;
  }
}

async function createProcessor(context: AudioContext): Promise<AudioWorkletNode> {
  const moduleUrl = URL.createObjectURL(new Blob([PROCESSOR_SOURCE], { type: 'text/javascript' }));
  await context.audioWorklet.addModule(moduleUrl);
  URL.revokeObjectURL(moduleUrl);
  return new AudioWorkletNode(context, PROCESSOR_NAME, {
    numberOfOutputs: 0,
    channelCount: 1,
    channelCountMode: 'explicit',
  });
}

async function prepareSegment(files: FileStore, onFinish: () => void): Promise<CaptureSegment> {
  const stream = await navigator.mediaDevices.getUserMedia({
    audio: { echoCancellation: false, noiseSuppression: false, autoGainControl: false },
  });
  const context = new AudioContext({ sampleRate: PCM_SAMPLE_RATE });
  const processor = await createProcessor(context);
  const source = context.createMediaStreamSource(stream);
  const file = new CaptureFile(files, 'wav');
  let levelDb = -Infinity;
  let isFinished = false;

  return {
    path: file.path,
    runsInBackground: true,
    start(maxDurationMs) {
      let remainingSampleCount = (maxDurationMs / SECOND_MS) * PCM_SAMPLE_RATE;
      file.writeBytes(createWavHeader(0));
      processor.port.onmessage = ({ data: samples }: MessageEvent<Int16Array>) => {
        if (isFinished) return;
        file.writeBytes(new Uint8Array(samples.buffer));
        levelDb = getLevelDb(samples);
        remainingSampleCount -= samples.length;
        isFinished = remainingSampleCount <= 0;
        if (isFinished) onFinish();
      };
      source.connect(processor);
    },
    getState() {
      if (isFinished) return 'finished';
      return stream.active ? 'recording' : 'interrupted';
    },
    getLevelDb: () => levelDb,
    async stop() {
      stopTracks(stream);
      await context.close();
      processor.port.close();
      await file.flushBuffer();
    },
  };
}

export function createBrowserAudioCapture(files: FileStore): AudioCapture {
  return {
    formats: ['wav'],
    files,
    getPermission,
    requestPermission,
    prepareSegment: (_format, onFinish) => prepareSegment(files, onFinish),
  };
}
