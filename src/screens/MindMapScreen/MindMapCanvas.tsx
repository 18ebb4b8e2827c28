import { getNoteTitle, type MindMapNode, sumValues } from '@cuemark/domain';
import ChevronsDownUp from 'lucide-react-native/icons/chevrons-down-up';
import ChevronsUpDown from 'lucide-react-native/icons/chevrons-up-down';
import Scan from 'lucide-react-native/icons/scan';
import Share from 'lucide-react-native/icons/share';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import { useState } from 'react';
import { Animated, useWindowDimensions, View } from 'react-native';
import { GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import { flattenMindMap } from '../../analysis';
import { IconButton, type MindMapProps, useImageSharing } from '../../components';
import { useCollapsedPaths } from '../../hooks/useCollapsedPaths';
import { useServices } from '../../hooks/useServices';
import { createCamera } from './createCamera';
import { MapBranch } from './MapBranch';
import { CONNECTOR_WIDTH, PAGE_PADDING, useStyles } from './MindMapScreen.styles';

/** Widths of a node at a font scale of 1. */
const LABEL_WIDTH = 124;
const SENTENCE_WIDTH = 230;
const MAX_LABEL_LENGTH = 45;
const ZOOM_STEP = 1.5;

export function MindMapCanvas({ note, root }: MindMapProps) {
  const styles = useStyles();
  const { player } = useServices();
  const [camera] = useState(createCamera);
  const { collapsedPaths, isFullyExpanded, hasBranches, toggleAll, togglePath } = useCollapsedPaths(root);
  const { viewRef, shareImage, isSharing } = useImageSharing(getNoteTitle(note));
  const { fontScale } = useWindowDimensions();
  const columnWidths: number[] = [];
  for (const {
    node,
    hasNextSiblingByLevel: { length: depth },
  } of flattenMindMap(root, collapsedPaths)) {
    const nodeWidth = node.text.length > MAX_LABEL_LENGTH ? SENTENCE_WIDTH : LABEL_WIDTH;
    columnWidths[depth] = Math.max(columnWidths[depth] ?? 0, nodeWidth * fontScale);
  }
  const width = sumValues(columnWidths) + (columnWidths.length - 1) * CONNECTOR_WIDTH + 2 * PAGE_PADDING;

  function pressNode({ children, startMs }: MindMapNode, path: string) {
    if (camera.isDragging()) return;
    if (children.length > 0) togglePath(path);
    else player.playAt(note.id, startMs);
  }

  return (
    <>
      <GestureHandlerRootView>
        <GestureDetector gesture={camera.gesture}>
          <View
            role="figure"
            aria-label="Mind map"
            collapsable={false}
            onLayout={({ nativeEvent }) => camera.setSize('viewport', nativeEvent.layout)}
            style={styles.viewport}
          >
            <Animated.View
              onLayout={({ nativeEvent }) => camera.setSize('content', nativeEvent.layout)}
              style={[styles.canvas, { width, transform: camera.transform }]}
            >
              <View ref={viewRef} collapsable={false} style={styles.page}>
                <MapBranch
                  node={root}
                  columnWidths={columnWidths}
                  collapsedPaths={collapsedPaths}
                  onPressNode={pressNode}
                />
              </View>
            </Animated.View>
          </View>
        </GestureDetector>
      </GestureHandlerRootView>
      <View style={styles.toolbar}>
        <IconButton icon={ZoomOut} label="Zoom out" onPress={() => camera.zoomBy(1 / ZOOM_STEP)} />
        <IconButton icon={ZoomIn} label="Zoom in" onPress={() => camera.zoomBy(ZOOM_STEP)} />
        <IconButton icon={Scan} label="Fit to screen" onPress={camera.fitContent} />
        {hasBranches && (
          <IconButton
            icon={isFullyExpanded ? ChevronsDownUp : ChevronsUpDown}
            label={isFullyExpanded ? 'Collapse all' : 'Expand all'}
            onPress={toggleAll}
          />
        )}
        <IconButton
          icon={Share}
          label="Share as image"
          variant="tinted"
          disabled={isSharing}
          onPress={shareImage}
        />
      </View>
    </>
  );
}
