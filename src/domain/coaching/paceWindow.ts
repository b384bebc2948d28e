import {computeSum} from '../arithmetic';
import {computePaceSPerKm} from '../units/pace';

const PACE_WINDOW_S = 30;

/**
 * A second this much slower than the window may be braking for a stop, or moving off from one.
 * A smaller slowdown needs about `MAX_SPEED_CHANGE_S` or more to move the window by 3%.
 */
const MAX_STEADY_PACE_RATIO = 1.12;

/** Braking for a stop, or moving off from one, takes at most this long. */
const MAX_SPEED_CHANGE_S = 8;

/** What one sample added to the run. */
interface Movement {
  distanceM: number;
  movingS: number;
}

function sumMovingS(movements: readonly Movement[]): number {
  return computeSum(movements.map(movement => movement.movingS));
}

function computeAveragePace(movements: readonly Movement[]): number | null {
  const distanceM = computeSum(movements.map(movement => movement.distanceM));
  return computePaceSPerKm(distanceM, sumMovingS(movements));
}

/** The last 30 s of moving time, without the braking before a stop and the acceleration after it. */
export class PaceWindow {
  private movements: Movement[] = [];
  /** The seconds since a stop or a sharp slowdown, held back for `MAX_SPEED_CHANGE_S`. */
  private pendingMovements: Movement[] = [];
  private wasSlow = false;
  private isAfterStop = false;

  addMovement(movement: Movement): void {
    const isSlow = this.isSlow(movement);
    const isHeldBack = this.isSpeedChanging() || (isSlow && !this.wasSlow);
    this.wasSlow = isSlow;
    this.pendingMovements.push(movement);
    if (!isHeldBack || this.pendingMovements.length > MAX_SPEED_CHANGE_S) {
      this.appendPendingMovements();
    }
  }

  addStop(): void {
    this.pendingMovements = [];
    this.isAfterStop = this.movements.length > 0;
  }

  /** Null until the window is full. */
  getPaceSPerKm(): number | null {
    const isFull = Math.round(sumMovingS(this.movements)) >= PACE_WINDOW_S;
    return isFull ? computeAveragePace(this.movements) : null;
  }

  /** The pace of the last second. Null while the runner may be braking or is moving off. */
  getLatestPaceSPerKm(): number | null {
    return this.isSpeedChanging() ? null : computeAveragePace(this.movements.slice(-1));
  }

  private isSpeedChanging(): boolean {
    return this.isAfterStop || this.pendingMovements.length > 0;
  }

  private appendPendingMovements(): void {
    this.movements.push(
      ...this.pendingMovements.filter(movement => !(this.isAfterStop && this.isSlow(movement))),
    );
    this.pendingMovements = [];
    this.isAfterStop = false;
    while (Math.round(sumMovingS(this.movements.slice(1))) >= PACE_WINDOW_S) {
      this.movements.shift();
    }
  }

  private isSlow(movement: Movement): boolean {
    const windowPaceSPerKm = computeAveragePace(this.movements) ?? Infinity;
    return (computeAveragePace([movement]) ?? Infinity) > MAX_STEADY_PACE_RATIO * windowPaceSPerKm;
  }
}
