// Format: https://github.com/ggml-org/ggml/blob/master/docs/gguf.md
const TYPE = { uint32: 4, int32: 5, float32: 6, boolean: 7, string: 8, array: 9 };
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

const END_TOKEN_ID = 2;
const BASE_TOKENS = [
  { text: '<unk>', type: TOKEN_TYPE.unknown },
  { text: '<s>', type: TOKEN_TYPE.control },
  { text: '</s>', type: TOKEN_TYPE.control },
  { text: '▁', type: TOKEN_TYPE.normal },
];

const createByteTokens = (length: number) =>
  Array.from({ length }, (_, byte) => ({
    text: `<0x${byte.toString(16).toUpperCase().padStart(2, '0')}>`,
    type: TOKEN_TYPE.byte,
  }));

/** A one-layer Llama model as a GGUF file. */
function encodeModel(
  tokens: typeof BASE_TOKENS,
  getWeight: (tensorName: string, row: number, column: number) => number,
): Buffer {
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
    encodeEntry('tokenizer.ggml.add_space_prefix', TYPE.boolean, Buffer.of(0)),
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
  const weights = Float32Array.from(
    tensors.flatMap(({ name, shape: [, rowCount = 1] }) =>
      Array.from({ length: rowCount * WIDTH }, (_, index) =>
        getWeight(name, Math.floor(index / WIDTH), index % WIDTH),
      ),
    ),
  );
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

/** A model with seeded random weights. Its output is meaningless. */
export function createRandomModel(): Buffer {
  let seed = 1;
  // ASCII only: random bytes above 127 would not be valid UTF-8.
  return encodeModel([...BASE_TOKENS, ...createByteTokens(128)], () => {
    seed = (seed * 48271) % 2147483647;
    return seed / 2147483647 - 0.5;
  });
}

/**
 * A model that gives the first of `replies` that the request's JSON schema allows, and then stops. Each reply is
 * one token. The layer is zero, so the logits depend only on whether the previous token was a reply.
 */
export function createScriptedModel(replies: object[]): Buffer {
  // Pairs and triples of letters give a prompt about as many tokens as a real vocabulary does.
  const letters = [...'▁abcdefghijklmnopqrstuvwxyz'];
  const appendLetters = (texts: string[]) => texts.flatMap((text) => letters.map((letter) => text + letter));
  const pairs = appendLetters(letters);
  const texts = [
    ...pairs,
    ...appendLetters(pairs),
    ...replies.map((reply) => JSON.stringify(reply).replaceAll(' ', '▁')),
  ];
  const tokens = [
    ...BASE_TOKENS,
    ...createByteTokens(256),
    ...texts.map((text) => ({ text, type: TOKEN_TYPE.normal })),
  ];
  return encodeModel(tokens, (tensorName, tokenId, column) => {
    const isReply = tokenId >= tokens.length - replies.length;
    if (tensorName === 'token_embd') return Number(column === Number(isReply));
    if (tensorName !== 'output') return Number(tensorName.endsWith('norm'));
    if (isReply && column === 0) return 10 * (tokens.length - tokenId);
    return tokenId === END_TOKEN_ID && column === 1 ? 10 : 0;
  });
}
