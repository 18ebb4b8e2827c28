import { HOUR_MS, type SkillRow, sumValues } from '@cuemark/domain';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { NoteTimestampChip, Stack, Text } from '../../components';
import { useTheme } from '../../theme';
import { useStyles } from './NoteSkillsScreen.styles';

const CHARACTER_WIDTH = 8;
const MIN_COLUMN_WIDTH = 48;
/** A column with longer text wraps, and shares the remaining width with the others that do. */
const MIN_WRAPPED_COLUMN_WIDTH = 140;

interface SkillTableProps {
  noteId: string;
  columns: readonly string[];
  rows: readonly SkillRow[];
}

export function SkillTable({ noteId, columns, rows }: SkillTableProps) {
  const styles = useStyles();
  const { spacing, borderWidth } = useTheme();
  const { width: windowWidth, fontScale } = useWindowDimensions();
  const chipWidth = rows.some(({ startMs }) => startMs >= HOUR_MS) ? 82 : 68;
  // Each row is laid out separately, so a column's width is estimated from its longest text.
  const minWidths = columns.map((column, index) => {
    const maxLength = Math.max(column.length, ...rows.map(({ cells }) => cells[index]?.length ?? 0));
    return Math.min(
      MIN_WRAPPED_COLUMN_WIDTH,
      Math.max(index === 0 ? chipWidth : MIN_COLUMN_WIDTH, maxLength * CHARACTER_WIDTH),
    );
  });
  const availableWidth = windowWidth - 4 * spacing.lg - 2 * borderWidth - (columns.length - 1) * spacing.md;
  const remainingWidth = Math.max(0, availableWidth - fontScale * sumValues(minWidths));
  const wrappedCount = minWidths.filter((width) => width === MIN_WRAPPED_COLUMN_WIDTH).length;
  const columnStyles = minWidths.map((width) => ({
    width: fontScale * width + (width === MIN_WRAPPED_COLUMN_WIDTH ? remainingWidth / wrappedCount : 0),
  }));

  return (
    <ScrollView
      horizontal
      persistentScrollbar
      tabIndex={0}
      style={styles.table}
      contentContainerStyle={styles.tableContent}
    >
      <View role="table" style={styles.tableContent}>
        <View role="row" style={[styles.tableRow, styles.tableHeader]}>
          {columns.map((column, index) => (
            <Text key={index} role="columnheader" variant="label" style={columnStyles[index]}>
              {column}
            </Text>
          ))}
        </View>
        {rows.map(({ cells, startMs, isUncited }, rowIndex) => (
          <View key={rowIndex} role="row" style={styles.tableRow}>
            {columnStyles.map((columnStyle, index) => (
              <Stack key={index} role="cell" gap="xs" style={columnStyle}>
                <Text selectable variant="supporting">
                  {cells[index]}
                </Text>
                {index === 0 && !isUncited && <NoteTimestampChip noteId={noteId} startMs={startMs} />}
              </Stack>
            ))}
          </View>
        ))}
      </View>
    </ScrollView>
  );
}
