import { LiveParagraphs, Stack, Text } from '../../components';
import type { AnalysisProps } from '../../hooks/useNoteAnalysis';
import { useLocalRow } from '../../hooks/useRecords';
import { LIVE_SESSIONS } from '../../processing';
import { MarkerGroup } from './MarkerGroup';

/** The Transcript tab's content before processing: the markers, and the text of a live transcript. */
export function PartialTranscript({ analysis }: AnalysisProps) {
  const lines = useLocalRow(LIVE_SESSIONS, analysis.note.id)?.lines ?? [];
  return (
    <>
      <MarkerGroup analysis={analysis} />
      {lines.length > 0 && (
        <Stack gap="md" role="group" aria-label="Transcribed so far">
          <Text role="heading" variant="headline">
            Transcribed so far
          </Text>
          <LiveParagraphs lines={lines} />
        </Stack>
      )}
    </>
  );
}
