/** A linear combination of states, as [state index, weight] pairs. */
export type StateWeights = ReadonlyArray<readonly [number, number]>;

/** A linear Kalman filter. Its prediction is a series of operations on one state each. */
export class KalmanFilter {
  private readonly means: number[];
  private readonly covariances: number[][];

  /** The states start independent of each other. */
  constructor(priors: ReadonlyArray<{mean: number; sigma: number}>) {
    this.means = priors.map(prior => prior.mean);
    this.covariances = priors.map((prior, row) =>
      priors.map((_, column) => (row === column ? prior.sigma ** 2 : 0)),
    );
  }

  getMean(weights: StateWeights): number {
    return computeWeightedSum(this.means, weights);
  }

  shiftMean(index: number, offset: number): void {
    this.means[index] += offset;
  }

  addVariance(index: number, variance: number): void {
    this.covariances[index][index] += variance;
  }

  /** Replaces state `index` with a combination of states, which may include itself. */
  assignState(index: number, weights: StateWeights): void {
    const covariances = this.computeCovariances(weights);
    covariances[index] = computeWeightedSum(covariances, weights);
    this.means[index] = this.getMean(weights);
    this.covariances[index] = covariances;
    for (let row = 0; row < covariances.length; row++) {
      this.covariances[row][index] = covariances[row];
    }
  }

  /** Keeps `correlation` of state `index`, and adds the noise that holds it at `variance`. */
  decayState(index: number, correlation: number, variance: number): void {
    this.means[index] *= correlation;
    for (let other = 0; other < this.means.length; other++) {
      this.covariances[index][other] *= correlation;
      this.covariances[other][index] *= correlation;
    }
    this.addVariance(index, variance * (1 - correlation ** 2));
  }

  /** Updates all states with a measurement of the combination `weights`. `variance` must be > 0. */
  addMeasurement(weights: StateWeights, value: number, variance: number): void {
    const covariances = this.computeCovariances(weights);
    const innovation = value - this.getMean(weights);
    const innovationVariance = computeWeightedSum(covariances, weights) + variance;
    for (let row = 0; row < covariances.length; row++) {
      const gain = covariances[row] / innovationVariance;
      this.means[row] += gain * innovation;
      for (let column = 0; column < covariances.length; column++) {
        this.covariances[row][column] -= gain * covariances[column];
      }
    }
  }

  /** Returns the covariance of each state with the combination `weights`. */
  private computeCovariances(weights: StateWeights): number[] {
    return this.covariances.map(row => computeWeightedSum(row, weights));
  }
}

function computeWeightedSum(values: readonly number[], weights: StateWeights): number {
  let sum = 0;
  for (let index = 0; index < weights.length; index++) {
    sum += values[weights[index][0]] * weights[index][1];
  }
  return sum;
}
