import { type InferenceSession, Tensor } from 'onnxruntime-node';
import { PACKAGED_MODELS, readPackagedModel } from '../../common/packagedModels';
import { decodeGraph } from '../onnx/modelFormat';
import { optimizeWeightTypes } from '../onnx/optimizeWeightTypes';
import { createSession, getFloatOutput } from '../onnx/session';
import { AttentionCache } from './AttentionCache';
import type { BeamPrediction, DecodeStep, Prediction } from './beamSearch';
import { buildProjectionGraph, buildStepGraph, CANDIDATE_COUNT } from './decoderGraphs';
import { buildEncoderGraph } from './encoderGraph';
import { HEAD_COUNT, HEAD_SIZE, ROTARY_SIZE } from './layerBuilder';

const ROTARY_BASE = 10_000;

const ZERO_MASK = new Tensor(Float32Array.of(0));
const createHeadShape = (rowCount: number, beamsPerRow: number) =>
  new Tensor(BigInt64Array.from([rowCount, beamsPerRow, HEAD_COUNT, HEAD_SIZE], BigInt));
const ROW_PER_BEAM_SHAPE = createHeadShape(-1, 1);
const SHARED_ROW_SHAPE = createHeadShape(1, -1);
const createIndexMatrix = (rows: number[][]) =>
  new Tensor(Int32Array.from(rows.flat()), [rows.length, rows[0]!.length]);

type Tensors = InferenceSession.ReturnType;
/** Runs the step graph on one utterance, and appends each beam's entry to `cache`. */
type RunStep = (inputs: Tensors, cache: AttentionCache) => Promise<Tensors>;

/** The rotary position embedding, as one matrix for each of `positions`. */
function createRotations(positions: number[]): Float32Array {
  const matrices = new Float32Array(positions.length * HEAD_SIZE * HEAD_SIZE);
  for (let index = 0; index < positions.length; index++) {
    for (let row = 0; row < HEAD_SIZE; row += 2) {
      const angle = row < ROTARY_SIZE ? positions[index]! * ROTARY_BASE ** (-row / ROTARY_SIZE) : 0;
      const offset = (index * HEAD_SIZE + row) * HEAD_SIZE + row;
      matrices.set([Math.cos(angle), Math.sin(angle)], offset);
      matrices.set([-Math.sin(angle), Math.cos(angle)], offset + HEAD_SIZE);
    }
  }
  return matrices;
}

/** Hides from each beam the cache indexes outside its path. */
function createTreeMask(paths: number[][], cacheLength: number): Tensor {
  const mask = new Float32Array(paths.length * cacheLength).fill(-Infinity);
  paths.forEach((path, beamIndex) => {
    for (const cacheIndex of path) mask[beamIndex * cacheLength + cacheIndex] = 0;
  });
  return new Tensor(mask, [paths.length, cacheLength]);
}

function readPredictions(outputs: Tensors, beamCount: number, scoredTokens: number[]): Prediction[] {
  const scores = getFloatOutput(outputs, 'candidateScores');
  const tokens = outputs.candidateTokens!.data;
  const attention = getFloatOutput(outputs, 'attention');
  const tokenScores = getFloatOutput(outputs, 'tokenScores');
  const frameCount = attention.length / beamCount;
  return Array.from({ length: beamCount }, (_, beamIndex) => ({
    attention: attention.subarray(beamIndex * frameCount, (beamIndex + 1) * frameCount),
    getLogProbability: (token) => tokenScores[beamIndex * scoredTokens.length + scoredTokens.indexOf(token)]!,
    candidates: Array.from({ length: CANDIDATE_COUNT }, (_, rank) => ({
      token: Number(tokens[beamIndex * CANDIDATE_COUNT + rank]),
      logProbability: scores[beamIndex * CANDIDATE_COUNT + rank]!,
    })),
  }));
}

/** Continues the beam that has `entryIndexes` in `cache`. The branches form a tree in one row, so no prefix is copied. */
function createBranchStep(
  runStep: RunStep,
  cache: AttentionCache,
  entryIndexes: number[],
  tokenIndexes: number[],
  scoredTokens: number[],
): DecodeStep {
  const row = [...entryIndexes];
  // The row starts with `START_TOKEN`.
  let paths = tokenIndexes.map((tokenIndex) => Array.from({ length: tokenIndex + 1 }, (_, index) => index));
  return async (beams) => {
    paths = beams.map(({ parentIndex }, beamIndex) => [...paths[parentIndex]!, row.length + beamIndex]);
    const rotations = createRotations(paths.map(({ length }) => length - 1));
    const inputs = {
      tokens: new Tensor(Int32Array.from(beams, ({ token }) => token)),
      scoredTokens: new Tensor(Int32Array.from(scoredTokens)),
      cacheIndexes: createIndexMatrix([row]),
      headShape: SHARED_ROW_SHAPE,
      rotation: new Tensor(rotations, [beams.length, 1, HEAD_SIZE, HEAD_SIZE]),
      cacheMask: createTreeMask(paths, row.length + beams.length),
    };
    row.push(...beams.map((_, beamIndex) => cache.entryCount + beamIndex));
    return readPredictions(await runStep(inputs, cache), beams.length, scoredTokens);
  };
}

/** Each beam has a row of cache indexes, and all share a position. */
function createBeamStep(runStep: RunStep, scoredTokens: number[]): DecodeStep<BeamPrediction> {
  const scoredTokenTensor = new Tensor(Int32Array.from(scoredTokens));
  const cache = new AttentionCache();
  let pastRows: number[][] = [[]];
  return async (beams) => {
    const parentRows = beams.map(({ parentIndex }) => pastRows[parentIndex]!);
    const inputs = {
      tokens: new Tensor(Int32Array.from(beams, ({ token }) => token)),
      scoredTokens: scoredTokenTensor,
      cacheIndexes: createIndexMatrix(parentRows),
      headShape: ROW_PER_BEAM_SHAPE,
      rotation: new Tensor(createRotations([parentRows[0]!.length]), [HEAD_SIZE, HEAD_SIZE]),
      cacheMask: ZERO_MASK,
    };
    const rows = parentRows.map((row, beamIndex) => [...row, cache.entryCount + beamIndex]);
    pastRows = rows;
    const predictions = readPredictions(await runStep(inputs, cache), beams.length, scoredTokens);
    return predictions.map((prediction, beamIndex) => ({
      ...prediction,
      startBranches: (tokenIndexes, branchTokens) =>
        createBranchStep(runStep, cache.createCopy(), rows[beamIndex]!, tokenIndexes, [
          ...new Set(branchTokens),
        ]),
    }));
  };
}

async function readPublishedGraph(name: 'moonshineEncoder' | 'moonshineDecoder') {
  return optimizeWeightTypes(decodeGraph((await readPackagedModel(PACKAGED_MODELS[name])).bytes));
}

/** Starts one pass over an encoded utterance. Each step also scores `scoredTokens`. */
type StartDecoding = (scoredTokens: number[]) => DecodeStep<BeamPrediction>;

export type EncodeSamples = (samples: Float32Array) => Promise<StartDecoding>;

export async function loadMoonshineModel(): Promise<EncodeSamples> {
  const encoderSession = await createSession(buildEncoderGraph(await readPublishedGraph('moonshineEncoder')));
  const publishedDecoder = await readPublishedGraph('moonshineDecoder');
  const projectionSession = await createSession(buildProjectionGraph(publishedDecoder));
  const stepSession = await createSession(buildStepGraph(publishedDecoder));

  return async (samples) => {
    const encoded = await encoderSession.run({ samples: new Tensor(samples, [1, 1, samples.length]) });
    const audioProjections = await projectionSession.run(encoded);
    const runStep: RunStep = async (inputs, cache) => {
      const outputs = await stepSession.run({ ...audioProjections, ...inputs, cache: cache.toTensor() });
      cache.appendEntries(getFloatOutput(outputs, 'cacheEntries'));
      return outputs;
    };
    return (scoredTokens) => createBeamStep(runStep, [...new Set(scoredTokens)]);
  };
}
