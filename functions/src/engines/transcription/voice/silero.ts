import { Tensor } from 'onnxruntime-node';
import { normalizeLevel, SAMPLES_PER_MS } from '../audio/samples';
import { PACKAGED_MODELS, readPackagedModel } from '../../common/packagedModels';
import { decodeGraph } from '../onnx/modelFormat';
import { createSession, getFloatOutput } from '../onnx/session';
import { VOICE_FRAME_MS } from './planUtterances';
import { buildVoiceGraph, WINDOW_LENGTH, WINDOWS_PER_FRAME } from './sileroGraph';

const FRAME_LENGTH = VOICE_FRAME_MS * SAMPLES_PER_MS;
/** The model sees a frame after this many earlier samples, and before as many reflected ones. */
const CONTEXT_LENGTH = 64;
const SEQUENCE_FRAME_COUNT = 320;
const WARM_UP_FRAME_COUNT = 32;
const TARGET_RMS = 0.05;
const MAX_GAIN = 30;

const getFirstFrame = (sequenceIndex: number) =>
  Math.max(0, sequenceIndex * SEQUENCE_FRAME_COUNT - WARM_UP_FRAME_COUNT);

function createWindows(sequences: Float32Array[], stepCount: number): Tensor {
  const rowCount = stepCount * sequences.length;
  const windows = new Float32Array(WINDOWS_PER_FRAME * rowCount * WINDOW_LENGTH);
  const frameEnd = CONTEXT_LENGTH + FRAME_LENGTH;
  sequences.forEach((samples, sequenceIndex) => {
    const paddedFrame = new Float32Array(frameEnd + CONTEXT_LENGTH);
    for (let step = 0; step < stepCount; step++) {
      const frame = samples.subarray(
        Math.max(0, step * FRAME_LENGTH - CONTEXT_LENGTH),
        (step + 1) * FRAME_LENGTH,
      );
      paddedFrame.set(frame, frameEnd - frame.length);
      for (let index = 0; index < CONTEXT_LENGTH; index++)
        paddedFrame[frameEnd + index] = paddedFrame[frameEnd - 2 - index]!;
      for (let windowIndex = 0; windowIndex < WINDOWS_PER_FRAME; windowIndex++) {
        const offset = (windowIndex * WINDOW_LENGTH) / 2;
        const row = windowIndex * rowCount + step * sequences.length + sequenceIndex;
        windows.set(paddedFrame.subarray(offset, offset + WINDOW_LENGTH), row * WINDOW_LENGTH);
      }
    }
  });
  return new Tensor(windows, [WINDOWS_PER_FRAME, stepCount, sequences.length, WINDOW_LENGTH]);
}

/**
 * Returns a function from samples to one speech probability per frame. The model is recurrent, so the
 * audio is cut into overlapping 10-second sequences that run as one batch.
 */
export async function loadVoiceDetector(): Promise<(samples: Float32Array) => Promise<Float32Array>> {
  const { bytes } = await readPackagedModel(PACKAGED_MODELS.silero);
  const session = await createSession(buildVoiceGraph(decodeGraph(bytes)));

  return async (samples) => {
    const frameCount = Math.floor(samples.length / FRAME_LENGTH);
    if (frameCount === 0) return new Float32Array();
    const sequences = Array.from({ length: Math.ceil(frameCount / SEQUENCE_FRAME_COUNT) }, (_, index) =>
      normalizeLevel(
        samples.subarray(
          getFirstFrame(index) * FRAME_LENGTH,
          (index + 1) * SEQUENCE_FRAME_COUNT * FRAME_LENGTH,
        ),
        TARGET_RMS,
        MAX_GAIN,
      ),
    );
    const windows = createWindows(
      sequences,
      Math.min(frameCount, WARM_UP_FRAME_COUNT + SEQUENCE_FRAME_COUNT),
    );
    const probabilities = getFloatOutput(await session.run({ windows }), 'probabilities');
    return Float32Array.from({ length: frameCount }, (_, frame) => {
      const sequenceIndex = Math.floor(frame / SEQUENCE_FRAME_COUNT);
      return probabilities[(frame - getFirstFrame(sequenceIndex)) * sequences.length + sequenceIndex]!;
    });
  };
}
