import {useSyncExternalStore} from 'react';
import type {SessionController, SessionState} from '../tasks/session/sessionController';
import {createRequiredContext} from './createRequiredContext';

export const [SessionContext, useSession] =
  createRequiredContext<SessionController>('SessionContext');

export function useSessionState(): SessionState {
  const session = useSession();
  return useSyncExternalStore(session.subscribe, session.getState);
}
