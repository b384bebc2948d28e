import {createLap} from '../analysis/laps';
import {getFinalProgress, START_PROGRESS} from '../analysis/progress';
import {computeMeanReading} from '../analysis/splits';
import type {Lap} from '../model/run';
import type {Sample} from '../model/sample';
import {
  convertToHeartRateByte,
  convertToOneFootCadence,
  createTrackSegments,
  formatResumeTime,
  formatSampleTime,
  type ExportSource,
  type TrackPoint,
} from './exportTrack';
import {escapeXmlText, formatElement, XML_DECLARATION} from './xml';

// The schema fixes the order of every element's children.

const NAMESPACES = [
  'xmlns="http://www.garmin.com/xmlschemas/TrainingCenterDatabase/v2"',
  'xmlns:ns3="http://www.garmin.com/xmlschemas/ActivityExtension/v2"',
].join(' ');

function formatHeartRate(name: string, bpm: number | null): string {
  return formatElement(name, formatElement('Value', convertToHeartRateByte(bpm)));
}

function formatPosition({lat, lon}: Sample): string {
  return formatElement(
    'Position',
    formatElement('LatitudeDegrees', lat?.toFixed(7) ?? null) +
      formatElement('LongitudeDegrees', lon?.toFixed(7) ?? null),
  );
}

function formatTrackPoint({time, distanceM, sample}: TrackPoint): string {
  const cadence = convertToOneFootCadence(sample.cadenceSpm);
  const extension =
    formatElement('ns3:Speed', sample.paceSPerKm ? (1000 / sample.paceSPerKm).toFixed(3) : null) +
    formatElement('ns3:RunCadence', cadence);
  return formatElement(
    'Trackpoint',
    formatElement('Time', time) +
      formatPosition(sample) +
      formatElement('DistanceMeters', distanceM.toFixed(2)) +
      formatHeartRate('HeartRateBpm', sample.hr) +
      // Readers differ in which of `Cadence` and `RunCadence` they use.
      formatElement('Cadence', cadence) +
      formatElement('Extensions', formatElement('ns3:TPX', extension)),
  );
}

function formatLap(
  source: ExportSource,
  segments: TrackPoint[][],
  lap: Lap,
  startS: number,
): string {
  const fromT = Math.round(startS);
  const toT = Math.round(startS + lap.durationS);
  const isInLap = ({t}: Sample): boolean => t > fromT && t <= toT;
  const samples = source.samples.filter(isInLap);
  const tracks = segments
    .map(points => points.filter(point => isInLap(point.sample)))
    .map(points => formatElement('Track', points.map(formatTrackPoint).join('\n')));
  const cadence = convertToOneFootCadence(computeMeanReading(samples, 'cadenceSpm'));
  return [
    `<Lap StartTime="${formatResumeTime(source, fromT)}">`,
    formatElement('TotalTimeSeconds', lap.durationS.toFixed(3)),
    formatElement('DistanceMeters', lap.distanceM.toFixed(2)),
    // Required by the schema, and not measured.
    formatElement('Calories', 0),
    formatHeartRate('AverageHeartRateBpm', computeMeanReading(samples, 'hr')),
    formatElement('Intensity', 'Active'),
    formatElement('TriggerMethod', 'Manual'),
    ...tracks,
    formatElement(
      'Extensions',
      formatElement('ns3:LX', formatElement('ns3:AvgRunCadence', cadence)),
    ),
    '</Lap>',
  ]
    .filter(Boolean)
    .join('\n');
}

function formatLaps(source: ExportSource): string[] {
  const segments = createTrackSegments(source);
  // An activity needs at least one lap.
  const laps =
    source.laps.length > 0
      ? source.laps
      : [createLap(1, START_PROGRESS, getFinalProgress(source.samples))];
  let startS = 0;
  return laps.map(lap => {
    const lapXml = formatLap(source, segments, lap, startS);
    startS += lap.durationS;
    return lapXml;
  });
}

/** Training Center XML 2. It has no title element, so the title opens the notes. */
export function formatTcx(source: ExportSource): string {
  const {title, notes} = source.run;
  return [
    XML_DECLARATION,
    `<TrainingCenterDatabase ${NAMESPACES}>`,
    '<Activities><Activity Sport="Running">',
    formatElement('Id', formatSampleTime(source, 0)),
    ...formatLaps(source),
    formatElement('Notes', escapeXmlText(notes ? `${title}\n\n${notes}` : title)),
    '</Activity></Activities>',
    '</TrainingCenterDatabase>\n',
  ].join('\n');
}
