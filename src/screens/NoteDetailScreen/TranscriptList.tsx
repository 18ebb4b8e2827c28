import type { Note, TranscriptSegment } from '@cuemark/domain';
import type { FlashListRef, ListRenderItem } from '@shopify/flash-list';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import { useCallback, useEffect, useMemo, useRef, useState } from 'react';
import { View } from 'react-native';
import { Chip, VirtualList } from '../../components';
import { useObservable } from '../../hooks/useObservable';
import { useServices } from '../../hooks/useServices';
import { useTimelineEvents } from '../../hooks/useTimelineEvents';
import { buildTimeline, findActiveRowIndex, type TimelineRow } from '../../notes';
import { useReducedMotion } from '../../theme';
import { MarkerRow, PhotoRow, type SegmentEditHandlers, SegmentRow } from './TimelineRows';
import { useStyles } from './Transcript.styles';

const ACTIVE_ROW_TOP_OFFSET = 100;

const getRowKey = (row: TimelineRow) => row.key;
const getRowType = (row: TimelineRow) => row.kind;

interface TranscriptListProps extends SegmentEditHandlers {
  note: Note;
  segments: readonly TranscriptSegment[];
}

export function TranscriptList({ note, segments, onEditSegment, onEditSpeaker }: TranscriptListProps) {
  const styles = useStyles();
  const { player } = useServices();
  const isMotionReduced = useReducedMotion();
  const listRef = useRef<FlashListRef<TimelineRow>>(null);
  const events = useTimelineEvents(note);
  const rows = useMemo(() => buildTimeline(segments, events), [segments, events]);
  const activeIndex = useObservable(player.store, ({ noteId, positionMs }) =>
    noteId === note.id ? findActiveRowIndex(rows, positionMs) : -1,
  );
  const [initialIndex] = useState(activeIndex > 0 ? activeIndex : undefined);
  const [isLaidOut, setIsLaidOut] = useState(false);
  const [isFollowing, setIsFollowing] = useState(true);

  useEffect(() => {
    if (!isLaidOut || !isFollowing || activeIndex < 0) return;
    void listRef.current?.scrollToIndex({
      index: activeIndex,
      viewOffset: -ACTIVE_ROW_TOP_OFFSET,
      animated: !isMotionReduced,
    });
  }, [activeIndex, isLaidOut, isFollowing, isMotionReduced]);

  const playFrom = useCallback(
    (startMs: number) => {
      player.playAt(note.id, startMs);
      setIsFollowing(true);
    },
    [player, note.id],
  );

  const renderRow = useCallback<ListRenderItem<TimelineRow>>(
    ({ item, index }) => {
      if (item.kind === 'segment')
        return (
          <SegmentRow
            row={item}
            isActive={index === activeIndex}
            isPlayed={index < activeIndex}
            onPlay={playFrom}
            onEditSegment={onEditSegment}
            onEditSpeaker={onEditSpeaker}
          />
        );
      return (
        <View style={styles.eventFrame}>
          {item.kind === 'marker' ? (
            <MarkerRow marker={item.marker} onPlay={playFrom} />
          ) : (
            <PhotoRow attachment={item.attachment} startMs={item.startMs} onPlay={playFrom} />
          )}
        </View>
      );
    },
    [activeIndex, playFrom, onEditSegment, onEditSpeaker, styles],
  );

  // Browsers send touch and wheel events in place of a drag event.
  const stopFollowing = () => setIsFollowing(activeIndex < 0);
  const userScrollHandlers = {
    onScrollBeginDrag: stopFollowing,
    onTouchMove: stopFollowing,
    onWheel: stopFollowing,
  };

  return (
    <View role="region" aria-label="Transcript" style={styles.transcript}>
      <VirtualList
        {...userScrollHandlers}
        ref={listRef}
        data={rows}
        renderItem={renderRow}
        keyExtractor={getRowKey}
        getItemType={getRowType}
        initialScrollIndex={initialIndex}
        onLoad={() => setIsLaidOut(true)}
        contentContainerStyle={styles.list}
      />
      {!isFollowing && activeIndex >= 0 && (
        <View style={styles.followChip}>
          <Chip
            selected
            role="button"
            label="Follow playback"
            icon={LocateFixed}
            onPress={() => setIsFollowing(true)}
          />
        </View>
      )}
    </View>
  );
}
