import type {Units} from '../model/profile';
import {
  convertMetresToUnits,
  convertPaceFromUnits,
  convertPaceToUnits,
  convertUnitsToMetres,
  METRES_PER_UNIT,
} from '../units/conversion';
import {formatDuration} from '../units/format';
import {
  clampRunningPace,
  computeFinishTimeRangeS,
  RUNNING_PACE_RANGE_S_PER_KM,
} from '../units/pace';
import {isInRange, parseClockTimeS, parseDecimal, type Range} from './numbers';
import {acceptValue, type ParseResult, rejectInput} from './parseResult';

export const DISTANCE_RANGE_M: Range = {min: 100, max: 100_000};

/** Rounds inward, so that both limits in a message are themselves accepted. */
function formatRange(range: Range, fractionDigits: number): string {
  const factor = 10 ** fractionDigits;
  return `${Math.ceil(range.min * factor) / factor} to ${Math.floor(range.max * factor) / factor}`;
}

/** Parses a treadmill or target distance typed in `units`, to metres. */
export function parseDistanceM(text: string, units: Units): ParseResult<number> {
  const distance = parseDecimal(text, units);
  const range = {
    min: convertMetresToUnits(DISTANCE_RANGE_M.min, units),
    max: convertMetresToUnits(DISTANCE_RANGE_M.max, units),
  };
  return isInRange(distance, range)
    ? acceptValue(convertUnitsToMetres(distance, units))
    : rejectInput(`Enter a distance from ${formatRange(range, 2)} ${units}, like 5.25.`);
}

/** Returns the allowed paces in whole seconds per `units`: 4:01-24:08 per mile. */
function getPaceRangeS(units: Units): Range {
  return {
    min: Math.round(convertPaceToUnits(RUNNING_PACE_RANGE_S_PER_KM.min, units)),
    max: Math.round(convertPaceToUnits(RUNNING_PACE_RANGE_S_PER_KM.max, units)),
  };
}

/** Parses a pace typed per `units`, to seconds per kilometre. */
export function parsePaceSPerKm(text: string, units: Units): ParseResult<number> {
  const paceS = parseClockTimeS(text);
  const range = getPaceRangeS(units);
  if (!isInRange(paceS, range)) {
    return rejectInput(
      `Enter minutes and seconds from ${formatDuration(range.min)} to ${formatDuration(range.max)} /${units}, like 5:30.`,
    );
  }
  return acceptValue(clampRunningPace(convertPaceFromUnits(paceS, units)));
}

/**
 * Parses a finish time for `distanceM`, to seconds. Two parts are minutes and seconds, or hours
 * and minutes when only that gives a running pace: "3:45" for a marathon. The readings differ 60
 * times and the range spans 6 times, so at most one fits.
 */
export function parseFinishTimeS(text: string, distanceM: number): ParseResult<number> {
  const range = computeFinishTimeRangeS(distanceM);
  const timeS = parseClockTimeS(text);
  const matchingTimeS =
    timeS === null ? undefined : [timeS, 60 * timeS].find(value => isInRange(value, range));
  return matchingTimeS === undefined
    ? rejectInput(
        `Enter a time from ${formatDuration(range.min)} to ${formatDuration(range.max)} for this distance.`,
      )
    : acceptValue(matchingTimeS);
}

export const SPEED_UNITS: Record<Units, string> = {km: 'km/h', mi: 'mph'};

/** Parses a treadmill's speed display, in km/h or mph, to metres per second. */
export function parseTreadmillSpeedMps(text: string, units: Units): ParseResult<number> {
  const speed = parseDecimal(text, SPEED_UNITS[units]);
  const range = {
    min: 3600 / convertPaceToUnits(RUNNING_PACE_RANGE_S_PER_KM.max, units),
    max: 3600 / convertPaceToUnits(RUNNING_PACE_RANGE_S_PER_KM.min, units),
  };
  return isInRange(speed, range)
    ? acceptValue((speed * METRES_PER_UNIT[units]) / 3600)
    : rejectInput(`Enter a speed from ${formatRange(range, 1)} ${SPEED_UNITS[units]}, like 9.5.`);
}
