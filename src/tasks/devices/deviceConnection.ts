import type {Clock} from '../../services/clock';
import type {
  DeviceAddress,
  DeviceDetails,
  LinkListener,
  SensorSource,
} from '../../services/sensorSource';
import type {LinkState} from '../../store/devicesSlice';

const RETRY_INTERVAL_MS = 5000;

interface DeviceConnectionOptions {
  address: DeviceAddress;
  clock: Clock;
  sensorSource: SensorSource;
  onNotification(payload: Uint8Array): void;
  onConnect(details: DeviceDetails): void;
  /** Fires when an established link ends, for any reason. */
  onDisconnect(): void;
  /** Fires when the link state changes, and when an attempt fails; not for `disconnect`. */
  onLinkEvent(): void;
}

/** The link to one device. It makes one attempt at a time, and uses no timer. */
export class DeviceConnection {
  private linkState: LinkState = 'disconnected';
  /** The listener of the attempt in progress, or of the link that it made. Any other is stale. */
  private activeListener: LinkListener | null = null;
  private lastAttemptMs = -Infinity;

  constructor(private readonly options: DeviceConnectionOptions) {}

  getLinkState(): LinkState {
    return this.linkState;
  }

  /** Rejects when the attempt fails or is ended by `disconnect`. */
  async connect({isReconnection}: {isReconnection: boolean}): Promise<void> {
    const {address, clock, sensorSource, onNotification, onConnect, onLinkEvent} = this.options;
    const listener: LinkListener = {
      onNotification: payload => {
        if (this.activeListener === listener) {
          onNotification(payload);
        }
      },
      onDisconnect: () => {
        if (this.activeListener === listener) {
          this.endLink();
          onLinkEvent();
        }
      },
    };
    this.activeListener = listener;
    this.lastAttemptMs = clock.getMonotonicTimeMs();
    let details: DeviceDetails;
    try {
      details = await sensorSource.connect(address, listener, {isReconnection});
    } catch (error) {
      listener.onDisconnect();
      throw error;
    }
    if (this.activeListener !== listener) {
      throw new Error(`the link to device kind ${address.kind} ended while connecting`);
    }
    this.linkState = 'connected';
    onConnect(details);
    onLinkEvent();
  }

  /** Starts an attempt if there is no link and the previous attempt began at least 5 s ago. */
  advanceClock(): void {
    if (
      this.activeListener === null &&
      this.options.clock.getMonotonicTimeMs() - this.lastAttemptMs >= RETRY_INTERVAL_MS
    ) {
      this.startRetry();
    }
  }

  /** Starts an attempt at once, and shows it as `connecting`. */
  reconnectNow(): void {
    if (this.activeListener === null) {
      this.linkState = 'connecting';
      this.startRetry();
      this.options.onLinkEvent();
    }
  }

  /** Ends the link or the attempt. */
  async disconnect(): Promise<void> {
    if (this.activeListener !== null) {
      this.endLink();
      await this.options.sensorSource.disconnect(this.options.address.bleId);
    }
  }

  private startRetry(): void {
    // A device that is out of range fails every attempt; the link state is the only report.
    this.connect({isReconnection: true}).catch(() => {});
  }

  private endLink(): void {
    const wasConnected = this.linkState === 'connected';
    this.activeListener = null;
    this.linkState = 'disconnected';
    if (wasConnected) {
      this.options.onDisconnect();
    }
  }
}
