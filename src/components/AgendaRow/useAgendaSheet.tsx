import type { AgendaItem } from '../../clients';
import { useSheetTarget } from '../../hooks/useSheetTarget';
import type { SheetAction } from '../ActionSheet';
import { AgendaSheet } from './AgendaSheet';

/** One sheet for all rows of a screen, because rescheduling moves or recycles a row. */
export function useAgendaSheet(getExtraActions?: (item: AgendaItem) => SheetAction[]) {
  const { open: openSheet, key, props } = useSheetTarget<AgendaItem>();
  const sheet = props && (
    <AgendaSheet key={key} item={props.target} extraActions={getExtraActions?.(props.target) ?? []} />
  );
  return { openSheet, sheet };
}
