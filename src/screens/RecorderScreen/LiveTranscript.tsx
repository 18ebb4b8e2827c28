import type { LiveLine } from '@cuemark/domain';
import { memo, useRef } from 'react';
import { type NativeScrollEvent, ScrollView } from 'react-native';
import { LiveParagraphs, Stack, Text } from '../../components';
import { useObservable } from '../../hooks/useObservable';
import { useServices } from '../../hooks/useServices';
import { AddMinutesButton } from './AddMinutesButton';
import { useStyles } from './RecorderScreen.styles';
import { useLiveStatus } from './useLiveStatus';

/** The view follows new text until the user scrolls further back than this. */
const FOLLOW_DISTANCE = 48;
const NO_LINES: readonly LiveLine[] = [];

export const LiveTranscript = memo(function LiveTranscript({ noteId }: { noteId: string }) {
  const styles = useStyles();
  const { store } = useServices().liveTranscriber;
  const lines = useObservable(store, (state) => (state.noteId === noteId ? state.lines : NO_LINES));
  const { message, isDelayed, needsMinutes } = useLiveStatus(noteId);
  const scrollViewRef = useRef<ScrollView>(null);
  const isFollowingRef = useRef(true);

  function updateFollowing({ contentOffset, contentSize, layoutMeasurement }: NativeScrollEvent) {
    isFollowingRef.current =
      contentSize.height - contentOffset.y - layoutMeasurement.height < FOLLOW_DISTANCE;
  }

  function scrollToLatestLine() {
    if (isFollowingRef.current) scrollViewRef.current?.scrollToEnd({ animated: false });
  }

  return (
    <Stack gap="sm" role="group" aria-label="Live transcript" style={styles.liveTranscript}>
      <ScrollView
        ref={scrollViewRef}
        tabIndex={0}
        nestedScrollEnabled
        style={styles.liveText}
        contentContainerStyle={styles.liveParagraphs}
        scrollEventThrottle={100}
        onScroll={({ nativeEvent }) => updateFollowing(nativeEvent)}
        onContentSizeChange={scrollToLatestLine}
        onLayout={scrollToLatestLine}
      >
        {lines.length === 0 && (
          <Text variant="prose" color="textTertiary">
            What is said appears here.
          </Text>
        )}
        <LiveParagraphs lines={lines} highlightsLatest />
      </ScrollView>
      <Text
        aria-live="polite"
        variant="supporting"
        color={isDelayed ? 'warning' : 'textTertiary'}
        align="center"
      >
        {message}
      </Text>
      {needsMinutes && <AddMinutesButton noteId={noteId} />}
    </Stack>
  );
});
