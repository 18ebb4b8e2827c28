import { useAsyncAction, useToast } from '../../components';
import { useEntitlementGate } from '../../hooks/useEntitlementGate';

export function useRegeneration(noteId: string) {
  const requireEntitlement = useEntitlementGate();
  const { showToast } = useToast();
  return useAsyncAction(async () => {
    const services = await requireEntitlement({ feature: 'ai' });
    if (!services) return;
    await services.outputGeneration.regenerateAnalysis(noteId);
    showToast('AI notes updated');
  });
}
