import pluralize from 'pluralize';
import { useState } from 'react';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useObservable } from '../../hooks/useObservable';
import { useServices } from '../../hooks/useServices';
import { useWorkspace } from '../../hooks/useWorkspace';
import { capitalize } from '../../utils/capitalize';
import { ActionSheet } from '../ActionSheet';
import { UnreadComments } from '../Comments';
import { Header } from '../Header';
import type { IconButtonProps } from '../IconButton';
import { useWorkspaceOptions } from '../useWorkspaceOptions';

interface WorkspaceHeaderProps {
  /** Singular and in lower case. */
  noun: string;
  recordCount: number;
  actions: readonly IconButtonProps[];
}

/** The header of a tab that lists records. For a member of an organisation it also switches the workspace and announces comments. */
export function WorkspaceHeader({ noun, recordCount, actions }: WorkspaceHeaderProps) {
  const { account, sync } = useServices();
  const workspace = useWorkspace();
  const options = useWorkspaceOptions();
  const canPull = useIsOnline() && account !== null;
  const isInitialSyncPending = useObservable(
    sync.store,
    ({ pullStatus }) => recordCount === 0 && canPull && pullStatus === 'pulling',
  );
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const canSwitch = options.length > 1;
  const caption = [
    canSwitch && workspace.name,
    recordCount > 0 && pluralize(noun, recordCount, true),
    isInitialSyncPending && 'Syncing…',
  ];
  return (
    <>
      <Header
        title={capitalize(pluralize(noun))}
        caption={caption.filter(Boolean).join(' · ')}
        titleAction={
          canSwitch ? { label: 'Switch workspace', onPress: () => setIsSheetVisible(true) } : undefined
        }
        actions={actions}
      />
      <UnreadComments />
      <ActionSheet
        visible={isSheetVisible}
        title="Switch workspace"
        onClose={() => setIsSheetVisible(false)}
        actions={options}
      />
    </>
  );
}
