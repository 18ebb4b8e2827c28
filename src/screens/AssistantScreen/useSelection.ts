import { type AssistantScope, type AssistantSelection, getNoteTitle } from '@cuemark/domain';
import type { BottomTabNavigationProp } from '@react-navigation/bottom-tabs';
import { type RouteProp, useNavigation, useRoute } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { useRecord, useRecords } from '../../hooks/useRecords';
import { useWorkspace } from '../../hooks/useWorkspace';
import type { TabParamList } from '../../types';

export const SCOPE_LABELS: Record<AssistantScope, string> = {
  notes: 'My notes',
  clients: 'Clients',
  products: 'Products',
  organization: 'Organisation',
};

/** The scope picker's value, or the record of "Ask about this" for as long as it exists. */
export function useSelection() {
  const navigation = useNavigation<BottomTabNavigationProp<TabParamList, 'Assistant'>>();
  const { params } = useRoute<RouteProp<TabParamList, 'Assistant'>>();
  const [scope, setScope] = useState<AssistantScope>('notes');
  const { orgId } = useWorkspace();
  const firstOrgId = useRecords('organizationLinks')[0]?.id ?? null;
  const note = useRecord('notes', params?.noteId);
  const client = useRecord('clients', params?.clientId);

  const selection = useMemo((): AssistantSelection => {
    if (note?.deletedAt === null)
      return { scope: 'notes', orgId: note.orgId, focus: { kind: 'note', id: note.id } };
    if (client) return { scope: 'clients', orgId: client.orgId, focus: { kind: 'client', id: client.id } };
    return { scope, orgId: scope === 'organization' ? (orgId ?? firstOrgId) : orgId, focus: null };
  }, [note, client, scope, orgId, firstOrgId]);
  return {
    selection,
    setScope,
    clearFocus: () => navigation.setParams({ noteId: undefined, clientId: undefined }),
  };
}

export function useSelectionLabel({ scope, focus }: AssistantSelection): string {
  const note = useRecord('notes', focus?.id);
  const client = useRecord('clients', focus?.id);
  return note ? getNoteTitle(note) : (client?.name ?? SCOPE_LABELS[scope]);
}
