import { useCallback, useState } from 'react';
import type { AgendaItem } from '../../clients';
import type { SheetAction } from '../ActionSheet';
import { AgendaSheet } from './AgendaSheet';

/** One sheet for all rows of a screen, because rescheduling moves or recycles a row. */
export function useAgendaSheet(getExtraActions?: (item: AgendaItem) => SheetAction[]) {
  const [target, setTarget] = useState<{ item: AgendaItem; key: number }>();
  const openSheet = useCallback(
    (item: AgendaItem) => setTarget((previous) => ({ item, key: (previous?.key ?? 0) + 1 })),
    [],
  );
  const sheet = target && (
    <AgendaSheet key={target.key} item={target.item} extraActions={getExtraActions?.(target.item) ?? []} />
  );
  return { openSheet, sheet };
}
