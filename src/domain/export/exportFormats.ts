import type {Run} from '../model/run';
import {formatCsv} from './csv';
import type {ExportSource} from './exportTrack';
import {formatGpx} from './gpx';
import {formatTcx} from './tcx';

/** Also the file extension. */
export type ExportFormat = 'tcx' | 'gpx' | 'csv';

const MAX_SLUG_LENGTH = 40;

export const EXPORT_FORMATS: Record<
  ExportFormat,
  {mimeType: string; formatRun(source: ExportSource): string}
> = {
  tcx: {mimeType: 'application/vnd.garmin.tcx+xml', formatRun: formatTcx},
  gpx: {mimeType: 'application/gpx+xml', formatRun: formatGpx},
  csv: {mimeType: 'text/csv', formatRun: formatCsv},
};

/** GPX holds only positions, so it needs an outdoor run with at least one. */
export function listExportFormats(hasRoute: boolean): ExportFormat[] {
  return hasRoute ? ['tcx', 'gpx', 'csv'] : ['tcx', 'csv'];
}

/** Returns "instep-2027-01-24-morning-run.tcx". ASCII letters and digits are safe everywhere. */
export function createExportFileName(
  {title, localDate}: Pick<Run, 'title' | 'localDate'>,
  format: ExportFormat,
): string {
  const unaccentedTitle = title.normalize('NFKD').replace(/[\u0300-\u036f]/g, '');
  const words = unaccentedTitle
    .toLowerCase()
    .slice(0, MAX_SLUG_LENGTH)
    .match(/[a-z0-9]+/g);
  return `instep-${localDate}-${words?.join('-') ?? 'run'}.${format}`;
}
