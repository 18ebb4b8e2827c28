import CloudDownload from 'lucide-react-native/icons/cloud-download';
import type { PropsWithChildren } from 'react';
import { formatCount } from '../../clients';
import type { DashboardState } from '../../hooks/useDashboard';
import { formatDateTime } from '../../utils/format';
import { Banner } from '../Banner';
import { DownloadGuard } from '../DownloadGuard';

/** Says what the figures in `children` cover until the first download is complete. */
export function DashboardGuard({ state, children }: PropsWithChildren<{ state: DashboardState }>) {
  const { pipeline, isDownloading, isLoading, countedAt } = state;
  const clientCount = pipeline.clients.length;
  return (
    <DownloadGuard
      isDownloading={isDownloading && countedAt === undefined}
      noun="client"
      recordCount={isLoading ? 0 : clientCount}
    >
      {countedAt !== undefined && (
        <Banner
          icon={CloudDownload}
          title={`Figures as of ${formatDateTime(countedAt)}`}
          message={`They update when the download ends. ${formatCount(clientCount, 'client')} so far.`}
        />
      )}
      {children}
    </DownloadGuard>
  );
}
