import {useQueryClient} from '@tanstack/react-query';
import {type ReactElement, type ReactNode, useEffect} from 'react';
import {Provider as StoreProvider} from 'react-redux';
import type {Units, User} from '../domain/model/profile';
import {useAccountSelector} from '../store/hooks';
import type {Account} from '../tasks/account/openAccount';
import {createRequiredContext} from './createRequiredContext';

const [AccountContext, useAccount] = createRequiredContext<Account>('AccountContext');

export {useAccount};

/** Also refreshes every query whose key starts with 'library' when the finished runs change. */
export function AccountProvider({
  account,
  children,
}: {
  account: Account;
  children: ReactNode;
}): ReactElement {
  const queryClient = useQueryClient();
  useEffect(
    () => account.library.onChange(() => queryClient.invalidateQueries({queryKey: ['library']})),
    [account, queryClient],
  );
  return (
    <AccountContext value={account}>
      <StoreProvider store={account.store}>{children}</StoreProvider>
    </AccountContext>
  );
}

export function useProfile(): User {
  const user = useAccountSelector(state => state.user);
  if (user === null) {
    throw new Error('useProfile requires a saved user, but onboarding has not finished');
  }
  return user;
}

export function useUnits(): Units {
  return useProfile().units;
}
