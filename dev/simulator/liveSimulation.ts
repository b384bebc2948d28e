import type {StandIns} from '../standIns/createStandIns';
import type {SimulatedEvent, SimulatedRunner} from './simulatedRunner';

/** Feeds the events of `runner` to `standIns` whenever their clock advances. */
export function startLiveSimulation(
  runner: SimulatedRunner,
  standIns: Pick<StandIns, 'clock' | 'sensorSource' | 'locationSource'>,
): void {
  const {clock, sensorSource, locationSource} = standIns;

  function emitEvent(event: SimulatedEvent): void {
    if (event.type === 'fix') {
      locationSource.emitFix(event);
    } else {
      sensorSource.emitNotification(event.device, event.payload);
    }
  }

  function scheduleSecond(startMs: number): void {
    for (const event of runner.advanceSecond()) {
      clock.startHardwareTimeout(() => emitEvent(event), event.elapsedMs - startMs);
    }
    clock.startHardwareTimeout(() => scheduleSecond(startMs + 1000), 1000);
  }

  scheduleSecond(0);
}
