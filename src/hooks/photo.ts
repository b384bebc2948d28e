import {useMutation, type UseMutationResult, useQuery, useQueryClient} from '@tanstack/react-query';
import {useCallback} from 'react';
import {useAccount} from '../contexts/account';
import {useServices} from '../contexts/services';
import {useSession} from '../contexts/session';

const PHOTO_QUERY_KEY = ['photo'];

/** Returns the copy on the phone, or null when there is none. */
export function usePhotoUri(): string | null {
  const {photoCache} = useAccount();
  const {data} = useQuery({queryKey: PHOTO_QUERY_KEY, queryFn: () => photoCache.readPhoto()});
  return data?.dataUri ?? null;
}

export function useSyncPhoto(): () => Promise<void> {
  const {photoCache} = useAccount();
  const {api} = useSession();
  const queryClient = useQueryClient();
  return useCallback(async () => {
    queryClient.setQueryData(PHOTO_QUERY_KEY, await photoCache.syncPhoto(api));
  }, [api, photoCache, queryClient]);
}

export function useEditPhoto(): UseMutationResult<void, Error, 'choose' | 'remove'> {
  const {fileDialogs} = useServices();
  const {api} = useSession();
  const syncPhoto = useSyncPhoto();
  return useMutation({
    mutationFn: async action => {
      if (action === 'remove') {
        await api.deletePhoto();
      } else {
        const photo = await fileDialogs.pickPhoto();
        if (photo === null) {
          return;
        }
        await api.uploadPhoto(photo.formPart);
      }
      await syncPhoto();
    },
  });
}
