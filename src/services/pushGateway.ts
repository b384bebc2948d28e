import type {Unsubscribe} from './unsubscribe';

export interface PushMessage {
  type: 'photoChanged' | 'accountDeleted';
}

export interface PushGateway {
  /** Receives the events of `token`'s account, reconnecting as needed, until unsubscribed. */
  register(token: string): Unsubscribe;
  onMessage(listener: (message: PushMessage) => void): Unsubscribe;
}
