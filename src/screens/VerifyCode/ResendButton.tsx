import {type ReactElement, useEffect, useState} from 'react';
import {Button} from '../../components/Button';
import {formatDuration} from '../../domain/units/format';

/** The server's interval between two codes for one address. */
const RESEND_INTERVAL_S = 30;

/** Counts down from its mount. */
export function ResendButton({
  isBusy,
  onPress,
}: {
  isBusy: boolean;
  onPress: () => void;
}): ReactElement {
  const [remainingS, setRemainingS] = useState(RESEND_INTERVAL_S);
  useEffect(() => {
    // A deadline, because timers stop while the runner is in their mail app.
    const deadlineMs = Date.now() + 1000 * RESEND_INTERVAL_S;
    const timer = setInterval(
      () => setRemainingS(Math.max(0, Math.ceil((deadlineMs - Date.now()) / 1000))),
      250,
    );
    return () => clearInterval(timer);
  }, []);
  return (
    <Button
      label={
        remainingS > 0 ? `Send a new code in ${formatDuration(remainingS)}` : 'Send a new code'
      }
      variant="link"
      isDisabled={remainingS > 0}
      isBusy={isBusy}
      onPress={onPress}
    />
  );
}
