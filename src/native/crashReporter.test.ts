import * as Sentry from '@sentry/react-native';
import {createCrashReporter} from './crashReporter';

const mockEnvelopes = [];

// The SDK is real, with a transport that keeps the envelopes in memory.
jest.mock('@sentry/react-native', () => {
  // The SDK starts a cleanup interval on import.
  jest.useFakeTimers({advanceTimers: true});
  const sdk = jest.requireActual('@sentry/react-native');
  const createTransport = () => ({
    send: async envelope => mockEnvelopes.push(envelope) && {},
    flush: async () => true,
  });
  return {
    ...sdk,
    __esModule: true,
    captureException: jest.fn(sdk.captureException),
    init: jest.fn(options =>
      sdk.init({
        ...options,
        transport: createTransport,
        enableNative: false,
        patchGlobalPromise: false,
        // This development-only integration sends stack traces to Metro.
        integrations: defaults => defaults.filter(({name}) => name !== 'DebugSymbolicator'),
      }),
    ),
  };
});
jest.mock('react-native-device-info', () => ({
  getBuildNumber: () => '7',
  getModel: () => 'Pixel 9',
  getSystemVersion: () => '16',
  getVersion: () => '1.0.0',
}));

const DSN = 'https://key@sentry.instep.invalid/1';
const PRIVATE_VALUES = ['runner@example.com', 'eyJhbGciOi', '51.50735', '187 bpm'];

beforeEach(() => {
  jest.clearAllMocks();
  mockEnvelopes.length = 0;
});

afterAll(() => jest.useRealTimers());

async function reportError(reporter, error) {
  reporter.reportError(error, 'recorder');
  await Sentry.flush();
  return mockEnvelopes.map(([, [[, event]]]) => event);
}

test('without a DSN the SDK is not used', () => {
  createCrashReporter(null).reportError(new Error('failed'), 'recorder');
  expect(Sentry.init).not.toHaveBeenCalled();
  expect(Sentry.captureException).not.toHaveBeenCalled();
});

test('an event has the error type, stack, source, device and app version', async () => {
  const [event] = await reportError(createCrashReporter(DSN), new RangeError('failed'));
  expect(event).toMatchObject({
    exception: {values: [{type: 'RangeError'}]},
    tags: {source: 'recorder'},
    contexts: {app: {app_version: '1.0.0', app_build: '7'}, device: {model: 'Pixel 9'}},
  });
  expect(event.exception.values[0].stacktrace.frames.length).toBeGreaterThan(0);
});

test.each([
  ['a message', new Error(PRIVATE_VALUES.join(' '))],
  ['a multi-line message', new Error(PRIVATE_VALUES.map(value => `\n  at ${value}`).join(''))],
  ['a cause', new Error('failed', {cause: new Error(PRIVATE_VALUES.join(' '))})],
  ['a thrown string', PRIVATE_VALUES.join(' ')],
  ['a thrown object', {values: PRIVATE_VALUES, [PRIVATE_VALUES[0]]: true}],
])('no private value leaves the phone through %s or the scope', async (_name, error) => {
  const reporter = createCrashReporter(DSN);
  Sentry.setUser({email: PRIVATE_VALUES[0]});
  Sentry.setExtra('values', PRIVATE_VALUES);
  Sentry.addBreadcrumb({message: PRIVATE_VALUES.join(' ')});
  expect(await reportError(reporter, error)).toHaveLength(1);
  const payload = JSON.stringify(mockEnvelopes);
  expect(PRIVATE_VALUES.filter(value => payload.includes(value))).toEqual([]);
});

test('native events, which bypass redaction, are disabled', () => {
  createCrashReporter(DSN);
  expect(Sentry.init.mock.lastCall[0].enableNativeCrashHandling).toBe(false);
});

test('an SDK failure does not reach the caller', () => {
  Sentry.captureException.mockImplementationOnce(() => {
    throw new Error('failed');
  });
  expect(() => createCrashReporter(DSN).reportError(new Error('a'), 'recorder')).not.toThrow();
});
