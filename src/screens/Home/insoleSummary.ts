import {
  describeInsoleBatteries,
  FOOT_NAMES,
  formatPairLabel,
} from '../../components/devices/deviceLabels';
import type {IconName} from '../../components/Icon';
import {INSOLE_BY_FOOT} from '../../domain/model/device';
import {
  type DevicesState,
  selectDisconnectedFeet,
  selectIsBluetoothUsable,
  selectUnpairedFeet,
} from '../../store/devicesSlice';
import type {ColorName} from '../../theme';

interface InsoleSummary {
  label: string;
  spokenLabel: string;
  icon: IconName;
  color: ColorName;
  route: 'Pairing' | 'Devices';
}

function createWarningSummary(
  label: string,
  icon: IconName,
  route: InsoleSummary['route'] = 'Devices',
): InsoleSummary {
  return {label, spokenLabel: `Insoles: ${label}`, icon, color: 'fair', route};
}

export function summarizeInsoles(devices: DevicesState): InsoleSummary {
  const unpairedFeet = selectUnpairedFeet(devices);
  if (unpairedFeet.length > 0) {
    return createWarningSummary(formatPairLabel(unpairedFeet), 'circle-plus', 'Pairing');
  }
  if (!selectIsBluetoothUsable(devices)) {
    return createWarningSummary(
      devices.bluetoothState === 'off' ? 'Bluetooth off' : 'No Bluetooth',
      'circle-exclamation',
    );
  }
  const disconnectedFeet = selectDisconnectedFeet(devices);
  if (disconnectedFeet.some(foot => devices.byKind[INSOLE_BY_FOOT[foot]].link === 'connecting')) {
    return {...createWarningSummary('Connecting…', 'rotate'), color: 'textSecondary'};
  }
  if (disconnectedFeet.length > 0) {
    const oneFootLabel = `${FOOT_NAMES[disconnectedFeet[0]]} not connected`;
    return createWarningSummary(
      disconnectedFeet.length === 1 ? oneFootLabel : 'Not connected',
      'link-slash',
    );
  }
  const {label, spokenLabel, isLow} = describeInsoleBatteries(devices);
  return {
    label,
    spokenLabel: `Insoles connected. ${spokenLabel}`,
    icon: isLow ? 'battery-quarter' : 'circle-check',
    color: isLow ? 'fair' : 'good',
    route: 'Devices',
  };
}
