import type { TranscriptSegment } from '@cuemark/domain';
import { useCallback } from 'react';
import { ClipSheet, NoteCommentSheet } from '../../components';
import { useServices } from '../../hooks/useServices';
import { useSheetTarget } from '../../hooks/useSheetTarget';
import { SegmentActionSheet } from './SegmentActionSheet';
import { SegmentSheet } from './SegmentSheet';
import { SpeakerSheet } from './SpeakerSheet';
import { TranscriptList } from './TranscriptList';
import type { EditorProps } from './types';

export function TranscriptTab({ analysis, editor }: EditorProps) {
  const { ui } = useServices().dependencies;
  const { open: openActions, ...actionSheet } = useSheetTarget<TranscriptSegment>();
  const segmentSheet = useSheetTarget<TranscriptSegment>();
  const speakerSheet = useSheetTarget<string>();
  const clipSheet = useSheetTarget<TranscriptSegment>();
  const commentSheet = useSheetTarget<number>();
  const holdSegment = useCallback(
    (segment: TranscriptSegment) => {
      ui.triggerHaptic('impact');
      openActions(segment);
    },
    [ui, openActions],
  );
  return (
    <>
      <TranscriptList
        analysis={analysis}
        onHoldSegment={holdSegment}
        onPressSpeaker={editor && speakerSheet.open}
      />
      {actionSheet.props && (
        <SegmentActionSheet
          key={`actions-${actionSheet.key}`}
          {...actionSheet.props}
          analysis={analysis}
          editor={editor}
          onCorrect={segmentSheet.open}
          onComment={commentSheet.open}
          onClip={clipSheet.open}
        />
      )}
      {segmentSheet.props && (
        <SegmentSheet key={`segment-${segmentSheet.key}`} {...segmentSheet.props} analysis={analysis} />
      )}
      {commentSheet.props && (
        <NoteCommentSheet
          note={analysis.note}
          atMs={commentSheet.props.target}
          visible={commentSheet.props.visible}
          onClose={commentSheet.props.onClose}
        />
      )}
      {clipSheet.props && (
        <ClipSheet
          key={`clip-${clipSheet.key}`}
          note={analysis.note}
          range={clipSheet.props.target}
          visible={clipSheet.props.visible}
          onClose={clipSheet.props.onClose}
        />
      )}
      {speakerSheet.props && (
        <SpeakerSheet key={`speaker-${speakerSheet.key}`} {...speakerSheet.props} analysis={analysis} />
      )}
    </>
  );
}
