import {FEET, type Foot} from '../model/device';
import type {Sample} from '../model/sample';
import {formatSampleTime, type ExportSource} from './exportTrack';

/** Without it, Excel reads the file in the system's legacy encoding. */
const BYTE_ORDER_MARK = '\ufeff';

type Column = [name: string, getValue: (sample: Sample) => string | number | null | undefined];

function listFootColumns(foot: Foot): Column[] {
  return [
    [`${foot}_heel_steps`, sample => sample[foot]?.strikeCounts.heel],
    [`${foot}_mid_steps`, sample => sample[foot]?.strikeCounts.mid],
    [`${foot}_fore_steps`, sample => sample[foot]?.strikeCounts.fore],
    [`${foot}_contact_ms`, sample => sample[foot]?.meanContactMs],
    [`${foot}_pronation_deg`, sample => sample[foot]?.meanPronationDeg],
  ];
}

const SAMPLE_COLUMNS: Column[] = [
  ['duration_s', sample => sample.t],
  ['moving_s', sample => sample.movingS.toFixed(2)],
  ['distance_m', sample => sample.distanceM.toFixed(2)],
  ['pace_s_per_km', sample => sample.paceSPerKm?.toFixed(2)],
  ['cadence_spm', sample => sample.cadenceSpm],
  ['step_length_cm', sample => sample.stepLengthCm?.toFixed(2)],
  ['foot_strike', sample => sample.footStrike],
  ['pronation_deg', sample => sample.pronationDeg],
  ['balance_left_pct', sample => sample.balanceLeftPct],
  ['heart_rate_bpm', sample => sample.hr],
  ['latitude', sample => sample.lat?.toFixed(7)],
  ['longitude', sample => sample.lon?.toFixed(7)],
  ['accuracy_m', sample => sample.accM],
  ['gps_gap', sample => Number(sample.isGpsGap)],
  ...FEET.flatMap(listFootColumns),
];

/**
 * A spreadsheet evaluates a cell that starts with = + - or @, even when quoted; an apostrophe makes
 * it text. Where the list separator is a semicolon, the quotes are ignored and a cell also starts
 * after a semicolon, a tab or a line break.
 */
const FORMULA_START_PATTERN = /(^|[;\t\r\n])(?=[ "]*[=+\-@])/g;

function formatTextCell(text: string): string {
  return `"${text.replace(FORMULA_START_PATTERN, "$1'").replaceAll('"', '""')}"`;
}

/** RFC 4180, one row a second, in metric units. The first row also holds the title and notes. */
export function formatCsv(source: ExportSource): string {
  const {run, samples} = source;
  const header = ['time_utc', ...SAMPLE_COLUMNS.map(([name]) => name), 'title', 'notes'];
  const rows = samples.map((sample, index) => [
    formatSampleTime(source, sample.t),
    ...SAMPLE_COLUMNS.map(([, getValue]) => getValue(sample) ?? ''),
    ...(index === 0 ? [run.title, run.notes].map(formatTextCell) : ['', '']),
  ]);
  return BYTE_ORDER_MARK + [header, ...rows].map(cells => `${cells.join()}\r\n`).join('');
}
