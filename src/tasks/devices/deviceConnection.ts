import type {Clock} from '../../services/clock';
import type {DeviceAddress, DeviceDetails, SensorSource} from '../../services/sensorSource';
import type {LinkState} from '../../store/devicesSlice';

const RETRY_INTERVAL_MS = 5000;

interface DeviceConnectionOptions {
  address: DeviceAddress;
  clock: Clock;
  sensorSource: SensorSource;
  onNotification(payload: Uint8Array): void;
  onConnect(details: DeviceDetails): void;
  /** Fires for every change of `getLinkState()` other than to `connected`. */
  onLinkChange(): void;
}

/** The link to one device. It makes one attempt at a time, and uses no timer. */
export class DeviceConnection {
  private linkState: LinkState = 'disconnected';
  /** Identifies the attempt in progress, or the link that it made. Events of any other are stale. */
  private activeAttempt: object | null = null;
  private lastAttemptMs = -Infinity;

  constructor(private readonly options: DeviceConnectionOptions) {}

  getLinkState(): LinkState {
    return this.linkState;
  }

  /** Rejects when the attempt fails or is closed. */
  async connect({isReconnection}: {isReconnection: boolean}): Promise<void> {
    const {address, clock, sensorSource, onNotification, onConnect} = this.options;
    const attempt = {};
    const isActive = (): boolean => this.activeAttempt === attempt;
    const endAttempt = (): void => {
      if (isActive()) {
        this.activeAttempt = null;
        this.setLinkState('disconnected');
      }
    };
    this.activeAttempt = attempt;
    this.lastAttemptMs = clock.getMonotonicTimeMs();
    const listener = {
      onNotification: (payload: Uint8Array): void => {
        if (isActive()) {
          onNotification(payload);
        }
      },
      onDisconnect: endAttempt,
    };
    let details: DeviceDetails;
    try {
      details = await sensorSource.connect(address, listener, {isReconnection});
    } catch (error) {
      endAttempt();
      throw error;
    }
    if (!isActive()) {
      throw new Error(`the link to device kind ${address.kind} ended while connecting`);
    }
    this.linkState = 'connected';
    onConnect(details);
  }

  /** Starts an attempt if there is no link and the previous attempt began at least 5 s ago. */
  advanceClock(): void {
    if (this.activeAttempt !== null) {
      return;
    }
    if (this.options.clock.getMonotonicTimeMs() - this.lastAttemptMs >= RETRY_INTERVAL_MS) {
      this.startRetry();
    }
  }

  /** Starts an attempt at once, and shows it as `connecting`. */
  reconnectNow(): void {
    if (this.activeAttempt === null) {
      this.startRetry();
      this.setLinkState(this.activeAttempt === null ? 'disconnected' : 'connecting');
    }
  }

  /** Ends the link or the attempt, without calling `onLinkChange`. */
  async disconnect(): Promise<void> {
    const wasActive = this.activeAttempt !== null;
    this.activeAttempt = null;
    this.linkState = 'disconnected';
    if (wasActive) {
      await this.options.sensorSource.disconnect(this.options.address.bleId);
    }
  }

  private startRetry(): void {
    // A device that is out of range fails every attempt; the link state is the only report.
    this.connect({isReconnection: true}).catch(() => {});
  }

  private setLinkState(linkState: LinkState): void {
    if (this.linkState !== linkState) {
      this.linkState = linkState;
      this.options.onLinkChange();
    }
  }
}
