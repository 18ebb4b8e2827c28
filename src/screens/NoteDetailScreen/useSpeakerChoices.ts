import type { Note } from '@cuemark/domain';
import { listSpeakerChoices } from '../../analysis';
import { useProfile } from '../../hooks/useProfile';
import { useRecord, useRecordsBy } from '../../hooks/useRecords';
import { useNoteWorkspace } from '../../hooks/useWorkspace';
import { sortMembers } from '../../organizations';

export function useSpeakerChoices(note: Note) {
  const profile = useProfile();
  const client = useRecord('clients', note.clientId);
  const members = useRecordsBy('memberships', 'orgId', useNoteWorkspace(note).orgId ?? '');
  return listSpeakerChoices(note, { profile, client, members: sortMembers(members) });
}
