import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';

export interface SpeechModel {
  encoder: string;
  decoder: string;
  /** Present for a NeMo transducer such as Parakeet, absent for Whisper. */
  joiner: string | undefined;
  tokens: string;
  languages: string[];
}

/** Locates a sherpa-onnx model's files, preferring quantised ones, without loading them. */
export async function readModelDirectory(directory: string): Promise<SpeechModel> {
  const filePaths = (await readdir(directory)).map((fileName) => path.join(directory, fileName));
  const findFile = (suffix: string) =>
    [suffix.replace('.onnx', '.int8.onnx'), suffix].flatMap((candidate) =>
      filePaths.filter((filePath) => filePath.endsWith(candidate)),
    )[0];
  const requireFile = (suffix: string) => {
    const filePath = findFile(suffix);
    if (!filePath) throw new Error(`SPEECH_MODEL_DIRECTORY "${directory}" has no *${suffix} file`);
    return filePath;
  };

  const languages = (await readFile(requireFile('languages.txt'), 'utf8'))
    .toLowerCase()
    .split(/[\s,]+/)
    .filter(Boolean);
  if (languages.length === 0 || !languages.every((language) => /^[a-z]{2,3}$/.test(language))) {
    throw new Error(
      `languages.txt in "${directory}" must be UTF-8 text that lists ISO 639 codes, such as "en de"`,
    );
  }
  return {
    encoder: requireFile('encoder.onnx'),
    decoder: requireFile('decoder.onnx'),
    joiner: findFile('joiner.onnx'),
    tokens: requireFile('tokens.txt'),
    languages,
  };
}
