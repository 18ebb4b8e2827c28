import { useCallback, useLayoutEffect, useRef, useState } from 'react';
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
  const handlerRef = useRef(handler);

  useLayoutEffect(() => {
    handlerRef.current = handler;
  });

  const runAction = useCallback(
    (...args: Args) => {
      async function runHandler() {
        isPendingRef.current = true;
        setIsBusy(true);
        try {
          await handlerRef.current(...args);
        } catch (error) {
          diagnosticLog.addEntry('User action', error);
          showErrorToast(getErrorMessage(error));
        } finally {
          isPendingRef.current = false;
          setIsBusy(false);
        }
      }
      if (!isPendingRef.current) void runHandler();
    },
    [showErrorToast],
  );

  return [runAction, isBusy];
}
