import {
  ATTRIBUTE_TYPES,
  DATA_TYPES,
  encodeGraph,
  type OnnxGraph,
  type OnnxTensor,
  type OnnxValue,
  RUNTIME_DOMAIN,
} from './modelFormat';

type DataType = keyof typeof DATA_TYPES;
type Attributes = Record<string, number | number[]>;

const RUNTIME_OPERATORS = new Set([
  'DynamicQuantizeMatMul',
  'FusedMatMul',
  'Gelu',
  'MultiHeadAttention',
  'RotaryEmbedding',
]);

function describeValue(name: string, dataType: DataType): OnnxValue {
  return { name, type: { tensorType: { dataType: DATA_TYPES[dataType] } } };
}

/** Assembles an ONNX graph. Methods take and return the names of its values. */
export class GraphBuilder {
  private readonly graph: OnnxGraph = { name: 'graph', nodes: [], initializers: [], inputs: [], outputs: [] };

  addInput(name: string, dataType: DataType = 'float32'): string {
    this.graph.inputs.push(describeValue(name, dataType));
    return name;
  }

  addOutput(name: string, value: string, dataType: DataType = 'float32'): void {
    this.appendNode('Identity', [value], [name], {});
    this.graph.outputs.push(describeValue(name, dataType));
  }

  addInitializer(tensor: OnnxTensor): string {
    if (!this.graph.initializers.some(({ name }) => name === tensor.name))
      this.graph.initializers.push(tensor);
    return tensor.name;
  }

  addIntegers(...values: number[]): string {
    return this.addInitializer({
      name: `integers(${values.join()})`,
      dataType: DATA_TYPES.int64,
      dimensions: [values.length],
      int64Data: values,
    });
  }

  addScalar(value: number): string {
    return this.addInitializer({
      name: `scalar(${value})`,
      dataType: DATA_TYPES.float32,
      dimensions: [],
      floatData: [value],
    });
  }

  addNode(operator: string, inputs: string[], attributes: Attributes = {}): string {
    const output = `${operator}${this.graph.nodes.length}`;
    this.appendNode(operator, inputs, [output], attributes);
    return output;
  }

  addTwoOutputNode(operator: string, inputs: string[], attributes: Attributes = {}): [string, string] {
    const name = `${operator}${this.graph.nodes.length}`;
    const outputs: [string, string] = [`${name}.0`, `${name}.1`];
    this.appendNode(operator, inputs, outputs, attributes);
    return outputs;
  }

  addReshape(value: string, ...shape: number[]): string {
    return this.addNode('Reshape', [value, this.addIntegers(...shape)]);
  }

  addTranspose(value: string, ...permutation: number[]): string {
    return this.addNode('Transpose', [value], { perm: permutation });
  }

  encodeModel(): Uint8Array {
    return encodeGraph(this.graph);
  }

  private appendNode(operator: string, inputs: string[], outputs: string[], attributes: Attributes) {
    this.graph.nodes.push({
      name: outputs.join(),
      operator,
      domain: RUNTIME_OPERATORS.has(operator) ? RUNTIME_DOMAIN : '',
      inputs,
      outputs,
      attributes: Object.entries(attributes).map(([name, value]) =>
        Array.isArray(value)
          ? { name, type: ATTRIBUTE_TYPES.integers, integers: value }
          : { name, type: ATTRIBUTE_TYPES.integer, integer: value },
      ),
    });
  }
}
