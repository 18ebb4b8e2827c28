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

/** The text of `line` with the matches of the find bar marked. It belongs inside a `Text`. */
export function MarkedText({ line }: { line: FindableLine }) {
  const styles = useStyles();
  const { terms, currentMatch } = useMatches(line);
  const ranges = findPhrase(line, terms);
  return [
    ...ranges.flatMap(({ startIndex, endIndex }, index) => {
      const isCurrent = currentMatch?.startIndex === startIndex;
      return [
        line.text.slice(ranges[index - 1]?.endIndex ?? 0, startIndex),
        <NativeText
          key={startIndex}
          testID={isCurrent ? 'current-match' : undefined}
          style={isCurrent ? styles.currentMatch : styles.match}
        >
          {line.text.slice(startIndex, endIndex)}
        </NativeText>,
      ];
    }),
    line.text.slice(ranges.at(-1)?.endIndex ?? 0),
  ];
}

/** A `Text` that scrolls into view when it holds the current match. */
export function FindableText({ line, ...textProps }: { line: FindableLine } & ComponentProps<typeof Text>) {
  const { currentMatch } = useMatches(line);
  const scrollIntoView = useScrollIntoView();
  const viewRef = useRef<View>(null);
  useEffect(() => {
    if (currentMatch && viewRef.current) scrollIntoView?.(viewRef.current);
  }, [currentMatch, scrollIntoView]);
  return (
    <View ref={viewRef} collapsable={false}>
      <Text {...textProps}>
        <MarkedText line={line} />
      </Text>
    </View>
  );
}
