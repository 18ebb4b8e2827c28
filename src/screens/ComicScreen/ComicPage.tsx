import type { Ref } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { splitPanelsIntoRows } from '../../comic';
import { Stack, Text } from '../../components';
import { useStyles } from './ComicScreen.styles';
import { Panel, type Scene } from './Panel';

/** Window width, at a font scale of 1, below which two speech bubbles do not fit side by side. */
const MIN_TWO_COLUMN_WIDTH = 340;

interface ComicPageProps {
  /** Receives the view that is captured for sharing. */
  ref: Ref<View>;
  title: string;
  caption: string;
  scenes: readonly Scene[];
}

export function ComicPage({ ref, title, caption, scenes }: ComicPageProps) {
  const styles = useStyles();
  const { width, fontScale } = useWindowDimensions();
  const rows = splitPanelsIntoRows(scenes, width / fontScale < MIN_TWO_COLUMN_WIDTH ? 1 : 2);
  return (
    <View ref={ref} collapsable={false} role="group" aria-label="Comic" style={styles.page}>
      <View style={styles.masthead}>
        <Text variant="sectionHeading" color="accent">
          {caption}
        </Text>
        <Text role="heading" variant="headline">
          {title}
        </Text>
      </View>
      {rows.map((row, rowIndex) => (
        <Stack key={rowIndex} direction="row" align="stretch" gap="sm">
          {row.map((scene, index) => (
            <Panel key={index} scene={scene} isWide={row.length === 1} />
          ))}
        </Stack>
      ))}
      <Text variant="caption" color="textTertiary" align="right">
        Made with Cuemark
      </Text>
    </View>
  );
}
