import { findOutput, type MindMapNode } from '@cuemark/domain';
import ChevronsDownUp from 'lucide-react-native/icons/chevrons-down-up';
import ChevronsUpDown from 'lucide-react-native/icons/chevrons-up-down';
import Maximize2 from 'lucide-react-native/icons/maximize-2';
import Network from 'lucide-react-native/icons/network';
import { useState } from 'react';
import { View } from 'react-native';
import { flattenMindMap, listCollapsiblePaths } from '../../analysis';
import type { AnalysisProps } from '../../hooks/useNoteAnalysis';
import { Chip } from '../Chip';
import { MinorEmptyState } from '../EmptyState';
import { ScrollContainer } from '../ScrollContainer';
import { Stack } from '../Stack';
import { MindMapNodeRow } from './MindMapNodeRow';
import { useStyles } from './MindMapTree.styles';

/** A larger tree opens with its branches collapsed. */
const MAX_EXPANDED_NODE_COUNT = 24;

interface TreeProps {
  noteId: string;
  root: MindMapNode;
  onOpenFullScreen?: () => void;
}

function CollapsibleTree({ noteId, root, onOpenFullScreen }: TreeProps) {
  const styles = useStyles();
  const collapsiblePaths = listCollapsiblePaths(root);
  const [collapsedPaths, setCollapsedPaths] = useState(
    () => new Set(flattenMindMap(root).length > MAX_EXPANDED_NODE_COUNT ? collapsiblePaths : []),
  );
  const isFullyExpanded = collapsedPaths.size === 0;

  function toggleNode(path: string) {
    const paths = new Set(collapsedPaths);
    if (!paths.delete(path)) paths.add(path);
    setCollapsedPaths(paths);
  }

  return (
    <ScrollContainer contentStyle={styles.tree}>
      <Stack direction="row" gap="sm" wrap>
        {collapsiblePaths.length > 0 && (
          <Chip
            label={isFullyExpanded ? 'Collapse all' : 'Expand all'}
            icon={isFullyExpanded ? ChevronsDownUp : ChevronsUpDown}
            onPress={() => setCollapsedPaths(new Set(isFullyExpanded ? collapsiblePaths : []))}
          />
        )}
        {onOpenFullScreen && <Chip label="Full screen" icon={Maximize2} onPress={onOpenFullScreen} />}
      </Stack>
      <View role="list" aria-label="Mind map">
        {flattenMindMap(root, collapsedPaths).map((row) => (
          <MindMapNodeRow key={row.path} noteId={noteId} row={row} onToggle={() => toggleNode(row.path)} />
        ))}
      </View>
    </ScrollContainer>
  );
}

export function MindMapTree({
  analysis,
  onOpenFullScreen,
}: AnalysisProps & Pick<TreeProps, 'onOpenFullScreen'>) {
  const output = findOutput(analysis.outputs, 'mindmap');
  if (!output?.content.root.children.length)
    return (
      <MinorEmptyState
        icon={Network}
        message="Too little was said for a mind map. The transcript has all of it."
      />
    );
  // Regeneration invalidates the collapsed paths, so the key resets them.
  return (
    <CollapsibleTree
      key={output.createdAt}
      noteId={output.noteId}
      root={output.content.root}
      onOpenFullScreen={onOpenFullScreen}
    />
  );
}
