import { getNoteTitle, type MindMapNode } from '@cuemark/domain';
import ChevronsDownUp from 'lucide-react-native/icons/chevrons-down-up';
import ChevronsUpDown from 'lucide-react-native/icons/chevrons-up-down';
import Scan from 'lucide-react-native/icons/scan';
import Share from 'lucide-react-native/icons/share';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import { useState } from 'react';
import { Animated, useWindowDimensions, View } from 'react-native';
import { GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import { IconButton, type MindMapProps, useImageSharing } from '../../components';
import { useCollapsedPaths } from '../../hooks/useCollapsedPaths';
import { useServices } from '../../hooks/useServices';
import { flattenMindMap } from '../../analysis';
import { createCamera } from './createCamera';
import { MapBranch } from './MapBranch';
import { CONNECTOR_WIDTH, PAGE_PADDING, useStyles } from './MindMapScreen.styles';

/** At a font scale of 1. */
const NODE_WIDTH = 124;
const ZOOM_STEP = 1.5;

export function MindMapCanvas({ note, root }: MindMapProps) {
  const styles = useStyles();
  const { player } = useServices();
  const [camera] = useState(createCamera);
  const { collapsedPaths, isFullyExpanded, hasBranches, toggleAll, togglePath } = useCollapsedPaths(root);
  const { viewRef, shareImage, isSharing } = useImageSharing(getNoteTitle(note));
  const nodeWidth = NODE_WIDTH * useWindowDimensions().fontScale;
  const depth = Math.max(
    ...flattenMindMap(root, collapsedPaths).map((row) => row.hasNextSiblingByLevel.length),
  );
  const width = nodeWidth + depth * (CONNECTOR_WIDTH + nodeWidth) + 2 * PAGE_PADDING;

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
                  nodeWidth={nodeWidth}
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
