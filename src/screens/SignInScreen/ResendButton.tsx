import { SECOND_MS } from '@cuemark/domain';
import { useEffect, useState } from 'react';
import { Button } from '../../components';
import { useServices } from '../../hooks/useServices';

const RESEND_DELAY_SECONDS = 30;

/** Disabled for `RESEND_DELAY_SECONDS` after mounting; change its `key` to restart the countdown. */
export function ResendButton({ busy, onPress }: { busy: boolean; onPress: () => void }) {
  const { clock } = useServices().dependencies;
  const [remainingSeconds, setRemainingSeconds] = useState(RESEND_DELAY_SECONDS);

  // Reads the clock on each tick, because timers are suspended while the user is in the mail app.
  useEffect(() => {
    const enabledAt = clock.now() + RESEND_DELAY_SECONDS * SECOND_MS;
    const timer = setInterval(
      () => setRemainingSeconds(Math.max(0, Math.round((enabledAt - clock.now()) / SECOND_MS))),
      SECOND_MS,
    );
    return () => clearInterval(timer);
  }, [clock]);

  const label = remainingSeconds > 0 ? `Send a new code in ${remainingSeconds} s` : 'Send a new code';
  return (
    <Button variant="text" label={label} busy={busy} disabled={remainingSeconds > 0} onPress={onPress} />
  );
}
