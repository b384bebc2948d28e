import type {
  BackgroundAction,
  BackgroundSession,
  BackgroundStatus,
} from '../../src/services/backgroundSession';
import type {Unsubscribe} from '../../src/services/unsubscribe';
import {ListenerSet} from '../../src/tasks/listenerSet';

export class FakeBackgroundSession implements BackgroundSession {
  /** The notification on display, or null when the session is stopped. */
  status: BackgroundStatus | null = null;
  hasBatteryOptimization = false;
  private readonly actionListeners = new ListenerSet<[BackgroundAction]>();

  async show(status: BackgroundStatus): Promise<void> {
    this.status = status;
  }

  async stop(): Promise<void> {
    this.status = null;
  }

  onAction(listener: (action: BackgroundAction) => void): Unsubscribe {
    return this.actionListeners.add(listener);
  }

  async isBatteryOptimized(): Promise<boolean> {
    return this.hasBatteryOptimization;
  }

  /** Behaves as a runner who exempts the app. */
  async openBatterySettings(): Promise<void> {
    this.hasBatteryOptimization = false;
  }

  pressAction(action: BackgroundAction): void {
    this.actionListeners.emit(action);
  }
}
