import { canManageUnit } from '@cuemark/domain';
import type { Option } from '../../components';
import type { OrganizationView } from '../../hooks/useOrganization';
import { formatUnitPath } from '../../organizations';

/** The units that the user may move a member to. */
export function getUnitOptions({ actor, units }: OrganizationView): Option<string>[] {
  return units
    .filter(({ id }) => canManageUnit(actor, id, units))
    .map(({ id }) => ({ value: id, label: formatUnitPath(units, id) }));
}
