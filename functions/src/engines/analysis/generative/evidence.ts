import { type AiItem, convertSpokenNumbers, splitSentences } from '@cuemark/domain';
import { z } from 'zod';
import {
  areFiguresSupported,
  createFigureCheck,
  createQuotationLocator,
  getLineText,
  type TranscriptLine,
} from '../../languageModel';
import type { Recording } from './recording';

// Every string and array of a reply is bounded, so that constrained decoding terminates.
export const labelSchema = z.string().max(80);
export const sentenceSchema = z.string().max(400);
export const numberSchema = z.int().min(0).max(99_999);
/** The evidence comes first, so the model selects it before it writes. */
export const claimSchema = z.object({
  lines: z.array(numberSchema).max(6),
  quote: sentenceSchema,
  text: sentenceSchema.min(1),
});
type Claim = z.infer<typeof claimSchema>;

export interface GroundedItem extends AiItem {
  speaker: string;
  /** The quoted line first. */
  lineNumbers: [number, ...number[]];
  /** False when the quotation does not occur; the item then starts at its first cited line, and is doubtful. */
  isQuoted: boolean;
}

/** A figure is often said in the question or the answer beside the quoted line. */
const FIGURE_LINE_RADIUS = 2;

/** The lines up to `beforeCount` before and `afterCount` after each of `lineNumbers`, in order. */
export function getSurroundingLines(
  { lines }: Recording,
  lineNumbers: readonly number[],
  beforeCount: number,
  afterCount = beforeCount,
): TranscriptLine[] {
  const nearLines = lineNumbers.flatMap((number) =>
    lines.slice(Math.max(0, number - 1 - beforeCount), number + afterCount),
  );
  return [...new Set(nearLines)].sort((left, right) => left.number - right.number);
}

export function createEvidenceChecker(recording: Recording) {
  const { input, isEnglish } = recording;
  const listUnknownFigures = createFigureCheck(
    [...recording.lines.map(getLineText), input.typedNotes, ...(input.slides ?? [])].join('\n'),
  );

  /** A figure from elsewhere, such as a house number, passes unless the quotation has one that `text` lacks. */
  function hasSupportedFigures(text: string, quotedText: string, lineNumbers: number[]): boolean {
    const evidence = getSurroundingLines(recording, lineNumbers, FIGURE_LINE_RADIUS)
      .map(getLineText)
      .join('\n');
    return (
      areFiguresSupported(text, evidence, isEnglish) ||
      [...listUnknownFigures(text), ...createFigureCheck(text)(convertSpokenNumbers(quotedText))].length === 0
    );
  }

  return {
    /** Returns a function that takes a claim's time and speaker from `chunk`; null when it points at nothing there. */
    createClaimResolver(chunk: readonly TranscriptLine[]) {
      const locateQuotation = createQuotationLocator(chunk);
      return (claim: Claim): GroundedItem | null => {
        const quotation = locateQuotation(claim);
        const citedLines = chunk.filter(({ number }) => claim.lines.includes(number));
        const line = quotation?.line ?? citedLines[0];
        const segment = quotation?.segment ?? line?.parts[0]?.segment;
        const text = claim.text.trim();
        if (!line || !segment || !text) return null;
        const segments = quotation?.segments ?? [segment];
        // Beside a quotation from another line, the cited numbers are wrong.
        const otherLines = citedLines.includes(line) ? citedLines.filter((other) => other !== line) : [];
        const lineNumbers: GroundedItem['lineNumbers'] = [
          line.number,
          ...otherLines.map(({ number }) => number),
        ];
        const isSupported =
          quotation &&
          hasSupportedFigures(text, segments.map((quoted) => quoted.text).join(' '), lineNumbers);
        return {
          text,
          startMs: segment.startMs,
          segmentIds: segments.map(({ id }) => id),
          speaker: segment.speaker,
          lineNumbers,
          isQuoted: quotation !== null,
          ...(!isSupported && { isDoubtful: true }),
        };
      };
    },

    /** For prose that cites nothing: omits each sentence with a figure that the recording never states. */
    removeUnsupportedSentences(text: string): string {
      if (!isEnglish || listUnknownFigures(text).length === 0) return text.trim();
      return splitSentences(text)
        .filter((sentence) => listUnknownFigures(sentence).length === 0)
        .join(' ');
    },
  };
}

export type EvidenceChecker = ReturnType<typeof createEvidenceChecker>;
