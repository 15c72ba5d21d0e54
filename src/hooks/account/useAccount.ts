import { createContext, useContext } from 'react';
import { useStore } from 'zustand';
import type { User } from '../../domain/account/user';
import type { Account } from '../../services/account/Account';
import type { Setting } from '../../services/account/AccountSettings';

export const AccountContext = createContext<Account | null>(null);

export function useAccount(): Account {
  const account = useContext(AccountContext);
  if (account === null) throw new Error('useAccount requires an AccountContext ancestor');
  return account;
}

export function useUser(): User {
  return useStore(useAccount().user.store);
}

export function useSetting<Value>(setting: Setting<Value>): Value {
  const { settings } = useAccount();
  return useStore(settings.state.store, () => settings.get(setting));
}
