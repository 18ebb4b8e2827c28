import { HOUR_MS, MINUTE_MS, SECOND_MS, type TranscriptSegment } from '@cuemark/domain';

function formatCueTime(offsetMs: number): string {
  const units = [offsetMs / HOUR_MS, (offsetMs / MINUTE_MS) % 60, (offsetMs / SECOND_MS) % 60];
  const time = units.map((value) => String(Math.floor(value)).padStart(2, '0')).join(':');
  return `${time},${String(offsetMs % SECOND_MS).padStart(3, '0')}`;
}

export function formatTranscriptSrt(segments: readonly TranscriptSegment[]): string {
  const hasMultipleSpeakers = new Set(segments.map((segment) => segment.speaker)).size > 1;
  const cues = segments
    .filter((segment) => segment.text.trim())
    .map(({ speaker, startMs, endMs, text }, index) => {
      // SRT has no escaping: a blank line would end the cue and an arrow would start another.
      const line = (hasMultipleSpeakers ? `${speaker}: ${text}` : text)
        .replace(/\s+/g, ' ')
        .replace(/-->/g, '→');
      return `${index + 1}\n${formatCueTime(startMs)} --> ${formatCueTime(endMs)}\n${line.trim()}\n\n`;
    });
  return cues.join('');
}
