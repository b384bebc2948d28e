import type {IconName} from '../../components/Icon';
import {
  CUE_CHANNEL_NAMES,
  type CueChannelName,
  type CueSettings,
  type OptionalCueType,
} from '../../domain/model/cue';

export const CHANNEL_OPTIONS: Record<
  CueChannelName,
  {title: string; shortTitle: string; icon: IconName}
> = {
  screen: {title: 'Phone screen', shortTitle: 'screen', icon: 'mobile-screen'},
  speech: {title: 'Phone speech', shortTitle: 'speech', icon: 'volume-high'},
  vibration: {title: 'Phone vibration', shortTitle: 'vibration', icon: 'wave-square'},
  watch: {title: 'Watch', shortTitle: 'watch', icon: 'clock'},
  headphones: {title: 'Headphones', shortTitle: 'headphones', icon: 'headphones'},
  antPlus: {title: 'ANT+', shortTitle: 'ANT+', icon: 'tower-broadcast'},
};

export const TYPE_OPTIONS: ReadonlyArray<{type: OptionalCueType; title: string; icon: IconName}> = [
  {type: 'pace', title: 'Pace', icon: 'gauge-high'},
  {type: 'split', title: 'Split pace', icon: 'flag'},
  {type: 'hrZone', title: 'Heart-rate zone', icon: 'heart-pulse'},
  {type: 'technique', title: 'Technique', icon: 'shoe-prints'},
];

/** Returns "Screen, speech, vibration", or "All off". */
export function formatEnabledChannels(channels: CueSettings['channels']): string {
  const text = CUE_CHANNEL_NAMES.filter(name => channels[name])
    .map(name => CHANNEL_OPTIONS[name].shortTitle)
    .join(', ');
  return text === '' ? 'All off' : text[0].toUpperCase() + text.slice(1);
}
