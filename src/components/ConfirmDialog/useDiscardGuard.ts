import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useCallback, useRef } from 'react';
import { useConfirm, type ConfirmOptions } from './useConfirm';

export const DISCARD_CONFIRMATION: ConfirmOptions = {
  title: 'Discard changes?',
  message: "What you entered hasn't been saved.",
  confirmLabel: 'Discard',
  cancelLabel: 'Keep editing',
  destructive: true,
};

/**
 * Requests confirmation before the screen is removed while `isDirty` is true.
 * Call the returned function after a successful save to exempt the next removal.
 */
export function useDiscardGuard(isDirty: boolean): () => void {
  const navigation = useNavigation();
  const confirm = useConfirm();
  const isLeaveAllowedRef = useRef(false);

  async function dispatchIfConfirmed(action: NavigationAction) {
    if (isLeaveAllowedRef.current || (await confirm(DISCARD_CONFIRMATION))) navigation.dispatch(action);
  }

  usePreventRemove(isDirty, ({ data }) => void dispatchIfConfirmed(data.action));

  return useCallback(() => {
    isLeaveAllowedRef.current = true;
  }, []);
}
