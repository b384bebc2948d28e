import {act, renderHook, waitFor} from '@testing-library/react-native';
import {AppState} from 'react-native';
import {QueryProvider} from '../contexts/QueryProvider';
import {ServicesContext} from '../contexts/services';
import {SessionContext} from '../contexts/session';
import {ListenerSet} from '../tasks/listenerSet';
import {useServerSync} from './useServerSync';

const mockSyncPhoto = jest.fn();
jest.mock('./photo', () => ({useSyncPhoto: () => mockSyncPhoto}));

/** Resolves a function that emits a push message, once the first sync has begun. */
async function renderServerSync() {
  jest.spyOn(AppState, 'addEventListener').mockReturnValue({remove: () => {}});
  const listeners = new ListenerSet();
  const services = {
    connectivity: {watchOnline: () => () => {}},
    pushGateway: {onMessage: listener => listeners.add(listener)},
  };
  const session = {renewToken: async () => true, hasToken: async () => true};
  await renderHook(useServerSync, {
    wrapper: ({children}) => (
      <ServicesContext value={services}>
        <SessionContext value={session}>
          <QueryProvider>{children}</QueryProvider>
        </SessionContext>
      </ServicesContext>
    ),
  });
  await waitFor(() => expect(mockSyncPhoto).toHaveBeenCalledTimes(1));
  return type => act(async () => listeners.emit({type}));
}

beforeEach(() => {
  mockSyncPhoto.mockReset().mockResolvedValue(undefined);
});

test.each(['ready', 'photoChanged'])('a %s message syncs the photo', async type => {
  const emitMessage = await renderServerSync();

  await emitMessage(type);

  await waitFor(() => expect(mockSyncPhoto).toHaveBeenCalledTimes(2));
});

test('a message during the first sync starts another sync', async () => {
  mockSyncPhoto.mockReturnValueOnce(new Promise(() => {}));
  const emitMessage = await renderServerSync();

  await emitMessage('photoChanged');

  await waitFor(() => expect(mockSyncPhoto).toHaveBeenCalledTimes(2));
});
