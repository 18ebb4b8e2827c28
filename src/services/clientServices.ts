import { createWorkspaceSettings, type WorkspaceSettings } from '../clients';
import { RecordImporter } from '../recordFiles/RecordImporter';
import { type ReminderScheduler, startReminderScheduler } from '../reminders';
import { TABLE_CACHE_DIRECTORY } from '../tables/table';
import { runInBackground } from '../utils/logError';
import type { AccountContext } from './accountContext';
import type { OrganizationServices } from './organizationServices';

interface ClientServices {
  workspaceSettings: WorkspaceSettings;
  recordImporter: RecordImporter;
  reminderScheduler: ReminderScheduler;
}

export function createClientServices({
  database,
  files,
  dependencies,
  organizationApi,
  onDispose,
}: AccountContext & OrganizationServices): ClientServices {
  const { clock, lifecycle, reminders } = dependencies;
  const reminderScheduler = startReminderScheduler({ database, reminders, lifecycle, clock });
  onDispose(() => reminderScheduler.stop());
  // The receiving app can read an export after the share sheet closes, so it is removed at the next launch.
  runInBackground('Removing CSV exports', files.removePath(TABLE_CACHE_DIRECTORY));
  const workspaceSettings = createWorkspaceSettings(database, clock, organizationApi);
  const recordImporter = new RecordImporter(database, workspaceSettings, organizationApi);
  return { workspaceSettings, recordImporter, reminderScheduler };
}
