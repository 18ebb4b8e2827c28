import { HOUR_MS, MINUTE_MS, SECOND_MS, type TranscriptSegment } from '@cuemark/domain';

function formatCueTime(offsetMs: number, decimalMark: string): string {
  const units = [offsetMs / HOUR_MS, (offsetMs / MINUTE_MS) % 60, (offsetMs / SECOND_MS) % 60];
  const time = units.map((value) => String(Math.floor(value)).padStart(2, '0')).join(':');
  return `${time}${decimalMark}${String(offsetMs % SECOND_MS).padStart(3, '0')}`;
}

/** `formatPayload` receives an empty `speaker` when the transcript has only one. */
function formatCues(
  segments: readonly TranscriptSegment[],
  decimalMark: string,
  formatPayload: (speaker: string, text: string) => string,
): string {
  const hasMultipleSpeakers = new Set(segments.map((segment) => segment.speaker)).size > 1;
  const cues = segments
    .filter((segment) => segment.text.trim())
    .map(({ speaker, startMs, endMs, text }, index) => {
      // A blank line would end the cue.
      const payload = formatPayload(hasMultipleSpeakers ? speaker : '', text)
        .replace(/\s+/g, ' ')
        .trim();
      return `${index + 1}\n${formatCueTime(startMs, decimalMark)} --> ${formatCueTime(endMs, decimalMark)}\n${payload}\n\n`;
    });
  return cues.join('');
}

/** SRT has no escaping, so an arrow and the start of a tag or a style override become similar characters. */
export function formatTranscriptSrt(segments: readonly TranscriptSegment[]): string {
  return formatCues(segments, ',', (speaker, text) =>
    (speaker ? `${speaker}: ${text}` : text)
      .replace(/-->/g, '→')
      .replace(/<(?=\/?[a-z])/gi, '‹')
      .replace(/\{(?=\\)/g, '｛'),
  );
}

const escapeCueText = (text: string) =>
  text.replace(/&/g, '&amp;').replace(/</g, '&lt;').replace(/>/g, '&gt;');

export function formatTranscriptVtt(segments: readonly TranscriptSegment[]): string {
  const formatPayload = (speaker: string, text: string) =>
    (speaker && `<v ${escapeCueText(speaker)}>`) + escapeCueText(text);
  return `WEBVTT\n\n${formatCues(segments, '.', formatPayload)}`;
}
