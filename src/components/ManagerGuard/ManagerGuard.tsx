import { hasMinimumRole } from '@cuemark/domain';
import { useNavigation } from '@react-navigation/native';
import Lock from 'lucide-react-native/icons/lock';
import type { ComponentType } from 'react';
import { type OrganizationView, useOrganization } from '../../hooks/useOrganization';
import { useWorkspace } from '../../hooks/useWorkspace';
import { MinorEmptyState } from '../EmptyState';
import { Header } from '../Header';
import { Screen } from '../Screen';

interface ManagerGuardProps {
  title: string;
  screen: ComponentType<{ view: OrganizationView }>;
}

/** Shows `screen` to a manager or an admin of the selected organisation, and an explanation to anyone else. */
export function ManagerGuard({ title, screen: GuardedScreen }: ManagerGuardProps) {
  const navigation = useNavigation();
  const view = useOrganization(useWorkspace().orgId);
  if (view && hasMinimumRole(view.actor, 'manager')) {
    return <GuardedScreen key={`${view.actor.userId}/${view.organization.id}`} view={view} />;
  }
  return (
    <Screen header={<Header title={title} onBack={() => navigation.goBack()} />}>
      <MinorEmptyState
        icon={Lock}
        message="This is for managers and admins. Switch to an organisation that you manage."
        action={{ label: 'Open organisations', onPress: () => navigation.navigate('Organizations') }}
      />
    </Screen>
  );
}
