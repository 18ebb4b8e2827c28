import type { Term } from '@cuemark/domain';
import { foldText } from '@cuemark/domain/src/language/folding';
import { getEnclosingRange } from '../audio/samples';
import type { Word } from '../recognizer';
import { findSoundAlikes, isCapitalizedInSentence, type SoundAlike, splitAffixes } from './findSoundAlikes';
import { replaceRanges } from './indexRanges';

const MIN_SIMILARITY = 0.85;
/** Shorter names that differ by one sound, such as Maria and Mario, are different people. */
const MIN_INEXACT_SOUND_WEIGHT = 4;
/** A probability of 0.9: the model knows the name that it wrote. */
const MAX_INEXACT_CONFIDENCE = -0.1;

const isSpelledAlike = (words: readonly Word[], { spelling, startIndex, endIndex }: SoundAlike) =>
  foldText(spelling) ===
  foldText(
    words
      .slice(startIndex, endIndex)
      .map(({ text }) => splitAffixes(text).stem)
      .join(' '),
  );

function applyMatches(words: readonly Word[], matches: SoundAlike[]): Word[] {
  return replaceRanges(words, matches, ({ spelling, startIndex, endIndex }) => {
    const { prefix } = splitAffixes(words[startIndex]!.text);
    const { suffix } = splitAffixes(words[endIndex - 1]!.text);
    return [{ ...getEnclosingRange(words.slice(startIndex, endIndex)), text: prefix + spelling + suffix }];
  });
}

/** Gives the terms in `words` the case and accents that they have in `vocabulary`. */
export function restoreSpellings(words: readonly Word[], vocabulary: readonly Term[]): Word[] {
  return applyMatches(
    words,
    findSoundAlikes(words, vocabulary, 1).filter((match) => match.isNameLike && isSpelledAlike(words, match)),
  );
}

/** Replaces names that sound like a term. The audio is not consulted, so ordinary words are never replaced. */
export function repairSoundAlikes(
  words: readonly Word[],
  vocabulary: readonly Term[],
  language: string | null,
): Word[] {
  function isRepairable(match: SoundAlike): boolean {
    const { startIndex, endIndex, similarity, soundWeight, isNameLike } = match;
    const matchedWords = words.slice(startIndex, endIndex);
    if (!isNameLike || matchedWords.slice(0, -1).some(({ text }) => /[,.?!]$/.test(text))) return false;
    if (isSpelledAlike(words, match)) return true;
    // The dictionary is English, so only a capital shows a name in another language.
    if (language !== 'en' && !isCapitalizedInSentence(words, startIndex)) return false;
    const isUncertain = matchedWords.some(
      ({ confidence = -Infinity }) => confidence < MAX_INEXACT_CONFIDENCE,
    );
    return isUncertain && (similarity === 1 || soundWeight >= MIN_INEXACT_SOUND_WEIGHT);
  }
  return applyMatches(words, findSoundAlikes(words, vocabulary, MIN_SIMILARITY).filter(isRepairable));
}
