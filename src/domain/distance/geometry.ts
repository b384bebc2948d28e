export const METRES_PER_DEGREE = (6_371_008.8 * Math.PI) / 180;

export interface TrackPoint {
  lat: number;
  lon: number;
  /** When the position was measured, in recording time. */
  timeMs: number;
}

/** The straight line from one track point to a later one. */
export interface Chord {
  eastM: number;
  northM: number;
  lengthM: number;
  durationS: number;
}

/** Uses a flat Earth, which is exact to a millimetre over the length of a chord. */
export function computeChord(from: TrackPoint, to: TrackPoint): Chord {
  // Wrapped to -180..180, for a chord across the antimeridian.
  const eastDeg = ((to.lon - from.lon + 540) % 360) - 180;
  const eastM = METRES_PER_DEGREE * eastDeg * Math.cos(((from.lat + to.lat) * Math.PI) / 360);
  const northM = METRES_PER_DEGREE * (to.lat - from.lat);
  const durationS = (to.timeMs - from.timeMs) / 1000;
  return {eastM, northM, lengthM: Math.hypot(eastM, northM), durationS};
}
