import { FUNCTION_WORDS, splitWords } from '@cuemark/domain';

const MIN_FUNCTION_WORD_SHARE = 0.2;

export function isEnglishTranscript(segments: readonly { text: string }[]): boolean {
  const words = segments.flatMap(({ text }) => splitWords(text));
  const functionWords = words.filter(
    (word) => FUNCTION_WORDS.has(word.replace(/'.*/, '')) || /^(?:uh|okay|yeah)$/.test(word),
  );
  return functionWords.length >= Math.floor(words.length * MIN_FUNCTION_WORD_SHARE);
}
