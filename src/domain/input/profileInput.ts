import {isInRange, parseDecimal, type Range} from './numbers';
import {acceptValue, type ParseResult, rejectInput} from './parseResult';

export const HEIGHT_RANGE_CM: Range = {min: 100, max: 230};
export const WEIGHT_RANGE_KG: Range = {min: 30, max: 250};
export const MAX_HR_RANGE_BPM: Range = {min: 120, max: 230};
const AGE_RANGE_YEARS: Range = {min: 5, max: 100};

export function getBirthYearRange(currentYear: number): Range {
  return {min: currentYear - AGE_RANGE_YEARS.max, max: currentYear - AGE_RANGE_YEARS.min};
}

export function parseHeightCm(text: string): ParseResult<number> {
  const heightCm = parseDecimal(text, 'cm');
  return isInRange(heightCm, HEIGHT_RANGE_CM)
    ? acceptValue(heightCm)
    : rejectInput(
        `Enter a height from ${HEIGHT_RANGE_CM.min} to ${HEIGHT_RANGE_CM.max} cm, like 176.`,
      );
}

export function parseWeightKg(text: string): ParseResult<number> {
  const weightKg = parseDecimal(text, 'kg');
  return isInRange(weightKg, WEIGHT_RANGE_KG)
    ? acceptValue(weightKg)
    : rejectInput(
        `Enter a weight from ${WEIGHT_RANGE_KG.min} to ${WEIGHT_RANGE_KG.max} kg, like 68.5.`,
      );
}

export function parseBirthYear(text: string, currentYear: number): ParseResult<number> {
  const range = getBirthYearRange(currentYear);
  const birthYear = parseDecimal(text);
  return isInRange(birthYear, range) && Number.isInteger(birthYear)
    ? acceptValue(birthYear)
    : rejectInput(`Enter a year from ${range.min} to ${range.max}.`);
}

/** Blank text is null: the maximum is then estimated from age. */
export function parseMaxHr(text: string): ParseResult<number | null> {
  if (text.trim() === '') {
    return acceptValue(null);
  }
  const maxHr = parseDecimal(text, 'bpm');
  return isInRange(maxHr, MAX_HR_RANGE_BPM) && Number.isInteger(maxHr)
    ? acceptValue(maxHr)
    : rejectInput(
        `Enter a whole number from ${MAX_HR_RANGE_BPM.min} to ${MAX_HR_RANGE_BPM.max} bpm, or leave it empty.`,
      );
}
