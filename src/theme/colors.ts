export const BRAND_COLORS = {
  navy: '#133E87',
  aqua: '#B1F0F7',
  orange: '#FF8C00',
  white: '#FFFFFF',
} as const;

export const LIGHT_COLORS = {
  backgroundStart: '#FFFFFF',
  backgroundEnd: '#B1F0F7',
  surface: '#FFFFFF',
  surfaceTinted: '#EAF8FF',
  scrim: '#07122A99',
  transparent: '#00000000',
  track: '#B8E0E7',
  tabBar: '#A1C6D0',
  tabActive: '#FFFFFF',
  onTabActive: '#133E87',
  divider: '#DCE9EF',
  text: '#10213D',
  textSecondary: '#4A5C74',
  primary: '#133E87',
  onPrimary: '#FFFFFF',
  leftFoot: '#0095B7',
  rightFoot: '#133E87',
  cadence: '#0095B7',
  heartRate: '#C62E2E',
  inactive: '#8FA3BA',
  accent: '#FF8C00',
  onAccent: '#10213D',
  danger: '#C62E2E',
  onDanger: '#FFFFFF',
  good: '#12733F',
  goodBackground: '#DFF5E7',
  fair: '#8F5200',
  fairBackground: '#FFEFD2',
  poor: '#C62E2E',
  poorBackground: '#FFEEEC',
  bandGood: '#4CC484',
  bandFair: '#FFC264',
  bandPoor: '#F0857D',
  bandEasy: '#5AB4F0',
  ringGood: '#22A45D',
  calendarLevel1: '#AAC6FF',
  calendarLevel2: '#76AAFF',
  calendarLevel3: '#2A6BDB',
  calendarLevel4: '#133E87',
  onCalendarLow: '#10213D',
  onCalendarHigh: '#FFFFFF',
};

export type ColorName = keyof typeof LIGHT_COLORS;
export type Colors = Record<ColorName, string>;

export const DARK_COLORS: Colors = {
  ...LIGHT_COLORS,
  backgroundStart: '#07122A',
  backgroundEnd: '#0B3348',
  surface: '#13264A',
  surfaceTinted: '#1A3159',
  scrim: '#020611B8',
  track: '#24426B',
  tabBar: '#1A3159',
  divider: '#28436E',
  text: '#F2F8FF',
  textSecondary: '#A5B9D2',
  primary: '#8DBBFF',
  onPrimary: '#07122A',
  leftFoot: '#3CCBE9',
  rightFoot: '#8DBBFF',
  cadence: '#3CCBE9',
  heartRate: '#FF9088',
  good: '#6BE0A0',
  goodBackground: '#12432F',
  fair: '#FFC56E',
  fairBackground: '#4A3410',
  poor: '#FF9088',
  poorBackground: '#522029',
  ringGood: '#4CD389',
  calendarLevel1: '#133E87',
  calendarLevel2: '#2A6BDB',
  calendarLevel3: '#76AAFF',
  calendarLevel4: '#AAC6FF',
  onCalendarLow: '#FFFFFF',
  onCalendarHigh: '#10213D',
};

export type Tone = 'neutral' | 'good' | 'fair' | 'poor';

export const TONE_COLORS: Record<Tone, {foreground: ColorName; background: ColorName}> = {
  neutral: {foreground: 'primary', background: 'surfaceTinted'},
  good: {foreground: 'good', background: 'goodBackground'},
  fair: {foreground: 'fair', background: 'fairBackground'},
  poor: {foreground: 'poor', background: 'poorBackground'},
};

/** Zones 1 to 5. */
export const HEART_RATE_ZONE_COLORS: readonly ColorName[] = [
  'inactive',
  'bandEasy',
  'bandGood',
  'bandFair',
  'bandPoor',
];

export const FOOT_COLORS = {left: 'leftFoot', right: 'rightFoot'} as const;
