import CloudDownload from 'lucide-react-native/icons/cloud-download';
import pluralize from 'pluralize';
import type { PropsWithChildren } from 'react';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useObservable } from '../../hooks/useObservable';
import { useServices } from '../../hooks/useServices';
import { Banner } from '../Banner';
import { MinorEmptyState } from '../EmptyState';
import { LoadingState } from '../LoadingState';

interface DownloadGuardProps extends PropsWithChildren {
  /** The result of `useIsDownloading`. */
  isDownloading: boolean;
  /** Singular and in lower case. */
  noun: string;
  recordCount: number;
}

function DownloadStatus({ noun, recordCount }: Pick<DownloadGuardProps, 'noun' | 'recordCount'>) {
  const { sync } = useServices();
  const isOnline = useIsOnline();
  const hasFailed = useObservable(sync.store, ({ pullStatus }) => pullStatus === 'failed');
  if (isOnline && !hasFailed) {
    const title = `Downloading your ${pluralize(noun)}…`;
    return recordCount === 0 ? (
      <LoadingState label={title} />
    ) : (
      <Banner icon={CloudDownload} title={`${title} ${recordCount.toLocaleString('en')} so far`} />
    );
  }
  const Notice = recordCount === 0 ? MinorEmptyState : Banner;
  return (
    <Notice
      icon={CloudDownload}
      title={`Your ${pluralize(noun)} haven't finished downloading`}
      message={isOnline ? "Cuemark can't reach your account, and keeps trying." : 'Connect to get them.'}
      action={isOnline ? { label: 'Try now', onPress: () => sync.syncNow() } : undefined}
    />
  );
}

/** Shows the progress of a list's first download above it, or instead of its empty state. */
export function DownloadGuard({ isDownloading, noun, recordCount, children }: DownloadGuardProps) {
  return (
    <>
      {isDownloading && <DownloadStatus noun={noun} recordCount={recordCount} />}
      {(!isDownloading || recordCount > 0) && children}
    </>
  );
}
