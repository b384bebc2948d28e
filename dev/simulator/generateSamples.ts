import {computeCalibration, type Calibration} from '../../src/domain/distance/calibration';
import type {CalibrationEvidence} from '../../src/domain/distance/evidence';
import {MotionTracker} from '../../src/domain/distance/motionTracker';
import type {Sample} from '../../src/domain/model/sample';
import {parseHeartRateBpm} from '../../src/domain/sensors/heartRate';
import {parseStepFrame} from '../../src/domain/sensors/insoleProtocol';
import {generateSeconds, type SimulationPlan} from './runPlan';

/** Returns the output of the app's parsers and motion tracker for `plan`, without a recorder's I/O. */
export function generateSamples(
  plan: SimulationPlan,
  calibration: Calibration = computeCalibration([]),
): {samples: Sample[]; evidence: CalibrationEvidence} {
  const tracker = new MotionTracker({runType: plan.runType, heightCm: plan.heightCm, calibration});
  tracker.setInsoleConnected('left', true);
  tracker.setInsoleConnected('right', true);
  const samples: Sample[] = [];
  for (const events of generateSeconds(plan)) {
    let hr: number | null = null;
    for (const event of events) {
      if (event.type === 'fix') {
        tracker.addFix(event, event.elapsedMs);
      } else if (event.device === 'hrStrap') {
        hr = parseHeartRateBpm(event.payload);
      } else {
        const frame = parseStepFrame(event.payload);
        if (frame !== null) {
          tracker.addStep(event.device === 'insoleLeft' ? 'left' : 'right', frame, event.elapsedMs);
        }
      }
    }
    samples.push({...tracker.closeSecond(samples.length + 1), hr});
  }
  return {samples, evidence: tracker.getEvidence()};
}
