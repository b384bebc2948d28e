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

function computeMovementPace({distanceM, movingS}: Movement): number | null {
  return computePaceSPerKm(distanceM, movingS);
}

/** The last 30 s of moving time, without the braking before a stop and the acceleration after it. */
export class PaceWindow {
  private readonly movements: Movement[] = [];
  private readonly total: Movement = {distanceM: 0, movingS: 0};
  /** The seconds since a stop or a sharp slowdown, held back for `MAX_SPEED_CHANGE_S`. */
  private pendingMovements: Movement[] = [];
  private wasSlow = false;
  private isAfterStop = false;

  addMovement(movement: Movement): void {
    const isSlow = this.isSlow(movement);
    const isDeferred = this.isSpeedChanging() || (isSlow && !this.wasSlow);
    this.wasSlow = isSlow;
    this.pendingMovements.push(movement);
    if (!isDeferred || this.pendingMovements.length > MAX_SPEED_CHANGE_S) {
      this.appendPendingMovements();
    }
  }

  addStop(): void {
    this.pendingMovements = [];
    this.isAfterStop = this.movements.length > 0;
  }

  /** Null until the window is full. */
  getPaceSPerKm(): number | null {
    return Math.round(this.total.movingS) >= PACE_WINDOW_S ? computeMovementPace(this.total) : null;
  }

  /** The pace of the last second. Null while the runner may be braking or is moving off. */
  getLatestPaceSPerKm(): number | null {
    const latest = this.movements.at(-1);
    return latest === undefined || this.isSpeedChanging() ? null : computeMovementPace(latest);
  }

  private isSpeedChanging(): boolean {
    return this.isAfterStop || this.pendingMovements.length > 0;
  }

  private appendPendingMovements(): void {
    const keptMovements = this.pendingMovements.filter(
      movement => !(this.isAfterStop && this.isSlow(movement)),
    );
    this.pendingMovements = [];
    this.isAfterStop = false;
    for (const movement of keptMovements) {
      this.movements.push(movement);
      this.total.distanceM += movement.distanceM;
      this.total.movingS += movement.movingS;
    }
    while (Math.round(this.total.movingS - this.movements[0].movingS) >= PACE_WINDOW_S) {
      const [oldest] = this.movements.splice(0, 1);
      this.total.distanceM -= oldest.distanceM;
      this.total.movingS -= oldest.movingS;
    }
  }

  private isSlow(movement: Movement): boolean {
    const windowPaceSPerKm = computeMovementPace(this.total) ?? Infinity;
    return (computeMovementPace(movement) ?? Infinity) > MAX_STEADY_PACE_RATIO * windowPaceSPerKm;
  }
}
