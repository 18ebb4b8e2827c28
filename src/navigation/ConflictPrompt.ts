import { useEffect } from 'react';
import { useToast } from '../components';
import { useServices } from '../hooks/useServices';
import { getRecordTitle, SYNC_CONFLICTS } from '../sync';
import { navigationRef } from './navigationRef';

/** Announces a new conflict on whichever screen is open. */
export function ConflictPrompt(): null {
  const { database } = useServices();
  const { showToast } = useToast();
  useEffect(() => {
    const conflicts = database.getLocalTable(SYNC_CONFLICTS);
    return conflicts.subscribe((changedIds) => {
      const [conflict] = changedIds.flatMap((id) => conflicts.get(id) ?? []);
      const record = conflict && database.getTable(conflict.collection).get(conflict.recordId);
      if (!record) return;
      showToast(`“${getRecordTitle(conflict.collection, record)}” was also changed on another device`, {
        label: 'Compare',
        onPress: () => navigationRef.navigate('Conflicts'),
      });
    });
  }, [database, showToast]);
  return null;
}
