import { type InferenceSession, Tensor } from 'onnxruntime-node';
import { PACKAGED_MODELS, readPackagedModel } from '../../common/packagedModels';
import { decodeGraph } from '../onnx/modelFormat';
import { optimizeWeightTypes } from '../onnx/optimizeWeightTypes';
import { createSession, getFloatOutput } from '../onnx/session';
import type { DecodeStep } from './beamSearch';
import { buildProjectionGraph, buildStepGraph, CANDIDATE_COUNT } from './decoderGraphs';
import { buildEncoderGraph } from './encoderGraph';
import { HEAD_COUNT, HEAD_SIZE, LAYER_INDEXES, ROTARY_SIZE } from './layerBuilder';

const ROTARY_BASE = 10_000;
const CACHE_NAMES = LAYER_INDEXES.flatMap((layer) => [`keys${layer}`, `values${layer}`]);

/** The rotary position embedding as one matrix, which is possible because all beams share a position. */
function createRotation(position: number): Tensor {
  const matrix = new Float32Array(HEAD_SIZE * HEAD_SIZE);
  for (let row = 0; row < HEAD_SIZE; row += 2) {
    const angle = row < ROTARY_SIZE ? position * ROTARY_BASE ** (-row / ROTARY_SIZE) : 0;
    matrix.set([Math.cos(angle), Math.sin(angle)], row * HEAD_SIZE + row);
    matrix.set([-Math.sin(angle), Math.cos(angle)], (row + 1) * HEAD_SIZE + row);
  }
  return new Tensor(matrix, [HEAD_SIZE, HEAD_SIZE]);
}

function createDecodeStep(
  stepSession: InferenceSession,
  audioProjections: InferenceSession.ReturnType,
  biasTokens: number[],
): DecodeStep {
  const biasTokenTensor = new Tensor(Int32Array.from(biasTokens));
  const emptyCache = new Tensor(new Float32Array(0), [1, HEAD_COUNT, 0, HEAD_SIZE]);
  let outputs: InferenceSession.ReturnType = {};
  let position = 0;
  return async (beams) => {
    outputs = await stepSession.run({
      ...audioProjections,
      ...Object.fromEntries(CACHE_NAMES.map((name) => [`past.${name}`, outputs[name] ?? emptyCache])),
      tokens: new Tensor(Int32Array.from(beams, ({ token }) => token)),
      parentIndexes: new Tensor(Int32Array.from(beams, ({ parentIndex }) => parentIndex)),
      biasTokens: biasTokenTensor,
      rotation: createRotation(position++),
    });
    const scores = getFloatOutput(outputs, 'candidateScores');
    const tokens = outputs.candidateTokens!.data;
    const attention = getFloatOutput(outputs, 'attention');
    const biasScores = getFloatOutput(outputs, 'biasScores');
    const frameCount = attention.length / beams.length;
    return beams.map((_, beamIndex) => ({
      attention: attention.subarray(beamIndex * frameCount, (beamIndex + 1) * frameCount),
      getLogProbability: (token) => biasScores[beamIndex * biasTokens.length + biasTokens.indexOf(token)]!,
      candidates: Array.from({ length: CANDIDATE_COUNT }, (_, rank) => ({
        token: Number(tokens[beamIndex * CANDIDATE_COUNT + rank]),
        logProbability: scores[beamIndex * CANDIDATE_COUNT + rank]!,
      })),
    }));
  };
}

async function readPublishedGraph(name: 'moonshineEncoder' | 'moonshineDecoder') {
  return optimizeWeightTypes(decodeGraph((await readPackagedModel(PACKAGED_MODELS[name])).bytes));
}

/** Starts one pass over an encoded utterance. Each step also scores `biasTokens`. */
type StartDecoding = (biasTokens: number[]) => DecodeStep;

/** Returns a function that encodes one utterance. */
export async function loadMoonshineModel(): Promise<(samples: Float32Array) => Promise<StartDecoding>> {
  const encoderSession = await createSession(buildEncoderGraph(await readPublishedGraph('moonshineEncoder')));
  const publishedDecoder = await readPublishedGraph('moonshineDecoder');
  const projectionSession = await createSession(buildProjectionGraph(publishedDecoder));
  const stepSession = await createSession(buildStepGraph(publishedDecoder));

  return async (samples) => {
    const encoded = await encoderSession.run({ samples: new Tensor(samples, [1, 1, samples.length]) });
    const audioProjections = await projectionSession.run(encoded);
    return (biasTokens) => createDecodeStep(stepSession, audioProjections, biasTokens);
  };
}
