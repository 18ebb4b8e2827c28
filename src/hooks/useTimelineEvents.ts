import type { Note } from '@cuemark/domain';
import { useMemo } from 'react';
import { listTimelineEvents } from '../notes';
import { useRecordsBy } from './useRecords';

export function useTimelineEvents({ id, markers }: Note) {
  const attachments = useRecordsBy('attachments', 'noteId', id);
  return useMemo(() => listTimelineEvents(markers, attachments), [markers, attachments]);
}
