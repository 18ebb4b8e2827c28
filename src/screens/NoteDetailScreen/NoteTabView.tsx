import type { Note } from '@cuemark/domain';
import { useState } from 'react';
import { ScrollableTabs } from '../../components';
import { NOTE_TABS, type NoteTabName } from './noteTabs';

const TAB_OPTIONS = Object.entries(NOTE_TABS).map(([name, { label }]) => ({
  value: name as NoteTabName,
  label,
}));

export function NoteTabView({ note }: { note: Note }) {
  const [tabName, setTabName] = useState<NoteTabName>(note.transcriptVersion > 0 ? 'transcript' : 'overview');
  const { Content } = NOTE_TABS[tabName];
  return (
    <>
      {note.audio && <ScrollableTabs tabs={TAB_OPTIONS} value={tabName} onChange={setTabName} />}
      <Content note={note} />
    </>
  );
}
