import { useState } from 'react';
import type { NoteTabName } from './types';
import type { FindMatch } from './useFind';

/** Overview, until the user selects a tab, a link asks for a moment of the transcript, or a match is on another. */
export function useSelectedTab(isMomentRequested: boolean, match: FindMatch | undefined) {
  const requestedName = match?.tabName ?? (isMomentRequested ? 'transcript' : null);
  const request = JSON.stringify([requestedName, match?.line.startMs, match?.startIndex]);
  const [tabName, selectTab] = useState<NoteTabName>(requestedName ?? 'overview');
  const [handledRequest, setHandledRequest] = useState(request);
  if (request !== handledRequest) {
    setHandledRequest(request);
    if (requestedName) selectTab(requestedName);
  }
  return [tabName, selectTab] as const;
}
