import {
  CORRECTION_PATTERN,
  isMentionNegated,
  normalizeSpeech,
  type Sentence,
  splitClauses,
} from './sentences';

const MAX_NAME_WORD_COUNT = 5;
const WORD_PATTERN = /[\p{L}\p{N}]+/gu;
const RETRACTION_PATTERN = new RegExp(`^[,. ]*(?:${CORRECTION_PATTERN.source})[, ]+\\w`);
const PAST_PREFERENCE_PATTERN = /\b(?:used to|at first|originally)\b/;

export interface Mention {
  name: string;
  /** `retracted` is a speech error that the speaker corrects at once ("Riverside, sorry, Hillcrest") or a past wish. */
  polarity: 'affirmed' | 'negated' | 'retracted';
  /** The clause up to the name. */
  prefix: string;
}

/** Ignores spaces and a plural ending, as a recogniser writes "river side" and people say "houses". */
const getNameKey = (words: readonly string[]) => words.join('').replace(/s$/, '');

/** Returns a function that finds `names` in a sentence, preferring the longest. Of two spellings, the later is reported. */
export function createMentionFinder(names: readonly string[]): (sentence: Sentence) => Mention[] {
  const nameByKey = new Map(
    names.map((name) => [getNameKey(normalizeSpeech(name).match(WORD_PATTERN) ?? []), name]),
  );
  nameByKey.delete('');

  function findInClause(clause: string, isDenied: boolean): Mention[] {
    const matches = [...clause.matchAll(WORD_PATTERN)];
    const words = matches.map(([word]) => word);
    const mentions: Mention[] = [];
    for (let firstIndex = 0; firstIndex < words.length; firstIndex++) {
      for (
        let lastIndex = Math.min(firstIndex + MAX_NAME_WORD_COUNT, words.length) - 1;
        lastIndex >= firstIndex;
        lastIndex--
      ) {
        const name = nameByKey.get(getNameKey(words.slice(firstIndex, lastIndex + 1)));
        const lastMatch = matches[lastIndex];
        if (!name || !lastMatch) continue;
        const prefix = clause.slice(0, matches[firstIndex]?.index);
        const suffix = clause.slice(lastMatch.index + lastMatch[0].length);
        const polarity = isDenied || isMentionNegated(prefix, suffix) ? 'negated' : 'affirmed';
        const isRetracted = RETRACTION_PATTERN.test(suffix) || PAST_PREFERENCE_PATTERN.test(prefix);
        mentions.push({ name, prefix, polarity: isRetracted ? 'retracted' : polarity });
        firstIndex = lastIndex;
        break;
      }
    }
    return mentions;
  }

  return ({ text, isDenied }) => splitClauses(text).flatMap((clause) => findInClause(clause, isDenied));
}
