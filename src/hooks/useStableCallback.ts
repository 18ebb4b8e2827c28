import { useCallback, useLayoutEffect, useRef } from 'react';

/** An event handler that keeps its identity and calls the latest `handler`, so that it causes no render. */
export function useStableCallback<Args extends unknown[], Result>(handler: (...args: Args) => Result) {
  const handlerRef = useRef(handler);
  useLayoutEffect(() => {
    handlerRef.current = handler;
  });
  return useCallback((...args: Args) => handlerRef.current(...args), []);
}
