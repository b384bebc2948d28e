export const CUE_CHANNEL_NAMES = [
  'screen',
  'speech',
  'vibration',
  'watch',
  'headphones',
  'antPlus',
] as const;
export type CueChannelName = (typeof CUE_CHANNEL_NAMES)[number];

/** In descending priority. */
export const CUE_TYPES = ['warning', 'split', 'hrZone', 'pace', 'technique'] as const;
export type CueType = (typeof CUE_TYPES)[number];

/** Warnings cannot be switched off. */
export type OptionalCueType = Exclude<CueType, 'warning'>;

export interface Cue {
  type: CueType;
  code: string;
  /** Headline for the screen and the watch: "Too slow". */
  title: string;
  /** Second line for the screen and the watch: "Quicken your steps to 170". */
  detail: string;
  /** The whole cue in words, with no abbreviations. */
  speechText: string;
}

export interface CueSettings {
  channels: Record<CueChannelName, boolean>;
  types: Record<OptionalCueType, boolean>;
  minIntervalS: number;
}
