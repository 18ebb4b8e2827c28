import type { AssistantScope, AssistantSelection } from '@cuemark/domain';
import Trash from 'lucide-react-native/icons/trash';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { ActionSheet, Header, useAsyncAction, useConfirm } from '../../components';
import { useServices } from '../../hooks/useServices';
import { useWorkspaceById } from '../../hooks/useWorkspace';
import { SCOPE_OPTIONS } from './ScopeBar';
import { useSelectionLabel } from './useSelection';

interface AssistantHeaderProps {
  selection: AssistantSelection;
  hasHistory: boolean;
  isSending: boolean;
  onChangeScope: (scope: AssistantScope) => void;
  onClearFocus: () => void;
}

/** Shows and changes the scope, whose chips scroll away with the conversation. */
export function AssistantHeader({
  selection,
  hasHistory,
  isSending,
  onChangeScope,
  onClearFocus,
}: AssistantHeaderProps) {
  const confirm = useConfirm();
  const { conversation } = useServices();
  const { scope, focus, orgId } = selection;
  const workspace = useWorkspaceById(orgId);
  const label = useSelectionLabel(selection);
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  const [clearHistory, isClearing] = useAsyncAction(async () => {
    const message =
      'Your questions and answers are deleted from all your devices. Your notes, clients and products stay.';
    if (await confirm({ title: 'Clear the history?', message, confirmLabel: 'Clear', destructive: true }))
      await conversation.clearHistory();
  });
  const scopeCaption = scope === 'notes' ? label : `${label} · ${workspace.name}`;
  return (
    <>
      <Header
        title="Assistant"
        caption={focus ? `Asking about ${label}` : scopeCaption}
        titleAction={focus ? undefined : { label: 'Change scope', onPress: () => setIsSheetVisible(true) }}
        actions={[
          ...(focus
            ? [{ icon: X, label: `Stop asking about this ${focus.kind}`, onPress: onClearFocus }]
            : []),
          ...(hasHistory
            ? [
                {
                  icon: Trash,
                  label: 'Clear history',
                  disabled: isSending || isClearing,
                  onPress: clearHistory,
                },
              ]
            : []),
        ]}
      />
      <ActionSheet
        visible={isSheetVisible}
        title="Ask about"
        onClose={() => setIsSheetVisible(false)}
        actions={SCOPE_OPTIONS.map((option) => ({
          label: option.label,
          selected: option.value === scope,
          onPress: () => onChangeScope(option.value),
        }))}
      />
    </>
  );
}
