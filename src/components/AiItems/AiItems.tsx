import { type AiSection, DOUBT_LABEL, type SkillItem } from '@cuemark/domain';
import { View } from 'react-native';
import { useRecord } from '../../hooks/useRecords';
import { useServices } from '../../hooks/useServices';
import { useIsLargeText } from '../../theme';
import { formatOffset } from '../../utils/format';
import { Badge } from '../Badge';
import { MarkdownView } from '../MarkdownView';
import { Stack } from '../Stack';
import { Text } from '../Text';
import { TimestampChip } from '../TimestampChip';
import { useStyles } from './AiItems.styles';

/** Plain text for a note without audio, such as imported subtitles. */
export function NoteTimestampChip({ noteId, startMs }: { noteId: string; startMs: number }) {
  const { player } = useServices();
  const note = useRecord('notes', noteId);
  if (note?.audio === null)
    return (
      <Text variant="mono" color="textSecondary">
        {formatOffset(startMs)}
      </Text>
    );
  return <TimestampChip offsetMs={startMs} onPress={() => player.playAt(noteId, startMs)} />;
}

function AiItemRow({ noteId, item }: { noteId: string; item: SkillItem }) {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  return (
    <View role="listitem" style={isLargeText ? styles.stackedRow : styles.row}>
      <Stack gap="xs" style={!isLargeText && styles.text}>
        {item.markdown ? (
          <MarkdownView markdown={item.markdown} />
        ) : (
          <Text selectable variant="prose">
            {item.text}
          </Text>
        )}
        {item.speaker ? (
          <Text variant="caption" color="textSecondary">
            {item.speaker}
          </Text>
        ) : null}
        {item.isDoubtful && <Badge tone="warning" label={DOUBT_LABEL} />}
      </Stack>
      {!item.isUncited && <NoteTimestampChip noteId={noteId} startMs={item.startMs} />}
    </View>
  );
}

/** Omits the sections that have no items. */
export function AiSections({ noteId, sections }: { noteId: string; sections: readonly AiSection[] }) {
  return (
    <Stack gap="xxl">
      {sections
        .filter(({ items }) => items.length > 0)
        .map(({ heading, items }, sectionIndex) => (
          <Stack key={sectionIndex} gap="sm">
            {heading ? (
              <Text role="heading" variant="sectionHeading" color="textTertiary">
                {heading}
              </Text>
            ) : null}
            <Stack role="list" gap="md">
              {items.map((item, index) => (
                <AiItemRow key={index} noteId={noteId} item={item} />
              ))}
            </Stack>
          </Stack>
        ))}
    </Stack>
  );
}
