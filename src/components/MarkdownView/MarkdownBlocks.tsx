import type { MarkedToken, Token, Tokens } from 'marked';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { narrowTokens } from '../../notes';
import { Checkbox } from '../Checkbox';
import { Text } from '../Text';
import { MarkdownInline } from './MarkdownInline';
import { useStyles } from './MarkdownView.styles';

/** Deeper blocks have no width left on a phone and are shown as typed. */
const MAX_DEPTH = 8;

interface BlockOptions {
  depth?: number;
  onToggleTask?: (task: Tokens.ListItem) => void;
}

function MarkdownList({ token, ...options }: BlockOptions & { token: Tokens.List }) {
  const styles = useStyles();
  const { onToggleTask } = options;
  return (
    <View role="list">
      {token.items.map((item, index) => (
        <View key={index} role="listitem" style={styles.listItem}>
          {item.task ? (
            <View style={styles.taskBox}>
              <Checkbox
                labelHidden
                label={item.text}
                checked={item.checked === true}
                disabled={!onToggleTask}
                onChange={() => onToggleTask?.(item)}
              />
            </View>
          ) : (
            <Text variant="prose" color="textTertiary" style={styles.bullet}>
              {token.ordered ? `${Number(token.start) + index}.` : '•'}
            </Text>
          )}
          <View style={[styles.listContent, item.task && styles.taskContent]}>
            <MarkdownBlocks {...options} tokens={item.tokens} />
          </View>
        </View>
      ))}
    </View>
  );
}

function MarkdownTable({ token }: { token: Tokens.Table }) {
  const styles = useStyles();
  return (
    <ScrollView horizontal tabIndex={0}>
      <View role="table">
        {[token.header, ...token.rows].map((cells, rowIndex) => (
          <View key={rowIndex} role="row" style={styles.tableRow}>
            {cells.map((cell, columnIndex) => (
              <Text
                key={columnIndex}
                role={cell.header ? 'columnheader' : 'cell'}
                variant={cell.header ? 'label' : 'body'}
                align={cell.align ?? undefined}
                style={styles.tableCell}
              >
                <MarkdownInline tokens={cell.tokens} />
              </Text>
            ))}
          </View>
        ))}
      </View>
    </ScrollView>
  );
}

function MarkdownBlock({ token, depth = 0, onToggleTask }: BlockOptions & { token: MarkedToken }) {
  const styles = useStyles();
  const childOptions = { depth: depth + 1, onToggleTask };
  const rawText = (
    <Text selectable variant="prose">
      {token.raw.trim()}
    </Text>
  );
  if (depth > MAX_DEPTH) return rawText;
  switch (token.type) {
    case 'heading':
      return (
        <Text selectable role="heading" variant={token.depth <= 2 ? 'headline' : 'proseStrong'}>
          <MarkdownInline tokens={token.tokens} />
        </Text>
      );
    case 'paragraph':
    case 'text':
      return (
        <Text selectable variant="prose">
          <MarkdownInline tokens={(token.tokens ?? [token]).filter(({ type }) => type !== 'checkbox')} />
        </Text>
      );
    case 'list':
      return <MarkdownList {...childOptions} token={token} />;
    case 'blockquote':
      return (
        <View style={styles.quote}>
          <MarkdownBlocks {...childOptions} tokens={token.tokens} />
        </View>
      );
    case 'code':
      return (
        <Text selectable variant="mono" style={styles.codeBlock}>
          {token.text}
        </Text>
      );
    case 'table':
      return <MarkdownTable token={token} />;
    case 'hr':
      return <View style={styles.rule} />;
    case 'space':
    case 'checkbox':
      return null;
    default:
      return rawText;
  }
}

export function MarkdownBlocks({
  tokens,
  ...options
}: BlockOptions & { tokens: readonly Token[] }): ReactNode {
  return narrowTokens(tokens).map((token, index) => <MarkdownBlock key={index} {...options} token={token} />);
}
