import { useAsyncAction, useToast } from '../../components';
import { useEntitlementGate } from '../../hooks/useEntitlementGate';
import { useRecord } from '../../hooks/useRecords';

export function useRegeneration(noteId: string) {
  const requireEntitlement = useEntitlementGate();
  const orgId = useRecord('notes', noteId)?.orgId;
  const { showToast } = useToast();
  return useAsyncAction(async () => {
    const services = await requireEntitlement({ feature: 'ai', orgId });
    if (!services) return;
    await services.outputGeneration.regenerateAnalysis(noteId);
    showToast('AI notes updated');
  });
}
