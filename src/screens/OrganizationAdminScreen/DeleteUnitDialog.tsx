import type { OrgUnit } from '@cuemark/domain';
import pluralize from 'pluralize';
import { useState } from 'react';
import { Dialog, SelectField, useAsyncAction } from '../../components';
import type { OrganizationView } from '../../hooks/useOrganization';
import { useServices } from '../../hooks/useServices';
import { getUnitOptions } from './getUnitOptions';

interface DeleteUnitDialogProps {
  view: OrganizationView;
  /** The dialog is open while this is set. */
  unit: OrgUnit | null;
  memberCount: number;
  onClose: () => void;
}

export function DeleteUnitDialog({ view, unit, memberCount, onClose }: DeleteUnitDialogProps) {
  const { organizationApi } = useServices();
  const [selectedUnitId, setSelectedUnitId] = useState<string | null>(null);
  const targetUnitId = selectedUnitId ?? unit?.parentId ?? null;

  function closeDialog() {
    setSelectedUnitId(null);
    onClose();
  }
  const [deleteUnit, isDeleting] = useAsyncAction(async () => {
    if (!unit || !targetUnitId) return;
    await organizationApi.applyChange(unit.orgId, { kind: 'delete_unit', unitId: unit.id, targetUnitId });
    closeDialog();
  });

  return (
    <Dialog
      visible={unit !== null}
      title={`Delete ${unit?.name}?`}
      message={
        memberCount > 0
          ? `Its ${pluralize('member', memberCount, true)} will move first, with their clients and roles. A manager then manages the new unit.`
          : 'It has no members.'
      }
      onClose={closeDialog}
      actions={[
        { label: 'Delete unit', variant: 'destructive', busy: isDeleting, onPress: deleteUnit },
        { label: 'Cancel', variant: 'outlined', onPress: closeDialog },
      ]}
    >
      {memberCount > 0 && (
        <SelectField
          label="Move members to"
          options={getUnitOptions(view).filter(({ value }) => value !== unit?.id)}
          value={targetUnitId}
          onChange={setSelectedUnitId}
        />
      )}
    </Dialog>
  );
}
