import { parse } from 'protobufjs';

// The subset of onnx.proto that is needed to read weights and metadata, and to write a graph.
const modelType = parse(`
  syntax = "proto2";
  message Model {
    optional int64 irVersion = 1; optional Graph graph = 7; repeated OperatorSet operatorSets = 8;
    repeated Entry metadata = 14;
  }
  message Entry { optional string key = 1; optional string value = 2; }
  message OperatorSet { optional string domain = 1; optional int64 version = 2; }
  message Graph {
    repeated Node nodes = 1; optional string name = 2; repeated Tensor initializers = 5;
    repeated Value inputs = 11; repeated Value outputs = 12;
  }
  message Node {
    repeated string inputs = 1; repeated string outputs = 2; optional string name = 3;
    optional string operator = 4; repeated Attribute attributes = 5; optional string domain = 7;
  }
  message Attribute {
    optional string name = 1; optional int64 integer = 3; optional Tensor tensor = 5;
    optional Graph graph = 6; repeated int64 integers = 8; optional int32 type = 20;
  }
  message Tensor {
    repeated int64 dimensions = 1; optional int32 dataType = 2; repeated float floatData = 4 [packed = true];
    repeated int32 int32Data = 5 [packed = true]; repeated int64 int64Data = 7 [packed = true];
    optional string name = 8; optional bytes rawData = 9;
  }
  message Value { optional string name = 1; optional Type type = 2; }
  message Type { optional TensorType tensorType = 1; }
  message TensorType { optional int32 dataType = 1; }
`).root.lookupType('Model');

export const DATA_TYPES = { float32: 1, uint8: 2, int8: 3, int32: 6, int64: 7 };
export const ATTRIBUTE_TYPES = { integer: 2, integers: 7 };
export const RUNTIME_DOMAIN = 'com.microsoft';

export interface OnnxTensor {
  name: string;
  dataType: number;
  dimensions: number[];
  floatData?: number[];
  int32Data?: number[];
  int64Data?: number[];
  rawData?: Uint8Array;
}

export interface OnnxNode {
  name: string;
  operator: string;
  domain: string;
  inputs: string[];
  outputs: string[];
  attributes: {
    name: string;
    type: number;
    integer?: number;
    integers?: number[];
    tensor?: OnnxTensor | null;
    graph?: OnnxGraph | null;
  }[];
}

export interface OnnxValue {
  name: string;
  type: { tensorType: { dataType: number } };
}

export interface OnnxGraph {
  name: string;
  nodes: OnnxNode[];
  initializers: OnnxTensor[];
  inputs: OnnxValue[];
  outputs: OnnxValue[];
}

export function decodeGraph(modelBytes: Uint8Array): OnnxGraph {
  return (modelType.decode(modelBytes) as unknown as { graph: OnnxGraph }).graph;
}

export function decodeMetadata(modelBytes: Uint8Array): Record<string, string> {
  const { metadata } = modelType.decode(modelBytes) as unknown as {
    metadata: { key: string; value: string }[];
  };
  return Object.fromEntries(metadata.map(({ key, value }) => [key, value]));
}

export function encodeGraph(graph: OnnxGraph): Uint8Array {
  const operatorSets = [
    { domain: '', version: 17 },
    { domain: RUNTIME_DOMAIN, version: 1 },
  ];
  return modelType.encode({ irVersion: 8, graph, operatorSets }).finish();
}
