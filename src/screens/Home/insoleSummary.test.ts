import type {Device} from '../../domain/model/device';
import type {DeviceStatus, LinkState} from '../../store/devicesSlice';
import {summarizeInsoles} from './insoleSummary';

const UNPAIRED: DeviceStatus = {device: null, link: 'disconnected'};

function buildStatus(link: LinkState, batteryPct: number | null = 86): DeviceStatus {
  return {link, device: {batteryPct} as Device};
}

function summarizePair(
  insoleLeft: DeviceStatus,
  insoleRight: DeviceStatus,
  bluetoothState: 'on' | 'off' = 'on',
) {
  return summarizeInsoles({
    bluetoothState,
    heartRateBpm: null,
    byKind: {insoleLeft, insoleRight, hrStrap: UNPAIRED},
  });
}

test.each([
  ['Pair insoles', UNPAIRED, UNPAIRED],
  ['Pair right insole', buildStatus('connected'), UNPAIRED],
  ['Connecting…', buildStatus('connected'), buildStatus('connecting')],
  ['Left not connected', buildStatus('disconnected'), buildStatus('connected')],
  ['Not connected', buildStatus('disconnected'), buildStatus('disconnected')],
  ['L 86% · R —', buildStatus('connected'), buildStatus('connected', null)],
])('the insole state reads "%s"', (label, left, right) => {
  expect(summarizePair(left, right).label).toBe(label);
});

test('Bluetooth being off is named as the cause of a disconnection', () => {
  expect(summarizePair(buildStatus('disconnected'), buildStatus('disconnected'), 'off').label).toBe(
    'Bluetooth off',
  );
});

test('a battery at 10% shows the battery icon', () => {
  expect(summarizePair(buildStatus('connected', 10), buildStatus('connected')).icon).toBe(
    'battery-quarter',
  );
});
