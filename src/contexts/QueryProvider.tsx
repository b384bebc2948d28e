import {focusManager, onlineManager, QueryClient, QueryClientProvider} from '@tanstack/react-query';
import {type ReactElement, type ReactNode, useEffect, useState} from 'react';
import {subscribeToAppState} from '../hooks/subscribeToAppState';
import {useServices} from './services';

function createQueryClient(): QueryClient {
  // The default network mode pauses while offline, which would hide local data and sign-in errors.
  return new QueryClient({
    defaultOptions: {
      queries: {networkMode: 'always', retry: false, staleTime: Infinity},
      mutations: {networkMode: 'always'},
    },
  });
}

/** Each mount has a cache of its own, so that one account's data never reaches the next. */
export function QueryProvider({children}: {children: ReactNode}): ReactElement {
  const {connectivity} = useServices();
  const [queryClient] = useState(createQueryClient);
  useEffect(() => () => queryClient.clear(), [queryClient]);
  useEffect(
    () => connectivity.watchOnline(isOnline => onlineManager.setOnline(isOnline)),
    [connectivity],
  );
  useEffect(() => subscribeToAppState(state => focusManager.setFocused(state === 'active')), []);
  return <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>;
}
