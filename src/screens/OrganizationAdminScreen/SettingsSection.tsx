import { canEditPoolRules, type OrganizationChangeOf, TEMPLATES } from '@cuemark/domain';
import { useNavigation } from '@react-navigation/native';
import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left';
import Building2 from 'lucide-react-native/icons/building-2';
import Globe from 'lucide-react-native/icons/globe';
import Hourglass from 'lucide-react-native/icons/hourglass';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import SpellCheck from 'lucide-react-native/icons/spell-check';
import Timer from 'lucide-react-native/icons/timer';
import pluralize from 'pluralize';
import { useState } from 'react';
import { SettingsGroup, SettingsItem, useAsyncAction, useConfirm } from '../../components';
import { useClock } from '../../hooks/useClock';
import type { OrganizationView } from '../../hooks/useOrganization';
import { useServices } from '../../hooks/useServices';
import { type NameRequest, NameSheet } from './NameSheet';
import { PoolRulesSheet } from './PoolRulesSheet';

export function SettingsSection({ view: { organization, actor, units } }: { view: OrganizationView }) {
  const navigation = useNavigation();
  const { organizationApi } = useServices();
  const confirm = useConfirm();
  const [visibleSheet, setVisibleSheet] = useState<'poolRules' | 'name' | null>(null);
  const closeSheet = () => setVisibleSheet(null);
  const isAdmin = actor.role === 'admin';
  const deviceTimeZone = useClock().timeZone;
  const updateSettings = (settings: OrganizationChangeOf<'update_settings'>['settings']) =>
    organizationApi.applyChange(organization.id, { kind: 'update_settings', settings });
  const nameRequest: NameRequest = {
    title: 'Rename organisation',
    name: organization.name,
    saveName: (name) => updateSettings({ name }),
  };
  const [adoptTimeZone, isSavingTimeZone] = useAsyncAction(async () => {
    const isConfirmed = await confirm({
      title: `Switch to ${deviceTimeZone}?`,
      message: "That is this device's time zone. It decides when a follow-up becomes overdue for everyone.",
      confirmLabel: 'Switch time zone',
    });
    if (isConfirmed) await updateSettings({ timeZone: deviceTimeZone });
  });

  return (
    <>
      <SettingsGroup title="Clients">
        <SettingsItem
          icon={ArrowRightLeft}
          title="Assign clients"
          description="Move many at once between members and the pool"
          onPress={() => navigation.navigate('AssignClients')}
        />
        <SettingsItem
          icon={Hourglass}
          title="Pool rules"
          description={`Release after ${pluralize('day', organization.poolReleaseDays, true)} · up to ${pluralize('client', organization.poolClaimLimit, true)} each`}
          onPress={canEditPoolRules(actor, units) ? () => setVisibleSheet('poolRules') : undefined}
        />
        <SettingsItem
          icon={SlidersHorizontal}
          title="Template and fields"
          description={`${TEMPLATES[organization.templateId].name} · ${organization.currency}`}
          onPress={() => navigation.navigate('Templates')}
        />
        <SettingsItem
          icon={SpellCheck}
          title="Vocabulary"
          description="Spellings for every member's transcripts"
          onPress={() => navigation.navigate('Vocabulary')}
        />
      </SettingsGroup>
      <SettingsGroup
        title="Organisation"
        footnote={isAdmin ? undefined : "Ask an admin to change a setting that you can't."}
      >
        <SettingsItem
          icon={Timer}
          title="Shared minutes"
          description="Packs for the team, and each member's cap"
          onPress={() => navigation.navigate('Usage', { orgId: organization.id })}
        />
        <SettingsItem
          icon={Building2}
          title="Name"
          description={organization.name}
          onPress={isAdmin ? () => setVisibleSheet('name') : undefined}
        />
        <SettingsItem
          icon={Globe}
          title="Time zone"
          description={organization.timeZone}
          busy={isSavingTimeZone}
          onPress={isAdmin && deviceTimeZone !== organization.timeZone ? adoptTimeZone : undefined}
        />
      </SettingsGroup>
      <PoolRulesSheet
        organization={organization}
        visible={visibleSheet === 'poolRules'}
        onClose={closeSheet}
      />
      <NameSheet request={visibleSheet === 'name' ? nameRequest : null} onClose={closeSheet} />
    </>
  );
}
