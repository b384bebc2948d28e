import {formatBattery} from '../../components/devices/deviceLabels';
import type {IconName} from '../../components/Icon';
import {FEET, INSOLE_BY_FOOT, type Foot} from '../../domain/model/device';
import {LOW_BATTERY_PCT} from '../../domain/coaching/warnings';
import type {DevicesState} from '../../store/devicesSlice';
import type {ColorName} from '../../theme';

interface InsoleSummary {
  label: string;
  spokenLabel: string;
  icon: IconName;
  color: ColorName;
  route: 'Pairing' | 'Devices';
}

function buildProblem(
  label: string,
  icon: IconName,
  route: InsoleSummary['route'] = 'Devices',
): InsoleSummary {
  return {label, spokenLabel: `Insoles: ${label}`, icon, color: 'fair', route};
}

export function summarizeInsoles({bluetoothState, byKind}: DevicesState): InsoleSummary {
  const getStatus = (foot: Foot) => byKind[INSOLE_BY_FOOT[foot]];
  const unpairedFeet = FEET.filter(foot => getStatus(foot).device === null);
  if (unpairedFeet.length > 0) {
    return buildProblem(
      unpairedFeet.length === 1 ? `Pair ${unpairedFeet[0]} foot` : 'Pair insoles',
      'circle-plus',
      'Pairing',
    );
  }
  if (bluetoothState !== 'on' && bluetoothState !== 'unknown') {
    return buildProblem(
      bluetoothState === 'off' ? 'Bluetooth off' : 'No Bluetooth',
      'circle-exclamation',
    );
  }
  const offlineFeet = FEET.filter(foot => getStatus(foot).link !== 'connected');
  if (offlineFeet.some(foot => getStatus(foot).link === 'connecting')) {
    return {...buildProblem('Connecting…', 'rotate'), color: 'textSecondary'};
  }
  if (offlineFeet.length > 0) {
    const oneFootLabel = offlineFeet[0] === 'left' ? 'Left offline' : 'Right offline';
    return buildProblem(offlineFeet.length === 1 ? oneFootLabel : 'Not connected', 'link-slash');
  }
  const batteriesPct = FEET.map(foot => getStatus(foot).device?.batteryPct ?? null);
  const [left, right] = batteriesPct.map(formatBattery);
  const isBatteryLow = batteriesPct.some(pct => pct !== null && pct <= LOW_BATTERY_PCT);
  return {
    label: `L ${left} · R ${right}`,
    spokenLabel: `Insoles connected. Battery: left ${left}, right ${right}`,
    icon: isBatteryLow ? 'battery-quarter' : 'circle-check',
    color: isBatteryLow ? 'poor' : 'good',
    route: 'Devices',
  };
}
