import type {HealthScore} from './healthScore';
import type {TechniqueReport} from './techniqueReport';

/** A ratio of about 0.6. A rest day alone can cause a smaller penalty. */
const MIN_LOAD_LOW_FOCUS_POINTS = 12;

export interface Focus {
  topic: 'load' | 'technique';
  /** False when nothing needs work. */
  needsWork: boolean;
  title: string;
  detail: string;
}

export interface FormFocus extends Focus {
  /** One thing to think about while running. */
  runningTip: string;
}

/** Returns the worst-rated metric as a focus, or null when no metric has data. */
export function selectFormFocus({metrics}: TechniqueReport): FormFocus | null {
  const [{rating, guidance}] = metrics;
  if (guidance === null) {
    return null;
  }
  if (rating === 'good') {
    return {
      topic: 'technique',
      needsWork: false,
      title: 'Focus: keep your form',
      detail: 'Your technique is looking good.',
      runningTip: 'Stay tall and relaxed, with quick, quiet steps.',
    };
  }
  const {goal, observation, shortObservation, runningTip} = guidance;
  return {
    topic: 'technique',
    needsWork: true,
    title: `Focus: ${goal}`,
    detail: shortObservation ?? observation,
    runningTip,
  };
}

/**
 * `loadHigh` always comes first, because its full penalty alone still leaves the risk level low.
 * `loadLow` is the focus only when it is large, and the largest factor.
 */
export function selectFocus(health: HealthScore | null, formFocus: FormFocus | null): Focus | null {
  const factors = health?.factors ?? [];
  const loadHigh = factors.find(({code}) => code === 'loadHigh');
  if (loadHigh !== undefined) {
    const detail = `Your load is ${loadHigh.measurement}.`;
    return {topic: 'load', needsWork: true, title: 'Focus: ease off for a few days', detail};
  }
  if (factors[0]?.code === 'loadLow' && factors[0].severity >= MIN_LOAD_LOW_FOCUS_POINTS) {
    const detail = 'A light week is fine for a taper, illness or rest.';
    return {topic: 'load', needsWork: true, title: 'Focus: build back gently', detail};
  }
  return formFocus;
}
