import { Tensor } from 'onnxruntime-node';
import { GraphBuilder } from './graphBuilder';
import { DATA_TYPES, type OnnxGraph, type OnnxTensor } from './modelFormat';
import { createSession } from './session';

const PROBE_SIZE = 16;

/** An x64 processor without VNNI adds pairs of uint8 by int8 products in 16 bits, which saturates. */
async function hasExactSignedProducts(): Promise<boolean> {
  const graph = new GraphBuilder();
  const operands = [graph.addInput('values', 'uint8'), graph.addInput('weights', 'int8')];
  graph.addOutput('products', graph.addNode('MatMulInteger', operands), 'int32');
  const session = await createSession(graph.encodeModel());
  const shape = [PROBE_SIZE, PROBE_SIZE];
  const { products } = await session.run({
    values: new Tensor(new Uint8Array(PROBE_SIZE ** 2).fill(255), shape),
    weights: new Tensor(new Int8Array(PROBE_SIZE ** 2).fill(127), shape),
  });
  await session.release();
  return products!.data[0] === PROBE_SIZE * 255 * 127;
}

/** Subtracts 128. Values and zero points shift alike, so every product is unchanged. */
function convertToSigned({ name, dimensions, rawData, int32Data = [] }: OnnxTensor): OnnxTensor {
  const bytes = rawData?.length ? rawData : Uint8Array.from(int32Data);
  for (let index = 0; index < bytes.length; index++) bytes[index]! ^= 0x80;
  return { name, dimensions, dataType: DATA_TYPES.int8, rawData: bytes };
}

/**
 * Converts uint8 weights to int8, which multiply about twice as fast, where the results are identical.
 * Overwrites the bytes of `graph`, so use only the result.
 */
export async function optimizeWeightTypes(graph: OnnxGraph): Promise<OnnxGraph> {
  if (!(await hasExactSignedProducts())) return graph;
  const initializers = graph.initializers.map((tensor) =>
    tensor.dataType === DATA_TYPES.uint8 ? convertToSigned(tensor) : tensor,
  );
  return { ...graph, initializers };
}
