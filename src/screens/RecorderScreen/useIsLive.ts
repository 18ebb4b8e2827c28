import { useEntitlements } from '../../hooks/useEntitlements';
import { usePreference } from '../../hooks/usePreference';
import { useRecorderState } from '../../hooks/useRecorderState';
import { useLocalRow } from '../../hooks/useRecords';
import { LIVE_SESSIONS } from '../../processing';

/** Whether the running recording has a live transcript, or else whether the next one will. */
export function useIsLive(): boolean {
  const session = useLocalRow(LIVE_SESSIONS, useRecorderState((state) => state.noteId) ?? '');
  const isEnabled = usePreference('isLiveTranscriptEnabled');
  const { hasAi } = useEntitlements();
  return session?.isEnabled ?? (isEnabled && hasAi);
}
