import type {Unsubscribe} from './unsubscribe';

export interface PushMessage {
  /** `ready` follows each connection. Events from before it are not replayed. */
  type: 'ready' | 'photoChanged' | 'accountDeleted';
}

export interface PushGateway {
  /** Receives the events of `token`'s account, reconnecting as needed, until unsubscribed. */
  register(token: string): Unsubscribe;
  onMessage(listener: (message: PushMessage) => void): Unsubscribe;
}
