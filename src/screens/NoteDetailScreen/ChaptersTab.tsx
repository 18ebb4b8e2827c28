import { findOutput } from '@cuemark/domain';
import ListOrdered from 'lucide-react-native/icons/list-ordered';
import { View } from 'react-native';
import {
  MinorEmptyState,
  NoteTimestampChip,
  ScrollContainer,
  SettingsGroup,
  Stack,
  Text,
} from '../../components';
import type { AnalysisProps } from '../../hooks/useNoteAnalysis';
import { useObservable } from '../../hooks/useObservable';
import { useServices } from '../../hooks/useServices';
import { formatDuration } from '../../utils/format';
import { useStyles } from './NoteDetailScreen.styles';

export function ChaptersTab({ analysis: { note, outputs } }: AnalysisProps) {
  const styles = useStyles();
  const chapters = findOutput(outputs, 'chapters')?.content.chapters ?? [];
  const activeIndex = useObservable(useServices().player.store, ({ noteId, positionMs }) =>
    noteId === note.id ? chapters.filter(({ startMs }) => startMs <= positionMs).length - 1 : -1,
  );
  if (chapters.length === 0)
    return (
      <MinorEmptyState
        icon={ListOrdered}
        message="Too little was said for chapters. The transcript has all of it."
      />
    );
  return (
    <ScrollContainer contentStyle={styles.tabContent}>
      <View role="list">
        <SettingsGroup>
          {chapters.map(({ text, summary, startMs, endMs }, index) => (
            <View
              key={index}
              role="listitem"
              aria-current={index === activeIndex}
              style={[styles.row, index === activeIndex && styles.activeRow]}
            >
              <Stack direction="row" gap="md">
                <Text
                  variant="caption"
                  color="textTertiary"
                  style={styles.fill}
                >{`Chapter ${index + 1} · ${formatDuration(endMs - startMs)}`}</Text>
                <NoteTimestampChip noteId={note.id} startMs={startMs} />
              </Stack>
              <Text role="heading" variant="headline">
                {text}
              </Text>
              {summary ? (
                <Text selectable variant="prose" color="textSecondary">
                  {summary}
                </Text>
              ) : null}
            </View>
          ))}
        </SettingsGroup>
      </View>
    </ScrollContainer>
  );
}
