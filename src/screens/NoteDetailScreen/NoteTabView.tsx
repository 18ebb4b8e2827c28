import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useState } from 'react';
import { AnalysisGuard, Banner, ScrollableTabs } from '../../components';
import type { AnalysisProps } from '../../hooks/useNoteAnalysis';
import { MarkerGroup } from './MarkerGroup';
import { NOTE_TABS, type NoteTab, type NoteTabName } from './noteTabs';

const TAB_OPTIONS = Object.entries(NOTE_TABS).map(([name, { label }]) => ({
  value: name as NoteTabName,
  label,
}));

export function NoteTabView({ analysis }: AnalysisProps) {
  const { note } = analysis;
  const hasTranscript = note.transcriptVersion > 0;
  const isProcessed = hasTranscript && note.status !== 'processing';
  const [hasOpenedResults, setHasOpenedResults] = useState(false);
  const [tabName, setTabName] = useState<NoteTabName>(hasTranscript ? 'transcript' : 'overview');
  const { Content, result }: NoteTab = NOTE_TABS[tabName];
  const content = <Content analysis={analysis} />;
  if (isProcessed && tabName !== 'overview' && !hasOpenedResults) setHasOpenedResults(true);
  return (
    <>
      {note.audio && <ScrollableTabs tabs={TAB_OPTIONS} value={tabName} onChange={setTabName} />}
      {isProcessed && !hasOpenedResults && (
        <Banner
          tone="success"
          icon={CircleCheck}
          title="Your AI notes are ready"
          action={{ label: 'Read', onPress: () => setTabName('summary') }}
        />
      )}
      {result ? (
        <AnalysisGuard
          analysis={analysis}
          icon={result.icon}
          needsNotes={tabName !== 'transcript'}
          unprocessedMessage={`${result.description} appears here once this recording is processed.`}
          unprocessedContent={tabName === 'transcript' && <MarkerGroup analysis={analysis} />}
        >
          {content}
        </AnalysisGuard>
      ) : (
        content
      )}
    </>
  );
}
