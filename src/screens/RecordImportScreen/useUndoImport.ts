import { formatCount } from '../../clients';
import { useAsyncAction, useToast } from '../../components';
import { useServices } from '../../hooks/useServices';

export function useUndoImport(noun: string, hasPool: boolean) {
  const { recordImporter } = useServices();
  const { showToast } = useToast();
  return useAsyncAction(async () => {
    const keptCount = await recordImporter.undoImport();
    const reason = hasPool ? 'in the pool or changed since' : 'changed since';
    showToast(
      keptCount > 0 ? `Import undone, except for ${formatCount(keptCount, noun)} ${reason}` : 'Import undone',
    );
  });
}
