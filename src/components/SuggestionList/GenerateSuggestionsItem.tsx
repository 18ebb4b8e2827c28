import Sparkles from 'lucide-react-native/icons/sparkles';
import { useEntitlementGate } from '../../hooks/useEntitlementGate';
import { useRecord } from '../../hooks/useRecords';
import { SettingsItem } from '../SettingsItem';
import { useToast } from '../ToastHost';
import { useAsyncAction } from '../useAsyncAction';

export function GenerateSuggestionsItem({ noteId }: { noteId: string }) {
  const requireEntitlement = useEntitlementGate();
  const orgId = useRecord('notes', noteId)?.orgId;
  const { showToast } = useToast();
  const [generateSuggestions, isGenerating] = useAsyncAction(async () => {
    const services = await requireEntitlement({ feature: 'ai', orgId });
    if (!services) return;
    await services.outputGeneration.generateClientFields(noteId);
    showToast('Suggestions are up to date');
  });
  return (
    <SettingsItem
      icon={Sparkles}
      title="Find more with AI"
      description={
        isGenerating
          ? 'Reading the transcript…'
          : 'Checks the transcript for every client field. Uses no minutes.'
      }
      chevron={false}
      busy={isGenerating}
      onPress={generateSuggestions}
    />
  );
}
