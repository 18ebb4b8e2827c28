import { findOutput, type SpeakerViewpoint } from '@cuemark/domain';
import UserPen from 'lucide-react-native/icons/user-pen';
import { View } from 'react-native';
import {
  Card,
  IconButton,
  NoteTimestampChip,
  ProgressBar,
  ScrollContainer,
  Stack,
  Text,
} from '../../components';
import { useProgressiveItems } from '../../hooks/useFirstFrame';
import type { AnalysisProps } from '../../hooks/useNoteAnalysis';
import { useSheetTarget } from '../../hooks/useSheetTarget';
import { useIsLargeText, type ColorToken, getSpeakerColorToken } from '../../theme';
import { formatDuration } from '../../utils/format';
import { NameSuggestion } from './NameSuggestion';
import { useStyles } from './NoteDetailScreen.styles';
import { NoteSections } from './NoteLines';
import { SpeakerSheet } from './SpeakerSheet';

const INITIAL_SPEAKER_COUNT = 2;

interface SpeakerCardProps extends AnalysisProps {
  viewpoint: SpeakerViewpoint;
  color: ColorToken;
  onEdit?: () => void;
}

function SpeakerCard({ analysis, viewpoint, color, onEdit }: SpeakerCardProps) {
  const noteId = analysis.note.id;
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const { speaker, startMs, talkMs, talkShare } = viewpoint;
  const sections = [
    { heading: 'Positions', items: viewpoint.positions },
    { heading: 'Agreements', items: viewpoint.agreements },
    { heading: 'Concerns', items: viewpoint.concerns },
  ];
  return (
    <View role="group" aria-label={speaker}>
      <Card>
        <Stack gap="xl">
          <Stack gap="md">
            <Stack direction="row" gap="xl" wrap>
              <Text
                role="heading"
                variant="headline"
                color={color}
                style={isLargeText ? styles.fullWidth : styles.fill}
              >
                {speaker}
              </Text>
              {onEdit && (
                <View style={styles.inlineIconButton}>
                  <IconButton
                    icon={UserPen}
                    label={`Rename or merge ${speaker}`}
                    size={36}
                    color="textSecondary"
                    onPress={onEdit}
                  />
                </View>
              )}
              <NoteTimestampChip noteId={noteId} startMs={startMs} />
            </Stack>
            <Stack gap="sm">
              <ProgressBar label="Share of speaking time" progress={talkShare} color={color} />
              <Text
                variant="supporting"
                color="textSecondary"
              >{`${Math.round(talkShare * 100)}% of speaking time · ${formatDuration(talkMs)}`}</Text>
            </Stack>
            <NameSuggestion analysis={analysis} speaker={speaker} />
          </Stack>
          {sections.some(({ items }) => items.length > 0) ? (
            <NoteSections analysis={analysis} sections={sections} />
          ) : (
            <Text color="textSecondary">No positions or concerns found.</Text>
          )}
        </Stack>
      </Card>
    </View>
  );
}

export function SpeakersTab({ analysis }: AnalysisProps) {
  const styles = useStyles();
  const { outputs, isEditable } = analysis;
  const sheet = useSheetTarget<string>();
  const viewpoints = useProgressiveItems(
    findOutput(outputs, 'speakers')?.content.speakers ?? [],
    INITIAL_SPEAKER_COUNT,
  );
  return (
    <ScrollContainer contentStyle={styles.tabContent}>
      {viewpoints.map((viewpoint, index) => (
        <SpeakerCard
          key={viewpoint.speaker}
          analysis={analysis}
          viewpoint={viewpoint}
          color={getSpeakerColorToken(index)}
          onEdit={isEditable ? () => sheet.open(viewpoint.speaker) : undefined}
        />
      ))}
      {sheet.props && <SpeakerSheet key={sheet.key} {...sheet.props} analysis={analysis} />}
    </ScrollContainer>
  );
}
