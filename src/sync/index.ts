export * from './conflicts';
export { describeConflict, getPresentation } from './describeConflict';
export { describeChange, getRecordLabel, getRecordTitle } from './describeRecord';
export { stageEditAsComment } from './lateEdits';
export { repairReplica } from './repairReplica';
export * from './serverTime';
export * from './SyncEngine';
export { SYNC_NOTICES, type SyncNotice } from './syncTables';
