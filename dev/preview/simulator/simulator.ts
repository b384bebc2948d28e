import {DEVICE_KINDS} from '../../../src/domain/model/device';
import type {Permissions} from '../../../src/services/permissions';
import {ListenerSet} from '../../../src/tasks/listenerSet';
import {startLiveSimulation} from '../../simulator/liveSimulation';
import {FORM_PRESETS} from '../../simulator/runningForm';
import {SimulatedRunner} from '../../simulator/simulatedRunner';
import type {StandIns} from '../../standIns/createStandIns';
import type {SimulatorSettings} from './settings';

/** Keeps the stand-ins and a simulated runner in step with one `SimulatorSettings` object. */
export class Simulator {
  readonly listeners = new ListenerSet();
  /** Reads and writes the permission settings, so that an answer survives a reload. */
  readonly permissions: Permissions = {
    check: async name => this.settings[`${name}Permission`],
    request: async name => {
      const status = this.settings[`${name}Permission`];
      const answer = status === 'requestable' ? this.settings.permissionAnswer : status;
      this.updateSettings({[`${name}Permission`]: answer});
      return answer;
    },
    openSystemSettings: () => this.standIns.permissions.openSystemSettings(),
  };
  private readonly runner = new SimulatedRunner({seed: 1});

  constructor(
    private readonly standIns: StandIns,
    private settings: SimulatorSettings,
  ) {
    this.applySettings(settings);
    startLiveSimulation(this.runner, standIns);
  }

  getSettings(): SimulatorSettings {
    return this.settings;
  }

  updateSettings(patch: Partial<SimulatorSettings>): void {
    this.settings = {...this.settings, ...patch};
    this.applySettings(patch);
    this.listeners.emit();
  }

  /** A stand-in that notifies the app is called only when `patch` concerns it. */
  private applySettings(patch: Partial<SimulatorSettings>): void {
    const {settings} = this;
    const {backgroundSession, clock, connectivity, cueChannels, locationSource} = this.standIns;
    this.runner.updateControls({...settings, form: FORM_PRESETS[settings.form]});
    this.applyBluetoothSettings();
    clock.areTimersFrozen = settings.areTimersFrozen;
    cueChannels.headphones.isConnected = settings.areHeadphonesConnected;
    cueChannels.antPlus.isConnected = settings.isAntPlusConnected;
    if (patch.isBatteryOptimized !== undefined) {
      backgroundSession.hasBatteryOptimization = patch.isBatteryOptimized;
    }
    if (patch.isOnline !== undefined) {
      connectivity.setOnline(patch.isOnline);
    }
    if (patch.locationPermission !== undefined) {
      locationSource.setFailure(patch.locationPermission === 'denied' ? 'denied' : null);
    }
  }

  private applyBluetoothSettings(): void {
    const {settings} = this;
    const {sensorSource} = this.standIns;
    sensorSource.connectDelayMs = settings.connectDelayMs;
    sensorSource.failingKinds.clear();
    settings.failingDevices.forEach(kind => sensorSource.failingKinds.add(kind));
    for (const kind of DEVICE_KINDS) {
      sensorSource.setInRange(kind, !settings.outOfRangeDevices.includes(kind));
    }
    const state =
      settings.bluetoothPermission === 'denied' ? 'unauthorized' : settings.bluetoothState;
    if (state !== sensorSource.getBluetoothState()) {
      sensorSource.setBluetoothState(state);
    }
  }
}
