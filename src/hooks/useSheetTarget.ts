import { useCallback, useState } from 'react';

export interface TargetSheetProps<Target> {
  target: Target;
  visible: boolean;
  onClose: () => void;
}

/** State of a sheet that edits one of many rows. `key` resets its form at each opening; the target outlasts the exit transition. */
export function useSheetTarget<Target>() {
  const [state, setState] = useState<{ target: Target; key: number }>();
  const [visible, setVisible] = useState(false);
  const open = useCallback((target: Target) => {
    setState((previous) => ({ target, key: (previous?.key ?? 0) + 1 }));
    setVisible(true);
  }, []);
  const props: TargetSheetProps<Target> | undefined = state && {
    target: state.target,
    visible,
    onClose: () => setVisible(false),
  };
  return { open, key: state?.key, props };
}
