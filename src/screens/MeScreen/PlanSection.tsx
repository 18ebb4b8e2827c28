import { getAvailableMinutes } from '@cuemark/domain';
import { useNavigation } from '@react-navigation/native';
import Clock from 'lucide-react-native/icons/clock';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Users from 'lucide-react-native/icons/users';
import { formatMinutes } from '../../billing';
import { AllowanceBanner, SettingsGroup, SettingsItem, StorageQuotaBanner } from '../../components';
import { useEntitlements } from '../../hooks/useEntitlements';
import { useRecordsBy } from '../../hooks/useRecords';
import { useServerTime } from '../../hooks/useServerTime';
import { useServices } from '../../hooks/useServices';
import { useWorkspace } from '../../hooks/useWorkspace';
import { AutomaticProcessingItem } from './AutomaticProcessingItem';

export function PlanSection() {
  const navigation = useNavigation();
  const { entitlements, hasAi, availableMinutes, ownedPlans } = useEntitlements();
  const { account } = useServices();
  const { orgId, name } = useWorkspace();
  const sharedMinutes = getAvailableMinutes(useRecordsBy('entitlements', 'orgId', orgId), useServerTime());
  const planNames = ownedPlans.map((plan) => plan.name).join(' and ');

  return (
    <>
      <SettingsGroup title="Plan">
        <SettingsItem
          icon={Sparkles}
          title={planNames || (hasAi ? 'Minute packs' : 'Free plan')}
          description={hasAi ? 'Change plan or add minutes' : 'Add transcripts and AI notes'}
          onPress={() => navigation.navigate('Paywall')}
        />
        {account && (
          <SettingsItem
            icon={Clock}
            title={entitlements.length > 0 ? `${formatMinutes(availableMinutes)} left` : 'Usage'}
            description="Cloud storage, limits and history"
            onPress={() => navigation.navigate('Usage')}
          />
        )}
        {hasAi && <AutomaticProcessingItem />}
        {orgId !== null && (
          <SettingsItem
            icon={Users}
            title="Shared minutes"
            description={`${name} has ${formatMinutes(sharedMinutes)}`}
            onPress={() => navigation.navigate('Usage', { orgId })}
          />
        )}
      </SettingsGroup>
      <StorageQuotaBanner orgId={null} inset={false} />
      {orgId !== null && <StorageQuotaBanner orgId={orgId} inset={false} />}
      <AllowanceBanner kind="generation" orgId={orgId} inset={false} />
      <AllowanceBanner kind="extraction" orgId={orgId} inset={false} />
    </>
  );
}
