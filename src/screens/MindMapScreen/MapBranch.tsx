import { getItemWarning, type MindMapNode, sumValues } from '@cuemark/domain';
import { useState } from 'react';
import { Pressable, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { Text } from '../../components';
import { type ColorToken, getSpeakerColorToken, useTheme } from '../../theme';
import { formatOffset } from '../../utils/format';
import { CONNECTOR_WIDTH, useStyles } from './MindMapScreen.styles';

const ROOT_PATH = '0';

interface MapBranchProps {
  node: MindMapNode;
  path?: string;
  color?: ColorToken;
  /** Of this node's column and of those to its right. */
  columnWidths: readonly number[];
  collapsedPaths: ReadonlySet<string>;
  onPressNode: (node: MindMapNode, path: string) => void;
}

/** A curve from the middle of the left edge to the middle of each child. */
function Connectors({ branches }: { branches: readonly { height: number; color: ColorToken }[] }) {
  const { colors } = useTheme();
  const heights = branches.map(({ height }) => height);
  const startY = sumValues(heights) / 2;
  const middleX = CONNECTOR_WIDTH / 2;
  return (
    <Svg width={CONNECTOR_WIDTH} height={2 * startY}>
      {branches.map(({ height, color }, index) => {
        const endY = sumValues(heights.slice(0, index)) + height / 2;
        const curve = `M0 ${startY} C${middleX} ${startY} ${middleX / 2} ${endY} ${CONNECTOR_WIDTH} ${endY}`;
        return <Path key={index} d={curve} stroke={colors[color]} strokeWidth={1.5} fill="none" />;
      })}
    </Svg>
  );
}

/** A node, with its children in a column to its right. */
export function MapBranch({ node, path = ROOT_PATH, color = 'accent', ...mapProps }: MapBranchProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const [heightByIndex, setHeightByIndex] = useState<Record<number, number>>({});
  const { columnWidths, collapsedPaths, onPressNode } = mapProps;
  const isRoot = path === ROOT_PATH;
  const isLeaf = node.children.length === 0;
  const isExpanded = !isLeaf && !collapsedPaths.has(path);
  const warning = isLeaf && getItemWarning(node);
  const branches = node.children.map((child, index) => ({
    child,
    height: heightByIndex[index] ?? 0,
    color: isRoot ? getSpeakerColorToken(index) : color,
  }));

  return (
    <View style={styles.branch}>
      <Pressable
        role="button"
        aria-expanded={isLeaf ? undefined : isExpanded}
        accessibilityHint={isLeaf ? 'Plays this moment' : undefined}
        onPress={() => onPressNode(node, path)}
        style={({ pressed }) => [
          styles.node,
          isRoot && styles.rootNode,
          { width: columnWidths[0], borderColor: colors[color] },
          !isLeaf && { backgroundColor: colors[color] },
          pressed && styles.pressed,
        ]}
      >
        <Text variant={isRoot ? 'contentTitle' : 'rowTitle'} color={isLeaf ? 'textPrimary' : 'textOnFill'}>
          {node.text}
        </Text>
        {!isExpanded && (
          <Text variant="mono" color={isLeaf ? 'accent' : 'textOnFill'}>
            {isLeaf ? formatOffset(node.startMs) : `+${node.children.length}`}
          </Text>
        )}
        {warning ? (
          <Text variant="caption" color="warning">
            {warning}
          </Text>
        ) : null}
      </Pressable>
      {isExpanded && <Connectors branches={branches} />}
      {isExpanded && (
        <View>
          {branches.map((branch, index) => (
            <View
              key={index}
              onLayout={({ nativeEvent: { layout } }) =>
                setHeightByIndex((heights) => ({ ...heights, [index]: layout.height }))
              }
            >
              <MapBranch
                {...mapProps}
                columnWidths={columnWidths.slice(1)}
                node={branch.child}
                path={`${path}.${index}`}
                color={branch.color}
              />
            </View>
          ))}
        </View>
      )}
    </View>
  );
}
