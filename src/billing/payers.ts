import {
  type AllowanceKind,
  type AllowanceStatus,
  createUsage,
  getAllowanceStatus,
  getUsageId,
  getUsedMinutes,
  type Payer,
  selectAllowance,
} from '@cuemark/domain';
import type { DatabaseReader } from '../storage';

export function readEntitlements(database: DatabaseReader, orgId: string | null) {
  return database.getTable('entitlements').findBy('orgId', orgId);
}

/** The shared minutes that `userId` has used this month, and their cap. */
export function readMemberMinutes(database: DatabaseReader, orgId: string, userId: string, now: number) {
  const entries = database
    .getTable('creditLedger')
    .findBy('memberId', userId)
    .filter((entry) => entry.orgId === orgId);
  return {
    usedMinutes: getUsedMinutes(entries, now),
    capMinutes: database.getTable('organizations').get(orgId)?.minuteCapByUserId?.[userId] ?? null,
  };
}

/** The device's copy of the accounts that can pay for work in the workspace `orgId`. */
export function readPayers(database: DatabaseReader, orgId: string | null, now: number): Payer[] {
  const user = { orgId: null, entitlements: readEntitlements(database, null), remainingCapMinutes: Infinity };
  if (orgId === null) return [user];
  const { usedMinutes, capMinutes } = readMemberMinutes(database, orgId, database.ownerId, now);
  const remainingCapMinutes = (capMinutes ?? Infinity) - usedMinutes;
  return [{ orgId, entitlements: readEntitlements(database, orgId), remainingCapMinutes }, user];
}

/** The allowance that the next use of `kind` in the workspace `orgId` counts against. */
export function readAllowanceStatus(
  database: DatabaseReader,
  orgId: string | null,
  kind: AllowanceKind,
  now: number,
): AllowanceStatus {
  const getStatus = (payerId: string | null) =>
    getAllowanceStatus(
      database.getTable('usage').get(getUsageId(payerId)) ?? createUsage(payerId),
      readEntitlements(database, payerId),
      kind,
      now,
    );
  return selectAllowance(getStatus(orgId), getStatus(null));
}
