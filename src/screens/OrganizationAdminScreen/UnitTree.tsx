import { canDeleteUnit, canManageUnit, createId, MAX_UNIT_DEPTH, type OrgUnit } from '@cuemark/domain';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import pluralize from 'pluralize';
import { useState } from 'react';
import { View } from 'react-native';
import { ActionSheet, IconButton, SettingsGroup, SettingsItem, type SheetAction } from '../../components';
import type { OrganizationView } from '../../hooks/useOrganization';
import { useRecordsBy } from '../../hooks/useRecords';
import { useServices } from '../../hooks/useServices';
import { DeleteUnitDialog } from './DeleteUnitDialog';
import { type NameRequest, NameSheet } from './NameSheet';
import { useStyles } from './OrganizationAdminScreen.styles';

export function UnitTree({ view }: { view: OrganizationView }) {
  const { organization, actor, units } = view;
  const styles = useStyles();
  const { organizationApi } = useServices();
  const members = useRecordsBy('memberships', 'orgId', organization.id);
  const [selectedUnit, setSelectedUnit] = useState<OrgUnit | null>(null);
  const [deletedUnit, setDeletedUnit] = useState<OrgUnit | null>(null);
  const [nameRequest, setNameRequest] = useState<NameRequest | null>(null);
  const countMembers = (unit: OrgUnit | null) => members.filter(({ unitId }) => unitId === unit?.id).length;

  function requestNewUnit(parent: OrgUnit) {
    const change = { kind: 'add_unit', unitId: createId(), parentId: parent.id } as const;
    setNameRequest({
      title: `New unit in ${parent.name}`,
      name: '',
      saveName: (name) => organizationApi.applyChange(organization.id, { ...change, name }),
    });
  }

  function getUnitActions(unit: OrgUnit): SheetAction[] {
    const hasChildren = units.some(({ parentId }) => parentId === unit.id);
    const saveName = (name: string) =>
      organizationApi.applyChange(organization.id, { kind: 'rename_unit', unitId: unit.id, name });
    const renameAction = {
      label: 'Rename',
      icon: Pencil,
      onPress: () => setNameRequest({ title: 'Rename unit', name: unit.name, saveName }),
    };
    const deleteAction = {
      label: 'Delete',
      description: hasChildren ? 'Delete the units inside it first.' : undefined,
      icon: Trash,
      destructive: true,
      disabled: hasChildren,
      onPress: () => setDeletedUnit(unit),
    };
    return canDeleteUnit(actor, unit, units) ? [renameAction, deleteAction] : [renameAction];
  }

  function renderUnit(unit: OrgUnit) {
    const isManaged = canManageUnit(actor, unit.id, units);
    return (
      <View key={unit.id} style={styles.unitRow}>
        {Array.from({ length: unit.depth - 1 }, (_, index) => (
          <View key={index} style={styles.indentGuide} />
        ))}
        <View style={styles.fill}>
          <SettingsItem
            title={unit.name}
            description={pluralize('member', countMembers(unit), true)}
            chevron={false}
            onPress={isManaged ? () => setSelectedUnit(unit) : undefined}
            trailing={
              isManaged &&
              unit.depth < MAX_UNIT_DEPTH && (
                <IconButton
                  icon={Plus}
                  label={`Add a unit to ${unit.name}`}
                  color="accent"
                  onPress={() => requestNewUnit(unit)}
                />
              )
            }
          />
        </View>
      </View>
    );
  }

  return (
    <>
      <SettingsGroup
        footnote={`Tap a unit to rename or delete it. A manager sees the clients of their unit and of every unit inside it, up to ${MAX_UNIT_DEPTH} levels in all.`}
      >
        {units.map(renderUnit)}
      </SettingsGroup>
      <ActionSheet
        visible={selectedUnit !== null}
        title={selectedUnit?.name ?? ''}
        actions={selectedUnit ? getUnitActions(selectedUnit) : []}
        onClose={() => setSelectedUnit(null)}
      />
      <NameSheet request={nameRequest} onClose={() => setNameRequest(null)} />
      <DeleteUnitDialog
        view={view}
        unit={deletedUnit}
        memberCount={countMembers(deletedUnit)}
        onClose={() => setDeletedUnit(null)}
      />
    </>
  );
}
