import type { TranscriptSegment } from '@cuemark/domain';
import type { AnalysisProps } from '../../hooks/useNoteAnalysis';
import { SegmentSheet } from './SegmentSheet';
import { SpeakerSheet } from './SpeakerSheet';
import { TranscriptList } from './TranscriptList';
import { useSheetTarget } from './useSheetTarget';

export function TranscriptTab({ analysis }: AnalysisProps) {
  const { note, segments, isEditable } = analysis;
  const segmentSheet = useSheetTarget<TranscriptSegment>();
  const speakerSheet = useSheetTarget<string>();
  return (
    <>
      <TranscriptList
        note={note}
        segments={segments}
        onEditSegment={isEditable ? segmentSheet.open : undefined}
        onEditSpeaker={isEditable ? speakerSheet.open : undefined}
      />
      {segmentSheet.props && (
        <SegmentSheet key={`segment-${segmentSheet.key}`} {...segmentSheet.props} analysis={analysis} />
      )}
      {speakerSheet.props && (
        <SpeakerSheet key={`speaker-${speakerSheet.key}`} {...speakerSheet.props} analysis={analysis} />
      )}
    </>
  );
}
