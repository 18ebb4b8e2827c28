import type { WorkspaceKind } from '@cuemark/domain';
import Building from 'lucide-react-native/icons/building';
import Lock from 'lucide-react-native/icons/lock';
import { Badge } from '../Badge';

export function WorkspaceBadge({ workspace }: { workspace: WorkspaceKind }) {
  return workspace === 'org' ? (
    <Badge label="Org" icon={Building} tone="accent" />
  ) : (
    <Badge quiet label="Private" icon={Lock} />
  );
}
