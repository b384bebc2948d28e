import type {Connectivity, CrashReporter, ScreenLock} from '../../src/services/platform';
import type {PushGateway, PushMessage} from '../../src/services/pushGateway';
import type {Unsubscribe} from '../../src/services/unsubscribe';
import {ListenerSet} from '../../src/tasks/listenerSet';

export class FakeConnectivity implements Connectivity {
  private isOnline = true;
  private readonly listeners = new ListenerSet<[boolean]>();

  watchOnline(listener: (isOnline: boolean) => void): Unsubscribe {
    listener(this.isOnline);
    return this.listeners.add(listener);
  }

  setOnline(isOnline: boolean): void {
    this.isOnline = isOnline;
    this.listeners.emit(isOnline);
  }
}

export class FakePushGateway implements PushGateway {
  private registeredToken: string | null = null;
  private readonly listeners = new ListenerSet<[PushMessage]>();

  register(token: string): Unsubscribe {
    this.registeredToken = token;
    return () => {
      if (this.registeredToken === token) {
        this.registeredToken = null;
      }
    };
  }

  onMessage(listener: (message: PushMessage) => void): Unsubscribe {
    return this.listeners.add(listener);
  }

  /** `message` reaches the app only while a token is registered. */
  emitMessage(message: PushMessage): void {
    if (this.registeredToken !== null) {
      this.listeners.emit(message);
    }
  }
}

export class FakeCrashReporter implements CrashReporter {
  readonly reports: Array<{error: unknown; source: string}> = [];

  reportError(error: unknown, source: string): void {
    this.reports.push({error, source});
  }
}

export class FakeScreenLock implements ScreenLock {
  isKeptAwake = false;

  setKeepAwake(isKeptAwake: boolean): void {
    this.isKeptAwake = isKeptAwake;
  }
}
