export * from './conflicts';
export { describeChange, getRecordLabel, getRecordTitle } from './describeRecord';
export { repairReplica } from './repairReplica';
export * from './serverTime';
export * from './SyncEngine';
export { SYNC_NOTICES, type SyncNotice } from './syncTables';
