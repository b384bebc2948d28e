import * as Sentry from '@sentry/react-native';
import {getBuildNumber, getModel, getSystemVersion, getVersion} from 'react-native-device-info';
import type {CrashReporter} from '../services/platform';

/**
 * A message can quote any value, such as an email, a position or an SQL parameter, and no pattern
 * recognises them all. The type and the stack trace locate the fault without it.
 */
function redactException({type, mechanism, stacktrace}: Sentry.Exception): Sentry.Exception {
  // The stack parser can mistake a line of a multi-line message for a frame, without a line number.
  const frames = stacktrace?.frames?.filter(frame => frame.lineno !== undefined);
  return {
    type,
    value: '[redacted]',
    mechanism: mechanism && {type: mechanism.type, handled: mechanism.handled},
    stacktrace: frames && {frames},
  };
}

/** Copies an allowlist of fields, so a field that a later SDK adds stays on the phone. */
function redactEvent(event: Sentry.ErrorEvent): Sentry.ErrorEvent {
  return {
    type: undefined,
    event_id: event.event_id,
    timestamp: event.timestamp,
    level: event.level,
    platform: event.platform,
    environment: event.environment,
    release: event.release,
    dist: event.dist,
    sdk: event.sdk,
    debug_meta: event.debug_meta,
    exception: {values: event.exception?.values?.map(redactException)},
    tags: {source: event.tags?.source},
    contexts: {
      app: {app_version: getVersion(), app_build: getBuildNumber()},
      device: {model: getModel()},
      os: {name: event.contexts?.os?.name, version: getSystemVersion()},
    },
  };
}

/** Without `dsn`, the SDK is never initialised and nothing is reported. */
export function createCrashReporter(dsn: string | null): CrashReporter {
  if (dsn === null) {
    return {reportError: () => {}};
  }
  Sentry.init({
    dsn,
    beforeSend: redactEvent,
    sendDefaultPii: false,
    maxBreadcrumbs: 0,
    // Events of the native SDKs bypass `beforeSend`. The app stores report native crashes.
    enableNativeCrashHandling: false,
    enableAppHangTracking: false,
    enableWatchdogTerminationTracking: false,
    enableAutoSessionTracking: false,
  });
  return {
    reportError(error, source) {
      try {
        Sentry.captureException(error, {tags: {source}});
      } catch {
        // Callers are error handlers, which must finish even when reporting fails.
      }
    },
  };
}
