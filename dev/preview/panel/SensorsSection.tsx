import type {ReactElement} from 'react';
import {DEVICE_KINDS, DEVICE_NAMES, type DeviceKind} from '../../../src/domain/model/device';
import {DEFAULT_SIMULATOR_SETTINGS} from '../simulator/settings';
import {Choice, Section, type SettingsProps, Toggle} from './controls';

type DeviceCondition = 'inRange' | 'outOfRange' | 'failing';

const LOW_BATTERY_PCT = 9;

export function SensorsSection({settings, onChange}: SettingsProps): ReactElement {
  function getCondition(kind: DeviceKind): DeviceCondition {
    if (settings.outOfRangeDevices.includes(kind)) {
      return 'outOfRange';
    }
    return settings.failingDevices.includes(kind) ? 'failing' : 'inRange';
  }

  function setCondition(changedKind: DeviceKind, newCondition: DeviceCondition): void {
    const listKinds = (condition: DeviceCondition): DeviceKind[] =>
      DEVICE_KINDS.filter(
        kind => (kind === changedKind ? newCondition : getCondition(kind)) === condition,
      );
    onChange({outOfRangeDevices: listKinds('outOfRange'), failingDevices: listKinds('failing')});
  }

  return (
    <Section title="Sensors">
      {DEVICE_KINDS.map(kind => (
        <Choice
          key={kind}
          label={DEVICE_NAMES[kind]}
          options={[
            ['inRange', 'In range'],
            ['outOfRange', 'Lost'],
            ['failing', 'Refuses'],
          ]}
          value={getCondition(kind)}
          onChange={condition => setCondition(kind, condition)}
        />
      ))}
      <Choice
        label="GPS"
        options={[
          ['good', 'Good'],
          ['urban', 'Urban'],
          ['weak', 'Weak'],
          ['none', 'None'],
        ]}
        value={settings.gpsQuality}
        onChange={gpsQuality => onChange({gpsQuality})}
      />
      <Toggle
        label="Left battery low"
        isOn={settings.leftBatteryPct <= LOW_BATTERY_PCT}
        onChange={isOn =>
          onChange({
            leftBatteryPct: isOn ? LOW_BATTERY_PCT : DEFAULT_SIMULATOR_SETTINGS.leftBatteryPct,
          })
        }
      />
    </Section>
  );
}
