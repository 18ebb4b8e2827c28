import { type ComicContent, SCENARIO_LABELS } from '@cuemark/domain';
import Share from 'lucide-react-native/icons/share';
import { View } from 'react-native';
import type { CastMember } from '../../comic';
import {
  Button,
  Deferred,
  ScrollContainer,
  SectionHeading,
  Stack,
  Text,
  useImageSharing,
} from '../../components';
import type { AnalysisProps } from '../../hooks/useNoteAnalysis';
import { lightTheme, ThemeOverride } from '../../theme';
import { formatDate } from '../../utils/format';
import { CastPicker } from './CastPicker';
import { ComicPage } from './ComicPage';
import { useStyles } from './ComicScreen.styles';
import type { Scene } from './Panel';

interface ComicViewerProps extends AnalysisProps {
  comic: ComicContent;
}

export function ComicViewer({ analysis: { note, speakers }, comic }: ComicViewerProps) {
  const styles = useStyles();
  const title = note.title.trim() || comic.title;
  const { viewRef, shareImage, isSharing } = useImageSharing(title);

  const createMember = (name: string): CastMember => ({
    noteId: note.id,
    name,
    speakerIndex: Math.max(0, speakers.indexOf(name)),
  });
  const { panels } = comic;
  const panelSpeakers = panels.map(({ speaker }) => speaker);
  const scenes = panels.map((panel, index): Scene => {
    // The listener is whoever speaks next.
    const listener = [...panelSpeakers.slice(index), ...panelSpeakers].find((name) => name !== panel.speaker);
    return {
      panel,
      speaker: createMember(panel.speaker),
      listener: listener ? createMember(listener) : undefined,
      isMirrored: index > 0 && index % 2 === 0,
    };
  });

  return (
    <ScrollContainer contentStyle={styles.content}>
      <Stack direction="row" gap="xs" justify="space-between" wrap style={styles.toolbar}>
        <Text variant="supporting" color="textSecondary">
          Tap a panel to hear it
        </Text>
        <Button label="Share as image" icon={Share} size="small" busy={isSharing} onPress={shareImage} />
      </Stack>
      <View style={styles.pageFrame}>
        <ThemeOverride theme={lightTheme}>
          <ComicPage
            ref={viewRef}
            title={title}
            caption={`${SCENARIO_LABELS[note.scenario]} · ${formatDate(note.createdAt)}`}
            scenes={scenes}
          />
        </ThemeOverride>
      </View>
      <Deferred>
        <Stack gap="sm">
          <SectionHeading title="Cast · tap to change" />
          <Stack direction="row" gap="sm" wrap>
            {[...new Set(panelSpeakers)].map((name) => (
              <CastPicker key={name} member={createMember(name)} />
            ))}
          </Stack>
        </Stack>
      </Deferred>
    </ScrollContainer>
  );
}
