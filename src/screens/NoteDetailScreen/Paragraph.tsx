import type { Marker, TranscriptSegment } from '@cuemark/domain';
import { Fragment, memo, useRef } from 'react';
import { Pressable } from 'react-native';
import { isHighlighted } from '../../analysis';
import { Text } from '../../components';
import type { TimelineParagraph } from '../../notes';
import { getSpeakerColorToken } from '../../theme';
import { formatOffset } from '../../utils/format';
import { MarkedText } from './FindableText';
import { useStyles } from './Transcript.styles';

/** A shorter paragraph, such as "Ok.", has no time. */
const MIN_TIMED_LENGTH = 30;
const LONG_PRESS_ACTIONS = [{ name: 'longpress', label: 'More actions' }];

export interface ParagraphHandlers {
  onHoldSegment: (segment: TranscriptSegment) => void;
  /** Undefined for a read-only transcript. */
  onPressSpeaker?: (speaker: string) => void;
}

interface ParagraphProps extends ParagraphHandlers {
  paragraph: TimelineParagraph;
  markers: Marker[];
  /** Index in `paragraph.segments`: -1 before playback reaches them, and their count once it has passed them. */
  playingIndex: number;
  /** Undefined for a note without audio. */
  onPlay?: (startMs: number) => void;
}

export const Paragraph = memo(function Paragraph({
  paragraph: { segments, speakerIndex, startsTurn, startMs, textLength },
  markers,
  playingIndex,
  onPlay,
  onHoldSegment,
  onPressSpeaker,
}: ParagraphProps) {
  const styles = useStyles();
  const [firstSegment] = segments;
  const touchedRef = useRef<TranscriptSegment | 'speaker' | null>(null);

  // A span only records the touch, which then bubbles to the Pressable: browsers have no long press on text.
  const createSpanProps = (span: TranscriptSegment | 'speaker') => ({
    role: 'none' as const,
    onStartShouldSetResponder() {
      touchedRef.current = span;
      return false;
    },
  });
  function takeTouchedSpan() {
    const span = touchedRef.current;
    touchedRef.current = null;
    return { isSpeaker: span === 'speaker', segment: span && span !== 'speaker' ? span : firstSegment };
  }
  function handlePress() {
    const { isSpeaker, segment } = takeTouchedSpan();
    if (isSpeaker && onPressSpeaker) onPressSpeaker(segment.speaker);
    else if (onPlay) onPlay(segment.startMs);
    else onHoldSegment(segment);
  }
  const handleLongPress = () => onHoldSegment(takeTouchedSpan().segment);

  return (
    <Pressable
      role="button"
      accessibilityHint={`Plays from ${formatOffset(startMs)}`}
      accessibilityActions={LONG_PRESS_ACTIONS}
      onAccessibilityAction={handleLongPress}
      onPress={handlePress}
      onLongPress={handleLongPress}
      style={({ pressed }) => [styles.paragraph, pressed && styles.pressedParagraph]}
    >
      <Text variant="prose">
        {startsTurn && (
          <Text
            {...createSpanProps('speaker')}
            variant="label"
            color={getSpeakerColorToken(speakerIndex)}
            style={styles.runIn}
          >
            {`${firstSegment.speaker}\u2002`}
          </Text>
        )}
        {textLength >= MIN_TIMED_LENGTH && (
          <Text variant="mono" color="textTertiary" style={styles.runIn}>{`${formatOffset(startMs)} `}</Text>
        )}
        {segments.map((segment, index) => (
          <Fragment key={segment.id}>
            {index > 0 && ' '}
            <Text
              {...createSpanProps(segment)}
              aria-current={index === playingIndex}
              variant="prose"
              color={index < playingIndex ? 'textSecondary' : 'textPrimary'}
              style={[
                isHighlighted(markers, segment) && styles.highlightedSegment,
                index === playingIndex && styles.playingSegment,
              ]}
            >
              <MarkedText line={segment} isDoubtful={segment.isDoubtful} />
            </Text>
          </Fragment>
        ))}
      </Text>
    </Pressable>
  );
});
