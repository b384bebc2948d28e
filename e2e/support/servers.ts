import type {PlaywrightTestConfig} from '@playwright/test';
import {getLoopbackUrl, MAILBOX_PORT, PREVIEW_PORT} from '../../dev/preview/server/ports';

/** With INSTEP_REUSE_SERVERS=1, tests use the servers of `npm run dev` and start none. */
export const isReusingServers = process.env.INSTEP_REUSE_SERVERS === '1';

/** Apart from those of `npm run dev`, so that both can run at once. */
const TEST_PORTS = {preview: 18081, api: 18000, mailbox: 18025, smtp: 11025};

const START_TIMEOUT_MS = 600_000;

export function getPreviewUrl(): string {
  return getLoopbackUrl(isReusingServers ? PREVIEW_PORT : TEST_PORTS.preview);
}

export function getMailboxUrl(): string {
  return getLoopbackUrl(isReusingServers ? MAILBOX_PORT : TEST_PORTS.mailbox);
}

export function listWebServers(): PlaywrightTestConfig['webServer'] {
  if (isReusingServers) {
    return [];
  }
  const options = {
    env: {
      INSTEP_PREVIEW_PORT: String(TEST_PORTS.preview),
      INSTEP_API_PORT: String(TEST_PORTS.api),
      INSTEP_MAILBOX_PORT: String(TEST_PORTS.mailbox),
      INSTEP_SMTP_PORT: String(TEST_PORTS.smtp),
    },
    timeout: START_TIMEOUT_MS,
    // The backend drops its database on SIGTERM.
    gracefulShutdown: {signal: 'SIGTERM', timeout: 15_000},
  } as const;
  return [
    {
      ...options,
      command: 'npm run --silent serve:test-backend',
      url: `${getLoopbackUrl(TEST_PORTS.api)}/health`,
    },
    {...options, command: 'npm run --silent preview -- --prebuilt', url: getPreviewUrl()},
  ];
}
