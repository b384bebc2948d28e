import {createWebSocketPushGateway} from './webSocketPushGateway';

let sockets;
let listener;
let unregister;

beforeEach(() => {
  jest.useFakeTimers();
  jest.spyOn(Math, 'random').mockReturnValue(1);
  sockets = [];
  globalThis.WebSocket = function FakeWebSocket(url) {
    sockets.push(Object.assign(this, {url, send: jest.fn(), close: jest.fn()}));
  };
  const gateway = createWebSocketPushGateway('https://api.instep.test');
  listener = jest.fn();
  gateway.onMessage(listener);
  unregister = gateway.register('secret');
});

afterEach(() => jest.useRealTimers());

/** Closes the latest socket, and returns the delay before the next one opens. */
function measureRetryDelayMs() {
  const startTimeMs = Date.now();
  sockets.at(-1).onclose({code: 1006});
  jest.runOnlyPendingTimers();
  return Date.now() - startTimeMs;
}

test('the token is in the first message, not in the URL', () => {
  sockets[0].onopen();
  expect(sockets[0].url).toBe('wss://api.instep.test/account/events');
  expect(sockets[0].send.mock.calls).toEqual([['{"token":"secret"}']]);
});

test.each(['ready', 'photoChanged', 'accountDeleted'])('%s reaches the listener', type => {
  sockets[0].onmessage({data: JSON.stringify({type})});
  expect(listener.mock.calls).toEqual([[{type}]]);
});

test.each(['{"type":"futureEvent"}', 'null', '<html>', ''])('message %j is ignored', data => {
  sockets[0].onmessage({data});
  expect(listener).not.toHaveBeenCalled();
});

test('the retry delay doubles up to 60 s', () => {
  expect(Array.from({length: 8}, measureRetryDelayMs)).toEqual([
    1000, 2000, 4000, 8000, 16_000, 32_000, 60_000, 60_000,
  ]);
});

test('a ready message resets the retry delay', () => {
  measureRetryDelayMs();
  sockets[1].onmessage({data: '{"type":"ready"}'});
  expect(measureRetryDelayMs()).toBe(1000);
});

test('close code 4401 ends reconnection', () => {
  sockets[0].onclose({code: 4401});
  jest.runAllTimers();
  expect(sockets).toHaveLength(1);
});

test('unregistering closes the socket and cancels a pending retry', () => {
  sockets[0].onclose({code: 1013});
  unregister();
  jest.runAllTimers();
  expect(sockets).toHaveLength(1);
  expect(sockets[0].close).toHaveBeenCalled();
});
