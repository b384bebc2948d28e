import {useCallback, useRef, useState, type ReactElement} from 'react';
import type {PreviewApi} from '../previewApi';
import {SimulatorPanel} from './SimulatorPanel';
import {usePolledValue} from './usePolledValue';

const POLL_INTERVAL_MS = 250;

/** The app in a frame, which confines its modals and window dimensions, beside the simulator. */
export function PreviewPage({initialFrameUrl}: {initialFrameUrl: string}): ReactElement {
  const frameRef = useRef<HTMLIFrameElement>(null);
  const [frame, setFrame] = useState({url: initialFrameUrl, loadCount: 0});
  const readState = useCallback(
    async () => frameRef.current?.contentWindow?.instep?.getState() ?? null,
    [],
  );
  const [state, refreshState] = usePolledValue(readState, POLL_INTERVAL_MS);

  function callApp(action: (api: PreviewApi) => void): void {
    const api = frameRef.current?.contentWindow?.instep;
    if (api) {
      action(api);
      refreshState();
    }
  }

  return (
    <main>
      <div className="phone">
        <iframe key={frame.loadCount} ref={frameRef} src={frame.url} title="Instep" />
        <div className="status-bar" aria-hidden>
          {state && new Date(state.wallTimeMs).toLocaleTimeString('en-GB', {timeStyle: 'short'})}
        </div>
      </div>
      <aside>
        <header>
          <h1>Instep simulator</h1>
          <p>The real app, with simulated insoles, GPS and phone.</p>
        </header>
        {state && (
          <SimulatorPanel
            state={state}
            callApp={callApp}
            onSelectScenario={name =>
              setFrame({url: `/?scenario=${name ?? ''}`, loadCount: frame.loadCount + 1})
            }
          />
        )}
      </aside>
    </main>
  );
}
