import type {ReactElement} from 'react';
import {Button} from '../../components/Button';
import {Screen} from '../../components/Screen';
import {EmptyState} from '../../components/StateViews';
import {useSession} from '../../contexts/session';
import type {StorageFailure} from '../../tasks/session/sessionController';

const MESSAGES: Record<StorageFailure, {title: string; message: string}> = {
  unreadable: {
    title: 'We couldn’t open your runs',
    message:
      'We’ve left them exactly as they were. Free some storage or restart your phone, then try again. Don’t uninstall Instep: that would erase them.',
  },
  migrationFailed: {
    title: 'We couldn’t update your runs',
    message:
      'We’ve left them exactly as they were. Free some storage, check for a newer Instep, then try again.',
  },
  newerVersion: {
    title: 'Your runs need a newer Instep',
    message:
      'They were saved by a later version, so we’ve left them exactly as they were. Update Instep to open them.',
  },
  cleanupFailed: {
    title: 'We couldn’t finish that',
    message:
      'Some of your data may still be on this phone. Reopen it, then try again from Settings.',
  },
};

export function StorageFailureScreen({reason}: {reason: StorageFailure}): ReactElement {
  const session = useSession();
  return (
    <Screen>
      <EmptyState
        icon="database"
        tone="poor"
        {...MESSAGES[reason]}
        actionLabel="Retry"
        actionIcon="rotate-right"
        onAction={() => session.restoreSession()}>
        <Button label="Sign out" variant="link" onPress={() => session.signOut()} />
      </EmptyState>
    </Screen>
  );
}
