import Building2 from 'lucide-react-native/icons/building-2';
import KeyRound from 'lucide-react-native/icons/key-round';
import Plus from 'lucide-react-native/icons/plus';
import {
  EmptyState,
  Header,
  LoadingState,
  Screen,
  SettingsGroup,
  SettingsItem,
  WorkspaceGroup,
} from '../../components';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useObservable } from '../../hooks/useObservable';
import { useRecords } from '../../hooks/useRecords';
import { useServices } from '../../hooks/useServices';
import type { ScreenProps } from '../../types';
import { compareNames } from '../../utils/compareText';
import { LeaveItem } from './LeaveItem';

export function OrganizationsScreen({ navigation }: ScreenProps<'Organizations'>) {
  const organizations = [...useRecords('organizations')].sort(compareNames);
  const { account, sync } = useServices();
  const pullStatus = useObservable(sync.store, (state) => state.pullStatus);
  const isPulling = useIsOnline() && account !== null && pullStatus === 'pulling';
  const header = <Header title="Organisations" onBack={() => navigation.goBack()} />;
  const createAction = {
    label: 'Create an organisation',
    icon: Plus,
    onPress: () => navigation.navigate('CreateOrganization'),
  };
  const joinAction = {
    label: 'Join with a code',
    icon: KeyRound,
    onPress: () => navigation.navigate('JoinOrganization'),
  };

  if (organizations.length === 0) {
    return (
      <Screen header={header}>
        {isPulling ? (
          <LoadingState />
        ) : (
          <EmptyState
            icon={Building2}
            title="Work as a team"
            message="Share clients, products and the notes that you choose. Everything else stays private."
            action={createAction}
            secondaryAction={joinAction}
          />
        )}
      </Screen>
    );
  }
  return (
    <Screen scroll header={header}>
      <WorkspaceGroup />
      <SettingsGroup title="Add">
        {[createAction, joinAction].map(({ label, ...action }) => (
          <SettingsItem key={label} title={label} {...action} />
        ))}
      </SettingsGroup>
      <SettingsGroup title="Leave">
        {organizations.map((organization) => (
          <LeaveItem key={organization.id} organization={organization} />
        ))}
      </SettingsGroup>
    </Screen>
  );
}
