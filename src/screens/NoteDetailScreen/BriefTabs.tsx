import { type AiSection, findOutput } from '@cuemark/domain';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import { AiSections, MinorEmptyState, ReadingCard, ScrollContainer, Text } from '../../components';
import type { AnalysisProps } from '../../hooks/useNoteAnalysis';
import { useStyles } from './NoteDetailScreen.styles';

/** A longer lead would fill the screen. */
const MAX_HEADLINE_LENGTH = 140;

function Brief({
  analysis,
  lead,
  sections = [],
}: AnalysisProps & { lead?: string; sections?: readonly AiSection[] }) {
  const styles = useStyles();
  if (!lead && sections.length === 0)
    return (
      <MinorEmptyState
        icon={ScrollText}
        message="Too little was said to sum up. The transcript has all of it."
      />
    );
  const isExtractive = findOutput(analysis.outputs, 'summary')?.content.analyzer === 'extractive';
  return (
    <ScrollContainer contentStyle={styles.tabContent}>
      <ReadingCard>
        {lead ? (
          <Text selectable variant={lead.length > MAX_HEADLINE_LENGTH ? 'contentTitle' : 'headline'}>
            {lead}
          </Text>
        ) : null}
        {sections.length > 0 && <AiSections noteId={analysis.note.id} sections={sections} />}
      </ReadingCard>
      <Text variant="supporting" color="textTertiary" align="center">
        {`${isExtractive ? "Selected from the speakers' own words." : 'Written by AI, which can make mistakes.'} Tap a time to hear it.`}
      </Text>
    </ScrollContainer>
  );
}

export function SummaryTab({ analysis }: AnalysisProps) {
  const summary = findOutput(analysis.outputs, 'summary')?.content;
  return <Brief analysis={analysis} lead={summary?.overview} sections={summary?.sections} />;
}

export function RecapTab({ analysis }: AnalysisProps) {
  const recap = findOutput(analysis.outputs, 'recap')?.content;
  return <Brief analysis={analysis} lead={recap?.headline} sections={recap?.sections} />;
}
