import type { Scenario, ServerCapabilities } from '@cuemark/domain';

export interface SignInDraft {
  email: string;
  pendingCode: { codeLength: number; requestedAt: number } | null;
}

/** Settings of this device, shared by its accounts. */
export interface Preferences {
  appearance: 'system' | 'light' | 'dark';
  hasCompletedFirstRun: boolean;
  uploadsOnWifiOnly: boolean;
  /** Null, which uploads nothing, until the user has seen the choice. */
  isBackupEnabled: boolean | null;
  backsUpOnCellular: boolean;
  /** The open sign-in, which the system can kill while the user is in the mail app. */
  signInDraft: SignInDraft | null;
  /** The account whose session ended without a sign-out, until the user has been told. */
  endedSessionEmail: string | null;
  /** The Recorder's last chosen scenario. */
  scenario: Scenario;
  isLiveTranscriptEnabled: boolean;
  /** New recordings of these scenarios are processed without a request of the user. */
  automaticScenarios: readonly Scenario[];
  /** The selected workspace. Null, or an organisation that the account is not in, means the private one. */
  selectedOrgId: string | null;
  /** The server's last report. Read it through `useServerCapabilities`. */
  serverCapabilities: ServerCapabilities;
  /** The language last chosen for processing. */
  spokenLanguage: string;
  /** The notes' language last chosen for processing; null means the spoken one. */
  notesLanguage: string | null;
}
