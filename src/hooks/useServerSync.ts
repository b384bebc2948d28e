import {useQuery, useQueryClient} from '@tanstack/react-query';
import {useEffect} from 'react';
import {useServices} from '../contexts/services';
import {useSession} from '../contexts/session';
import {useSyncPhoto} from './photo';

const TOKEN_RENEWAL_INTERVAL_MS = 24 * 60 * 60 * 1000;
const PHOTO_SYNC_QUERY_KEY = ['server', 'photo'];

/** Waits for a connection, retries on the next one, and never re-renders its component. */
const BACKGROUND_QUERY = {
  networkMode: 'online' as const,
  refetchOnReconnect: true,
  notifyOnChangeProps: [],
};

/** Keeps the token and the photo current. A failure is silent, since neither affects local data. */
export function useServerSync(): void {
  const session = useSession();
  const {pushGateway} = useServices();
  const queryClient = useQueryClient();
  const syncPhoto = useSyncPhoto();

  useQuery({
    ...BACKGROUND_QUERY,
    queryKey: ['server', 'token'],
    queryFn: () => session.renewToken(),
    staleTime: TOKEN_RENEWAL_INTERVAL_MS,
  });
  useQuery({
    ...BACKGROUND_QUERY,
    queryKey: PHOTO_SYNC_QUERY_KEY,
    queryFn: async () => {
      if (await session.hasToken()) {
        await syncPhoto();
      }
      return null;
    },
    // A query without data ignores an invalidation during its fetch, which would lose the event.
    initialData: null,
    staleTime: 0,
  });
  useEffect(
    () =>
      pushGateway.onMessage(({type}) => {
        if (type === 'ready' || type === 'photoChanged') {
          queryClient.invalidateQueries({queryKey: PHOTO_SYNC_QUERY_KEY});
        }
      }),
    [pushGateway, queryClient],
  );
}
