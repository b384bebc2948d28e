import type {Cue, CueChannelName} from '../../../src/domain/model/cue';
import type {AccountStore} from '../../../src/store/accountStore';
import type {SessionController} from '../../../src/tasks/session/sessionController';
import type {CueLog} from '../../standIns/fakeCueChannels';
import type {LoggedCue} from '../previewApi';

/** Returns a list that grows with the cues of the fake channels and of the screen's banner. */
export function startCueLog(session: SessionController, hardwareLog: CueLog): LoggedCue[] {
  const cues: LoggedCue[] = [];
  let store: AccountStore | null = null;
  let bannerCue: Cue | null = null;

  function logCue(cue: Cue, channel: CueChannelName): void {
    cues.push({...cue, channel, runTimeS: store?.getState().liveRun?.sample?.t ?? null});
  }

  function logBannerChange(): void {
    const cue = store?.getState().cue.visibleCue ?? null;
    if (cue !== null && cue !== bannerCue) {
      logCue(cue, 'screen');
    }
    bannerCue = cue;
  }

  /** With speech on too, headphones play the speech channel's utterance and get no call of their own. */
  function logSharedUtterance(cue: Cue, channel: CueChannelName): void {
    const isLogged = hardwareLog.entries.some(
      entry => entry.cue === cue && entry.channel === channel,
    );
    if (channel === 'headphones' && !isLogged) {
      logCue(cue, channel);
    }
  }

  hardwareLog.listeners.add(({cue, channel}) => logCue(cue, channel));
  session.subscribe(() => {
    const state = session.getState();
    if (state.status === 'ready' && state.account.store !== store) {
      store = state.account.store;
      store.subscribe(logBannerChange);
      state.account.cues.onDelivery(logSharedUtterance);
    }
  });
  return cues;
}
