import type {Clock} from '../../src/services/clock';
import type {SensorSource} from '../../src/services/sensorSource';
import {startLiveSimulation} from '../simulator/liveSimulation';
import {SimulatedRunner} from '../simulator/simulatedRunner';
import {createStandIns} from '../standIns/createStandIns';
import {VirtualClock} from '../standIns/virtualClock';

const TICK_INTERVAL_MS = 50;

/** Insoles and a strap on a runner who follows `realClock`. They stop whenever its timers do. */
export function createSimulatedSensors(realClock: Clock): SensorSource {
  const clock = new VirtualClock();
  const standIns = createStandIns(clock);
  startLiveSimulation(new SimulatedRunner({seed: 1}), standIns);
  let lastTickMs = realClock.getMonotonicTimeMs();
  realClock.startInterval(() => {
    const nowMs = realClock.getMonotonicTimeMs();
    // The cap prevents a burst of steps after the timers were suspended.
    clock.advance(Math.min(nowMs - lastTickMs, 1000));
    lastTickMs = nowMs;
  }, TICK_INTERVAL_MS);
  return standIns.sensorSource;
}
