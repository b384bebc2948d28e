import type {IconName} from '../../components/Icon';
import {computeSum} from '../../domain/arithmetic';
import {formatSpokenTimeGap} from '../../domain/coaching/goalProgress';
import type {LivePaceStatus, PaceFeedback} from '../../domain/coaching/paceCoach';
import {PACE_STATUS_TITLES} from '../../domain/coaching/paceCues';
import {getSplitProgress, SPLIT_NAMES} from '../../domain/coaching/splitCues';
import {
  createBothInsolesDisconnectedCue,
  createInsoleDisconnectedCue,
  createLocationRevokedCue,
  createStorageFailureCue,
} from '../../domain/coaching/warnings';
import type {Cue, CueType} from '../../domain/model/cue';
import type {Foot} from '../../domain/model/device';
import type {Units} from '../../domain/model/profile';
import {
  formatDistanceWithUnit,
  formatDuration,
  formatPaceWithUnit,
} from '../../domain/units/format';
import type {LiveRun} from '../../store/liveRunSlice';

const LAP_DISPLAY_S = 6;
/** After this, only the dial says that the pace is an estimate. */
const ESTIMATE_DISPLAY_S = 180;

export type BannerTone = 'neutral' | 'primary' | 'accent' | 'good' | 'fair' | 'poor';

export interface BannerContent {
  tone: BannerTone;
  icon: IconName;
  title: string;
  detail: string;
}

interface BannerInputs {
  run: LiveRun;
  /** The cue on the screen channel. */
  cue: Cue | null;
  lostFeet: readonly Foot[];
  units: Units;
}

const MEASURING: BannerContent = {
  tone: 'neutral',
  icon: 'ruler-horizontal',
  title: 'Measuring your stride',
  detail: 'Run steadily while GPS settles',
};

const PACE_BANNERS: Record<LivePaceStatus, BannerContent> = {
  tooSlow: {tone: 'accent', icon: 'angles-up', title: PACE_STATUS_TITLES.tooSlow, detail: ''},
  tooFast: {tone: 'primary', icon: 'angles-down', title: PACE_STATUS_TITLES.tooFast, detail: ''},
  onTarget: {tone: 'good', icon: 'circle-check', title: PACE_STATUS_TITLES.onTarget, detail: ''},
  settling: {
    tone: 'neutral',
    icon: 'person-running',
    title: 'Settle into your pace',
    detail: 'Coaching follows 30 s of running',
  },
  standing: {
    tone: 'neutral',
    icon: 'person',
    title: 'Standing still',
    detail: 'Coaching goes on when you do',
  },
  measuring: MEASURING,
};

const CUE_ICONS: Record<CueType, IconName> = {
  warning: 'triangle-exclamation',
  split: 'flag',
  hrZone: 'heart-pulse',
  pace: 'flag-checkered',
  technique: 'shoe-prints',
};

function createCueBanner({type, code, title, detail}: Cue): BannerContent {
  if (code.endsWith('Reconnected')) {
    return {tone: 'good', icon: 'circle-check', title, detail};
  }
  const warningTone = code === 'storageFailed' ? 'poor' : 'fair';
  return {tone: type === 'warning' ? warningTone : 'primary', icon: CUE_ICONS[type], title, detail};
}

function createPaceBanner({status, advice}: PaceFeedback): BannerContent {
  return {...PACE_BANNERS[status], detail: advice ?? PACE_BANNERS[status].detail};
}

function getCurrentLapS({laps, sample}: LiveRun): number {
  return (sample?.t ?? 0) - computeSum(laps.map(lap => lap.durationS));
}

function findPauseBanner({run}: BannerInputs): BannerContent | null {
  if (run.isRecovered) {
    return {
      tone: 'primary',
      icon: 'clock-rotate-left',
      title: 'Your run is safe',
      detail: 'Resume it, or hold to finish',
    };
  }
  if (run.state === 'recording') {
    return null;
  }
  return run.hasStorageFault
    ? {...createCueBanner(createStorageFailureCue()), detail: 'Paused. Free up some space.'}
    : {tone: 'primary', icon: 'pause', title: 'Paused', detail: 'Time and distance have stopped'};
}

/** Something that has just happened. A pace cue is left to the pace status, which stays current. */
function findEventBanner({run, cue, units}: BannerInputs): BannerContent | null {
  const lap = run.laps[run.laps.length - 1];
  if (lap !== undefined && getCurrentLapS(run) < LAP_DISPLAY_S && cue?.type !== 'warning') {
    return {
      tone: 'primary',
      icon: 'flag',
      title: `Lap ${lap.index} · ${formatDuration(lap.durationS)}`,
      detail: `${formatDistanceWithUnit(lap.distanceM, units, 2)} at ${formatPaceWithUnit(lap.paceSPerKm, units)}`,
    };
  }
  return cue === null || cue.code in PACE_STATUS_TITLES ? null : createCueBanner(cue);
}

function findSeriousFaultBanner({run, lostFeet}: BannerInputs): BannerContent | null {
  if (run.hasStorageFault) {
    return createCueBanner(createStorageFailureCue());
  }
  return lostFeet.length > 1 ? createCueBanner(createBothInsolesDisconnectedCue(run.type)) : null;
}

function findGoalBanner({run}: BannerInputs): BannerContent | null {
  const {pace, progress} = run.coachStatus;
  if (progress?.isReached) {
    return {
      tone: 'good',
      icon: 'flag-checkered',
      title: 'Target distance done',
      detail: formatSpokenTimeGap(progress.aheadS),
    };
  }
  return pace && createPaceBanner(pace);
}

/** These yield to Pace Coach, since the header and the dial show them too. */
function findAccuracyBanner({run, lostFeet}: BannerInputs): BannerContent | null {
  if (lostFeet.length > 0) {
    return createCueBanner(createInsoleDisconnectedCue(lostFeet[0]));
  }
  if (run.isLocationRevoked) {
    return createCueBanner(createLocationRevokedCue());
  }
  if (run.sample?.isGpsGap) {
    return {
      tone: 'neutral',
      icon: 'satellite-dish',
      title: 'No GPS signal',
      detail: 'Your steps measure the distance',
    };
  }
  if (run.type === 'indoor' && !run.isCalibrated && (run.sample?.t ?? 0) < ESTIMATE_DISPLAY_S) {
    return {
      tone: 'neutral',
      icon: 'gauge-high',
      title: 'Pace is an estimate',
      detail: 'Tap “Match treadmill speed”',
    };
  }
  return run.coachStatus.isScaleEstablished ? null : MEASURING;
}

function createSplitBanner({run, units}: BannerInputs): BannerContent {
  const {index, remainingM} = getSplitProgress(run.sample?.distanceM ?? 0, units);
  const lapText =
    run.laps.length > 0
      ? ` · Lap ${run.laps.length + 1} at ${formatDuration(getCurrentLapS(run))}`
      : '';
  return {
    tone: 'neutral',
    icon: 'person-running',
    title: `${SPLIT_NAMES[units]} ${index}`,
    detail: `${formatDistanceWithUnit(remainingM, units, 2)} to go${lapText}`,
  };
}

/** Returns the one thing that the runner most needs to read now. */
export function selectBannerContent(inputs: BannerInputs): BannerContent {
  return (
    findPauseBanner(inputs) ??
    findEventBanner(inputs) ??
    findSeriousFaultBanner(inputs) ??
    findGoalBanner(inputs) ??
    findAccuracyBanner(inputs) ??
    createSplitBanner(inputs)
  );
}
