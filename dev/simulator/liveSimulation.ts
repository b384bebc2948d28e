import type {StandIns} from '../standIns/createStandIns';
import type {SimulatedEvent, SimulatedRunner} from './simulatedRunner';

type SensorStandIns = Pick<StandIns, 'clock' | 'sensorSource' | 'locationSource'>;

export function emitSimulatedEvent(event: SimulatedEvent, standIns: SensorStandIns): void {
  if (event.type === 'fix') {
    standIns.locationSource.emitFix(event);
  } else {
    standIns.sensorSource.emitNotification(event.device, event.payload);
  }
}

/** Feeds the events of `runner` to `standIns` whenever their clock advances. */
export function startLiveSimulation(runner: SimulatedRunner, standIns: SensorStandIns): void {
  const {clock} = standIns;

  function scheduleSecond(startMs: number): void {
    for (const event of runner.advanceSecond()) {
      clock.startHardwareTimeout(
        () => emitSimulatedEvent(event, standIns),
        event.elapsedMs - startMs,
      );
    }
    clock.startHardwareTimeout(() => scheduleSecond(startMs + 1000), 1000);
  }

  scheduleSecond(0);
}
