import { readFile } from 'node:fs/promises';
import { LANGUAGE_NAMES } from '@cuemark/domain';
import { PARAKEET_LANGUAGES } from '../../standardModels';
import { readModelMetadata } from '../onnx/readModelMetadata';
import type { SpeechModelFiles } from './modelFiles';

async function readLanguageList(filePath: string): Promise<string[]> {
  const languages = (await readFile(filePath, 'utf8')).toLowerCase().match(/[^\s,;]+/g);
  if (languages?.every((language) => /^[a-z]{2,3}$/.test(language))) return languages;
  throw new Error(`"${filePath}" must be UTF-8 text that lists ISO 639 codes, such as "en de"`);
}

/** NeMo exports name their language in `language`, or in `url` as in `stt_de_fastconformer`. */
function getTransducerLanguages({ url = '', language = '' }: Record<string, string | undefined>): string[] {
  // Models trained from v3, such as Ultra, name it too.
  if (url.includes('parakeet-tdt-0.6b-v3')) return PARAKEET_LANGUAGES;
  const terms = `${url} ${language}`.toLowerCase().split(/[^a-z]+/);
  const languages = Object.entries(LANGUAGE_NAMES)
    .filter(([code, name]) => terms.includes(code) || terms.includes(name.toLowerCase()))
    .map(([code]) => code);
  return languages.length > 0 ? languages : ['en'];
}

/** ISO 639 codes from the model's metadata. An optional `languages.txt` overrides them. */
export async function readModelLanguages(files: SpeechModelFiles): Promise<string[]> {
  if (files.languageList) return readLanguageList(files.languageList);
  if (files.kind === 'senseVoice') {
    const metadata = await readModelMetadata(files.graphs.model);
    const languages = Object.keys(metadata).flatMap((key) => /^lang_([a-z]{2})$/.exec(key)?.[1] ?? []);
    if (languages.length === 0) throw new Error(`"${files.graphs.model}" is not a SenseVoice model`);
    return languages;
  }
  const metadata = await readModelMetadata(files.graphs.encoder);
  if (files.kind === 'transducer') return getTransducerLanguages(metadata);
  return (metadata.is_multilingual === '1' && metadata.all_language_codes?.split(',')) || ['en'];
}
