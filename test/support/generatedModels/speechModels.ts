/** ONNX models with the interfaces of Parakeet, SenseVoice and Whisper, which emit a script for any speech. */
import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import type { TranscriptSegment } from '@cuemark/domain';
import { GraphBuilder } from '../../../functions/src/engines/transcription/onnx/graphBuilder';
import { DATA_TYPES } from '../../../functions/src/engines/transcription/onnx/modelFormat';
import { addTable, createOneHot, encodeWithMetadata } from './onnx';

export type ModelFiles = Record<string, Buffer>;
/** A leading space in `text` starts a word. */
export type Script = [startMs: number, text: string, durationMs?: number][];

const MAX_INPUT_MS = 21_000;
const TRANSDUCER_FRAME_MS = 80;
const DURATION_COUNT = 5;
const SENSE_VOICE_FRAME_MS = 60;
const SENSE_VOICE_LANGUAGES = ['auto', 'zh', 'en', 'yue', 'ja', 'ko'];

const listTexts = (scripts: Script[]) => [...new Set(scripts.flat().map(([, text]) => text))];

const encodeTokens = (tokens: string[]) =>
  Buffer.from(tokens.map((token, id) => `${token.replace(' ', '▁')} ${id}\n`).join(''));

/** The script's token, if any, in each frame. */
function listFrames(script: Script, frameMs: number) {
  return Array.from({ length: MAX_INPUT_MS / frameMs }, (_, frame) =>
    script.find(([startMs]) => Math.floor(startMs / frameMs) === frame),
  );
}

/** True when a value of `features` exceeds `threshold`. */
function addLevelGate(graph: GraphBuilder, features: string, threshold: number): string {
  const peak = graph.addNode('ReduceMax', [features], { keepdims: 0 });
  return graph.addNode('Greater', [peak, graph.addScalar(threshold)]);
}

/** Spreads each segment's words evenly over its time. */
export function createScript(segments: TranscriptSegment[]): Script {
  return segments.flatMap(({ text, startMs, endMs }) =>
    text
      .split(' ')
      .map((word, index, words) => [
        startMs + 160 + ((endMs - startMs - 320) * index) / words.length,
        ` ${word}`,
        240,
      ]),
  );
}

interface TransducerOptions {
  tokenProbability?: number;
  /** Emits nothing when the input ends in silence. */
  failsOnTrailingSilence?: boolean;
  metadata?: Record<string, string | number>;
}

/** Emits nothing for quiet input. */
export function createTransducerFiles(script: Script, options: TransducerOptions = {}): ModelFiles {
  const { tokenProbability = 0.9, failsOnTrailingSilence, metadata } = options;
  const tokens = [...'abcdefghijklmnopqrstuvwxyz']
    .map((letter) => `<${letter}>`)
    .concat(listTexts([script]), '<blk>');
  const tokenLogit = Math.log((tokenProbability * (tokens.length - 1)) / (1 - tokenProbability));
  const createLogits = ([, text, durationMs = 0]: Script[number] = [0, '<blk>']) => [
    ...createOneHot(tokens.length, tokens.indexOf(text), tokenLogit),
    ...createOneHot(DURATION_COUNT, durationMs / TRANSDUCER_FRAME_MS),
  ];

  const encoder = new GraphBuilder();
  const features = encoder.addInput('audio_signal');
  const frameCount = encoder.addInput('length', 'int64');
  const gatedFeatures = failsOnTrailingSilence
    ? encoder.addNode('Slice', [features, encoder.addIntegers(-30), frameCount, encoder.addIntegers(2)])
    : features;
  const logits = encoder.addNode('Where', [
    addLevelGate(encoder, gatedFeatures, -6),
    addTable(
      encoder,
      'script',
      listFrames(script, TRANSDUCER_FRAME_MS).map((token) => createLogits(token)),
    ),
    addTable(encoder, 'blank', [createLogits()]),
  ]);
  encoder.addOutput(
    'outputs',
    encoder.addNode('Unsqueeze', [encoder.addTranspose(logits, 1, 0), encoder.addIntegers(0)]),
  );
  encoder.addOutput('encoded_lengths', encoder.addNode('Div', [frameCount, encoder.addIntegers(8)]), 'int64');

  const decoder = new GraphBuilder();
  const targets = decoder.addInput('targets', 'int32');
  decoder.addOutput('outputs', decoder.addNode('Cast', [targets], { to: DATA_TYPES.float32 }));
  decoder.addOutput('prednet_lengths', decoder.addInput('target_length', 'int32'), 'int32');
  for (const name of ['hidden', 'cell']) decoder.addOutput(`next_${name}`, decoder.addInput(name));

  const joiner = new GraphBuilder();
  joiner.addOutput(
    'outputs',
    joiner.addReshape(joiner.addInput('encoder_outputs'), 1, 1, 1, tokens.length + DURATION_COUNT),
  );
  joiner.addInput('decoder_outputs');

  return {
    'encoder.int8.onnx': encodeWithMetadata(encoder, {
      vocab_size: tokens.length - 1,
      subsampling_factor: 8,
      pred_rnn_layers: 2,
      pred_hidden: 640,
      feat_dim: 128,
      url: 'nvidia/parakeet-tdt-0.6b-v3',
      ...metadata,
    }),
    'decoder.int8.onnx': encodeWithMetadata(decoder, {}),
    'joiner.int8.onnx': encodeWithMetadata(joiner, {}),
    'tokens.txt': encodeTokens(tokens),
  };
}

/** Emits the configured language's script, and nothing unless its features come from 16-bit sample values. */
export function createSenseVoiceFiles(scriptByLanguage: Record<string, Script>): ModelFiles {
  const tags = ['<|NEUTRAL|>', '<|Speech|>', '<|withitn|>'];
  const languageTags = SENSE_VOICE_LANGUAGES.map((language) => `<|${language}|>`);
  const tokens = ['<unk>', ...languageTags, ...tags, ...listTexts(Object.values(scriptByLanguage))];
  const tokenIdsByLanguage = SENSE_VOICE_LANGUAGES.map((language, index) =>
    [
      languageTags[index],
      ...tags,
      ...listFrames(scriptByLanguage[language] ?? [], SENSE_VOICE_FRAME_MS).map(
        (token) => token?.[1] ?? '<unk>',
      ),
    ].map((text) => tokens.indexOf(text)),
  );

  const graph = new GraphBuilder();
  const features = graph.addInput('x');
  const [, language] = ['x_length', 'language', 'text_norm'].map((name) => graph.addInput(name, 'int32'));
  const tokenIds = graph.addNode('Where', [
    addLevelGate(graph, features, 15),
    graph.addNode('Gather', [addTable(graph, 'scripts', tokenIdsByLanguage), language]),
    graph.addScalar(0),
  ]);
  const logitsByToken = addTable(
    graph,
    'identity',
    tokens.map((_, id) => createOneHot(tokens.length, id)),
  );
  graph.addOutput(
    'logits',
    graph.addNode('Gather', [logitsByToken, graph.addNode('Cast', [tokenIds], { to: DATA_TYPES.int64 })]),
  );

  return {
    'model.int8.onnx': encodeWithMetadata(graph, {
      vocab_size: tokens.length,
      lfr_window_size: 7,
      lfr_window_shift: 6,
      normalize_samples: 0,
      with_itn: 14,
      without_itn: 15,
      neg_mean: Array(560).fill(0).join(),
      inv_stddev: Array(560).fill(1).join(),
      ...Object.fromEntries(SENSE_VOICE_LANGUAGES.map((code, id) => [`lang_${code}`, id])),
    }),
    'tokens.txt': encodeTokens(tokens),
  };
}

/** Emits the requested language's text as one token. */
export function createWhisperFiles(textByLanguage: Record<string, string>): ModelFiles {
  const languages = Object.keys(textByLanguage);
  const endToken = languages.length;
  const languageTokens = languages.map((_, index) => endToken + 1 + index);
  const tokenCount = endToken + 1 + languages.length;

  const encoder = new GraphBuilder();
  const features = encoder.addInput('mel');
  for (const name of ['cross_k', 'cross_v']) encoder.addOutput(name, features);

  // Every other token of the prompt is 0, so the prompt's sum is its language token.
  const decoder = new GraphBuilder();
  const sums = decoder.addNode('CumSum', [decoder.addInput('tokens', 'int64'), decoder.addIntegers(1)]);
  const logitsBySum = Array.from({ length: tokenCount }, (_, sum) =>
    createOneHot(tokenCount, sum > endToken ? languageTokens.indexOf(sum) : endToken),
  );
  decoder.addOutput(
    'logits',
    decoder.addNode('Gather', [addTable(decoder, 'successors', logitsBySum), sums]),
  );
  for (const name of ['self_k', 'self_v']) decoder.addOutput(`next_${name}`, decoder.addInput(name));
  for (const name of ['cross_k', 'cross_v']) decoder.addInput(name);
  decoder.addInput('offset', 'int64');

  const promptTokenNames = ['sot', 'blank_id', 'translate', 'transcribe', 'no_timestamps', 'no_speech'];
  return {
    'small-encoder.int8.onnx': encodeWithMetadata(encoder, {
      ...Object.fromEntries(promptTokenNames.map((name) => [name, 0])),
      model_type: 'whisper-small',
      n_mels: 80,
      n_text_layer: 1,
      n_text_ctx: 448,
      n_text_state: 1,
      n_vocab: tokenCount,
      eot: endToken,
      is_multilingual: 1,
      sot_sequence: '0,0,0',
      all_language_tokens: languageTokens.join(),
      all_language_codes: languages.join(),
    }),
    'small-decoder.onnx': encodeWithMetadata(decoder, {}),
    'small-tokens.txt': encodeTokens(
      Object.values(textByLanguage).map((text) => Buffer.from(text).toString('base64')),
    ),
  };
}

export function writeModelFiles(directory: string, files: ModelFiles): string {
  mkdirSync(directory, { recursive: true });
  for (const [name, content] of Object.entries(files)) writeFileSync(path.join(directory, name), content);
  return directory;
}
