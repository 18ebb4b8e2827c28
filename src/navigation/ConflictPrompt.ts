import { useEffect } from 'react';
import { useToast } from '../components';
import { useServices } from '../hooks/useServices';
import { getRecordLabel, SYNC_CONFLICTS } from '../sync';
import { navigationRef } from './navigationRef';

/** Announces a new conflict on whichever screen is open. */
export function ConflictPrompt(): null {
  const { database } = useServices();
  const { showToast } = useToast();
  useEffect(() => {
    const conflicts = database.getLocalTable(SYNC_CONFLICTS);
    return conflicts.subscribe((changedIds) => {
      const [conflict] = changedIds.flatMap((id) => conflicts.get(id) ?? []);
      if (!conflict) return;
      showToast(`${getRecordLabel(conflict.collection)} also changed elsewhere`, {
        label: 'Compare',
        onPress: () => navigationRef.navigate('Conflicts'),
      });
    });
  }, [database, showToast]);
  return null;
}
