import { sumValues } from '@cuemark/domain/src/common/arithmetic';
import type { TimeRange } from '../audio/samples';

const ENCODER_FRAME_MS = 24;
/** Share of a token's attention that is cut from each end of its frames, which excludes adjacent pauses. */
const TRIMMED_ATTENTION_SHARE = 0.08;

function trimFrames(attention: Float32Array, startFrame: number, endFrame: number): TimeRange {
  const limit = sumValues(attention.subarray(startFrame, endFrame)) * TRIMMED_ATTENTION_SHARE;
  for (let sum = 0; startFrame < endFrame && (sum += attention[startFrame]!) < limit;) startFrame++;
  for (let sum = 0; startFrame < endFrame && (sum += attention[endFrame - 1]!) < limit;) endFrame--;
  return { startMs: startFrame * ENCODER_FRAME_MS, endMs: endFrame * ENCODER_FRAME_MS };
}

/** Assigns consecutive frames to the tokens so that the attention they cover is maximal (dynamic time warping). */
export function alignTokens(attentionRows: Float32Array[]): TimeRange[] {
  const frameCount = attentionRows[0]?.length ?? 0;
  // totals[t][f]: the best coverage of the first f frames by the first t tokens.
  const totals = [new Float64Array(frameCount + 1)];
  for (const attention of attentionRows) {
    const previousRow = totals.at(-1)!;
    const row = new Float64Array(frameCount + 1);
    for (let frame = 0; frame < frameCount; frame++) {
      row[frame + 1] = Math.max(previousRow[frame + 1]!, row[frame]! + attention[frame]!);
    }
    totals.push(row);
  }

  const ranges: TimeRange[] = [];
  let frame = frameCount;
  for (let tokenIndex = attentionRows.length - 1; tokenIndex >= 0; tokenIndex--) {
    const endFrame = frame;
    while (frame > 0 && totals[tokenIndex + 1]![frame]! > totals[tokenIndex]![frame]!) frame--;
    ranges.unshift(trimFrames(attentionRows[tokenIndex]!, frame, endFrame));
  }
  return ranges;
}
