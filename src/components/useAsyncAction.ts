import { useRef, useState } from 'react';
import { useStableCallback } from '../hooks/useStableCallback';
import { diagnosticLog } from '../utils/diagnosticLog';
import { getErrorMessage } from '../utils/getErrorMessage';
import { useToast } from './ToastHost';

/**
 * Wraps `handler` in a stable callback and returns it with a busy flag.
 * Calls made while one is pending are ignored, and a rejection is shown as a toast.
 */
export function useAsyncAction<Args extends unknown[]>(
  handler: (...args: Args) => Promise<unknown>,
): [runAction: (...args: Args) => void, isBusy: boolean] {
  const { showErrorToast } = useToast();
  const [isBusy, setIsBusy] = useState(false);
  const isPendingRef = useRef(false);

  async function runHandler(args: Args) {
    isPendingRef.current = true;
    setIsBusy(true);
    try {
      await handler(...args);
    } catch (error) {
      diagnosticLog.addEntry('User action', error);
      showErrorToast(getErrorMessage(error));
    } finally {
      isPendingRef.current = false;
      setIsBusy(false);
    }
  }
  const runAction = useStableCallback((...args: Args) => {
    if (!isPendingRef.current) void runHandler(args);
  });

  return [runAction, isBusy];
}
