import { type FileHandle, open } from 'node:fs/promises';
import { Reader } from 'protobufjs';
import { decodeMetadata } from './modelFormat';

const METADATA_FIELD_NUMBER = 14;
const WIRE_TYPES = { varint: 0, lengthDelimited: 2 };
/** A tag and a varint. */
const MAX_HEADER_BYTES = 15;
/** A model has one graph, a few scalars and some tens of metadata entries. */
const MAX_FIELD_COUNT = 1000;

/** Bytes past the end of the file are zero. */
async function readBytes(file: FileHandle, position: number, length: number): Promise<Buffer> {
  return (await file.read(Buffer.alloc(length), 0, length, position)).buffer;
}

/** Reads an ONNX file's metadata by seeking past its graph, which can hold gigabytes. */
export async function readModelMetadata(filePath: string): Promise<Record<string, string | undefined>> {
  const file = await open(filePath);
  try {
    const { size } = await file.stat();
    const metadataFields: Buffer[] = [];
    for (let position = 0, fieldCount = 0; position < size; fieldCount++) {
      const header = Reader.create(await readBytes(file, position, MAX_HEADER_BYTES));
      const [tag, value] = [header.uint32(), header.uint32()];
      const wireType = tag & 7;
      const length = header.pos + (wireType === WIRE_TYPES.lengthDelimited ? value : 0);
      if (
        !Object.values(WIRE_TYPES).includes(wireType) ||
        position + length > size ||
        fieldCount > MAX_FIELD_COUNT
      ) {
        throw new Error(`invalid field at byte ${position} of ${size}`);
      }
      if (tag >>> 3 === METADATA_FIELD_NUMBER) metadataFields.push(await readBytes(file, position, length));
      position += length;
    }
    if (metadataFields.length === 0) throw new Error('no metadata');
    return decodeMetadata(Buffer.concat(metadataFields));
  } catch (error) {
    throw new Error(`"${filePath}" is not a complete sherpa-onnx model: ${(error as Error).message}`, {
      cause: error,
    });
  } finally {
    await file.close();
  }
}
