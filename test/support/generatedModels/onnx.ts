import { Writer } from 'protobufjs';
import type { GraphBuilder } from '../../../functions/src/engines/transcription/onnx/graphBuilder';
import { DATA_TYPES } from '../../../functions/src/engines/transcription/onnx/modelFormat';

const createTag = (fieldNumber: number) => (fieldNumber << 3) | 2;

/** Appends `metadata_props`, field 14 of ModelProto, from which sherpa-onnx reads a model's settings. */
export function encodeWithMetadata(graph: GraphBuilder, metadata: Record<string, string | number>): Buffer {
  const writer = Writer.create();
  for (const [key, value] of Object.entries(metadata)) {
    writer.uint32(createTag(14)).fork();
    writer.uint32(createTag(1)).string(key).uint32(createTag(2)).string(String(value)).ldelim();
  }
  return Buffer.concat([graph.encodeModel(), writer.finish()]);
}

export function addTable(graph: GraphBuilder, name: string, rows: number[][]): string {
  const dimensions = [rows.length, rows[0].length];
  return graph.addInitializer({ name, dataType: DATA_TYPES.float32, dimensions, floatData: rows.flat() });
}

export function createOneHot(length: number, hotIndex: number, value = 20): number[] {
  return Array.from({ length }, (_, index) => (index === hotIndex ? value : 0));
}
