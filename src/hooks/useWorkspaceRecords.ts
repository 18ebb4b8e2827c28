import {
  type Client,
  getValueMask,
  type ValueMask,
  type FieldScope,
  type FieldSpec,
  getActiveFields,
  type Product,
} from '@cuemark/domain';
import { useCallback, useMemo } from 'react';
import { excludePooledClients } from '../clients';
import type { Workspace } from '../workspaces';
import { useProfile } from './useProfile';
import { useRecords, useRecordsBy } from './useRecords';

/** Without the clients in the public pool. */
export function useClients(orgId: string | null): readonly Client[] {
  const clients = useRecordsBy('clients', 'orgId', orgId);
  return useMemo(() => excludePooledClients(clients), [clients]);
}

export function useProducts(orgId: string | null): readonly Product[] {
  return useRecordsBy('products', 'orgId', orgId);
}

export function useActiveFields(workspace: Workspace, scope: FieldScope): FieldSpec[] {
  const fieldDefs = useRecords('fieldDefs');
  return useMemo(() => getActiveFields(fieldDefs, workspace, scope), [fieldDefs, workspace, scope]);
}

export function useValueMask(workspace: Workspace): ValueMask {
  return getValueMask(useRecords('fieldDefs'), workspace);
}

/** For a list that mixes workspaces: masks each record by the template and fields of its own. */
export function useAllWorkspacesValueMask(): ValueMask {
  const fieldDefs = useRecords('fieldDefs');
  const organizations = useRecords('organizations');
  const { templateId: privateTemplateId } = useProfile();
  return useCallback<ValueMask>(
    (record) => {
      const organization = organizations.find(({ id }) => 'orgId' in record && record.orgId === id);
      const { id: orgId = null, templateId = privateTemplateId } = organization ?? {};
      return getValueMask(fieldDefs, { orgId, templateId })(record);
    },
    [fieldDefs, organizations, privateTemplateId],
  );
}
