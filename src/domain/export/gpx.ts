import {
  convertToHeartRateByte,
  convertToOneFootCadence,
  createTrackSegments,
  formatSampleTime,
  type ExportSource,
  type TrackPoint,
} from './exportTrack';
import {escapeXmlText, formatElement, XML_DECLARATION} from './xml';

const NAMESPACES = [
  'xmlns="http://www.topografix.com/GPX/1/1"',
  'xmlns:gpxtpx="http://www.garmin.com/xmlschemas/TrackPointExtension/v1"',
  'xmlns:gpxdata="http://www.cluetrust.com/XML/GPXDATA/1/0"',
].join(' ');

/** Returns '' for a point without a position, which GPX cannot represent. */
function formatTrackPoint({time, distanceM, sample}: TrackPoint): string {
  if (sample.lat === null || sample.lon === null) {
    return '';
  }
  const readings =
    formatElement('gpxtpx:hr', convertToHeartRateByte(sample.hr)) +
    formatElement('gpxtpx:cad', convertToOneFootCadence(sample.cadenceSpm));
  // The positions are raw fixes, so the fused distance needs an element of its own.
  const extensions =
    formatElement('gpxtpx:TrackPointExtension', readings) +
    formatElement('gpxdata:distance', distanceM.toFixed(2));
  return (
    `<trkpt lat="${sample.lat.toFixed(7)}" lon="${sample.lon.toFixed(7)}">` +
    `${formatElement('time', time)}${formatElement('extensions', extensions)}</trkpt>\n`
  );
}

/** GPX 1.1, with one track segment for each interval between pauses. */
export function formatGpx(source: ExportSource): string {
  return [
    XML_DECLARATION,
    `<gpx version="1.1" creator="Instep" ${NAMESPACES}>`,
    formatElement('metadata', formatElement('time', formatSampleTime(source, 0))),
    '<trk>',
    formatElement('name', escapeXmlText(source.run.title)),
    formatElement('desc', escapeXmlText(source.run.notes)),
    formatElement('type', 'running'),
    ...createTrackSegments(source).map(points =>
      formatElement('trkseg', points.map(formatTrackPoint).join('')),
    ),
    '</trk>',
    '</gpx>\n',
  ]
    .filter(Boolean)
    .join('\n');
}
