import {AxiosError} from 'axios';
import {classifyApiError} from './apiFailure';

function createResponseError(status, data, headers = {}) {
  return new AxiosError('request failed', undefined, undefined, undefined, {status, data, headers});
}

test.each([
  ['ECONNABORTED', 'timeout'],
  ['ERR_NETWORK', 'unreachable'],
])('the axios code %s is %s', (code, kind) => {
  expect(classifyApiError(new AxiosError('request failed', code))).toEqual({kind});
});

test('a response is classified by its error code', () => {
  expect(classifyApiError(createResponseError(401, {code: 'invalidCode'}))).toEqual({
    kind: 'invalidCode',
  });
});

test('a 429 from a proxy carries its Retry-After', () => {
  expect(classifyApiError(createResponseError(429, '<html>', {'retry-after': '120'}))).toEqual({
    kind: 'rateLimited',
    retryAfterS: 120,
  });
});

test('a 502 with an HTML body is unknown', () => {
  expect(classifyApiError(createResponseError(502, '<html>'))).toEqual({kind: 'unknown'});
});
