import { Tensor } from 'onnxruntime-node';
import { normalizeLevel, SAMPLE_RATE, SAMPLES_PER_MS } from '../audio/samples';
import { PACKAGED_MODELS, readPackagedModel } from '../../common/packagedModels';
import { createSession, getFloatOutput } from '../onnx/session';
import { VOICE_FRAME_MS } from './planUtterances';

const FRAME_LENGTH = VOICE_FRAME_MS * SAMPLES_PER_MS;
const CONTEXT_LENGTH = 64;
const INPUT_LENGTH = CONTEXT_LENGTH + FRAME_LENGTH;
const STATE_SIZE = 128;
const SEQUENCE_FRAME_COUNT = 320;
const WARM_UP_FRAME_COUNT = 32;
const TARGET_RMS = 0.05;
const MAX_GAIN = 30;

/**
 * Returns a function from samples to one speech probability per frame. The model is recurrent, so the
 * audio is cut into overlapping 10-second sequences that run as one batch, at a third of the cost.
 */
export async function loadVoiceDetector(): Promise<(samples: Float32Array) => Promise<Float32Array>> {
  const session = await createSession((await readPackagedModel(PACKAGED_MODELS.silero)).bytes);
  const sampleRate = new Tensor(BigInt64Array.of(BigInt(SAMPLE_RATE)), []);

  return async (samples) => {
    const probabilities = new Float32Array(Math.floor(samples.length / FRAME_LENGTH));
    const sequences = Array.from(
      { length: Math.ceil(probabilities.length / SEQUENCE_FRAME_COUNT) },
      (_, index) => {
        const firstFrame = Math.max(0, index * SEQUENCE_FRAME_COUNT - WARM_UP_FRAME_COUNT);
        const sequenceSamples = samples.subarray(
          firstFrame * FRAME_LENGTH,
          (index + 1) * SEQUENCE_FRAME_COUNT * FRAME_LENGTH,
        );
        return { firstFrame, samples: normalizeLevel(sequenceSamples, TARGET_RMS, MAX_GAIN) };
      },
    );
    const input = new Float32Array(sequences.length * INPUT_LENGTH);
    let state: Tensor = new Tensor(new Float32Array(2 * sequences.length * STATE_SIZE), [
      2,
      sequences.length,
      STATE_SIZE,
    ]);

    const stepCount = Math.min(probabilities.length, WARM_UP_FRAME_COUNT + SEQUENCE_FRAME_COUNT);
    for (let step = 0; step < stepCount; step++) {
      sequences.forEach((sequence, index) => {
        const frame = sequence.samples.subarray(
          Math.max(0, step * FRAME_LENGTH - CONTEXT_LENGTH),
          (step + 1) * FRAME_LENGTH,
        );
        input.set(frame, (index + 1) * INPUT_LENGTH - frame.length);
      });
      const outputs = await session.run({
        input: new Tensor(input, [sequences.length, INPUT_LENGTH]),
        state,
        sr: sampleRate,
      });
      state = outputs.stateN!;
      getFloatOutput(outputs, 'output').forEach((probability, index) => {
        const frameIndex = sequences[index]!.firstFrame + step;
        const isOwnFrame = Math.floor(frameIndex / SEQUENCE_FRAME_COUNT) === index;
        if (isOwnFrame && frameIndex < probabilities.length) probabilities[frameIndex] = probability;
      });
    }
    return probabilities;
  };
}
