export interface ModelFile {
  name: string;
  sizeBytes: number;
  sha256: string;
}

export interface StandardModel {
  /** Also the name of the model's directory under `MODEL_DIRECTORY`. */
  id: string;
  role: 'speech' | 'speakers' | 'writing';
  /** ISO 639-1 codes for which a speech model is used. */
  languages?: string[];
  repository: string;
  revision: string;
  files: [ModelFile, ...ModelFile[]];
}

export const PARAKEET_LANGUAGES =
  'en bg cs da de el es et fi fr hr hu it lt lv mt nl pl pt ro ru sk sl sv uk'.split(' ');

export const STANDARD_MODELS: readonly StandardModel[] = [
  {
    id: 'parakeet',
    role: 'speech',
    languages: PARAKEET_LANGUAGES,
    repository: 'csukuangfj/sherpa-onnx-nemo-parakeet-tdt-0.6b-v3-int8',
    revision: '2bda32ec70b097a55adaa07d9a7173915b43cc78',
    files: [
      {
        name: 'encoder.int8.onnx',
        sizeBytes: 652_184_281,
        sha256: 'acfc2b4456377e15d04f0243af540b7fe7c992f8d898d751cf134c3a55fd2247',
      },
      {
        name: 'decoder.int8.onnx',
        sizeBytes: 11_845_275,
        sha256: '179e50c43d1a9de79c8a24149a2f9bac6eb5981823f2a2ed88d655b24248db4e',
      },
      {
        name: 'joiner.int8.onnx',
        sizeBytes: 6_355_277,
        sha256: '3164c13fc2821009440d20fcb5fdc78bff28b4db2f8d0f0b329101719c0948b3',
      },
      {
        name: 'tokens.txt',
        sizeBytes: 93_939,
        sha256: 'd58544679ea4bc6ac563d1f545eb7d474bd6cfa467f0a6e2c1dc1c7d37e3c35d',
      },
    ],
  },
  {
    id: 'sense-voice',
    role: 'speech',
    languages: ['zh', 'ja', 'ko'],
    // The 2025 edition has no punctuation and no reliable Korean.
    repository: 'csukuangfj/sherpa-onnx-sense-voice-zh-en-ja-ko-yue-2024-07-17',
    revision: '2365baeacb507f821a0c8120fcee3d484dba7a07',
    files: [
      {
        name: 'model.int8.onnx',
        sizeBytes: 239_233_841,
        sha256: 'c71f0ce00bec95b07744e116345e33d8cbbe08cef896382cf907bf4b51a2cd51',
      },
      {
        name: 'tokens.txt',
        sizeBytes: 315_894,
        sha256: 'f449eb28dc567533d7fa59be34e2abca8784f771850c78a47fb731a31429a1dc',
      },
    ],
  },
  {
    id: 'titanet',
    role: 'speakers',
    repository: 'csukuangfj/speaker-embedding-models',
    revision: '0743f301363dec56491a490f6d6cbc9d67f9a3bf',
    files: [
      {
        name: 'nemo_en_titanet_small.onnx',
        sizeBytes: 40_257_283,
        sha256: 'ad4a1802485d8b34c722d2a9d04249662f2ece5d28a7a039063ca22f515a789e',
      },
    ],
  },
  {
    id: 'qwen3',
    role: 'writing',
    repository: 'unsloth/Qwen3-4B-Instruct-2507-GGUF',
    revision: 'a06e946bb6b655725eafa393f4a9745d460374c9',
    files: [
      {
        name: 'Qwen3-4B-Instruct-2507-Q4_K_M.gguf',
        sizeBytes: 2_497_281_120,
        sha256: '3605803b982cb64aead44f6c1b2ae36e3acdb41d8e46c8a94c6533bc4c67e597',
      },
    ],
  },
];
