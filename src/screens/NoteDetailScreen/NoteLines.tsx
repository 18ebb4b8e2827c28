import { endsSentence, getItemWarning, type ResolvedItem, type ResolvedSection } from '@cuemark/domain';
import { dequal } from 'dequal';
import { memo } from 'react';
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

interface NoteLineProps extends Pick<EditorProps, 'editor'> {
  noteId: string;
  item: ResolvedItem;
  /** -1 for a name that is not one of the speakers. */
  speakerIndex: number;
}

/** Compared by value, because each edit of a note resolves all of its items anew. */
const NoteLine = memo(function NoteLine({ noteId, editor, item, speakerIndex }: NoteLineProps) {
  const styles = useStyles();
  const { speaker, target, startMs } = item;
  const warning = getItemWarning(item);
  const editLine = target && editor && (() => editor.editLine(item));
  return (
    <Stack role="listitem" {...(isLabel(item) ? LABEL_LAYOUT : { gap: 'xs' })}>
      <Touchable accessibilityHint="Edits this line" onPress={editLine} style={styles.editableText}>
        <FindableText line={item} selectable={!editLine} variant="prose" />
      </Touchable>
      <Stack direction="row" gap="sm" wrap>
        <NoteTimestampChip noteId={noteId} startMs={startMs} />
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
}, dequal);

export function NoteLines({
  analysis: { note, speakers },
  editor,
  items,
}: EditorProps & { items: readonly ResolvedItem[] }) {
  return (
    <Stack role="list" gap="lg">
      {items.map((item, index) => (
        <NoteLine
          key={index}
          noteId={note.id}
          editor={editor}
          item={item}
          speakerIndex={speakers.indexOf(item.speaker ?? '')}
        />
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
