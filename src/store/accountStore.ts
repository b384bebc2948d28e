import {combineSlices, configureStore, Tuple, type Middleware, type Store} from '@reduxjs/toolkit';
import {cueSlice} from './cueSlice';
import {devicesSlice} from './devicesSlice';
import {reduceLiveRun} from './liveRunSlice';
import {locationSlice} from './locationSlice';
import {settingsSlice} from './settingsSlice';
import {userSlice} from './userSlice';

const reducer = combineSlices(userSlice, settingsSlice, devicesSlice, locationSlice, cueSlice, {
  liveRun: reduceLiveRun,
});

export type AccountState = ReturnType<typeof reducer>;
export type AccountStore = Store<AccountState>;

/** An error in a subscriber goes to `onError`, and never to the task that dispatched the action. */
export function createAccountStore(
  preloadedState: Partial<AccountState>,
  onError: (error: unknown) => void,
): AccountStore {
  const catchErrors: Middleware = () => next => action => {
    try {
      next(action);
    } catch (error) {
      onError(error);
    }
    return action;
  };
  return configureStore({
    reducer,
    preloadedState,
    middleware: () => new Tuple(catchErrors),
    devTools: false,
  });
}
