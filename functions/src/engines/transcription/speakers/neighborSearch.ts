import { Tensor } from 'onnxruntime-node';
import { GraphBuilder } from '../onnx/graphBuilder';
import { DATA_TYPES } from '../onnx/modelFormat';
import { createSession } from '../onnx/session';

export const NEIGHBOR_COUNT = 3;

/** References have seven bits, because products with eight saturate on processors without VNNI. */
const MAX_REFERENCE_VALUE = 63;
const REFERENCE_SCALE = 90;
/** `TopK` is slow, so it searches only the groups with the highest maxima, which must hold the neighbours. */
const GROUP_SIZE = 32;

/** A matrix with one column per reference, padded with zeros to `columnCount`. */
function quantizeReferences(references: Float32Array, width: number, columnCount: number): Uint8Array {
  const matrix = new Int8Array(width * columnCount);
  for (let column = 0; column * width < references.length; column++) {
    for (let row = 0; row < width; row++) {
      const value = Math.round(references[column * width + row]! * REFERENCE_SCALE);
      matrix[row * columnCount + column] = Math.max(
        -MAX_REFERENCE_VALUE,
        Math.min(MAX_REFERENCE_VALUE, value),
      );
    }
  }
  return new Uint8Array(matrix.buffer);
}

function buildSearchGraph(references: Float32Array, width: number, groupCount: number): Uint8Array {
  const graph = new GraphBuilder();
  const findBest = (values: string) =>
    graph.addTwoOutputNode('TopK', [values, graph.addIntegers(NEIGHBOR_COUNT)])[1];
  const selectColumns = (values: string, indexes: string) =>
    graph.addNode('GatherElements', [values, indexes], { axis: 1 });
  const matrix = graph.addInitializer({
    name: 'references',
    dataType: DATA_TYPES.int8,
    dimensions: [width, GROUP_SIZE * groupCount],
    rawData: quantizeReferences(references, width, GROUP_SIZE * groupCount),
  });
  const queries = graph.addReshape(graph.addInput('queries'), -1, width);
  const similarities = graph.addNode('DynamicQuantizeMatMul', [
    queries,
    matrix,
    graph.addScalar(1),
    '',
    graph.addInput('mask'),
  ]);
  const maxima = graph.addNode('ReduceMax', [graph.addReshape(similarities, -1, GROUP_SIZE, groupCount)], {
    axes: [1],
  });
  const offsets = graph.addIntegers(...Array.from({ length: GROUP_SIZE }, (_, index) => index * groupCount));
  const members = graph.addNode('Add', [findBest(maxima), graph.addReshape(offsets, -1, 1)]);
  const candidates = graph.addReshape(members, 0, -1);
  const indexes = selectColumns(candidates, findBest(selectColumns(similarities, candidates)));
  graph.addOutput('indexes', graph.addNode('Cast', [indexes], { to: DATA_TYPES.int32 }), 'int32');
  return graph.encodeModel();
}

/** Searches `references`, rows of `width` values within ±1, for those with the largest dot product. */
export async function createNeighborSearch(references: Float32Array, width: number) {
  const referenceCount = references.length / width;
  const groupCount = Math.max(NEIGHBOR_COUNT, Math.ceil(referenceCount / GROUP_SIZE));
  const session = await createSession(buildSearchGraph(references, width, groupCount));
  const mask = new Float32Array(GROUP_SIZE * groupCount).fill(-Infinity);
  return {
    /** `NEIGHBOR_COUNT` row indexes outside `excludedRanges` for each row of `queries`; -1 where too few remain. */
    async findNeighbors(
      queries: Float32Array,
      excludedRanges: [start: number, end: number][],
    ): Promise<Int32Array> {
      mask.fill(0, 0, referenceCount);
      for (const range of excludedRanges) mask.fill(-Infinity, ...range);
      const { indexes } = await session.run({ queries: new Tensor(queries), mask: new Tensor(mask) });
      return (indexes!.data as Int32Array).map((index) => (mask[index] === 0 ? index : -1));
    },
    release: () => session.release(),
  };
}
