import { CLIP_SEGMENTS } from '../../../functions/src/engines/modelCheck/reference';
import { createScriptedModel } from './languageModel';
import { createSpeakerModel } from './speakerModel';
import { createScript, createSenseVoiceFiles, createTransducerFiles, type Script } from './speechModels';

/** One reply for each request that writes the reference clip's notes, with its keys in the schema's order. */
const NOTES_REPLIES = [
  {
    names: [],
    topics: [{ line: 1, title: 'The new office', summary: 'The rent is too high.' }],
    decisions: [
      { lines: [3], quote: 'We stay in this building', text: 'Keep the current building until spring.' },
    ],
    todos: [
      {
        lines: [4],
        quote: 'I will send him the letter',
        text: 'Send the landlord the letter.',
        owner: 'S2',
        due: 'Friday',
      },
    ],
    questions: [],
    points: [],
    views: [],
  },
  { 1: 'confirmed', 2: 'confirmed' },
  { replaced: [], minor: [], ranking: [] },
  {
    title: 'Office move postponed',
    overview: 'The team stays where it is.',
    headline: 'No move yet.',
    continued: [],
    recap: [],
  },
];

/** A generated file for each file of the standard models. Together they pass the model check. */
export function createStandardModelFiles() {
  const englishScript = createScript(CLIP_SEGMENTS);
  const chineseScript: Script = [...'房租太高了。我们决定春天再搬。'].map((text, index) => [
    600 + 180 * index,
    text,
  ]);
  return {
    parakeet: createTransducerFiles(englishScript),
    'sense-voice': createSenseVoiceFiles({ en: englishScript, zh: chineseScript }),
    titanet: { 'nemo_en_titanet_small.onnx': createSpeakerModel() },
    qwen3: { 'Qwen3-4B-Instruct-2507-Q4_K_M.gguf': createScriptedModel(NOTES_REPLIES) },
  };
}
