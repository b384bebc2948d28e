export type Units = 'km' | 'mi';

export interface Profile {
  heightCm: number;
  weightKg: number;
  birthYear: number;
  maxHr: number | null;
  units: Units;
}

export interface User extends Profile {
  id: string;
  authSubject: string;
  createdAt: string;
}
