import type {Unsubscribe} from '../services/unsubscribe';

export class ListenerSet<Arguments extends unknown[] = []> {
  private readonly listeners = new Set<(...values: Arguments) => void>();

  add(listener: (...values: Arguments) => void): Unsubscribe {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  }

  /** A listener that is added during the call first fires on the next one. */
  emit(...values: Arguments): void {
    [...this.listeners].forEach(listener => listener(...values));
  }
}
