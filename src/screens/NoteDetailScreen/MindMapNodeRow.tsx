import { getItemWarning } from '@cuemark/domain';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { View } from 'react-native';
import type { MindMapRow } from '../../analysis';
import { Badge, Icon, NoteTimestampChip, Stack, Text, Touchable } from '../../components';
import { useIsLargeText, getSpeakerColorToken, type TextVariant, useTheme } from '../../theme';
import { useStyles } from './MindMap.styles';

const VARIANT_BY_DEPTH: TextVariant[] = ['headline', 'contentTitle'];

export function MindMapNodeRow({
  noteId,
  row,
  onToggle,
}: {
  noteId: string;
  row: MindMapRow;
  onToggle: () => void;
}) {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const { colors } = useTheme();
  const { node, branchIndex, hasNextSiblingByLevel, isExpanded } = row;
  const color = colors[branchIndex === null ? 'accent' : getSpeakerColorToken(branchIndex)];
  const depth = hasNextSiblingByLevel.length;
  const hasChildren = node.children.length > 0;
  const warning = !hasChildren && getItemWarning(node);
  const getLineStyle = (level: number) => ({ borderColor: level === 0 ? colors.outline : color });

  return (
    <View role="listitem" style={styles.row}>
      {hasNextSiblingByLevel.map((hasNextSibling, level) => (
        <View key={level} style={styles.indent}>
          {hasNextSibling && <View style={[styles.line, getLineStyle(level)]} />}
          {level === depth - 1 && <View style={[styles.connector, getLineStyle(level)]} />}
        </View>
      ))}
      <View style={[styles.fill, !isLargeText && styles.row]}>
        {isExpanded && <View style={[styles.line, styles.childLine, getLineStyle(depth)]} />}
        <Touchable
          aria-expanded={isExpanded}
          onPress={hasChildren ? onToggle : undefined}
          style={!isLargeText && styles.fill}
          contentStyle={styles.node}
        >
          <View style={styles.marker}>
            <View style={[hasChildren ? styles.branch : styles.leaf, { backgroundColor: color }]}>
              {hasChildren && (
                <Icon icon={isExpanded ? ChevronDown : ChevronRight} size={14} color="textOnFill" />
              )}
            </View>
          </View>
          <Stack gap="xs" style={styles.text}>
            <Text variant={VARIANT_BY_DEPTH[depth]}>{node.text}</Text>
            {warning ? <Badge tone="warning" label={warning} /> : null}
          </Stack>
        </Touchable>
        <View style={isLargeText ? styles.stackedChip : styles.chip}>
          <NoteTimestampChip noteId={noteId} startMs={node.startMs} />
        </View>
      </View>
    </View>
  );
}
