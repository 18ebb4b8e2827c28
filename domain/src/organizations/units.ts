import { deriveId } from '../common';
import type { OrgUnit } from './organization';

export const MAX_UNIT_COUNT = 500;

export function getRootUnitId(orgId: string): string {
  return deriveId('rootUnit', orgId);
}

/** Unit ids from the root to `unitId`; empty for an unknown unit. */
export function getUnitPath(units: readonly OrgUnit[], unitId: string | null): string[] {
  const unit = units.find(({ id }) => id === unitId);
  return unit ? [...getUnitPath(units, unit.parentId), unit.id] : [];
}

export function isInSubtree(units: readonly OrgUnit[], unitId: string, subtreeRootId: string): boolean {
  return getUnitPath(units, unitId).includes(subtreeRootId);
}
