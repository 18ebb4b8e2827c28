import {
  type AllowanceKind,
  type AllowanceStatus,
  createUsage,
  getAllowanceStatus,
  getStorageStatus,
  getUsageId,
  type LimitStatus,
} from '@cuemark/domain';
import { useRecord, useRecords } from './useRecords';
import { useServerTime } from './useServerTime';

/** The device's copy of the server's counts, so it works offline. */
function useUsage(orgId: string | null) {
  return {
    usage: useRecord('usage', getUsageId(orgId)) ?? createUsage(orgId),
    entitlements: useRecords('entitlements'),
    now: useServerTime(),
  };
}

/** The workspace's cloud storage, in bytes. */
export function useStorageStatus(orgId: string | null): LimitStatus {
  const { usage, entitlements, now } = useUsage(orgId);
  return getStorageStatus(usage, entitlements, now);
}

export function useAllowanceStatus(kind: AllowanceKind): AllowanceStatus {
  const { usage, entitlements, now } = useUsage(null);
  return getAllowanceStatus(usage, entitlements, kind, now);
}
