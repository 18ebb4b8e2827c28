import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { resolveUnanalyzedEdit, UNANALYZED_EDITS } from '../../analysis';
import { Banner, useAsyncAction } from '../../components';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useLocalRow } from '../../hooks/useRecords';
import { useServices } from '../../hooks/useServices';

interface RegenerationBannerProps {
  noteId: string;
  isRegenerating: boolean;
  onRegenerate: () => void;
}

export function RegenerationBanner({ noteId, isRegenerating, onRegenerate }: RegenerationBannerProps) {
  const { database } = useServices();
  const isOnline = useIsOnline();
  const unanalyzedEdit = useLocalRow(UNANALYZED_EDITS, noteId);
  const [dismissBanner] = useAsyncAction(() => resolveUnanalyzedEdit(database, noteId));
  if (!unanalyzedEdit && !isRegenerating) return null;
  return (
    <Banner
      icon={RefreshCw}
      title={isRegenerating ? 'Updating the AI notes…' : 'Update the AI notes?'}
      message={isOnline ? 'It uses no minutes.' : 'Go online to regenerate them.'}
      action={isOnline ? { label: 'Regenerate', busy: isRegenerating, onPress: onRegenerate } : undefined}
      onClose={isRegenerating ? undefined : dismissBanner}
    />
  );
}
