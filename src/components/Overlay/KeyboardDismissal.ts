import { useLayoutEffect } from 'react';
import { Keyboard } from 'react-native';

/** Dismisses the keyboard on mount. As an earlier sibling, it runs before the content's `autoFocus`. */
export function KeyboardDismissal() {
  useLayoutEffect(() => {
    Keyboard.dismiss();
  }, []);
  return null;
}
