export { DownloadGuard } from './DownloadGuard';
