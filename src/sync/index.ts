export { describeChange } from './describeRecord';
export * from './SyncEngine';
export { SYNC_NOTICES, type SyncNotice } from './syncTables';
