import type { Marker, Note } from './note';
import type { Scenario } from './scenario';

export const SCENARIO_LABELS: Record<Scenario, string> = {
  lecture: 'Lecture',
  meeting: 'Meeting',
  visit: 'Client visit',
  memo: 'Memo',
  imported: 'Imported',
};

export function getNoteTitle(note: Pick<Note, 'title' | 'suggestedTitle' | 'scenario'>): string {
  return note.title.trim() || note.suggestedTitle || SCENARIO_LABELS[note.scenario];
}

export function getMarkerLabel({ kind, text }: Marker): string {
  return text.trim() || (kind === 'interruption' ? 'Recording interrupted' : 'Marker');
}
