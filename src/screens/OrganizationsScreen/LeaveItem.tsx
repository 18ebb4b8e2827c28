import type { Organization } from '@cuemark/domain';
import LogOut from 'lucide-react-native/icons/log-out';
import Trash from 'lucide-react-native/icons/trash';
import { SettingsItem, useAsyncAction, useConfirm, useToast } from '../../components';
import { useRecordsBy } from '../../hooks/useRecords';
import { useServices } from '../../hooks/useServices';

const LEAVE_ACTION = {
  kind: 'leave',
  icon: LogOut,
  verb: 'Leave',
  result: 'You left',
  message:
    "Your clients go to the pool. Your products and the notes that you moved there go to an admin, and the organisation's data is removed from your devices.",
} as const;

const DELETE_ACTION = {
  kind: 'delete_organization',
  icon: Trash,
  verb: 'Delete',
  result: 'You deleted',
  message:
    "You're its only member. Its clients, products, notes and unused shared minutes are deleted too. This can't be undone.",
} as const;

export function LeaveItem({ organization: { id, name } }: { organization: Organization }) {
  const { organizationApi } = useServices();
  const confirm = useConfirm();
  const { showToast } = useToast();
  const isSoleMember = useRecordsBy('memberships', 'orgId', id).length === 1;
  const { kind, icon, verb, result, message } = isSoleMember ? DELETE_ACTION : LEAVE_ACTION;
  const [leaveOrganization, isLeaving] = useAsyncAction(async () => {
    if (!(await confirm({ title: `${verb} ${name}?`, message, confirmLabel: verb, destructive: true })))
      return;
    await organizationApi.applyChange(id, { kind });
    showToast(`${result} ${name}`);
  });
  return (
    <SettingsItem
      icon={icon}
      title={`${verb} ${name}`}
      destructive
      busy={isLeaving}
      onPress={leaveOrganization}
    />
  );
}
