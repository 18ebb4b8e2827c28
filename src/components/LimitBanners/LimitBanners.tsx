import {
  ALLOWANCE_NAMES,
  type AllowanceKind,
  type AllowanceStatus,
  describeReset,
  isNearLimit,
  type LimitStatus,
} from '@cuemark/domain';
import { formatLimitStatus } from '../../billing';
import { useClock } from '../../hooks/useClock';
import { useAllowanceStatus, useStorageStatus } from '../../hooks/useUsage';
import { useUsageAction } from '../../hooks/useUsageAction';
import { formatFileSize } from '../../utils/format';
import { Banner } from '../Banner';

interface LimitBannerProps {
  status: LimitStatus & Partial<Pick<AllowanceStatus, 'orgId'>>;
  title: string;
  message: string;
  inset?: boolean;
}

/** Renders nothing until most of the limit is used. */
function LimitBanner({ status, ...bannerProps }: LimitBannerProps) {
  const action = useUsageAction(status.orgId);
  if (!isNearLimit(status)) return null;
  return <Banner {...bannerProps} tone="warning" action={action} />;
}

interface AllowanceBannerProps {
  kind: AllowanceKind;
  orgId?: string | null;
  inset?: boolean;
}

export function AllowanceBanner({ kind, orgId, inset }: AllowanceBannerProps) {
  const { now } = useClock();
  const status = useAllowanceStatus(kind, orgId);
  return (
    <LimitBanner
      status={status}
      title={`${status.orgId === null ? "You've" : 'Your organisation has'} reached ${formatLimitStatus(status)} ${ALLOWANCE_NAMES[kind]}`}
      message={describeReset(status, now)}
      inset={inset}
    />
  );
}

export function StorageQuotaBanner({ orgId, inset }: { orgId: string | null; inset?: boolean }) {
  const status = useStorageStatus(orgId);
  return (
    <LimitBanner
      status={status}
      title={`${orgId === null ? "You've" : 'Your organisation has'} used ${formatLimitStatus(status, formatFileSize)} of cloud storage`}
      message="When it's full, new files stay on your phone."
      inset={inset}
    />
  );
}
