import {configureStore} from '@reduxjs/toolkit';
import {createFakeCueChannels, CueLog} from '../../../dev/standIns/fakeCueChannels';
import {VirtualClock} from '../../../dev/standIns/virtualClock';
import {flushPromises} from '../../../dev/testing/flushPromises';
import {CUE_CHANNEL_NAMES} from '../../domain/model/cue';
import {cueSlice} from '../../store/cueSlice';
import {CueDispatcher} from './cueDispatcher';
import {createScreenChannel} from './screenChannel';

function createCue(type, code = type) {
  return {type, code, title: code, detail: '', speechText: 'five words of spoken text'};
}

/** Timers stay frozen, as on a locked phone: only `advanceSeconds` drives the dispatcher. */
function createFixture() {
  const clock = new VirtualClock();
  clock.areTimersFrozen = true;
  const log = new CueLog();
  const store = configureStore({reducer: cueSlice.reducer});
  const channels = {
    ...createFakeCueChannels(clock, log),
    screen: createScreenChannel(store.dispatch),
  };
  const settings = {
    channels: Object.fromEntries(CUE_CHANNEL_NAMES.map(name => [name, true])),
    types: {split: true, hrZone: true, pace: true, technique: true},
    minIntervalS: 30,
  };
  const crashReporter = {reportError: jest.fn()};
  const dispatcher = new CueDispatcher({
    channels,
    clock,
    getSettings: () => settings,
    crashReporter,
  });
  const deliveredChannels = [];
  dispatcher.onDelivery((_cue, channelName) => deliveredChannels.push(channelName));

  async function advanceSeconds(durationS) {
    for (let elapsedMs = 0; elapsedMs <= 1000 * durationS; elapsedMs += 250) {
      clock.advance(elapsedMs === 0 ? 0 : 250);
      dispatcher.advanceClock();
      await flushPromises();
    }
  }
  return {
    clock,
    log,
    store,
    channels,
    settings,
    crashReporter,
    dispatcher,
    deliveredChannels,
    advanceSeconds,
  };
}

let fixture;
beforeEach(() => {
  fixture = createFixture();
});

async function dispatchCues(cues, durationS = 10) {
  fixture.dispatcher.dispatchCues(cues);
  await fixture.advanceSeconds(durationS);
}

test('a cue is reported on each of the six enabled channels', async () => {
  await dispatchCues([createCue('pace')]);
  expect(fixture.deliveredChannels.sort()).toEqual([...CUE_CHANNEL_NAMES].sort());
});

test('a cue is spoken once when speech and headphones are both on', async () => {
  await dispatchCues([createCue('pace')]);
  expect([...fixture.log.listCodes('speech'), ...fixture.log.listCodes('headphones')]).toEqual([
    'pace',
  ]);
});

test('headphones speak when phone speech is off', async () => {
  fixture.settings.channels.speech = false;
  await dispatchCues([createCue('pace')]);
  expect(fixture.log.listCodes('headphones')).toEqual(['pace']);
});

test('a disabled or unavailable channel receives nothing', async () => {
  fixture.settings.channels.speech = false;
  fixture.channels.headphones.isConnected = false;
  fixture.channels.antPlus.isConnected = false;
  await dispatchCues([createCue('pace')]);
  expect(fixture.deliveredChannels.sort()).toEqual(['screen', 'vibration', 'watch']);
});

test('with every type off, only warnings are delivered', async () => {
  fixture.settings.types = {split: false, hrZone: false, pace: false, technique: false};
  await dispatchCues(
    ['split', 'hrZone', 'pace', 'technique', 'warning'].map(type => createCue(type)),
  );
  expect(fixture.log.listCodes('speech')).toEqual(['warning']);
});

test.each(['speech', 'vibration', 'watch'])(
  'a split, a zone and a warning in one second reach %s by priority',
  async channelName => {
    await dispatchCues([createCue('split'), createCue('hrZone'), createCue('warning')]);
    expect(fixture.log.listCodes(channelName)).toEqual(['warning', 'split', 'hrZone']);
  },
);

test('a warning dispatched just after a split in the same tick is still first', async () => {
  fixture.dispatcher.dispatchCues([createCue('split')]);
  await dispatchCues([createCue('warning')]);
  expect(fixture.log.listCodes('speech')).toEqual(['warning', 'split']);
});

test('utterances do not overlap', async () => {
  await dispatchCues([createCue('split'), createCue('hrZone')]);
  const [first, second] = fixture.log.entries.filter(entry => entry.channel === 'speech');
  expect(second.startMs).toBeGreaterThanOrEqual(first.endMs);
});

test('a warning replaces a pace cue on the screen at once', async () => {
  await dispatchCues([createCue('pace')], 0);
  await dispatchCues([createCue('warning')], 0);
  expect(fixture.store.getState().visibleCue.code).toBe('warning');
});

test('a cue leaves the screen after 8 s', async () => {
  await dispatchCues([createCue('split')], 7);
  expect(fixture.store.getState().visibleCue).not.toBeNull();
  await fixture.advanceSeconds(1);
  expect(fixture.store.getState().visibleCue).toBeNull();
});

describe('with a hung utterance', () => {
  beforeEach(async () => {
    jest.spyOn(fixture.channels.speech, 'deliver').mockReturnValueOnce(new Promise(() => {}));
    jest.spyOn(fixture.channels.speech, 'cancel');
    await dispatchCues([createCue('warning'), createCue('split')], 0);
  });

  test('the timeout cancels it, which restores the music, and the next cue is spoken', async () => {
    await fixture.advanceSeconds(16);
    expect(fixture.channels.speech.cancel).toHaveBeenCalledTimes(1);
    expect(fixture.log.listCodes('speech')).toEqual(['split']);
  });

  test('other channels are not delayed', async () => {
    await fixture.advanceSeconds(4);
    expect(fixture.log.listCodes('vibration')).toEqual(['warning', 'split']);
  });

  test('a stale cue is dropped, so unlocking the phone plays no backlog', async () => {
    fixture.clock.advance(60_000);
    await fixture.advanceSeconds(10);
    expect(fixture.log.listCodes('speech')).toEqual([]);
  });

  test('the fallback interval applies the timeout when no sensor event arrives', () => {
    fixture.clock.areTimersFrozen = false;
    fixture.clock.advance(15_000);
    expect(fixture.channels.speech.cancel).toHaveBeenCalledTimes(1);
  });
});

test('a failing channel is reported and affects no other', async () => {
  fixture.channels.vibration.isFailing = true;
  jest.spyOn(fixture.channels.watch, 'isAvailable').mockRejectedValue(new Error('no service'));
  await dispatchCues([createCue('pace')]);
  expect(fixture.deliveredChannels.sort()).toEqual(['antPlus', 'headphones', 'screen', 'speech']);
  expect(fixture.crashReporter.reportError).toHaveBeenCalledTimes(2);
});

test('mute ends the utterance in progress and drops the queued ones', async () => {
  await dispatchCues([createCue('split'), createCue('pace')], 0.5);
  fixture.dispatcher.setMuted(true);
  await fixture.advanceSeconds(10);
  expect(fixture.log.entries.filter(entry => entry.channel === 'speech')).toMatchObject([
    {endMs: 500},
  ]);
});

test('mute leaves the silent channels on', async () => {
  fixture.dispatcher.setMuted(true);
  await dispatchCues([createCue('pace')]);
  expect(fixture.deliveredChannels.sort()).toEqual(['antPlus', 'screen', 'vibration', 'watch']);
});

test('the test cue plays with pace cues off', async () => {
  fixture.settings.types.pace = false;
  fixture.dispatcher.playTestCue();
  await fixture.advanceSeconds(5);
  expect(fixture.log.listCodes('speech')).toEqual(['test']);
});

test('cancelAll clears the screen and the queues', async () => {
  await dispatchCues([createCue('split'), createCue('pace')], 0);
  fixture.dispatcher.cancelAll();
  await fixture.advanceSeconds(10);
  expect(fixture.store.getState().visibleCue).toBeNull();
  expect(fixture.log.listCodes('speech')).toEqual(['split']);
});
