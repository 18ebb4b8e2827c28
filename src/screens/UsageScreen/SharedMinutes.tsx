import { getAvailableMinutes, type Membership, minuteCapFormSchema } from '@cuemark/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { formatMinutes, readMemberMinutes } from '../../billing';
import {
  Button,
  Card,
  FormSheet,
  FormTextField,
  PagedGroup,
  SettingsItem,
  Stack,
  Text,
} from '../../components';
import { useDatabaseReader } from '../../hooks/useDatabaseReader';
import type { OrganizationView } from '../../hooks/useOrganization';
import { useRecordsBy } from '../../hooks/useRecords';
import { useServerTime } from '../../hooks/useServerTime';
import { useServices } from '../../hooks/useServices';
import { getMemberName } from '../../organizations';

const INITIAL_MEMBER_COUNT = 10;

export function SharedBalance({ view: { organization, actor } }: { view: OrganizationView }) {
  const navigation = useNavigation();
  const orgId = organization.id;
  const minutes = getAvailableMinutes(useRecordsBy('entitlements', 'orgId', orgId), useServerTime());
  const isAdmin = actor.role === 'admin';
  return (
    <Card>
      <Stack gap="xs">
        <Text variant="figure">{formatMinutes(minutes)} left</Text>
        <Text variant="supporting" color="textSecondary">
          {`They pay for shared notes and for questions about the team's work, so members need no plan. Private notes never use them.${isAdmin ? '' : ' An admin can add more.'}`}
        </Text>
      </Stack>
      {isAdmin && <Button label="Buy minutes" onPress={() => navigation.navigate('Paywall', { orgId })} />}
    </Card>
  );
}

interface MinuteCapSheetProps {
  view: OrganizationView;
  /** The sheet is open while this is set. */
  member: Membership | null;
  onClose: () => void;
}

function MinuteCapSheet({ view: { organization }, member, onClose }: MinuteCapSheetProps) {
  const { organizationApi } = useServices();
  const memberId = member?.userId ?? '';
  const form = useForm({
    resolver: zodResolver(minuteCapFormSchema),
    values: { capMinutes: String(organization.minuteCapByUserId?.[memberId] ?? '') },
  });
  return (
    <FormSheet
      visible={member !== null}
      title={member ? getMemberName(member) : ''}
      form={form}
      onSave={({ capMinutes }) =>
        organizationApi.applyChange(organization.id, { kind: 'set_minute_cap', memberId, capMinutes })
      }
      onClose={onClose}
    >
      <FormTextField
        control={form.control}
        name="capMinutes"
        label="Minutes a month"
        placeholder="No cap"
        hint="Leave it empty for no cap. Past the cap, they need a plan of their own."
        keyboardType="number-pad"
        autoFocus
      />
    </FormSheet>
  );
}

/** A member sees their own row, and a manager their subtree's. An admin also sets the caps. */
export function MemberMinutes({ view }: { view: OrganizationView }) {
  const { organization, actor, managedMembers } = view;
  const database = useDatabaseReader();
  const now = useServerTime();
  const ownMemberships = useRecordsBy('memberships', 'userId', actor.userId);
  const [editedMember, setEditedMember] = useState<Membership | null>(null);
  const isAdmin = actor.role === 'admin';

  function renderMember(member: Membership) {
    const { usedMinutes, capMinutes } = readMemberMinutes(database, organization.id, member.userId, now);
    return (
      <SettingsItem
        key={member.id}
        title={getMemberName(member) + (member.userId === actor.userId ? ' (you)' : '')}
        description={
          capMinutes === null
            ? `${formatMinutes(usedMinutes)} used · no cap`
            : `${usedMinutes.toLocaleString('en')} of ${formatMinutes(capMinutes)} used`
        }
        onPress={isAdmin ? () => setEditedMember(member) : undefined}
      />
    );
  }

  return (
    <>
      <PagedGroup
        title="Minutes this month"
        footnote={isAdmin ? 'Choose a member to set their monthly cap.' : undefined}
        initialCount={INITIAL_MEMBER_COUNT}
        items={
          actor.role === 'member'
            ? ownMemberships.filter(({ orgId }) => orgId === organization.id)
            : managedMembers
        }
        renderItem={renderMember}
      />
      <MinuteCapSheet view={view} member={editedMember} onClose={() => setEditedMember(null)} />
    </>
  );
}
