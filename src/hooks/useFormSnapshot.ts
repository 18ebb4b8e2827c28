import type { FieldScope } from '@cuemark/domain';
import { useState } from 'react';
import { usePreference } from './usePreference';
import { useServices } from './useServices';
import { useWorkspaceById } from './useWorkspace';
import { useActiveFields } from './useWorkspaceRecords';

/** The record, its workspace and their fields as of the first render, so that sync cannot change an open form. */
export function useFormSnapshot<Name extends 'clients' | 'products' | 'fieldDefs'>(
  name: Name,
  recordId: string | undefined,
  scope: FieldScope,
) {
  const { database } = useServices();
  const [record] = useState(() => (recordId ? database.getTable(name).get(recordId) : undefined));
  const selectedOrgId = usePreference('selectedOrgId');
  const workspace = useWorkspaceById(record ? record.orgId : selectedOrgId);
  const fields = useActiveFields(workspace, scope);
  const [snapshot] = useState({ record, workspace, fields });
  return snapshot;
}
