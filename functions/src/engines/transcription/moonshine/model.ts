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

const EMPTY_CACHE = new Tensor(new Float32Array(0), [1, HEAD_COUNT, 0, HEAD_SIZE]);

/** The hypothesis that decoding continues: row `beamIndex` of the caches in `outputs`. */
interface Origin {
  outputs: InferenceSession.ReturnType;
  beamIndex: number;
  /** For each parent of the first step, the number of cached positions that it keeps. */
  prefixLengths: number[];
}

/** The rotary position embedding as one matrix per beam, or one for all if they share a position. */
function createRotation(positions: number[]): Tensor {
  const isShared = positions.every((position) => position === positions[0]);
  const matrixCount = isShared ? 1 : positions.length;
  const matrices = new Float32Array(matrixCount * HEAD_SIZE * HEAD_SIZE);
  for (let index = 0; index < matrixCount; index++) {
    for (let row = 0; row < HEAD_SIZE; row += 2) {
      const angle = row < ROTARY_SIZE ? positions[index]! * ROTARY_BASE ** (-row / ROTARY_SIZE) : 0;
      const offset = (index * HEAD_SIZE + row) * HEAD_SIZE + row;
      matrices.set([Math.cos(angle), Math.sin(angle)], offset);
      matrices.set([-Math.sin(angle), Math.cos(angle)], offset + HEAD_SIZE);
    }
  }
  return new Tensor(matrices, [...(isShared ? [] : [matrixCount, 1]), HEAD_SIZE, HEAD_SIZE]);
}

/** Hides from each beam the positions from its prefix length to `originLength`. */
function createCacheMask(prefixLengths: number[], originLength: number, cacheLength: number): Tensor {
  const mask = new Float32Array(prefixLengths.length * cacheLength);
  prefixLengths.forEach((prefixLength, index) =>
    mask.fill(-Infinity, index * cacheLength + prefixLength, index * cacheLength + originLength),
  );
  return new Tensor(mask, [prefixLengths.length, 1, 1, cacheLength]);
}

function createDecodeStep(
  stepSession: InferenceSession,
  audioProjections: InferenceSession.ReturnType,
  scoredTokens: number[],
  origin: Origin = { outputs: {}, beamIndex: 0, prefixLengths: [0] },
): DecodeStep {
  const columnByToken = new Map([...new Set(scoredTokens)].map((token, column) => [token, column]));
  const scoredTokenTensor = new Tensor(Int32Array.from(columnByToken.keys()));
  const originLength = origin.outputs.keys0?.dims[2] ?? 0;
  let { outputs, prefixLengths } = origin;
  let stepCount = 0;
  return async (beams) => {
    prefixLengths = beams.map(({ parentIndex }) => prefixLengths[parentIndex]!);
    const stepOutputs = await stepSession.run({
      ...audioProjections,
      ...Object.fromEntries(CACHE_NAMES.map((name) => [`past.${name}`, outputs[name] ?? EMPTY_CACHE])),
      tokens: new Tensor(Int32Array.from(beams, ({ token }) => token)),
      parentIndexes: new Tensor(
        Int32Array.from(beams, ({ parentIndex }) => (stepCount === 0 ? origin.beamIndex : parentIndex)),
      ),
      scoredTokens: scoredTokenTensor,
      rotation: createRotation(prefixLengths.map((prefixLength) => prefixLength + stepCount)),
      cacheMask: createCacheMask(prefixLengths, originLength, originLength + stepCount + 1),
    });
    outputs = stepOutputs;
    stepCount++;
    const scores = getFloatOutput(outputs, 'candidateScores');
    const tokens = outputs.candidateTokens!.data;
    const attention = getFloatOutput(outputs, 'attention');
    const tokenScores = getFloatOutput(outputs, 'tokenScores');
    const frameCount = attention.length / beams.length;
    return beams.map((_, beamIndex) => ({
      attention: attention.subarray(beamIndex * frameCount, (beamIndex + 1) * frameCount),
      getLogProbability: (token) => tokenScores[beamIndex * columnByToken.size + columnByToken.get(token)!]!,
      candidates: Array.from({ length: CANDIDATE_COUNT }, (_, rank) => ({
        token: Number(tokens[beamIndex * CANDIDATE_COUNT + rank]),
        logProbability: scores[beamIndex * CANDIDATE_COUNT + rank]!,
      })),
      startBranches: (tokenIndexes, branchTokens) =>
        createDecodeStep(stepSession, audioProjections, branchTokens, {
          outputs: stepOutputs,
          beamIndex,
          // The caches start with `START_TOKEN`.
          prefixLengths: tokenIndexes.map((tokenIndex) => tokenIndex + 1),
        }),
    }));
  };
}

async function readPublishedGraph(name: 'moonshineEncoder' | 'moonshineDecoder') {
  return optimizeWeightTypes(decodeGraph((await readPackagedModel(PACKAGED_MODELS[name])).bytes));
}

/** Starts one pass over an encoded utterance. Each step also scores `scoredTokens`. */
type StartDecoding = (scoredTokens: number[]) => DecodeStep;

export type EncodeSamples = (samples: Float32Array) => Promise<StartDecoding>;

export async function loadMoonshineModel(): Promise<EncodeSamples> {
  const encoderSession = await createSession(buildEncoderGraph(await readPublishedGraph('moonshineEncoder')));
  const publishedDecoder = await readPublishedGraph('moonshineDecoder');
  const projectionSession = await createSession(buildProjectionGraph(publishedDecoder));
  const stepSession = await createSession(buildStepGraph(publishedDecoder));

  return async (samples) => {
    const encoded = await encoderSession.run({ samples: new Tensor(samples, [1, 1, samples.length]) });
    const audioProjections = await projectionSession.run(encoded);
    return (scoredTokens) => createDecodeStep(stepSession, audioProjections, scoredTokens);
  };
}
