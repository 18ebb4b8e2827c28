export { SyncNotices } from './SyncNotices';
