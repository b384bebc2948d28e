/** The median of the latest `capacity` values. */
export class RollingMedian {
  private readonly capacity: number;
  private readonly values: number[] = [];
  private readonly sortedValues: number[] = [];

  constructor(capacity: number) {
    this.capacity = capacity;
  }

  get count(): number {
    return this.values.length;
  }

  addValue(value: number): void {
    const {values, sortedValues} = this;
    if (values.length === this.capacity) {
      sortedValues.splice(sortedValues.indexOf(values[0]), 1);
      values.shift();
    }
    values.push(value);
    const index = sortedValues.findIndex(sortedValue => sortedValue > value);
    sortedValues.splice(index === -1 ? sortedValues.length : index, 0, value);
  }

  /** Returns the lower of two middle values, and 0 when empty. */
  getMedian(): number {
    return this.sortedValues[Math.floor((this.count - 1) / 2)] ?? 0;
  }
}
