import { DOUBT_LABEL, findOutput } from '@cuemark/domain';
import Gavel from 'lucide-react-native/icons/gavel';
import pluralize from 'pluralize';
import { View } from 'react-native';
import {
  Badge,
  MinorEmptyState,
  NoteTimestampChip,
  ScrollContainer,
  SectionHeading,
  SettingsGroup,
  Stack,
  Text,
} from '../../components';
import type { AnalysisProps } from '../../hooks/useNoteAnalysis';
import { getSpeakerColorToken } from '../../theme';
import { useStyles } from './NoteDetailScreen.styles';

export function DecisionsTab({ analysis: { note, outputs, speakers } }: AnalysisProps) {
  const styles = useStyles();
  const decisions = findOutput(outputs, 'decisions')?.content.decisions ?? [];
  if (decisions.length === 0)
    return (
      <MinorEmptyState
        icon={Gavel}
        title="No decisions found"
        message="Questions and open proposals don't count. The summary has what was discussed."
      />
    );
  return (
    <ScrollContainer contentStyle={styles.tabContent}>
      <Stack gap="sm">
        <SectionHeading title={pluralize('decision', decisions.length, true)} />
        <View role="list">
          <SettingsGroup>
            {decisions.map((decision, index) => {
              const { speaker } = decision;
              return (
                <View key={index} role="listitem" style={styles.row}>
                  <Stack direction="row" gap="md">
                    <Text
                      variant="label"
                      color={getSpeakerColorToken(Math.max(0, speakers.indexOf(speaker)))}
                      numberOfLines={1}
                      style={styles.fill}
                    >
                      {speaker}
                    </Text>
                    <NoteTimestampChip noteId={note.id} startMs={decision.startMs} />
                  </Stack>
                  <Text selectable variant="prose">
                    {decision.text}
                  </Text>
                  {decision.isDoubtful && <Badge tone="warning" label={DOUBT_LABEL} />}
                </View>
              );
            })}
          </SettingsGroup>
        </View>
      </Stack>
    </ScrollContainer>
  );
}
