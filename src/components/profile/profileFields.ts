import {
  parseBirthYear,
  parseHeightCm,
  parseMaxHr,
  parseWeightKg,
} from '../../domain/input/profileInput';
import type {ParseResult} from '../../domain/input/parseResult';
import type {Profile} from '../../domain/model/profile';

export type ProfileFieldName = Exclude<keyof Profile, 'units'>;

interface ProfileField {
  label: string;
  unit?: string;
  hint?: string;
  inputMode: 'decimal' | 'numeric';
  parse: (text: string, currentYear: number) => ParseResult<number | null>;
}

export const PROFILE_FIELDS: Record<ProfileFieldName, ProfileField> = {
  heightCm: {label: 'Height', unit: 'cm', inputMode: 'decimal', parse: parseHeightCm},
  weightKg: {label: 'Weight', unit: 'kg', inputMode: 'decimal', parse: parseWeightKg},
  birthYear: {label: 'Birth year', inputMode: 'numeric', parse: parseBirthYear},
  maxHr: {
    label: 'Max heart rate',
    unit: 'bpm',
    hint: 'Leave it empty and we estimate it from your age.',
    inputMode: 'numeric',
    parse: parseMaxHr,
  },
};
