import type { FlashListRef, ListRenderItem } from '@shopify/flash-list';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import { useCallback, useContext, useEffect, useMemo, useRef, useState } from 'react';
import { View } from 'react-native';
import { isHighlight } from '../../analysis';
import { Chip, Text, VirtualList } from '../../components';
import type { AnalysisProps } from '../../hooks/useNoteAnalysis';
import { usePlayingIndex } from '../../hooks/usePlayback';
import { useServices } from '../../hooks/useServices';
import { useTimelineEvents } from '../../hooks/useTimelineEvents';
import { buildTimeline, locateText, type TimelineRow } from '../../notes';
import { useReducedMotion } from '../../theme';
import { Paragraph, type ParagraphHandlers } from './Paragraph';
import { MarkerRow, PhotoRow } from './TimelineRows';
import { useStyles } from './Transcript.styles';
import { FindContext } from './useFind';

/** Distance of the followed line from the top of the list. */
const FOLLOWED_LINE_OFFSET = 100;

const getRowKey = (row: TimelineRow) => row.key;
const getRowType = (row: TimelineRow) => row.kind;

export function TranscriptList({
  analysis,
  onHoldSegment,
  onPressSpeaker,
}: AnalysisProps & ParagraphHandlers) {
  const { note, segments, chapters } = analysis;
  const hasAudio = note.audio !== null;
  const styles = useStyles();
  const { player } = useServices();
  const isMotionReduced = useReducedMotion();
  const listRef = useRef<FlashListRef<TimelineRow>>(null);
  const events = useTimelineEvents(note);
  const rows = useMemo(() => {
    const rowEvents = events.filter((event) => event.kind === 'photo' || !isHighlight(event.marker));
    return buildTimeline(segments, rowEvents, chapters);
  }, [segments, events, chapters]);
  const playingIndex = usePlayingIndex(note.id, segments);
  const [isLaidOut, setIsLaidOut] = useState(false);
  const [isFollowing, setIsFollowing] = useState(true);

  const { currentMatch } = useContext(FindContext);
  const match = currentMatch?.tabName === 'transcript' ? currentMatch : undefined;
  if (match && isFollowing) setIsFollowing(false);
  const followedLine = match?.line ?? (isFollowing ? segments[playingIndex] : undefined);
  const { rowIndex, fraction } = locateText(rows, followedLine?.startMs ?? -1, match?.startIndex);
  const [initialIndex] = useState(rowIndex > 0 ? rowIndex : undefined);

  useEffect(() => {
    const list = listRef.current;
    if (!isLaidOut || rowIndex < 0 || !list) return;
    const scrollToLine = (height: number) =>
      list.scrollToIndex({
        index: rowIndex,
        viewOffset: fraction * height - FOLLOWED_LINE_OFFSET,
        animated: !isMotionReduced,
      });
    const getRowHeight = () => list.getLayout(rowIndex)?.height ?? 0;
    // The height of a row is an estimate until it has been rendered.
    const estimatedHeight = getRowHeight();
    let isCurrent = true;
    void scrollToLine(estimatedHeight).then(async () => {
      if (isCurrent && getRowHeight() !== estimatedHeight) await scrollToLine(getRowHeight());
    });
    return () => {
      isCurrent = false;
    };
  }, [rowIndex, fraction, isLaidOut, isMotionReduced]);

  const playFrom = useCallback(
    (startMs: number) => {
      player.playAt(note.id, startMs);
      setIsFollowing(true);
    },
    [player, note.id],
  );

  const renderRow = useCallback<ListRenderItem<TimelineRow>>(
    ({ item }) => {
      if (item.kind === 'paragraph')
        return (
          <Paragraph
            paragraph={item}
            markers={note.markers}
            playingIndex={Math.max(-1, Math.min(item.segments.length, playingIndex - item.firstSegmentIndex))}
            onPlay={hasAudio ? playFrom : undefined}
            onHoldSegment={onHoldSegment}
            onPressSpeaker={onPressSpeaker}
          />
        );
      if (item.kind === 'chapter')
        return (
          <Text role="heading" variant="headline" style={styles.chapter}>
            {item.title}
          </Text>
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
    [playingIndex, hasAudio, note.markers, playFrom, onHoldSegment, onPressSpeaker, styles],
  );

  // Browsers send touch and wheel events in place of a drag event.
  const stopFollowing = () => setIsFollowing(playingIndex < 0);
  const userScrollHandlers = {
    onScrollBeginDrag: stopFollowing,
    onTouchMove: stopFollowing,
    onWheel: stopFollowing,
  };

  return (
    <View role="region" aria-label="Transcript" style={styles.fill}>
      <VirtualList
        {...userScrollHandlers}
        ref={listRef}
        data={rows}
        renderItem={renderRow}
        keyExtractor={getRowKey}
        getItemType={getRowType}
        initialItemCount={Infinity}
        initialScrollIndex={initialIndex}
        onLoad={() => setIsLaidOut(true)}
        contentContainerStyle={styles.list}
        ListHeaderComponent={
          <Text variant="supporting" color="textTertiary" style={styles.hint}>
            {hasAudio ? 'Tap a sentence to play it. Hold it for more.' : 'Tap a sentence for more.'}
          </Text>
        }
      />
      {!isFollowing && !match && playingIndex >= 0 && (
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
