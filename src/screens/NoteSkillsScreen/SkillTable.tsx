import { HOUR_MS, type SkillRow } from '@cuemark/domain';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { Text } from '../../components';
import { NoteTimestampChip } from '../../components/AiItems';
import { useStyles } from './NoteSkillsScreen.styles';

const CHARACTER_WIDTH = 8;
const MIN_COLUMN_WIDTH = 48;
const MAX_COLUMN_WIDTH = 220;

interface SkillTableProps {
  noteId: string;
  columns: readonly string[];
  rows: readonly SkillRow[];
}

export function SkillTable({ noteId, columns, rows }: SkillTableProps) {
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const timeStyle = { width: fontScale * (rows.some(({ startMs }) => startMs >= HOUR_MS) ? 82 : 68) };
  // Each row is laid out separately, so a column's width is estimated from its longest text.
  const columnStyles = columns.map((column, index) => {
    const maxLength = Math.max(column.length, ...rows.map(({ cells }) => cells[index]?.length ?? 0));
    return {
      width: fontScale * Math.min(MAX_COLUMN_WIDTH, Math.max(MIN_COLUMN_WIDTH, maxLength * CHARACTER_WIDTH)),
    };
  });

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
          <Text role="columnheader" variant="label" style={timeStyle}>
            Time
          </Text>
          {columns.map((column, index) => (
            <Text key={index} role="columnheader" variant="label" style={columnStyles[index]}>
              {column}
            </Text>
          ))}
        </View>
        {rows.map(({ cells, startMs }, rowIndex) => (
          <View key={rowIndex} role="row" style={styles.tableRow}>
            <View role="cell" style={timeStyle}>
              <NoteTimestampChip noteId={noteId} startMs={startMs} />
            </View>
            {columnStyles.map((columnStyle, index) => (
              <Text key={index} role="cell" selectable variant="supporting" style={columnStyle}>
                {cells[index]}
              </Text>
            ))}
          </View>
        ))}
      </View>
    </ScrollView>
  );
}
