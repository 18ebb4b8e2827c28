import { endsSentence, type LiveLine, MINUTE_MS } from '@cuemark/domain';
import { useNavigation } from '@react-navigation/native';
import { memo, useRef } from 'react';
import { type NativeScrollEvent, ScrollView, View } from 'react-native';
import { Button, Stack, Text } from '../../components';
import { useObservable } from '../../hooks/useObservable';
import { useServices } from '../../hooks/useServices';
import { formatOffset } from '../../utils/format';
import { useStyles } from './RecorderScreen.styles';
import { useLiveStatus } from './useLiveStatus';

/** The view follows new text until the user scrolls further back than this. */
const FOLLOW_DISTANCE = 48;
const NO_LINES: readonly LiveLine[] = [];

/** A line ends at any pause, so a paragraph continues to the end of a sentence. */
function groupParagraphs(lines: readonly LiveLine[]): LiveLine[] {
  const paragraphs: LiveLine[] = [];
  for (const line of lines) {
    const paragraph = paragraphs.at(-1);
    if (paragraph && line.startMs - paragraph.startMs < MINUTE_MS && !endsSentence(paragraph.text, line.text))
      paragraph.text += ` ${line.text}`;
    else paragraphs.push({ ...line });
  }
  return paragraphs;
}

const Paragraph = memo(function Paragraph({ startMs, text, isLatest }: LiveLine & { isLatest: boolean }) {
  return (
    <View>
      <Text variant="mono" color="textTertiary">
        {formatOffset(startMs)}
      </Text>
      <Text variant="prose" color={isLatest ? 'textPrimary' : 'textSecondary'} selectable>
        {text}
      </Text>
    </View>
  );
});

export const LiveTranscript = memo(function LiveTranscript({ noteId }: { noteId: string }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const { store } = useServices().liveTranscriber;
  const paragraphs = groupParagraphs(
    useObservable(store, (state) => (state.noteId === noteId ? state.lines : NO_LINES)),
  );
  const { message, isDelayed, needsMinutes } = useLiveStatus(noteId);
  const scrollViewRef = useRef<ScrollView>(null);
  const isFollowingRef = useRef(true);

  function updateFollowing({ contentOffset, contentSize, layoutMeasurement }: NativeScrollEvent) {
    isFollowingRef.current =
      contentSize.height - contentOffset.y - layoutMeasurement.height < FOLLOW_DISTANCE;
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
        onContentSizeChange={() => {
          if (isFollowingRef.current) scrollViewRef.current?.scrollToEnd({ animated: false });
        }}
      >
        {paragraphs.length === 0 && (
          <Text variant="prose" color="textTertiary">
            What is said appears here.
          </Text>
        )}
        {paragraphs.map((paragraph, index) => (
          <Paragraph key={paragraph.startMs} {...paragraph} isLatest={index === paragraphs.length - 1} />
        ))}
      </ScrollView>
      <Text
        aria-live="polite"
        variant="supporting"
        color={isDelayed ? 'warning' : 'textTertiary'}
        align="center"
      >
        {message}
      </Text>
      {needsMinutes && (
        <Button
          label="Add minutes"
          variant="tinted"
          size="small"
          onPress={() => navigation.navigate('Paywall', { feature: 'ai', requiredMinutes: 1 })}
        />
      )}
    </Stack>
  );
});
