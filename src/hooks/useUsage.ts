import {
  type AllowanceKind,
  type AllowanceStatus,
  createUsage,
  getStorageStatus,
  getUsageId,
  type LimitStatus,
} from '@cuemark/domain';
import { readAllowanceStatus } from '../billing';
import { useDatabaseReader } from './useDatabaseReader';
import { useRecord, useRecordsBy } from './useRecords';
import { useServerTime } from './useServerTime';

/** The workspace's cloud storage, in bytes. */
export function useStorageStatus(orgId: string | null): LimitStatus {
  const usage = useRecord('usage', getUsageId(orgId)) ?? createUsage(orgId);
  return getStorageStatus(usage, useRecordsBy('entitlements', 'orgId', null), useServerTime());
}

/** The allowance that applies in the workspace `orgId`, by the device's copy of the server's counts. */
export function useAllowanceStatus(kind: AllowanceKind, orgId: string | null = null): AllowanceStatus {
  return readAllowanceStatus(useDatabaseReader(), orgId, kind, useServerTime());
}
