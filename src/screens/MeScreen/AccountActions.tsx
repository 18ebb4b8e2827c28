import { ACCOUNT_DELETION_PARAGRAPHS } from '@cuemark/domain';
import LogOut from 'lucide-react-native/icons/log-out';
import UserX from 'lucide-react-native/icons/user-x';
import {
  SettingsGroup,
  SettingsItem,
  useAsyncAction,
  useConfirm,
  useToast,
  type ConfirmOptions,
} from '../../components';
import { useServices } from '../../hooks/useServices';
import { useSession } from '../../hooks/useSession';
import { readBackupStatus } from '../../media';
import { describeSignOut } from './describeSignOut';

const DELETION_CONFIRMATION: ConfirmOptions = {
  title: 'Delete your account?',
  message: ACCOUNT_DELETION_PARAGRAPHS.join('\n\n'),
  confirmLabel: 'Delete account for good',
  destructive: true,
};

export function AccountActions() {
  const services = useServices();
  const session = useSession();
  const confirm = useConfirm();
  const { showToast } = useToast();

  const [signOut, isSigningOut] = useAsyncAction(async () => {
    const message = describeSignOut(services.sync.store.getState(), await readBackupStatus(services));
    if (!(await confirm({ title: 'Sign out?', message, confirmLabel: 'Sign out' }))) return;
    await session.signOut();
    showToast('Signed out');
  });
  const [deleteAccount, isDeleting] = useAsyncAction(async () => {
    if (!(await confirm(DELETION_CONFIRMATION))) return;
    await session.deleteAccount();
    showToast('Your account was deleted');
  });

  return (
    <SettingsGroup title="Account">
      <SettingsItem
        icon={LogOut}
        title="Sign out"
        chevron={false}
        busy={isSigningOut}
        disabled={isDeleting}
        onPress={signOut}
      />
      <SettingsItem
        icon={UserX}
        title="Delete account"
        destructive
        busy={isDeleting}
        disabled={isSigningOut}
        onPress={deleteAccount}
      />
    </SettingsGroup>
  );
}
