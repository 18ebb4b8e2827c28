import { View } from 'react-native';
import {
  type DocumentBlock,
  type DocumentListItem,
  type DocumentModel,
  getListMarker,
  getSenderLines,
} from '../../documents';
import { useProgressiveItems } from '../../hooks/useFirstFrame';
import { useTheme } from '../../theme';
import { truncateText } from '../../utils/truncateText';
import { Stack } from '../Stack';
import { Text } from '../Text';
import { useStyles } from './ShareSheet.styles';

/** Bound the views and the text that a long note adds to the sheet. */
const MAX_ROW_COUNT = 80;
const MAX_PARAGRAPH_LENGTH = 4000;
const INITIAL_ROW_COUNT = 6;

type PreviewRow = Exclude<DocumentBlock, { type: 'list' | 'table' }> | ({ type: 'item' } & DocumentListItem);

function listRows(block: DocumentBlock): PreviewRow[] {
  if (block.type === 'list') return block.items.map((item) => ({ ...item, type: 'item' }));
  if (block.type !== 'table') return [block];
  return [block.columns.map(({ title }) => title), ...block.rows].map((cells) => ({
    type: 'paragraph',
    text: cells.join(' · '),
  }));
}

function Row({ row }: { row: PreviewRow }) {
  const styles = useStyles();
  const { spacing } = useTheme();
  const text = truncateText(row.text, MAX_PARAGRAPH_LENGTH);
  if (row.type === 'heading')
    return (
      <Text
        role="heading"
        variant={row.level === 1 ? 'contentTitle' : 'label'}
        color={row.level === 1 ? 'accent' : 'textPrimary'}
      >
        {text}
      </Text>
    );
  if (row.type === 'paragraph')
    return (
      <View>
        {row.caption ? (
          <Text variant="label" color="accent">
            {row.caption}
          </Text>
        ) : null}
        <Text>{text}</Text>
      </View>
    );
  return (
    <Stack direction="row" align="flex-start" gap="sm" style={{ marginStart: (row.depth ?? 0) * spacing.md }}>
      <Text color="accent">{getListMarker(row)}</Text>
      <View style={styles.listText}>
        <Text>{text}</Text>
        {row.caption ? (
          <Text variant="supporting" color="textTertiary">
            {row.caption}
          </Text>
        ) : null}
      </View>
    </Stack>
  );
}

export function DocumentPreview({
  model: { label, title, details = [], blocks, sender },
}: {
  model: DocumentModel;
}) {
  const styles = useStyles();
  const rows = blocks.flatMap(listRows);
  const shownRows = useProgressiveItems(rows.slice(0, MAX_ROW_COUNT), INITIAL_ROW_COUNT);
  const isTruncated =
    rows.length > MAX_ROW_COUNT || rows.some(({ text }) => text.length > MAX_PARAGRAPH_LENGTH);
  return (
    <View role="group" aria-label="Preview" style={styles.page}>
      <Stack gap="xs" style={styles.titleBand}>
        {label ? (
          <Text variant="label" color="accent">
            {label}
          </Text>
        ) : null}
        <Text variant="headline">{title}</Text>
        {details.map((detail) => (
          <Text key={detail.label} variant="supporting" color="textSecondary">
            {detail.label}: {detail.value}
          </Text>
        ))}
      </Stack>
      <Stack gap="md" style={styles.pageContent}>
        {shownRows.map((row, index) => (
          <Row key={index} row={row} />
        ))}
        {isTruncated && (
          <Text variant="supporting" color="textTertiary" align="center">
            This preview is shortened. What you send has everything.
          </Text>
        )}
        {sender && (
          <View style={styles.senderCard}>
            <Text variant="contentTitle" color="accent">
              {sender.name}
            </Text>
            <Text variant="supporting">{getSenderLines(sender).join('\n')}</Text>
          </View>
        )}
      </Stack>
    </View>
  );
}
