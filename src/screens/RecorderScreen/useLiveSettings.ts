import type { Organization } from '@cuemark/domain';
import { useEntitlements } from '../../hooks/useEntitlements';
import { useObservable } from '../../hooks/useObservable';
import { usePreference } from '../../hooks/usePreference';
import { useRecorderState } from '../../hooks/useRecorderState';
import { useLocalRow, useRecord } from '../../hooks/useRecords';
import { useServices } from '../../hooks/useServices';
import { LIVE_SESSIONS } from '../../processing';

interface LiveSettings {
  isLive: boolean;
  /** While `isLive`, it pays and gets the note at Stop. */
  organization: Organization | undefined;
}

/** The live transcript of the running recording, or else of the next one. */
export function useLiveSettings(): LiveSettings {
  const session = useLocalRow(LIVE_SESSIONS, useRecorderState((state) => state.noteId) ?? '');
  const consentOrgId = useObservable(useServices().sharingConsent, (state) => state.orgId);
  const organization = useRecord('organizations', session?.orgId ?? consentOrgId);
  const isEnabled = usePreference('isLiveTranscriptEnabled');
  const { hasAi } = useEntitlements();
  return { isLive: session?.isEnabled ?? (isEnabled && (hasAi || consentOrgId !== null)), organization };
}
