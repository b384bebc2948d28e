import type {Units} from '../model/profile';

export const METRES_PER_UNIT: Record<Units, number> = {km: 1000, mi: 1609.344};

export function convertMetresToUnits(distanceM: number, units: Units): number {
  return distanceM / METRES_PER_UNIT[units];
}

export function convertUnitsToMetres(distance: number, units: Units): number {
  return distance * METRES_PER_UNIT[units];
}

/** Converts seconds per kilometre to seconds per `units`. */
export function convertPaceToUnits(paceSPerKm: number, units: Units): number {
  return (paceSPerKm * METRES_PER_UNIT[units]) / 1000;
}

/** Converts seconds per `units` to seconds per kilometre. */
export function convertPaceFromUnits(paceSPerUnit: number, units: Units): number {
  return (paceSPerUnit * 1000) / METRES_PER_UNIT[units];
}
