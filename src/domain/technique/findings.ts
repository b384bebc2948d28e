import type {TechniqueRun} from './averages';
import {listDriftFindings} from './driftFindings';
import type {Finding} from './finding';
import type {FormDrift} from './formDrift';
import {listUsualFormFindings} from './usualFormFindings';

const MAX_FINDING_COUNT = 3;

interface FindingsInput {
  run: TechniqueRun;
  drift: FormDrift;
  /** The runs of the 30 days before `run`. */
  precedingRuns: readonly TechniqueRun[];
  heightCm: number;
}

/** Returns at most 3 findings, strongest first, one per metric. A steady, usual run has none. */
export function listFindings({run, drift, precedingRuns, heightCm}: FindingsInput): Finding[] {
  return [...listDriftFindings(drift), ...listUsualFormFindings(run, precedingRuns, heightCm)]
    .sort((first, second) => second.strength - first.strength)
    .filter(
      (finding, index, findings) =>
        findings.findIndex(({metric}) => metric === finding.metric) === index,
    )
    .slice(0, MAX_FINDING_COUNT);
}
