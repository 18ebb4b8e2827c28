import { type ComponentProps, useContext, useEffect, useRef } from 'react';
import { Text as NativeText, View } from 'react-native';
import { Text, useScrollIntoView } from '../../components';
import { findPhrase } from '../../search';
import { useStyles } from './NoteDetailScreen.styles';
import { type FindableLine, FindContext } from './useFind';

function useMatches(line: FindableLine) {
  const { terms, currentMatch } = useContext(FindContext);
  const isCurrentLine = currentMatch?.line.startMs === line.startMs && currentMatch.line.text === line.text;
  return { terms, currentMatch: isCurrentLine ? currentMatch : undefined };
}

/** The text of `line` with its doubtful words and the matches of the find bar marked. It belongs inside a `Text`. */
export function MarkedText({ line, isDoubtful }: { line: FindableLine; isDoubtful?: boolean }) {
  const styles = useStyles();
  const { terms, currentMatch } = useMatches(line);
  const ranges = findPhrase(line, terms);
  const doubtfulRanges = isDoubtful ? [{ index: 0, length: line.text.length }] : (line.doubtfulRanges ?? []);

  function renderUnmatchedText(startIndex: number, endIndex: number) {
    const words = doubtfulRanges
      .map(({ index, length }) => ({
        start: Math.max(startIndex, index),
        end: Math.min(endIndex, index + length),
      }))
      .filter(({ start, end }) => start < end);
    return [
      ...words.flatMap(({ start, end }, index) => [
        line.text.slice(words[index - 1]?.end ?? startIndex, start),
        <NativeText key={start} testID="doubtful-word" style={styles.doubtfulWord}>
          {line.text.slice(start, end)}
        </NativeText>,
      ]),
      line.text.slice(words.at(-1)?.end ?? startIndex, endIndex),
    ];
  }

  return [
    ...ranges.flatMap(({ startIndex, endIndex }, index) => {
      const isCurrent = currentMatch?.startIndex === startIndex;
      return [
        ...renderUnmatchedText(ranges[index - 1]?.endIndex ?? 0, startIndex),
        <NativeText
          key={startIndex}
          testID={isCurrent ? 'current-match' : undefined}
          style={isCurrent ? styles.currentMatch : styles.match}
        >
          {line.text.slice(startIndex, endIndex)}
        </NativeText>,
      ];
    }),
    ...renderUnmatchedText(ranges.at(-1)?.endIndex ?? 0, line.text.length),
  ];
}

/** A `Text` that scrolls to the current match when it holds it. */
export function FindableText({ line, ...textProps }: { line: FindableLine } & ComponentProps<typeof Text>) {
  const { currentMatch } = useMatches(line);
  const scrollIntoView = useScrollIntoView();
  const viewRef = useRef<View>(null);
  useEffect(() => {
    if (currentMatch && viewRef.current)
      scrollIntoView?.(viewRef.current, currentMatch.startIndex / currentMatch.line.text.length);
  }, [currentMatch, scrollIntoView]);
  return (
    <View ref={viewRef} collapsable={false}>
      <Text {...textProps}>
        <MarkedText line={line} />
      </Text>
    </View>
  );
}
