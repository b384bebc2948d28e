import type {ReactElement, ReactNode} from 'react';
import type {SimulatorSettings} from '../simulator/settings';

export interface SettingsProps {
  settings: SimulatorSettings;
  onChange(patch: Partial<SimulatorSettings>): void;
}

export function Section({title, children}: {title: string; children: ReactNode}): ReactElement {
  return (
    <section>
      <h2>{title}</h2>
      {children}
    </section>
  );
}

interface ChoiceProps<Value> {
  label: string;
  options: ReadonlyArray<readonly [value: Value, label: string]>;
  value: Value;
  onChange(value: Value): void;
}

export function Choice<Value extends string | number>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<Value>): ReactElement {
  return (
    <div className="row" role="group" aria-label={label}>
      <span>{label}</span>
      <div className="segments">
        {options.map(([option, optionLabel]) => (
          <button
            key={optionLabel}
            aria-pressed={option === value}
            onClick={() => onChange(option)}>
            {optionLabel}
          </button>
        ))}
      </div>
    </div>
  );
}

interface ToggleProps {
  label: string;
  isOn: boolean;
  onChange(isOn: boolean): void;
}

export function Toggle({label, isOn, onChange}: ToggleProps): ReactElement {
  return (
    <label className="row">
      <span>{label}</span>
      <input
        type="checkbox"
        role="switch"
        checked={isOn}
        onChange={event => onChange(event.target.checked)}
      />
    </label>
  );
}

interface RangeProps {
  label: string;
  limits: {min: number; max: number; step: number};
  value: number;
  valueText: string;
  onChange(value: number): void;
}

export function Range({label, limits, value, valueText, onChange}: RangeProps): ReactElement {
  return (
    <label className="row range">
      <span>{label}</span>
      <input
        type="range"
        {...limits}
        value={value}
        aria-label={label}
        aria-valuetext={valueText}
        onChange={event => onChange(event.target.valueAsNumber)}
      />
      <output>{valueText}</output>
    </label>
  );
}
