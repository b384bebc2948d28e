import {NativeModules} from 'react-native';
import {getVersion} from 'react-native-device-info';
import type {AppInfo} from '../services/platform';

const DEVELOPMENT_API_PORT = 8000;

/** The machine that serves a debug build's bundle also runs the API. */
function getDevelopmentApiUrl(): string {
  const {scriptURL}: {scriptURL: string} = NativeModules.SourceCode.getConstants();
  const host = /^https?:\/\/([^/]+?)(?::\d+)?\//.exec(scriptURL)?.[1] ?? 'localhost';
  return `http://${host}:${DEVELOPMENT_API_PORT}`;
}

/** `apiBaseUrl` is null only in a debug build: a release build fails without it. */
export function createAppInfo(apiBaseUrl: string | null): AppInfo {
  return {version: getVersion(), apiBaseUrl: apiBaseUrl ?? getDevelopmentApiUrl()};
}
