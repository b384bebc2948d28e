import {parseScenarioName, type ScenarioName} from '../scenarios/scenarios';
import {StorageScope} from './browser/storageScope';
import {DEFAULT_SIMULATOR_SETTINGS, type SimulatorSettings} from './simulator/settings';

const SCENARIO_KEY = 'instep/scenario';
const SIMULATOR_STATE_KEY = 'simulator';

interface StoredSimulatorState {
  settings: Partial<SimulatorSettings>;
  /** Simulated time minus real time. */
  clockOffsetMs: number;
}

export interface Launch {
  /** Null for a real sign-in. */
  scenarioName: ScenarioName | null;
  /** False after a reload, which keeps the scenario's data. */
  isSeedRequired: boolean;
  scope: StorageScope;
  settings: SimulatorSettings;
  wallTimeMs: number;
}

/** A scenario's runner has already been through the permission prompts of pairing and running. */
const GRANTED_PERMISSIONS: Partial<SimulatorSettings> = {
  bluetoothPermission: 'granted',
  locationPermission: 'granted',
  notificationsPermission: 'granted',
};

/** Reads the URL parameters `scenario`, `now` and `simulator`, and the state of the last visit. */
export async function prepareLaunch(): Promise<Launch> {
  const parameters = new URLSearchParams(location.search);
  const requestedName = parameters.get('scenario');
  const scenarioName = parseScenarioName(requestedName ?? sessionStorage.getItem(SCENARIO_KEY));
  const isSeedRequired = requestedName !== null && scenarioName !== null;
  const scope = new StorageScope(scenarioName ?? 'real-sign-in');
  if (isSeedRequired) {
    await scope.clear();
  }
  const stored: StoredSimulatorState | null = JSON.parse(
    scope.readItem(SIMULATOR_STATE_KEY) ?? 'null',
  );
  const now = parameters.get('now');
  return {
    scenarioName,
    isSeedRequired,
    scope,
    settings: {
      ...DEFAULT_SIMULATOR_SETTINGS,
      ...(isSeedRequired && scenarioName !== 'new-runner' ? GRANTED_PERMISSIONS : {}),
      ...stored?.settings,
      ...JSON.parse(parameters.get('simulator') ?? '{}'),
    },
    wallTimeMs: now === null ? Date.now() + (stored?.clockOffsetMs ?? 0) : Date.parse(now),
  };
}

/** Removes the URL parameters, so that a reload continues instead of starting over. */
export function completeLaunch({scenarioName}: Launch): void {
  sessionStorage.setItem(SCENARIO_KEY, scenarioName ?? '');
  history.replaceState(null, '', location.pathname);
}

export function saveSimulatorState(
  scope: StorageScope,
  settings: SimulatorSettings,
  wallTimeMs: number,
): void {
  const state: StoredSimulatorState = {settings, clockOffsetMs: wallTimeMs - Date.now()};
  scope.writeItem(SIMULATOR_STATE_KEY, JSON.stringify(state));
}
