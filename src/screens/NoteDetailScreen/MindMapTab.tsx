import { useNavigation } from '@react-navigation/native';
import ChevronsDownUp from 'lucide-react-native/icons/chevrons-down-up';
import ChevronsUpDown from 'lucide-react-native/icons/chevrons-up-down';
import Maximize2 from 'lucide-react-native/icons/maximize-2';
import { View } from 'react-native';
import { flattenMindMap } from '../../analysis';
import { Chip, MindMapGuard, type MindMapProps, ScrollContainer, Stack } from '../../components';
import { useCollapsedPaths } from '../../hooks/useCollapsedPaths';
import { useProgressiveItems } from '../../hooks/useFirstFrame';
import type { AnalysisProps } from '../../hooks/useNoteAnalysis';
import { useStyles } from './MindMap.styles';
import { MindMapNodeRow } from './MindMapNodeRow';

const INITIAL_ROW_COUNT = 10;

function MindMapOutline({ note: { id: noteId }, root }: MindMapProps) {
  const styles = useStyles();
  const navigation = useNavigation();
  const { collapsedPaths, isFullyExpanded, hasBranches, toggleAll, togglePath } = useCollapsedPaths(root);
  const rows = useProgressiveItems(flattenMindMap(root, collapsedPaths), INITIAL_ROW_COUNT);
  return (
    <ScrollContainer contentStyle={styles.tree}>
      <Stack direction="row" gap="sm" wrap>
        <Chip
          role="button"
          selected
          label="Full screen"
          icon={Maximize2}
          onPress={() => navigation.navigate('MindMap', { noteId })}
        />
        {hasBranches && (
          <Chip
            label={isFullyExpanded ? 'Collapse all' : 'Expand all'}
            icon={isFullyExpanded ? ChevronsDownUp : ChevronsUpDown}
            onPress={toggleAll}
          />
        )}
      </Stack>
      <View role="list" aria-label="Mind map">
        {rows.map((row) => (
          <MindMapNodeRow key={row.path} noteId={noteId} row={row} onToggle={() => togglePath(row.path)} />
        ))}
      </View>
    </ScrollContainer>
  );
}

export function MindMapTab({ analysis }: AnalysisProps) {
  return <MindMapGuard analysis={analysis} Content={MindMapOutline} />;
}
