import { createStore } from 'zustand/vanilla';
import { createDocumentSharing } from '../documents';
import { runInBackground } from '../utils/logError';
import type { AccountContext } from './accountContext';
import { createAssistantServices } from './assistantServices';
import { createCaptureServices } from './captureServices';
import { createClientServices } from './clientServices';
import { createMediaServices } from './mediaServices';
import { createNoteServices } from './noteServices';
import { createOrganizationServices } from './organizationServices';
import { createProcessingServices } from './processingServices';
import { createSyncServices } from './syncServices';
import { warmCaches } from './warmCaches';

export type AccountServices = ReturnType<typeof createAccountServices>;

/** Each group of services can use the groups before it. */
export function createAccountServices(context: AccountContext) {
  const withSync = { ...context, ...createSyncServices(context) };
  const withOrganizations = { ...withSync, ...createOrganizationServices(withSync) };
  const withMedia = { ...withOrganizations, ...createMediaServices(withOrganizations) };
  const withAssistant = { ...withMedia, ...createAssistantServices(withMedia) };
  const withProcessing = { ...withAssistant, ...createProcessingServices(withAssistant) };
  const withDocuments = { ...withProcessing, documentSharing: createDocumentSharing(context) };
  const withNotes = { ...withDocuments, ...createNoteServices(withDocuments) };
  const cacheStatus = createStore(() => ({ areListsReady: false }));
  runInBackground(
    'Warming caches',
    warmCaches(withNotes, () => cacheStatus.setState({ areListsReady: true })).finally(() =>
      context.database.verifySnapshots(),
    ),
  );
  return {
    ...withNotes,
    ...createCaptureServices(withNotes),
    ...createClientServices(withNotes),
    cacheStatus,
  };
}
