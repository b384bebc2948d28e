import {decodePayloadHex, encodePayloadHex, parseRecording} from './recordingFormat';

const HEADER = {
  version: 1,
  startedAt: '2027-01-24T07:12:00+01:00',
  runType: 'outdoor',
  paceTarget: null,
  profile: {heightCm: 176, weightKg: 68, birthYear: 1990, maxHr: null, units: 'km'},
};

const joinLines = (...lines: object[]) => lines.map(line => JSON.stringify(line)).join('\n');

test('CRLF and blank lines are accepted, and line numbers count them', () => {
  const {events} = parseRecording(
    `${JSON.stringify(HEADER)}\r\n\r\n{"elapsedMs":5,"type":"lap"}\r\n`,
  );
  expect(events).toEqual([{elapsedMs: 5, type: 'lap', lineNumber: 3}]);
});

test.each(['2027-01-24 07:12:00+01:00', '2027-01-24T07:12:00+0100', '2027-01-24T07:12+01:00'])(
  'startedAt %s is accepted',
  startedAt => {
    expect(parseRecording(joinLines({...HEADER, startedAt})).header.startedAt).toBe(
      HEADER.startedAt,
    );
  },
);

test.each([
  ['an empty file', '', 1, 'empty file'],
  [
    'a time with no offset',
    joinLines({...HEADER, startedAt: '2027-01-24T07:12:00'}),
    1,
    'UTC offset',
  ],
  [
    'a height in metres',
    joinLines({...HEADER, profile: {...HEADER.profile, heightCm: 1.76}}),
    1,
    'profile.heightCm',
  ],
  ['a truncated line', `${joinLines(HEADER)}\n{"elapsedMs":`, 2, 'expected one JSON object'],
  ['an unknown type', joinLines(HEADER, {elapsedMs: 0, type: 'jump'}), 2, 'type'],
  [
    'an odd number of digits',
    joinLines(HEADER, {elapsedMs: 0, type: 'frame', device: 'hrStrap', payloadHex: '069'}),
    2,
    'payloadHex',
  ],
  [
    'a decrease in time',
    joinLines(HEADER, {elapsedMs: 9, type: 'lap'}, {elapsedMs: 8, type: 'lap'}),
    3,
    'at least 9, received 8',
  ],
  [
    'delete before finish',
    joinLines(HEADER, {elapsedMs: 0, type: 'delete'}),
    2,
    'must follow a finish',
  ],
])('%s is rejected with its line number', (_name, text, lineNumber, message) => {
  expect(() => parseRecording(text)).toThrow(
    expect.objectContaining({lineNumber, message: expect.stringContaining(message)}),
  );
});

test('payloads are hexadecimal, in either case and with optional spaces', () => {
  expect(encodePayloadHex(decodePayloadHex('E803 00 fa'))).toBe('e80300fa');
});
