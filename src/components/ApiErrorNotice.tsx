import type {ReactElement} from 'react';
import {type ApiFailure, classifyApiError} from '../api/apiFailure';
import {formatCount} from '../domain/units/format';
import {useIsOnline} from '../hooks/useIsOnline';
import {type Message, Notice} from './Notice';

function formatWait(waitS: number): string {
  if (waitS < 90) {
    return formatCount(Math.ceil(waitS), 'second');
  }
  return waitS < 5400
    ? formatCount(Math.ceil(waitS / 60), 'minute')
    : formatCount(Math.ceil(waitS / 3600), 'hour');
}

function describeFailure(failure: ApiFailure, isOnline: boolean): Message {
  switch (failure.kind) {
    case 'unreachable':
      return isOnline
        ? {title: 'We couldn’t reach Instep', detail: 'Check your connection and try again.'}
        : {title: 'You’re offline', detail: 'This needs a connection. Reconnect and try again.'};
    case 'timeout':
      return {
        title: 'That took too long',
        detail: 'Your connection may be slow. Please try again.',
      };
    case 'rateLimited':
      return {
        title: 'Too many tries',
        detail: `Please wait ${formatWait(failure.retryAfterS)}, then try again.`,
      };
    case 'invalidCode':
      return {
        title: 'That code didn’t work',
        detail: 'Check the newest email, or ask for a new code.',
      };
    case 'codeAttemptsExceeded':
      return {
        title: 'That code has been tried too often',
        detail: 'Ask for a new code to carry on.',
      };
    case 'invalidRequest':
      return {title: 'We can’t send to that address', detail: 'Check the spelling and try again.'};
    case 'invalidToken':
      return {
        title: 'Please sign in again',
        detail: 'We need to check it’s you. Your runs stay as they are.',
      };
    case 'mailUnavailable':
      return {
        title: 'We couldn’t send your code',
        detail: 'The fault is on our side. Please try again.',
      };
    case 'photoTooLarge':
      return {title: 'That photo is too large', detail: 'Choose one under 10 MB.'};
    case 'unsupportedPhoto':
      return {title: 'We can’t use that file', detail: 'Choose a JPEG or PNG photo.'};
    default:
      return {title: 'That didn’t work', detail: 'Please try again in a moment.'};
  }
}

/** Describes a failed server call for the runner. */
export function ApiErrorNotice({error}: {error: Error | null}): ReactElement | null {
  const isOnline = useIsOnline();
  return error && <Notice {...describeFailure(classifyApiError(error), isOnline)} />;
}
