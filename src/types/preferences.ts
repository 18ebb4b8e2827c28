import type { Scenario, ServerCapabilities } from '@cuemark/domain';

/** Settings of this device, shared by its accounts. */
export interface Preferences {
  appearance: 'system' | 'light' | 'dark';
  hasCompletedFirstRun: boolean;
  uploadsOnWifiOnly: boolean;
  /** The Recorder's last chosen scenario. */
  scenario: Scenario;
  /** The selected workspace. Null, or an organisation that the account is not in, means the private one. */
  selectedOrgId: string | null;
  /** The server's last report. Read it through `useServerCapabilities`. */
  serverCapabilities: ServerCapabilities;
  /** The language last chosen for processing. */
  spokenLanguage: string;
  /** The notes' language last chosen for processing; null means the spoken one. */
  notesLanguage: string | null;
}
