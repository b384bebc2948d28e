import type {AccountEvent} from '../api/generated';
import type {PushGateway, PushMessage} from '../services/pushGateway';
import type {Unsubscribe} from '../services/unsubscribe';
import {ListenerSet} from '../tasks/listenerSet';

const TOKEN_REJECTED_CLOSE_CODE = 4401;
const MIN_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 60_000;

/** Jitter spreads the reconnections of all phones after a server restart. */
function computeRetryDelayMs(failureCount: number): number {
  const delayMs = Math.min(MAX_RETRY_DELAY_MS, MIN_RETRY_DELAY_MS * 2 ** failureCount);
  return delayMs * (0.5 + Math.random() / 2);
}

/** Returns undefined when `data` is not a JSON object. */
function parseEventType(data: unknown): AccountEvent['type'] | undefined {
  try {
    return (JSON.parse(String(data)) as AccountEvent).type;
  } catch {
    return undefined;
  }
}

function connectToEvents(
  url: string,
  token: string,
  onMessage: (message: PushMessage) => void,
): Unsubscribe {
  let socket: WebSocket;
  let retryTimeoutId: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;

  function openSocket(): void {
    socket = new WebSocket(url);
    // The token is sent in a message because proxies log URLs.
    socket.onopen = () => socket.send(JSON.stringify({token}));
    socket.onmessage = ({data}) => {
      const type = parseEventType(data);
      if (type === 'ready') {
        failureCount = 0;
      }
      if (type === 'ready' || type === 'photoChanged' || type === 'accountDeleted') {
        onMessage({type});
      }
    };
    socket.onclose = ({code}) => {
      if (code !== TOKEN_REJECTED_CLOSE_CODE) {
        retryTimeoutId = setTimeout(openSocket, computeRetryDelayMs(failureCount));
        failureCount += 1;
      }
    };
  }

  openSocket();
  return () => {
    clearTimeout(retryTimeoutId);
    socket.onopen = null;
    socket.onmessage = null;
    socket.onclose = null;
    socket.close();
  };
}

export function createWebSocketPushGateway(apiBaseUrl: string): PushGateway {
  const url = `${apiBaseUrl.replace(/^http/, 'ws')}/account/events`;
  const listeners = new ListenerSet<[PushMessage]>();
  return {
    register: token => connectToEvents(url, token, message => listeners.emit(message)),
    onMessage: listener => listeners.add(listener),
  };
}
