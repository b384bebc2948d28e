import type {ReactElement} from 'react';
import {fetchBackendConfig} from '../backendConfig';
import {Section} from './controls';
import {usePolledValue} from './usePolledValue';

const POLL_INTERVAL_MS = 1000;

type MailboxState = {code: string; email: string} | 'empty' | 'unreachable';

const backendConfig = fetchBackendConfig();

async function fetchMailboxState(): Promise<MailboxState> {
  try {
    const response = await fetch(`${(await backendConfig).mailboxUrl}/latest-code`);
    return response.status === 200 ? await response.json() : 'empty';
  } catch {
    return 'unreachable';
  }
}

export function SignInCodeSection(): ReactElement {
  const [mailbox] = usePolledValue(fetchMailboxState, POLL_INTERVAL_MS);
  return (
    <Section title="Sign-in code">
      {mailbox !== null && typeof mailbox === 'object' ? (
        <div className="row">
          <div>
            <strong className="code">{mailbox.code}</strong>
            <p>{mailbox.email}</p>
          </div>
          <button onClick={() => navigator.clipboard.writeText(mailbox.code)}>Copy</button>
        </div>
      ) : (
        <p>
          {mailbox === 'unreachable'
            ? 'The mailbox is not running. Start it with npm run dev, or pick a scenario.'
            : 'Sign in with any address. Its code appears here.'}
        </p>
      )}
    </Section>
  );
}
