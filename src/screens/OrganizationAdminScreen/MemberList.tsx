import { canManageMember, type Membership, ROLE_LABELS } from '@cuemark/domain';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState } from 'react';
import { Badge, ListRow, MinorEmptyState, SearchBar, Stack, Thumbnail, VirtualList } from '../../components';
import type { OrganizationView } from '../../hooks/useOrganization';
import { formatUnitPath, getMemberName, searchMembers } from '../../organizations';
import { MemberSheet } from './MemberSheet';
import { RemoveMemberDialog } from './RemoveMemberDialog';

export function MemberList({ view }: { view: OrganizationView }) {
  const { actor, units, managedMembers } = view;
  const [query, setQuery] = useState('');
  const [editedMember, setEditedMember] = useState<Membership | null>(null);
  const [removedMember, setRemovedMember] = useState<Membership | null>(null);

  function renderMember(member: Membership) {
    return (
      <ListRow
        title={getMemberName(member) + (member.userId === actor.userId ? ' (you)' : '')}
        subtitle={member.email}
        leading={<Thumbnail name={getMemberName(member)} shape="circle" />}
        onPress={canManageMember(actor, member, units) ? () => setEditedMember(member) : undefined}
      >
        <Stack direction="row" gap="xs" wrap>
          <Badge label={ROLE_LABELS[member.role]} tone={member.role === 'member' ? 'neutral' : 'accent'} />
          <Badge label={formatUnitPath(units, member.unitId)} />
        </Stack>
      </ListRow>
    );
  }

  function requestRemoval() {
    setRemovedMember(editedMember);
    setEditedMember(null);
  }

  return (
    <>
      <SearchBar label="Search members" value={query} onChangeText={setQuery} />
      <VirtualList
        data={searchMembers(managedMembers, query)}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => renderMember(item)}
        ListEmptyComponent={<MinorEmptyState icon={SearchX} message="No members found. Try fewer letters." />}
        maintainVisibleContentPosition={{ disabled: true }}
      />
      <MemberSheet
        view={view}
        member={editedMember}
        onRemove={requestRemoval}
        onClose={() => setEditedMember(null)}
      />
      <RemoveMemberDialog view={view} member={removedMember} onClose={() => setRemovedMember(null)} />
    </>
  );
}
