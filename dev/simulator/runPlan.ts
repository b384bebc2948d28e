import type {RunType} from '../../src/domain/model/run';
import {SimulatedRunner, type RunnerControls, type SimulatedEvent} from './simulatedRunner';

/** A part of a run. Its controls stay in force until a later segment changes them. */
export type RunSegment = {durationS: number} & Partial<RunnerControls>;

export interface SimulationPlan {
  seed: number;
  heightCm: number;
  runType: RunType;
  segments: RunSegment[];
}

/** Yields the events of each second of `plan`. An indoor plan has no fixes. */
export function* generateSeconds(plan: SimulationPlan): Generator<SimulatedEvent[]> {
  const runner = new SimulatedRunner(plan);
  for (const {durationS, ...controls} of plan.segments) {
    runner.updateControls(plan.runType === 'indoor' ? {...controls, gpsQuality: 'none'} : controls);
    for (let second = 0; second < durationS; second += 1) {
      yield runner.advanceSecond();
    }
  }
}
