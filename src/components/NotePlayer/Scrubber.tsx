import { type Chapter, findIndexAtOffset, type Note, SECOND_MS } from '@cuemark/domain';
import Bookmark from 'lucide-react-native/icons/bookmark';
import Camera from 'lucide-react-native/icons/camera';
import { memo, useRef, useState } from 'react';
import { type GestureResponderEvent, View } from 'react-native';
import { usePlaybackPosition } from '../../hooks/usePlayback';
import { useServices } from '../../hooks/useServices';
import { useTimelineEvents } from '../../hooks/useTimelineEvents';
import type { TimelineEvent } from '../../notes';
import { clampPosition, SKIP_INTERVAL_MS } from '../../playback';
import { useIsLargeText } from '../../theme';
import { formatOffset } from '../../utils/format';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { EVENT_ICON_SIZE, useStyles } from './Scrubber.styles';

const ADJUST_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

const toPercentage = (offsetMs: number, durationMs: number) =>
  `${Math.min(1, offsetMs / Math.max(1, durationMs)) * 100}%` as const;

const EventMarks = memo(function EventMarks({
  events,
  durationMs,
}: {
  events: readonly TimelineEvent[];
  durationMs: number;
}) {
  const styles = useStyles();
  return events.map(({ key, kind, startMs }) => (
    <View
      key={key}
      role="img"
      aria-label={`${kind === 'marker' ? 'Marker' : 'Photo'} at ${formatOffset(startMs)}`}
      style={[styles.event, { left: toPercentage(startMs, durationMs) }]}
    >
      <Icon
        icon={kind === 'marker' ? Bookmark : Camera}
        size={EVENT_ICON_SIZE}
        color="warning"
        solid={kind === 'marker'}
      />
    </View>
  ));
});

/** Dragging previews the position; releasing seeks. */
export function Scrubber({ note, chapters }: { note: Note; chapters: readonly Chapter[] }) {
  const styles = useStyles();
  const { player } = useServices();
  const events = useTimelineEvents(note);
  const playbackMs = usePlaybackPosition(note.id);
  const [previewMs, setPreviewMs] = useState<number | null>(null);
  const boundsRef = useRef({ pageLeft: 0, width: 1 });
  const positionMs = previewMs ?? playbackMs;
  const percentage = toPercentage(positionMs, note.durationMs);
  const showsChapter = !useIsLargeText() && chapters.length > 1;

  function getOffsetAtTouch({ nativeEvent }: GestureResponderEvent): number {
    const { pageLeft, width } = boundsRef.current;
    return clampPosition(((nativeEvent.pageX - pageLeft) / width) * note.durationMs, note);
  }

  function startDrag(event: GestureResponderEvent) {
    boundsRef.current.pageLeft = event.nativeEvent.pageX - event.nativeEvent.locationX;
    setPreviewMs(getOffsetAtTouch(event));
  }

  function finishDrag(event: GestureResponderEvent) {
    player.seekTo(note.id, getOffsetAtTouch(event));
    setPreviewMs(null);
  }

  return (
    <View style={styles.scrubber}>
      <View
        accessible
        role="slider"
        aria-label="Playback position"
        aria-valuemin={0}
        aria-valuemax={Math.floor(note.durationMs / SECOND_MS)}
        aria-valuenow={Math.floor(positionMs / SECOND_MS)}
        aria-valuetext={`${formatOffset(positionMs)} of ${formatOffset(note.durationMs)}`}
        accessibilityActions={ADJUST_ACTIONS}
        onAccessibilityAction={({ nativeEvent }) =>
          player.skipBy(
            note.id,
            nativeEvent.actionName === 'increment' ? SKIP_INTERVAL_MS : -SKIP_INTERVAL_MS,
          )
        }
        onLayout={({ nativeEvent }) => {
          boundsRef.current.width = nativeEvent.layout.width;
        }}
        onStartShouldSetResponder={() => true}
        onResponderTerminationRequest={() => false}
        onResponderGrant={startDrag}
        onResponderMove={(event) => setPreviewMs(getOffsetAtTouch(event))}
        onResponderRelease={finishDrag}
        onResponderTerminate={() => setPreviewMs(null)}
        style={styles.slider}
      >
        <View style={styles.track}>
          <View style={[styles.fill, { width: percentage }]} />
          {chapters.slice(1).map(({ startMs }, index) => (
            <View key={index} style={[styles.chapterGap, { left: toPercentage(startMs, note.durationMs) }]} />
          ))}
          <EventMarks events={events} durationMs={note.durationMs} />
          <View style={[styles.thumb, previewMs !== null && styles.draggedThumb, { left: percentage }]} />
        </View>
      </View>
      <View aria-hidden style={styles.times}>
        <Text variant="mono" color={previewMs === null ? 'textSecondary' : 'accent'}>
          {formatOffset(positionMs)}
        </Text>
        <Text
          variant="caption"
          color="textSecondary"
          align="center"
          numberOfLines={1}
          style={styles.chapterTitle}
        >
          {showsChapter && chapters[Math.max(0, findIndexAtOffset(chapters, positionMs))]?.text}
        </Text>
        <Text variant="mono" color="textSecondary">{`-${formatOffset(note.durationMs - positionMs)}`}</Text>
      </View>
    </View>
  );
}
