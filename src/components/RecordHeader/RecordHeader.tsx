import { useNavigation } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { canEditRecord } from '../../clients';
import { capitalize } from '../../utils/capitalize';
import type { Workspace } from '../../workspaces';
import { useConfirm } from '../ConfirmDialog';
import { Header } from '../Header';
import type { IconButtonProps } from '../IconButton';
import { useToast } from '../ToastHost';
import { useAsyncAction } from '../useAsyncAction';

interface RecordHeaderProps {
  /** Singular and in lower case. */
  noun: string;
  /** Defaults to the noun. */
  title?: string;
  /** Offered to every reader, before the owner's actions. */
  actions?: readonly IconButtonProps[];
  record: { name: string; ownerId: string | null };
  workspace: Workspace;
  deletionConsequence: string;
  /** Whether and how a deletion can be reversed. */
  undoMessage?: string;
  onEdit: () => void;
  onDelete: () => Promise<void>;
  /** Replaces the deletion when the record must be kept. */
  onDeleteBlocked?: () => void;
}

/** The header of a client or a product. Only the owner gets Edit and Delete. */
export function RecordHeader({
  noun,
  title = capitalize(noun),
  actions = [],
  record,
  workspace,
  deletionConsequence,
  undoMessage = "This can't be undone.",
  onEdit,
  onDelete,
  onDeleteBlocked,
}: RecordHeaderProps) {
  const navigation = useNavigation();
  const confirm = useConfirm();
  const { showToast } = useToast();
  const [confirmDeletion] = useAsyncAction(async () => {
    const isConfirmed = await confirm({
      title: `Delete ${record.name}?`,
      message: `${deletionConsequence} ${undoMessage}`,
      confirmLabel: `Delete ${noun}`,
      destructive: true,
    });
    if (!isConfirmed) return;
    await onDelete();
    navigation.goBack();
    showToast(`${capitalize(noun)} deleted`);
  });
  const ownerActions = [
    { icon: Pencil, label: 'Edit', onPress: onEdit },
    { icon: Trash, label: 'Delete', onPress: onDeleteBlocked ?? confirmDeletion },
  ];
  return (
    <Header
      title={title}
      caption={workspace.orgId ? workspace.name : undefined}
      onBack={() => navigation.goBack()}
      actions={[...actions, ...(canEditRecord(workspace, record) ? ownerActions : [])]}
    />
  );
}
