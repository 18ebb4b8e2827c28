import { getNoteTitle, SCENARIO_LABELS, toCalendarDate } from '@cuemark/domain';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import type { DocumentModel } from '../documents';
import { formatDuration } from '../utils/format';
import type { NoteDocument } from './noteMarkdown';
import type { NoteSection } from './noteSections';

export function createNoteModel(
  { note, speakers, clientName }: NoteDocument,
  sections: readonly NoteSection[],
): DocumentModel {
  const details = {
    Date: format(parseISO(toCalendarDate(note.createdAt, note.timeZone)), 'EEEE d MMMM yyyy'),
    Length: note.durationMs > 0 && formatDuration(note.durationMs),
    Client: clientName,
    Attendees: speakers.length > 1 && speakers.join(', '),
  };
  return {
    label: note.scenario === 'imported' ? undefined : SCENARIO_LABELS[note.scenario],
    title: getNoteTitle(note),
    details: Object.entries(details).flatMap(([label, value]) => (value ? { label, value } : [])),
    blocks: sections.flatMap(({ id, title, blocks }) =>
      id === 'body' && sections.length === 1
        ? blocks
        : [{ type: 'heading', level: 1, text: title }, ...blocks],
    ),
  };
}
