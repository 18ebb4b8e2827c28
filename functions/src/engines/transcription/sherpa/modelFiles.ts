import { readdir } from 'node:fs/promises';
import path from 'node:path';

/** File paths. `kind` and the keys of `graphs` are sherpa-onnx's configuration keys. */
export type SpeechModelFiles = { tokens: string; languageList: string | undefined } & (
  | { kind: 'transducer'; graphs: { encoder: string; decoder: string; joiner: string } }
  | { kind: 'whisper'; graphs: { encoder: string; decoder: string } }
  | { kind: 'senseVoice'; graphs: { model: string } }
);

/** Locates a sherpa-onnx model's files, preferring quantised ones, without loading them. */
export async function findModelFiles(directory: string): Promise<SpeechModelFiles> {
  // macOS writes a hidden `._NAME` beside each file that it copies to another file system.
  const filePaths = (await readdir(directory))
    .filter((fileName) => !fileName.startsWith('.'))
    .map((fileName) => path.join(directory, fileName));
  const findFile = (suffix: string) =>
    [suffix.replace('.onnx', '.int8.onnx'), suffix].flatMap((candidate) =>
      filePaths.filter((filePath) => filePath.endsWith(candidate)),
    )[0];
  const requireFile = (suffix: string) => {
    const filePath = findFile(suffix);
    if (!filePath) throw new Error(`Speech model directory "${directory}" has no *${suffix} file`);
    return filePath;
  };

  const textFiles = { tokens: requireFile('tokens.txt'), languageList: findFile('languages.txt') };
  const model = findFile('model.onnx');
  if (model && !findFile('encoder.onnx')) return { ...textFiles, kind: 'senseVoice', graphs: { model } };
  const graphs = { encoder: requireFile('encoder.onnx'), decoder: requireFile('decoder.onnx') };
  const joiner = findFile('joiner.onnx');
  return joiner
    ? { ...textFiles, kind: 'transducer', graphs: { ...graphs, joiner } }
    : { ...textFiles, kind: 'whisper', graphs };
}
