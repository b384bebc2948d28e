import type {ReactElement} from 'react';
import {formatPaceWithUnit} from '../../../src/domain/units/format';
import {DEFAULT_SIMULATOR_SETTINGS} from '../simulator/settings';
import {Choice, Range, Section, Toggle, type SettingsProps} from './controls';

const PACE_LIMITS_S_PER_KM = {min: 170, max: 780, step: 5};
const HEART_RATE_LIMITS_BPM = {min: 80, max: 200, step: 1};
const INITIAL_FIXED_HEART_RATE_BPM = 140;
/** Exhausted after 20 minutes, which is soon enough to watch. */
const FATIGUE_PER_HOUR = 3;

export function RunnerSection({settings, onChange}: SettingsProps): ReactElement {
  const {paceSPerKm, heartRateBpm} = settings;
  return (
    <Section title="Runner">
      <Toggle
        label="Moving"
        isOn={paceSPerKm !== null}
        onChange={isOn =>
          onChange({paceSPerKm: isOn ? DEFAULT_SIMULATOR_SETTINGS.paceSPerKm : null})
        }
      />
      <Range
        label="Pace"
        limits={PACE_LIMITS_S_PER_KM}
        value={paceSPerKm ?? PACE_LIMITS_S_PER_KM.max}
        valueText={paceSPerKm === null ? 'Standing' : formatPaceWithUnit(paceSPerKm, 'km')}
        onChange={value => onChange({paceSPerKm: value})}
      />
      <Toggle
        label="Heart rate follows effort"
        isOn={heartRateBpm === 'auto'}
        onChange={isOn => onChange({heartRateBpm: isOn ? 'auto' : INITIAL_FIXED_HEART_RATE_BPM})}
      />
      <Range
        label="Heart rate"
        limits={HEART_RATE_LIMITS_BPM}
        value={typeof heartRateBpm === 'number' ? heartRateBpm : INITIAL_FIXED_HEART_RATE_BPM}
        valueText={typeof heartRateBpm === 'number' ? `${heartRateBpm} bpm` : 'Auto'}
        onChange={value => onChange({heartRateBpm: value})}
      />
      <Choice
        label="Form"
        options={[
          ['good', 'Good'],
          ['fair', 'Fair'],
          ['poor', 'Poor'],
        ]}
        value={settings.form}
        onChange={form => onChange({form})}
      />
      <Toggle
        label="Gets tired"
        isOn={settings.fatiguePerHour > 0}
        onChange={isOn => onChange({fatiguePerHour: isOn ? FATIGUE_PER_HOUR : 0})}
      />
    </Section>
  );
}
