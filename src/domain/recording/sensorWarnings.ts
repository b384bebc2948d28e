import {
  createBatteryLowCue,
  createBothInsolesDisconnectedCue,
  createInsoleReconnectedCue,
  createInsoleDisconnectedCue,
  createStrapReconnectedCue,
  createStrapDisconnectedCue,
  isBatteryLow,
} from '../coaching/warnings';
import type {Cue} from '../model/cue';
import {type DeviceKind, FEET, type Foot, INSOLE_BY_FOOT} from '../model/device';
import type {RunType} from '../model/run';

export type Connections = Record<DeviceKind, boolean>;

/** A loose strap drops every few seconds, so soon after a warning only a longer disconnection gets one. */
const REPEAT_STRAP_WARNING_DELAY_S = 15;

/** After a connection this long, the next loss is a new fault and is announced at once. */
const STABLE_STRAP_CONNECTION_S = 60;

/** Decides the warnings about one run's sensors. Each change is announced once. */
export class SensorWarnings {
  private strapWarning: 'none' | 'active' | 'withdrawn' = 'none';
  private strapDisconnectedS = 0;
  private strapConnectedS = 0;
  private hasWarnedOfBattery = false;

  constructor(
    private readonly runType: RunType,
    private connections: Connections,
  ) {}

  updateConnections(connections: Connections): Cue[] {
    const cues = [...this.listInsoleCues(connections), ...this.listStrapCues(connections.hrStrap)];
    this.connections = connections;
    return cues;
  }

  /** Call it once per recorded second. */
  addSecond(): Cue[] {
    this.strapDisconnectedS = this.connections.hrStrap ? 0 : this.strapDisconnectedS + 1;
    this.strapConnectedS = this.connections.hrStrap ? this.strapConnectedS + 1 : 0;
    if (this.strapConnectedS >= STABLE_STRAP_CONNECTION_S) {
      this.strapWarning = 'none';
    }
    const isWarningDue =
      this.strapWarning === 'withdrawn' && this.strapDisconnectedS >= REPEAT_STRAP_WARNING_DELAY_S;
    return isWarningDue ? this.raiseStrapWarning() : [];
  }

  updateBattery(foot: Foot, batteryPct: number | null): Cue[] {
    if (this.hasWarnedOfBattery || batteryPct === null || !isBatteryLow(batteryPct)) {
      return [];
    }
    this.hasWarnedOfBattery = true;
    return [createBatteryLowCue(INSOLE_BY_FOOT[foot], batteryPct)];
  }

  private listInsoleCues(connections: Connections): Cue[] {
    const changedFeet = FEET.filter(
      foot => connections[INSOLE_BY_FOOT[foot]] !== this.connections[INSOLE_BY_FOOT[foot]],
    );
    if (changedFeet.length > 0 && !connections.insoleLeft && !connections.insoleRight) {
      return [createBothInsolesDisconnectedCue(this.runType)];
    }
    return changedFeet.map(foot =>
      connections[INSOLE_BY_FOOT[foot]]
        ? createInsoleReconnectedCue(foot)
        : createInsoleDisconnectedCue(foot),
    );
  }

  private listStrapCues(isConnected: boolean): Cue[] {
    if (isConnected === this.connections.hrStrap) {
      return [];
    }
    if (!isConnected) {
      return this.strapWarning === 'none' ? this.raiseStrapWarning() : [];
    }
    if (this.strapWarning !== 'active') {
      return [];
    }
    this.strapWarning = 'withdrawn';
    return [createStrapReconnectedCue()];
  }

  private raiseStrapWarning(): Cue[] {
    this.strapWarning = 'active';
    return [createStrapDisconnectedCue()];
  }
}
