import { createQueryTable, type QueryContext, type QueryEntity } from '@cuemark/domain';
import { useMemo } from 'react';
import { useRecordsBy } from '../../hooks/useRecords';
import { useServices } from '../../hooks/useServices';
import { useWorkspaceById } from '../../hooks/useWorkspace';

/** The fields of `entity`. */
export function useQueryTable(orgId: string | null, entity: QueryEntity) {
  // The records only supply options, so the render reads their tables without observing them.
  'use no memo';
  const { database } = useServices();
  const workspace = useWorkspaceById(orgId);
  const fieldDefs = useRecordsBy('fieldDefs', 'orgId', orgId);
  const members = useRecordsBy('memberships', 'orgId', orgId ?? '');
  return useMemo(() => {
    const context: QueryContext = {
      ...workspace,
      now: 0,
      fieldDefs,
      clients: database.getTable('clients').findBy('orgId', orgId),
      products: database.getTable('products').findBy('orgId', orgId),
      followUps: [],
      notes: entity === 'note' || entity === 'todo' ? database.getTable('notes').getAll() : [],
      todos: entity === 'todo' ? database.getTable('todos').getAll() : [],
      assignees:
        workspace.role === 'member'
          ? []
          : members.map(({ userId, displayName }) => ({ userId, name: displayName })),
    };
    return { context, table: createQueryTable(context, entity) };
  }, [database, workspace, fieldDefs, members, orgId, entity]);
}
