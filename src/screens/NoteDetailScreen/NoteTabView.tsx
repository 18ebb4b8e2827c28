import { useState } from 'react';
import { ScrollableTabs } from '../../components';
import { AnalysisGuard } from '../../components/AnalysisGuard';
import type { AnalysisProps } from '../../hooks/useNoteAnalysis';
import { MarkerGroup } from './MarkerGroup';
import { NOTE_TABS, type NoteTab, type NoteTabName } from './noteTabs';

const TAB_OPTIONS = Object.entries(NOTE_TABS).map(([name, { label }]) => ({
  value: name as NoteTabName,
  label,
}));

export function NoteTabView({ analysis }: AnalysisProps) {
  const { note } = analysis;
  const [tabName, setTabName] = useState<NoteTabName>(note.transcriptVersion > 0 ? 'transcript' : 'overview');
  const { Content, result }: NoteTab = NOTE_TABS[tabName];
  const content = <Content analysis={analysis} />;
  return (
    <>
      {note.audio && <ScrollableTabs tabs={TAB_OPTIONS} value={tabName} onChange={setTabName} />}
      {result ? (
        <AnalysisGuard
          analysis={analysis}
          icon={result.icon}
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
