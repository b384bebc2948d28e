import type {VirtualClock} from '../../standIns/virtualClock';

const TICK_INTERVAL_MS = 100;
/** A longer gap between ticks is a hidden tab or a sleeping computer, and is not simulated. */
const MAX_TICK_MS = 1500;

/** Unlike `setTimeout`, a message is not delayed by 4 ms when nested. */
function waitForNextTask(): Promise<void> {
  return new Promise(resolve => {
    const {port1, port2} = new MessageChannel();
    port1.onmessage = () => {
      port1.close();
      resolve();
    };
    port2.postMessage(null);
  });
}

/** Moves a virtual clock, in step with real time or on demand. */
export class TimeDriver {
  private lastAdvance = Promise.resolve();

  /** Each advance runs inside `wrapAdvance`. */
  constructor(
    private readonly clock: VirtualClock,
    private readonly wrapAdvance: (advance: () => Promise<void>) => Promise<void>,
  ) {}

  /** Waits for earlier calls, because interleaved advances would move the clock backward. */
  advanceClock(durationMs: number): Promise<void> {
    const advance = (): Promise<void> =>
      this.wrapAdvance(() => this.clock.advanceAsync(durationMs, waitForNextTask));
    this.lastAdvance = this.lastAdvance.then(advance, advance);
    return this.lastAdvance;
  }

  startTicking(getTimeSpeed: () => number): void {
    let lastTickMs = Date.now();
    const tick = async (): Promise<void> => {
      const realMs = Date.now() - lastTickMs;
      lastTickMs += realMs;
      const timeSpeed = getTimeSpeed();
      try {
        if (timeSpeed > 0) {
          // At high speed, a slow computer falls behind instead of taking ever longer ticks.
          const simulatedMs = Math.min(realMs, timeSpeed > 1 ? TICK_INTERVAL_MS * 2 : MAX_TICK_MS);
          this.clock.shiftWallTime(realMs - simulatedMs);
          await this.advanceClock(simulatedMs * timeSpeed);
        }
      } finally {
        setTimeout(tick, TICK_INTERVAL_MS);
      }
    };
    tick();
  }
}
