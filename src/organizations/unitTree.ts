import { getUnitPath, groupBy, type OrgUnit } from '@cuemark/domain';
import { compareNames } from '../utils/compareText';

/** Depth-first, with siblings by name. */
export function sortUnitTree(units: readonly OrgUnit[]): OrgUnit[] {
  const childrenByParentId = groupBy(units, ({ parentId }) => parentId);
  const listSubtree = (parentId: string | null): OrgUnit[] =>
    (childrenByParentId.get(parentId) ?? [])
      .sort(compareNames)
      .flatMap((unit) => [unit, ...listSubtree(unit.id)]);
  return listSubtree(null);
}

/** `North › Sales`. The root is named only when it is the unit itself. */
export function formatUnitPath(units: readonly OrgUnit[], unitId: string): string {
  const names = getUnitPath(units, unitId).map((id) => units.find((unit) => unit.id === id)?.name);
  return names.slice(names.length > 1 ? 1 : 0).join(' › ');
}
