import type { FieldScope } from '@cuemark/domain';
import { useState } from 'react';
import { usePreference } from './usePreference';
import { useWorkspaceById } from './useWorkspace';
import { useActiveFields } from './useWorkspaceRecords';

/** The record, its workspace and their fields as of the first render, so that sync cannot change an open form. */
export function useFormSnapshot<Row extends { orgId: string | null }>(
  record: Row | undefined,
  scope: FieldScope,
) {
  const selectedOrgId = usePreference('selectedOrgId');
  const workspace = useWorkspaceById(record ? record.orgId : selectedOrgId);
  const fields = useActiveFields(workspace, scope);
  const [snapshot] = useState({ record, workspace, fields });
  return snapshot;
}
