import {DeviceEventEmitter, NativeModules, Platform} from 'react-native';
import {isHeadphonesConnected} from 'react-native-device-info';
import {flushPromises} from '../../../dev/testing/flushPromises';

jest.mock('react-native-device-info', () => ({isHeadphonesConnected: jest.fn()}));

const nativeModule = {
  addListener: jest.fn(),
  removeListeners: jest.fn(),
  getInitStatus: jest.fn(),
  setIgnoreSilentSwitch: jest.fn(),
  setDucking: jest.fn(),
  setDefaultLanguage: jest.fn(),
  speak: jest.fn(),
  stop: jest.fn(),
};
NativeModules.TextToSpeech = nativeModule;
const {createSpeechChannels} = require('./speechChannels');

const CUE = {speechText: 'Too slow'};

let speech;
let headphones;

beforeEach(() => {
  DeviceEventEmitter.removeAllListeners();
  Object.values(nativeModule).forEach(method => method.mockReset().mockResolvedValue('success'));
  nativeModule.speak.mockResolvedValue('7');
  jest.replaceProperty(Platform, 'OS', 'android');
  ({speech, headphones} = createSpeechChannels());
});

/** Returns a mock that receives the outcome of the delivery. */
async function startDelivery() {
  const onSettled = jest.fn();
  speech.deliver(CUE).then(
    () => onSettled('resolved'),
    () => onSettled('rejected'),
  );
  await flushPromises();
  return onSettled;
}

async function emitEvent(eventName, utteranceId = '7') {
  DeviceEventEmitter.emit(eventName, {utteranceId});
  await flushPromises();
}

test('a delivery enables ducking', async () => {
  jest.replaceProperty(Platform, 'OS', 'ios');
  await startDelivery();
  expect(nativeModule.setDucking).toHaveBeenCalledWith(true);
});

test('a delivery ignores the silent switch', async () => {
  jest.replaceProperty(Platform, 'OS', 'ios');
  await startDelivery();
  expect(nativeModule.setIgnoreSilentSwitch).toHaveBeenCalledWith('ignore');
});

test.each([
  ['tts-finish', 'resolved'],
  ['tts-cancel', 'resolved'],
  ['tts-error', 'rejected'],
])('the delivery is pending until %s, then %s', async (eventName, expectedOutcome) => {
  const onSettled = await startDelivery();
  expect(onSettled).not.toHaveBeenCalled();
  await emitEvent(eventName);
  expect(onSettled).toHaveBeenCalledWith(expectedOutcome);
});

test("another utterance's event does not settle the delivery", async () => {
  const onSettled = await startDelivery();
  await emitEvent('tts-cancel', '6');
  expect(onSettled).not.toHaveBeenCalled();
});

test('a finished delivery removes its listeners', async () => {
  await startDelivery();
  await emitEvent('tts-finish');
  expect(DeviceEventEmitter.listenerCount('tts-cancel')).toBe(0);
});

test('iOS does not subscribe to tts-error', async () => {
  jest.replaceProperty(Platform, 'OS', 'ios');
  await startDelivery();
  expect(nativeModule.addListener.mock.calls).toEqual([['tts-finish'], ['tts-cancel']]);
});

test('a refused audio focus rejects the delivery', async () => {
  nativeModule.speak.mockRejectedValue(new Error('failed to request audio focus'));
  await expect(speech.deliver(CUE)).rejects.toThrow('audio focus');
});

test('cancel settles the delivery when stop rejects and no event follows', async () => {
  nativeModule.stop.mockRejectedValue({code: 'not_ready'});
  const onSettled = await startDelivery();
  await speech.cancel();
  await flushPromises();
  expect(nativeModule.stop).toHaveBeenCalledTimes(1);
  expect(onSettled).toHaveBeenCalledWith('resolved');
});

test('a cue cancelled during engine initialisation is never spoken', async () => {
  const delivery = speech.deliver(CUE);
  await speech.cancel();
  await delivery;
  expect(nativeModule.speak).not.toHaveBeenCalled();
});

test.each(['no_engine', 'not_ready'])('%s is unavailable until a retry succeeds', async code => {
  nativeModule.getInitStatus.mockRejectedValueOnce({code});
  expect(await speech.isAvailable()).toBe(false);
  expect(await speech.isAvailable()).toBe(true);
});

test.each(['lang_missing_data', 'lang_not_supported', 'not_found'])(
  '%s falls back to the default voice',
  async code => {
    nativeModule.setDefaultLanguage.mockRejectedValue({code});
    await startDelivery();
    expect(nativeModule.speak).toHaveBeenCalledWith('Too slow', {});
  },
);

test.each([true, false])('headphone availability follows connection state %s', async state => {
  isHeadphonesConnected.mockResolvedValue(state);
  expect(await headphones.isAvailable()).toBe(state);
});
