import { sumValues } from '@cuemark/domain';
import { getDurationMs, getEnclosingRange, type TimeRange } from '../audio/samples';
import type { Word } from '../recognizer';
import { findWords } from '../wordSpacing';
import type { SherpaResult } from './sherpaOnnx';

/** One encoder frame; a reported duration can be zero. */
const MIN_TOKEN_MS = 80;
/** Without a reported duration, a token lasts until the next one, but no longer than this. */
const MAX_TOKEN_MS = 320;
const BYTE_TOKEN_PATTERN = /^<0x([\dA-F]{1,2})>$/;
const CONTROL_TOKEN_PATTERN = /<(unk|\|.*\|)>/;

/** Whisper reports no times, so its whole text is one token that fills the utterance. */
function listTimedTokens(
  { text, tokens, timestamps, durations, ys_log_probs: logProbabilities }: SherpaResult,
  durationMs: number,
): Word[] {
  if (timestamps.length !== tokens.length) return [{ text: text.trim(), startMs: 0, endMs: durationMs }];
  const clampTime = (timeMs: number) => Math.min(durationMs, Math.max(0, timeMs));
  // A character outside the vocabulary arrives as one token per UTF-8 byte.
  const byteDecoder = new TextDecoder();
  return tokens.map((token, index) => {
    const startMs = 1000 * timestamps[index]!;
    const seconds = durations[index];
    const endMs =
      seconds === undefined
        ? Math.min(startMs + MAX_TOKEN_MS, 1000 * (timestamps[index + 1] ?? Infinity))
        : startMs + Math.max(MIN_TOKEN_MS, 1000 * seconds);
    const hexByte = BYTE_TOKEN_PATTERN.exec(token)?.[1];
    return {
      text: hexByte
        ? byteDecoder.decode(Uint8Array.of(parseInt(hexByte, 16)), { stream: true })
        : token.replace(CONTROL_TOKEN_PATTERN, ''),
      startMs: clampTime(startMs),
      endMs: clampTime(endMs),
      confidence: logProbabilities[index],
    };
  });
}

/** Divides a token's time evenly among its UTF-16 code units. A leading space takes none. */
function listCharacterRanges(token: Word): TimeRange[] {
  const spaceCount = token.text.length - token.text.trimStart().length;
  const characterMs = getDurationMs(token) / (token.text.length - spaceCount || 1);
  const getTimeMs = (index: number) =>
    Math.round(token.startMs + characterMs * Math.max(0, index - spaceCount));
  return Array.from({ length: token.text.length }, (_, index) => ({
    startMs: getTimeMs(index),
    endMs: getTimeMs(index + 1),
  }));
}

export function alignWords(result: SherpaResult, durationMs: number): Word[] {
  const tokens = listTimedTokens(result, durationMs);
  const characterRanges = tokens.flatMap(listCharacterRanges);
  const tokenIndexes = tokens.flatMap(({ text }, tokenIndex) => Array<number>(text.length).fill(tokenIndex));
  return findWords(tokens.map(({ text }) => text).join('')).map(({ text, index }) => {
    // Final punctuation is emitted in the pause after its word.
    const spokenLength = text.replace(/\p{P}+$/u, '').length || text.length;
    const logProbabilities = [...new Set(tokenIndexes.slice(index, index + spokenLength))].flatMap(
      (tokenIndex) => tokens[tokenIndex]!.confidence ?? [],
    );
    return {
      text,
      ...getEnclosingRange(characterRanges.slice(index, index + spokenLength)),
      ...(logProbabilities.length > 0 && {
        confidence: sumValues(logProbabilities) / logProbabilities.length,
      }),
    };
  });
}
