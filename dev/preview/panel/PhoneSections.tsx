import type {ReactElement} from 'react';
import {Choice, Section, Toggle, type SettingsProps} from './controls';

const PHONE_TOGGLES = [
  ['isOnline', 'Network'],
  ['areHeadphonesConnected', 'Headphones connected'],
  ['isAntPlusConnected', 'ANT+ device connected'],
  ['isBatteryOptimized', 'Battery optimisation'],
  ['isDiskFull', 'Disk full'],
  ['areReadsFailing', 'Storage unreadable'],
  ['areTimersFrozen', 'Timers frozen, as when locked'],
] as const;

const PERMISSIONS = [
  ['bluetoothPermission', 'Bluetooth'],
  ['locationPermission', 'Location'],
  ['notificationsPermission', 'Notifications'],
] as const;

export function PhoneSection({settings, onChange}: SettingsProps): ReactElement {
  return (
    <Section title="Phone">
      <Toggle
        label="Bluetooth"
        isOn={settings.bluetoothState === 'on'}
        onChange={isOn => onChange({bluetoothState: isOn ? 'on' : 'off'})}
      />
      {PHONE_TOGGLES.map(([key, label]) => (
        <Toggle
          key={key}
          label={label}
          isOn={settings[key]}
          onChange={isOn => onChange({[key]: isOn})}
        />
      ))}
    </Section>
  );
}

export function PermissionsSection({settings, onChange}: SettingsProps): ReactElement {
  return (
    <Section title="Permissions">
      {PERMISSIONS.map(([key, label]) => (
        <Choice
          key={key}
          label={label}
          options={[
            ['requestable', 'Ask'],
            ['granted', 'Allowed'],
            ['denied', 'Denied'],
          ]}
          value={settings[key]}
          onChange={status => onChange({[key]: status})}
        />
      ))}
      <Choice
        label="When asked"
        options={[
          ['granted', 'Allow'],
          ['denied', 'Deny'],
        ]}
        value={settings.permissionAnswer}
        onChange={permissionAnswer => onChange({permissionAnswer})}
      />
    </Section>
  );
}
