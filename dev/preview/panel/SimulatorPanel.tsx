import type {ReactElement} from 'react';
import {SCENARIO_NAMES, SCENARIOS, type ScenarioName} from '../../scenarios/scenarios';
import type {PreviewApi, PreviewState} from '../previewApi';
import {Choice, Section, type SettingsProps} from './controls';
import {CueLogSection} from './CueLogSection';
import {PermissionsSection, PhoneSection} from './PhoneSections';
import {RunnerSection} from './RunnerSection';
import {SensorsSection} from './SensorsSection';
import {SignInCodeSection} from './SignInCodeSection';

interface SimulatorPanelProps {
  state: PreviewState;
  callApp(action: (api: PreviewApi) => void): void;
  onSelectScenario(name: ScenarioName | null): void;
}

export function SimulatorPanel({
  state,
  callApp,
  onSelectScenario,
}: SimulatorPanelProps): ReactElement {
  const settingsProps: SettingsProps = {
    settings: state.settings,
    onChange: patch => callApp(api => api.updateSettings(patch)),
  };
  return (
    <div className="columns">
      <div>
        <SignInCodeSection />
        <Section title="Scenario">
          <div className="chips">
            {[null, ...SCENARIO_NAMES].map(name => (
              <button
                key={name}
                aria-pressed={name === state.scenarioName}
                onClick={() => onSelectScenario(name)}>
                {name === null ? 'Your own sign-in' : SCENARIOS[name].label}
              </button>
            ))}
          </div>
        </Section>
        <Section title="Time">
          <Choice
            label="Speed"
            options={[
              [0, 'Stop'],
              [1, '1×'],
              [5, '5×'],
              [20, '20×'],
              [60, '60×'],
            ]}
            value={state.settings.timeSpeed}
            onChange={timeSpeed => settingsProps.onChange({timeSpeed})}
          />
          <div className="row">
            <span>Skip ahead</span>
            <div className="chips">
              <button onClick={() => callApp(api => api.advanceSeconds(30))}>30 s</button>
              <button onClick={() => callApp(api => api.advanceSeconds(300))}>5 min</button>
            </div>
          </div>
        </Section>
        <RunnerSection {...settingsProps} />
      </div>
      <div>
        <CueLogSection cues={state.cues} />
        <SensorsSection {...settingsProps} />
        <PermissionsSection {...settingsProps} />
      </div>
      <div>
        <PhoneSection {...settingsProps} />
        <Section title="Run notification">
          <p>{state.notificationText ?? 'Appears during a run.'}</p>
          <div className="chips">
            <button onClick={() => callApp(api => api.pressNotificationAction('pause'))}>
              Pause
            </button>
            <button onClick={() => callApp(api => api.pressNotificationAction('resume'))}>
              Resume
            </button>
          </div>
        </Section>
        <Section title="Test push message">
          <div className="chips">
            <button onClick={() => callApp(api => api.emitPushMessage({type: 'photoChanged'}))}>
              Photo changed
            </button>
            <button onClick={() => callApp(api => api.emitPushMessage({type: 'accountDeleted'}))}>
              Account deleted
            </button>
          </div>
        </Section>
      </div>
    </div>
  );
}
