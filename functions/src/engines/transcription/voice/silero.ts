import { Tensor } from 'onnxruntime-node';
import { normalizeLevel, SAMPLES_PER_MS } from '../audio/samples';
import { PACKAGED_MODELS, readPackagedModel } from '../../common/packagedModels';
import { decodeGraph } from '../onnx/modelFormat';
import { createSession, getFloatOutput } from '../onnx/session';
import { SEQUENCE_FRAME_COUNT, VOICE_FRAME_MS } from './planUtterances';
import { buildVoiceGraph, WINDOW_LENGTH, WINDOWS_PER_FRAME } from './sileroGraph';

const FRAME_LENGTH = VOICE_FRAME_MS * SAMPLES_PER_MS;
/** The model sees a frame after this many earlier samples, and before as many reflected ones. */
const CONTEXT_LENGTH = 64;
const WARM_UP_FRAME_COUNT = 32;
const TARGET_RMS = 0.05;
const MAX_GAIN = 30;

function createWindows(samples: Float32Array, frameCount: number): Tensor {
  const windows = new Float32Array(WINDOWS_PER_FRAME * frameCount * WINDOW_LENGTH);
  const frameEnd = CONTEXT_LENGTH + FRAME_LENGTH;
  const paddedFrame = new Float32Array(frameEnd + CONTEXT_LENGTH);
  for (let frameIndex = 0; frameIndex < frameCount; frameIndex++) {
    const endOffset = (frameIndex + 1) * FRAME_LENGTH;
    const frame = samples.subarray(Math.max(0, endOffset - frameEnd), endOffset);
    paddedFrame.set(frame, frameEnd - frame.length);
    for (let index = 0; index < CONTEXT_LENGTH; index++)
      paddedFrame[frameEnd + index] = paddedFrame[frameEnd - 2 - index]!;
    for (let windowIndex = 0; windowIndex < WINDOWS_PER_FRAME; windowIndex++) {
      const offset = (windowIndex * WINDOW_LENGTH) / 2;
      const row = windowIndex * frameCount + frameIndex;
      windows.set(paddedFrame.subarray(offset, offset + WINDOW_LENGTH), row * WINDOW_LENGTH);
    }
  }
  return new Tensor(windows);
}

/**
 * Returns a function from samples to one speech probability per frame. The audio is cut into 10-second
 * sequences, each with its own gain, which overlap because the model is recurrent.
 */
export async function loadVoiceDetector(): Promise<(samples: Float32Array) => Promise<Float32Array>> {
  const { bytes } = await readPackagedModel(PACKAGED_MODELS.silero);
  const session = await createSession(buildVoiceGraph(decodeGraph(bytes)));

  return async (samples) => {
    const probabilities = new Float32Array(Math.floor(samples.length / FRAME_LENGTH));
    for (let startFrame = 0; startFrame < probabilities.length; startFrame += SEQUENCE_FRAME_COUNT) {
      const warmUpFrame = Math.max(0, startFrame - WARM_UP_FRAME_COUNT);
      const endFrame = Math.min(probabilities.length, startFrame + SEQUENCE_FRAME_COUNT);
      const sequence = samples.subarray(warmUpFrame * FRAME_LENGTH, endFrame * FRAME_LENGTH);
      const windows = createWindows(normalizeLevel(sequence, TARGET_RMS, MAX_GAIN), endFrame - warmUpFrame);
      const outputs = await session.run({ windows });
      probabilities.set(
        getFloatOutput(outputs, 'probabilities').subarray(startFrame - warmUpFrame),
        startFrame,
      );
    }
    return probabilities;
  };
}
