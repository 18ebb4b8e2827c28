import { GrpcStatus } from 'firebase-admin/firestore';
import type { ServerContext } from '../functions/src/data/common/context';
import { createServerContext } from '../functions/src/data/common/createServerContext';
import { PROJECT_ID } from './devApi';

/** Without `serviceAccountId`, the Admin SDK asks the metadata server for one when it enqueues a task. */
const EMULATOR_APP_OPTIONS = { projectId: PROJECT_ID, serviceAccountId: 'functions@cuemark.test' };

/** The emulator can report an aborted transaction as INVALID_ARGUMENT, which the SDK does not retry. */
function rethrowAsAborted(error: unknown): never {
  const isAborted = /Transaction is invalid or closed/.test(String(error));
  throw isAborted ? Object.assign(new Error(String(error)), { code: GrpcStatus.ABORTED }) : error;
}

/** The functions' context on the emulators. */
export function createEmulatorContext(): ServerContext {
  const context = createServerContext(EMULATOR_APP_OPTIONS);
  const { firestore } = context;
  const runTransaction = firestore.runTransaction.bind(firestore);
  firestore.runTransaction = (update, options) =>
    runTransaction((transaction) => update(transaction).catch(rethrowAsAborted), options);
  return context;
}
