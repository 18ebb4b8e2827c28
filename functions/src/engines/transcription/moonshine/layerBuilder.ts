import { GraphBuilder } from '../onnx/graphBuilder';
import type { OnnxGraph, OnnxNode } from '../onnx/modelFormat';

export const LAYER_INDEXES = [0, 1, 2, 3, 4, 5];
export const HEAD_COUNT = 8;
export const HEAD_SIZE = 36;
export const ROTARY_SIZE = 32;
export const MODEL_WIDTH = HEAD_COUNT * HEAD_SIZE;

/** Builds transformer layers from the unchanged weights of a published Moonshine graph. */
export class LayerBuilder extends GraphBuilder {
  private readonly publishedNodes: OnnxNode[];

  constructor(private readonly publishedGraph: OnnxGraph) {
    super();
    this.publishedNodes = publishedGraph.nodes.flatMap((node) => [
      node,
      ...node.attributes.flatMap(({ graph }) => graph?.nodes ?? []),
    ]);
  }

  /** The published file suffixes the weights that its two branches share with `_merged_0`. */
  addWeight(name: string): string {
    const tensor = this.publishedGraph.initializers.find(
      (candidate) => candidate.name.replace('_merged_0', '') === name,
    );
    if (!tensor) throw new Error(`The Moonshine model has no initializer "${name}"`);
    return this.addInitializer(tensor);
  }

  addQuantizedWeight(name: string): [values: string, scale: string, zeroPoint: string] {
    return [
      this.addWeight(`${name}_quantized`),
      this.addWeight(`${name}_scale`),
      this.addWeight(`${name}_zero_point`),
    ];
  }

  /** Some weights have generated names, so each is located through the node that consumes it. */
  findOperandName(nodePath: string): string {
    const weightName = this.publishedNodes.find(({ name }) => name.endsWith(`/${nodePath}`))?.inputs[1];
    if (!weightName) throw new Error(`The Moonshine model has no node "${nodePath}"`);
    return weightName;
  }

  addLinear(value: string, modulePath: string, biasName?: string): string {
    const weightName = this.findOperandName(`${modulePath}/MatMul_quant`);
    const weight = this.addQuantizedWeight(weightName.replace(/(_merged_0)?_quantized$/, ''));
    return this.addNode('DynamicQuantizeMatMul', [
      value,
      ...weight,
      ...(biasName ? [this.addWeight(biasName)] : []),
    ]);
  }

  addLayerNorm(value: string, moduleName: string): string {
    return this.addNode('LayerNormalization', [value, this.addWeight(`${moduleName}.weight`)]);
  }

  addAttentionScaling(value: string): string {
    return this.addNode('Mul', [value, this.addScalar(1 / Math.sqrt(HEAD_SIZE))]);
  }
}
