import {useMutation, type UseMutationResult} from '@tanstack/react-query';
import {useAccount} from '../contexts/account';
import {useSession} from '../contexts/session';
import type {Profile} from '../domain/model/profile';
import type {Settings} from '../store/settingsSlice';

export function useSendCode(): UseMutationResult<void, Error, string> {
  const session = useSession();
  return useMutation({mutationFn: email => session.api.startSignIn(email)});
}

export function useVerifyCode(email: string): UseMutationResult<void, Error, string> {
  const session = useSession();
  return useMutation({
    mutationFn: async code => session.signIn(await session.api.verifyCode(email, code)),
  });
}

export function useDeleteAccount(): UseMutationResult<void, Error, {includesLocalData: boolean}> {
  const session = useSession();
  return useMutation({mutationFn: options => session.deleteAccount(options)});
}

export function useSaveProfile(): UseMutationResult<void, Error, Profile> {
  const account = useAccount();
  return useMutation({mutationFn: profile => account.saveProfile(profile)});
}

export function useUpdateSettings(): UseMutationResult<void, Error, Partial<Settings>> {
  const account = useAccount();
  return useMutation({mutationFn: async patch => account.updateSettings(patch)});
}
