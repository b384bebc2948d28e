import {transformSync} from '@babel/core';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import vm from 'node:vm';
import inlineBuildSettings from './inlineBuildSettings';

let projectDirectory;

beforeEach(() => {
  projectDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'instep-'));
  delete process.env.INSTEP_API_URL;
  delete process.env.INSTEP_SENTRY_DSN;
});

afterEach(() => fs.rmSync(projectDirectory, {recursive: true}));

function compileSettings(envName, envFileText) {
  if (envFileText !== undefined) {
    fs.writeFileSync(path.join(projectDirectory, '.env'), envFileText);
  }
  const {code} = transformSync('__BUILD_SETTINGS__', {
    envName,
    cwd: projectDirectory,
    plugins: [inlineBuildSettings],
  });
  return vm.runInNewContext(code);
}

test('a debug build needs no setting', () => {
  expect(compileSettings('development')).toEqual({apiBaseUrl: null, sentryDsn: null});
});

test('a debug build accepts HTTP', () => {
  const settings = compileSettings('development', 'INSTEP_API_URL=http://instep.test:8000');
  expect(settings.apiBaseUrl).toBe('http://instep.test:8000');
});

test('only the two settings are inlined, without quotes or a trailing slash', () => {
  const envFileText = [
    'INSTEP_API_URL="https://api.instep.test/"',
    'INSTEP_SENTRY_DSN=https://key@sentry.test/1',
    'SENTRY_AUTH_TOKEN=secret',
  ].join('\r\n');
  expect(compileSettings('production', envFileText)).toEqual({
    apiBaseUrl: 'https://api.instep.test',
    sentryDsn: 'https://key@sentry.test/1',
  });
});

test('the environment overrides the .env file', () => {
  process.env.INSTEP_API_URL = 'https://environment.test';
  const settings = compileSettings('production', 'INSTEP_API_URL=https://file.test');
  expect(settings.apiBaseUrl).toBe('https://environment.test');
});

test.each(['', 'http://api.instep.test', 'api.instep.test', 'https://'])(
  'a release build rejects INSTEP_API_URL %j',
  url => {
    expect(() => compileSettings('production', `INSTEP_API_URL=${url}`)).toThrow(
      'INSTEP_API_URL must be an https URL',
    );
  },
);

test('a malformed DSN fails the build', () => {
  expect(() => compileSettings('development', 'INSTEP_SENTRY_DSN=key')).toThrow(
    'INSTEP_SENTRY_DSN',
  );
});
