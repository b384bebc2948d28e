import {findStartBlocker} from './startBlocker';

const READY = {
  runType: 'outdoor',
  insoles: {left: 'connected', right: 'connected'},
  isBluetoothUsable: true,
  isGpsReady: true,
};

test.each([
  ['both insoles and GPS', {}, null],
  [
    'an unpaired insole',
    {insoles: {left: 'connected', right: 'unpaired'}},
    {reason: 'unpaired', feet: ['right']},
  ],
  [
    'a disconnected insole and no GPS',
    {insoles: {left: 'disconnected', right: 'connected'}, isGpsReady: false},
    {reason: 'disconnected', feet: ['left']},
  ],
  [
    'Bluetooth off',
    {insoles: {left: 'disconnected', right: 'disconnected'}, isBluetoothUsable: false},
    {reason: 'bluetooth'},
  ],
  ['no GPS outdoors', {isGpsReady: false}, {reason: 'gps'}],
  ['no GPS indoors', {isGpsReady: false, runType: 'indoor'}, null],
])('the blocker with %s', (_description, overrides, expected) => {
  expect(findStartBlocker({...READY, ...overrides})).toEqual(expected);
});
