/** A seeded generator (mulberry32): one seed always gives the same sequence. */
export class Random {
  constructor(private state: number) {}

  /** Uniform in [0, 1). */
  drawUniform(): number {
    this.state = (this.state + 0x6d2b79f5) | 0;
    let bits = Math.imul(this.state ^ (this.state >>> 15), this.state | 1);
    bits ^= bits + Math.imul(bits ^ (bits >>> 7), bits | 61);
    return ((bits ^ (bits >>> 14)) >>> 0) / 2 ** 32;
  }

  drawBetween(min: number, max: number): number {
    return min + (max - min) * this.drawUniform();
  }

  /** Normal with mean 0, by the Box-Muller transform. */
  drawNormal(standardDeviation: number): number {
    const radius = Math.sqrt(-2 * Math.log(1 - this.drawUniform()));
    return standardDeviation * radius * Math.cos(2 * Math.PI * this.drawUniform());
  }
}

/** Mean-reverting noise (an Ornstein-Uhlenbeck process), in steps of one second. */
export class Drift {
  private value = 0;

  constructor(
    private readonly random: Random,
    private readonly timeConstantS: number,
  ) {}

  advanceSecond(standardDeviation: number): number {
    const retention = Math.exp(-1 / this.timeConstantS);
    const innovation = this.random.drawNormal(standardDeviation * Math.sqrt(1 - retention ** 2));
    this.value = retention * this.value + innovation;
    return this.value;
  }
}
