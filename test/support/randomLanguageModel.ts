// Format: https://github.com/ggml-org/ggml/blob/master/docs/gguf.md
const TYPE = { uint32: 4, int32: 5, float32: 6, string: 8, array: 9 };
const TOKEN_TYPE = { normal: 1, unknown: 2, control: 3, byte: 6 };
const ALIGNMENT = 32;
const WIDTH = 32;

const encodeUint32 = (value: number) => Buffer.from(Uint32Array.of(value).buffer);
const encodeUint64 = (value: number) => Buffer.from(BigUint64Array.of(BigInt(value)).buffer);
const encodeFloat32 = (value: number) => Buffer.from(Float32Array.of(value).buffer);
const encodeString = (text: string) =>
  Buffer.concat([encodeUint64(Buffer.byteLength(text)), Buffer.from(text)]);
const encodeEntry = (key: string, type: number, ...values: Buffer[]) =>
  Buffer.concat([encodeString(key), encodeUint32(type), ...values]);
const encodeArrayEntry = (key: string, type: number, values: Buffer[]) =>
  encodeEntry(key, TYPE.array, encodeUint32(type), encodeUint64(values.length), ...values);

/** A one-layer Llama model with seeded random weights, as a GGUF file. Its output is meaningless. */
export function createRandomModel(): Buffer {
  const tokens = [
    { text: '<unk>', type: TOKEN_TYPE.unknown },
    { text: '<s>', type: TOKEN_TYPE.control },
    { text: '</s>', type: TOKEN_TYPE.control },
    { text: '▁', type: TOKEN_TYPE.normal },
    // ASCII only: random bytes above 127 would not be valid UTF-8.
    ...Array.from({ length: 128 }, (_, byte) => ({
      text: `<0x${byte.toString(16).toUpperCase().padStart(2, '0')}>`,
      type: TOKEN_TYPE.byte,
    })),
  ];
  const dimensions = {
    context_length: 16384,
    embedding_length: WIDTH,
    feed_forward_length: WIDTH,
    block_count: 1,
    'attention.head_count': 1,
  };
  const metadata = [
    encodeEntry('general.architecture', TYPE.string, encodeString('llama')),
    ...Object.entries(dimensions).map(([key, value]) =>
      encodeEntry(`llama.${key}`, TYPE.uint32, encodeUint32(value)),
    ),
    encodeEntry('llama.attention.layer_norm_rms_epsilon', TYPE.float32, encodeFloat32(1e-5)),
    encodeEntry('tokenizer.ggml.model', TYPE.string, encodeString('llama')),
    encodeArrayEntry(
      'tokenizer.ggml.tokens',
      TYPE.string,
      tokens.map(({ text }) => encodeString(text)),
    ),
    encodeArrayEntry(
      'tokenizer.ggml.token_type',
      TYPE.int32,
      tokens.map(({ type }) => encodeUint32(type)),
    ),
  ];
  const tensors = [
    ...['token_embd', 'output'].map((name) => ({ name, shape: [WIDTH, tokens.length] })),
    ...['output_norm', 'blk.0.attn_norm', 'blk.0.ffn_norm'].map((name) => ({ name, shape: [WIDTH] })),
    ...['attn_q', 'attn_k', 'attn_v', 'attn_output', 'ffn_gate', 'ffn_up', 'ffn_down'].map((name) => ({
      name: `blk.0.${name}`,
      shape: [WIDTH, WIDTH],
    })),
  ];

  let weightCount = 0;
  const tensorHeaders = tensors.map(({ name, shape }) => {
    const offset = weightCount * Float32Array.BYTES_PER_ELEMENT;
    weightCount += shape.reduce((product, length) => product * length);
    return Buffer.concat([
      encodeString(`${name}.weight`),
      encodeUint32(shape.length),
      ...shape.map(encodeUint64),
      encodeUint32(0),
      encodeUint64(offset),
    ]);
  });
  let seed = 1;
  const weights = Float32Array.from({ length: weightCount }, () => {
    seed = (seed * 48271) % 2147483647;
    return seed / 2147483647 - 0.5;
  });
  const header = Buffer.concat([
    Buffer.from('GGUF'),
    encodeUint32(3),
    encodeUint64(tensors.length),
    encodeUint64(metadata.length),
    ...metadata,
    ...tensorHeaders,
  ]);
  const padding = Buffer.alloc((ALIGNMENT - (header.length % ALIGNMENT)) % ALIGNMENT);
  return Buffer.concat([header, padding, Buffer.from(weights.buffer)]);
}
