import { endsSentence, getItemWarning, type ResolvedItem, type ResolvedSection } from '@cuemark/domain';
import { Badge, NoteTimestampChip, Stack, Text, Touchable } from '../../components';
import { getSpeakerColorToken } from '../../theme';
import { FindableText } from './FindableText';
import { useStyles } from './NoteDetailScreen.styles';
import type { EditorProps } from './types';

const MAX_LABEL_LENGTH = 24;
const LABEL_LAYOUT = { direction: 'row', gap: 'sm', wrap: true } as const;

/** A bare name or figure rather than a statement. */
export const isLabel = ({ text, speaker }: ResolvedItem) =>
  text.length <= MAX_LABEL_LENGTH && !speaker && !endsSentence(text, '');

export function Gist({ analysis: { summary }, editor }: EditorProps) {
  const styles = useStyles();
  const { overview: text, overviewTarget: target } = summary;
  if (!text) return null;
  return (
    <Touchable
      accessibilityHint="Edits the gist"
      onPress={editor && (() => editor.editLine({ text, target }))}
      style={styles.editableText}
    >
      <FindableText line={{ text, startMs: 0 }} selectable={!editor} variant="contentTitle" />
    </Touchable>
  );
}

function NoteLine({ analysis: { note, speakers }, editor, item }: EditorProps & { item: ResolvedItem }) {
  const styles = useStyles();
  const { speaker, target, startMs } = item;
  const warning = getItemWarning(item);
  const editLine = target && editor && (() => editor.editLine(item));
  const speakerIndex = speakers.indexOf(speaker ?? '');
  return (
    <Stack role="listitem" {...(isLabel(item) ? LABEL_LAYOUT : { gap: 'xs' })}>
      <Touchable accessibilityHint="Edits this line" onPress={editLine} style={styles.editableText}>
        <FindableText line={item} selectable={!editLine} variant="prose" />
      </Touchable>
      <Stack direction="row" gap="sm" wrap>
        <NoteTimestampChip noteId={note.id} startMs={startMs} />
        {speaker ? (
          <Text
            variant="caption"
            color={speakerIndex < 0 ? 'textTertiary' : getSpeakerColorToken(speakerIndex)}
            numberOfLines={1}
            style={styles.shrink}
          >
            {speaker}
          </Text>
        ) : null}
        {warning ? <Badge tone="warning" label={warning} /> : null}
      </Stack>
    </Stack>
  );
}

export function NoteLines({ items, ...editorProps }: EditorProps & { items: readonly ResolvedItem[] }) {
  return (
    <Stack role="list" gap="lg">
      {items.map((item, index) => (
        <NoteLine key={index} {...editorProps} item={item} />
      ))}
    </Stack>
  );
}

/** Omits the sections that have no items. */
export function NoteSections({
  sections,
  ...editorProps
}: EditorProps & { sections: readonly ResolvedSection[] }) {
  return sections
    .filter(({ items }) => items.length > 0)
    .map(({ heading, items }, index) => (
      <Stack key={index} gap="sm">
        {heading ? (
          <Text role="heading" variant="sectionHeading" color="textTertiary">
            {heading}
          </Text>
        ) : null}
        <NoteLines {...editorProps} items={items} />
      </Stack>
    ));
}
