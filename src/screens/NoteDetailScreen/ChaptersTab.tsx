import { getItemWarning } from '@cuemark/domain';
import ListOrdered from 'lucide-react-native/icons/list-ordered';
import Plus from 'lucide-react-native/icons/plus';
import { View } from 'react-native';
import {
  Badge,
  Button,
  MinorEmptyState,
  NoteTimestampChip,
  ScrollContainer,
  SettingsGroup,
  Stack,
  Text,
  Touchable,
} from '../../components';
import { useProgressiveItems } from '../../hooks/useFirstFrame';
import { usePlayingIndex } from '../../hooks/usePlayback';
import { formatDuration, formatOffset } from '../../utils/format';
import { FindableText } from './FindableText';
import { useStyles } from './NoteDetailScreen.styles';
import type { EditorProps } from './types';

const INITIAL_CHAPTER_COUNT = 5;

function NewChapterButton({ analysis: { note, segments, chapters }, editor }: Required<EditorProps>) {
  const segment = segments[Math.max(0, usePlayingIndex(note.id, segments))];
  if (!segment || chapters.some(({ startMs }) => startMs === segment.startMs))
    return (
      <Text variant="supporting" color="textTertiary" align="center">
        Tap a title to edit it. To add a chapter, hold its first sentence in the transcript.
      </Text>
    );
  return (
    <Button
      label={`Add chapter at ${formatOffset(segment.startMs)}`}
      icon={Plus}
      variant="outlined"
      onPress={() => editor.addLine('chapter', segment)}
    />
  );
}

export function ChaptersTab({ analysis, editor }: EditorProps) {
  const styles = useStyles();
  const { note, chapters } = analysis;
  const shownChapters = useProgressiveItems(chapters, INITIAL_CHAPTER_COUNT);
  const activeIndex = usePlayingIndex(note.id, chapters);
  return (
    <ScrollContainer contentStyle={styles.tabContent}>
      {chapters.length === 0 && (
        <MinorEmptyState
          icon={ListOrdered}
          message="Too little was said for chapters. The transcript has all of it."
        />
      )}
      <View role="list">
        <SettingsGroup>
          {shownChapters.map((chapter, index) => {
            const { summary, startMs, endMs } = chapter;
            const warning = getItemWarning(chapter);
            return (
              <View
                key={index}
                role="listitem"
                aria-current={index === activeIndex}
                style={[styles.row, index === activeIndex && styles.activeRow]}
              >
                <Touchable
                  accessibilityHint="Edits this chapter"
                  onPress={editor && (() => editor.editLine(chapter))}
                  style={styles.editableText}
                >
                  <FindableText role="heading" line={chapter} variant="headline" />
                </Touchable>
                {summary ? (
                  <FindableText
                    selectable
                    line={{ text: summary, startMs }}
                    variant="prose"
                    color="textSecondary"
                  />
                ) : null}
                <Stack direction="row" gap="sm" wrap>
                  <NoteTimestampChip noteId={note.id} startMs={startMs} />
                  <Text
                    variant="caption"
                    color="textTertiary"
                  >{`Chapter ${index + 1} · ${formatDuration(endMs - startMs)}`}</Text>
                  {warning ? <Badge tone="warning" label={warning} /> : null}
                </Stack>
              </View>
            );
          })}
        </SettingsGroup>
      </View>
      {editor && <NewChapterButton analysis={analysis} editor={editor} />}
    </ScrollContainer>
  );
}
