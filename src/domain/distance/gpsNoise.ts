import {clampValue} from '../arithmetic';
import {computeChord, type Chord, type TrackPoint} from './geometry';
import {RollingMedian} from './rollingMedian';

/** Medians ignore the runner's own turns and changes of speed, which are rare. */
const READING_COUNT = 90;
const MIN_READING_COUNT = 3;
/** Receivers smooth their output over a few seconds, which hides noise at shorter lags. */
const WANDER_LAG_S = 6;
/** Medians of the chi-squared distribution, which turn a median of squares into a variance. */
const ONE_AXIS_MEDIAN = 0.455;
const TWO_AXIS_MEDIAN = 1.386;

/** The prior, until `MIN_READING_COUNT` readings exist: moderate noise. */
const DEFAULT_DIFFUSION_M2_PER_S = 1;
/** Keeps the filter's variances positive on a noise-free track. */
const MIN_DIFFUSION_M2_PER_S = 1e-6;
/**
 * The longest correlation time assumed for each measure, whatever accuracy the phone reports.
 * The limit for wander is lower, because part of it is the runner's own change of speed.
 */
const MAX_JITTER_CORRELATION_S = 60;
const MAX_WANDER_CORRELATION_S = 15;
/** The reported accuracy is a 68% radius (1.5 sigma), and is often optimistic. */
const ACCURACY_PER_SIGMA = 1.2;

/** Recorded tracks have up to 0.2 m²/s of jitter, and a drift of 5 m has 0.8 or more. */
const MAX_CLEAN_JITTER_M2_PER_S = 0.3;

/** Long chords cut corners, and short ones add noise: 1 m/√s of noise gets a 10 s chord. */
const CHORD_S_PER_NOISE = 10;
const MIN_CHORD_S = 2;
const MAX_CHORD_S = 10;

/**
 * Measures the GPS position error from the track itself. On each axis, the error is modelled as a
 * random walk that decays towards zero (a first-order Gauss-Markov process).
 */
export class GpsNoise {
  /** How fast the variance of the random walk grows. */
  diffusionM2PerS = DEFAULT_DIFFUSION_M2_PER_S;
  /** True when consecutive fixes agree, as they do under an open sky. */
  isClean = false;
  private maxVarianceM2 = (DEFAULT_DIFFUSION_M2_PER_S * MAX_WANDER_CORRELATION_S) / 2;
  private accuracyM = Infinity;
  /** From the change of velocity between consecutive fixes. */
  private readonly jitter = new RollingMedian(READING_COUNT);
  /** From the change of speed between chords of `WANDER_LAG_S`. */
  private readonly wander = new RollingMedian(READING_COUNT);

  /** `points` is a track without gaps. Its last point is new, and has the accuracy `accuracyM`. */
  addPoint(points: readonly TrackPoint[], accuracyM: number): void {
    this.accuracyM = accuracyM;
    const maxLag = Math.floor((points.length - 1) / 2);
    if (maxLag < 1) {
      return;
    }
    const shortChords = computeLastTwoChords(points, 1);
    const wanderLag = Math.max(1, Math.round(WANDER_LAG_S / shortChords[1].durationS));
    const longChords = computeLastTwoChords(points, Math.min(wanderLag, maxLag));
    this.jitter.addValue(
      computeDiffusion(shortChords, 'eastM') + computeDiffusion(shortChords, 'northM'),
    );
    // Lengths only: over this lag, a change of direction is usually a real bend.
    this.wander.addValue(computeDiffusion(longChords, 'lengthM'));
    if (this.jitter.count >= MIN_READING_COUNT) {
      const jitter = Math.max(MIN_DIFFUSION_M2_PER_S, this.jitter.getMedian() / TWO_AXIS_MEDIAN);
      const wander = this.wander.getMedian() / ONE_AXIS_MEDIAN;
      this.isClean = jitter < MAX_CLEAN_JITTER_M2_PER_S;
      this.diffusionM2PerS = Math.max(jitter, wander);
      this.maxVarianceM2 =
        Math.max(jitter * MAX_JITTER_CORRELATION_S, wander * MAX_WANDER_CORRELATION_S) / 2;
    }
  }

  /** Returns the variance of one position, on one axis. */
  getVarianceM2(): number {
    // An uncorrelated error has a third of its apparent diffusion as its variance: the lowest case.
    return clampValue(
      (this.accuracyM / ACCURACY_PER_SIGMA) ** 2,
      this.diffusionM2PerS / 3,
      this.maxVarianceM2,
    );
  }

  /** Returns the correlation between the errors of two positions `durationS` apart. */
  getCorrelation(durationS: number): number {
    return Math.exp((-durationS * this.diffusionM2PerS) / (2 * this.getVarianceM2()));
  }

  /** Returns the variance of a chord of `durationS`, on one axis. */
  getChordVarianceM2(durationS: number): number {
    return 2 * this.getVarianceM2() * (1 - this.getCorrelation(durationS));
  }

  getChordDurationS(): number {
    return clampValue(
      CHORD_S_PER_NOISE * Math.sqrt(this.diffusionM2PerS),
      MIN_CHORD_S,
      MAX_CHORD_S,
    );
  }
}

function computeLastTwoChords(points: readonly TrackPoint[], lag: number): [Chord, Chord] {
  const lastIndex = points.length - 1;
  return [
    computeChord(points[lastIndex - 2 * lag], points[lastIndex - lag]),
    computeChord(points[lastIndex - lag], points[lastIndex]),
  ];
}

/** Returns the diffusion that would explain the change of speed from one chord to the next. */
function computeDiffusion(chords: [Chord, Chord], axis: 'eastM' | 'northM' | 'lengthM'): number {
  const [first, second] = chords;
  const changeMps = second[axis] / second.durationS - first[axis] / first.durationS;
  return changeMps ** 2 / (1 / first.durationS + 1 / second.durationS);
}
