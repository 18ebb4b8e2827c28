import { PROJECT_ID } from './devApi';

/** Without `serviceAccountId`, the Admin SDK asks the metadata server for one when it enqueues a task. */
export const EMULATOR_APP_OPTIONS = { projectId: PROJECT_ID, serviceAccountId: 'functions@cuemark.test' };
