/** How a simulated runner differs from a typical runner of the same height and speed. */
export interface RunningForm {
  cadenceFactor: number;
  heelStrikeShare: number;
  leftPronationDeg: number;
  rightPronationDeg: number;
  balanceLeftPct: number;
}

export const FORM_PRESETS = {
  good: {
    cadenceFactor: 1.02,
    heelStrikeShare: 0.25,
    leftPronationDeg: 6.2,
    rightPronationDeg: 5.4,
    balanceLeftPct: 50.3,
  },
  fair: {
    cadenceFactor: 0.96,
    heelStrikeShare: 0.6,
    leftPronationDeg: 10.4,
    rightPronationDeg: 7.8,
    balanceLeftPct: 51.2,
  },
  poor: {
    cadenceFactor: 0.83,
    heelStrikeShare: 0.9,
    leftPronationDeg: 14,
    rightPronationDeg: 11.5,
    balanceLeftPct: 55,
  },
} as const satisfies Record<string, RunningForm>;

export type FormName = keyof typeof FORM_PRESETS;

/** `fatigue` is 0 when fresh and 1 when exhausted. The left foot tires more. */
export function applyFatigue(form: RunningForm, fatigue: number): RunningForm {
  return {
    cadenceFactor: form.cadenceFactor * (1 - 0.04 * fatigue),
    heelStrikeShare: form.heelStrikeShare + 0.2 * fatigue,
    leftPronationDeg: form.leftPronationDeg + 2.5 * fatigue,
    rightPronationDeg: form.rightPronationDeg + 0.8 * fatigue,
    balanceLeftPct: form.balanceLeftPct + 2 * fatigue,
  };
}
