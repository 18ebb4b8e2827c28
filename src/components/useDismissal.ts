import { useLocalRow } from '../hooks/useRecords';
import { useServices } from '../hooks/useServices';
import type { LocalTableDefinition } from '../storage';
import { useAsyncAction } from './useAsyncAction';

const DISMISSED_BANNERS: LocalTableDefinition<{ id: string }> = { name: 'dismissedBanners' };

/** Remembers on this device that the banner `id` was dismissed. */
export function useDismissal(id: string): [isDismissed: boolean, dismissBanner: () => void] {
  const { database } = useServices();
  const [dismissBanner] = useAsyncAction(() =>
    database.runTransaction((transaction) => transaction.setLocal(DISMISSED_BANNERS, { id })),
  );
  return [useLocalRow(DISMISSED_BANNERS, id) !== undefined, dismissBanner];
}
