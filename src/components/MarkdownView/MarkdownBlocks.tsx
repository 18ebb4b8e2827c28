import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import type { MarkdownBlock, MarkdownCell, MarkdownListItem, MarkdownTask } from '../../notes';
import { Checkbox } from '../Checkbox';
import { Text } from '../Text';
import { MarkdownInline } from './MarkdownInline';
import { useStyles } from './MarkdownView.styles';

interface TaskProps {
  onToggleTask?: (task: MarkdownTask) => void;
}

function ListItemView({
  item: { task, blocks },
  bullet,
  onToggleTask,
}: TaskProps & { item: MarkdownListItem; bullet: string }) {
  const styles = useStyles();
  return (
    <View role="listitem" style={styles.listItem}>
      {task ? (
        <View style={styles.taskBox}>
          <Checkbox
            labelHidden
            label={task.label || 'Empty item'}
            checked={task.isChecked}
            disabled={!onToggleTask}
            onChange={() => onToggleTask?.(task)}
          />
        </View>
      ) : (
        <Text variant="prose" color="textTertiary" style={styles.bullet}>
          {bullet}
        </Text>
      )}
      <View style={[styles.listContent, task && styles.taskContent]}>
        <MarkdownBlocks blocks={blocks} onToggleTask={onToggleTask} />
      </View>
    </View>
  );
}

function TableView({ rows }: { rows: readonly MarkdownCell[][] }) {
  const styles = useStyles();
  return (
    <ScrollView horizontal tabIndex={0}>
      <View role="table">
        {rows.map((cells, rowIndex) => (
          <View key={rowIndex} role="row" style={styles.tableRow}>
            {cells.map(({ spans, align }, columnIndex) => (
              <Text
                key={columnIndex}
                role={rowIndex === 0 ? 'columnheader' : 'cell'}
                variant={rowIndex === 0 ? 'label' : 'body'}
                align={align}
                style={styles.tableCell}
              >
                <MarkdownInline spans={spans} />
              </Text>
            ))}
          </View>
        ))}
      </View>
    </ScrollView>
  );
}

function BlockView({ block, onToggleTask }: TaskProps & { block: MarkdownBlock }) {
  const styles = useStyles();
  switch (block.kind) {
    case 'heading':
      return (
        <Text selectable role="heading" variant={block.level <= 2 ? 'headline' : 'proseStrong'}>
          <MarkdownInline spans={block.spans} />
        </Text>
      );
    case 'paragraph':
    case 'source':
      return (
        <Text selectable variant="prose">
          {block.kind === 'paragraph' ? <MarkdownInline spans={block.spans} /> : block.text}
        </Text>
      );
    case 'list':
      return (
        <View role="list">
          {block.items.map((item, index) => (
            <ListItemView
              key={index}
              item={item}
              bullet={block.startNumber === null ? '•' : `${block.startNumber + index}.`}
              onToggleTask={onToggleTask}
            />
          ))}
        </View>
      );
    case 'quote':
      return (
        <View style={styles.quote}>
          <MarkdownBlocks blocks={block.blocks} onToggleTask={onToggleTask} />
        </View>
      );
    case 'code':
      return (
        <Text selectable variant="mono" style={styles.codeBlock}>
          {block.text}
        </Text>
      );
    case 'table':
      return <TableView rows={block.rows} />;
    case 'rule':
      return <View style={styles.rule} />;
  }
}

export function MarkdownBlocks({
  blocks,
  onToggleTask,
}: TaskProps & { blocks: readonly MarkdownBlock[] }): ReactNode {
  return blocks.map((block, index) => <BlockView key={index} block={block} onToggleTask={onToggleTask} />);
}
