import type { Account } from '@fleet/contract/auth';
import type { Role } from '@fleet/domain/roles';
import { useState } from 'react';
import { useStore } from 'zustand';
import type { ApiClient } from '../api/api-client';
import { useServices } from '../services/services-context';
import type { SessionManager } from './session-manager';

export function useApi(): ApiClient {
  return useServices().api;
}

export function useSession(): SessionManager {
  return useServices().session;
}

export function useSessionStatus(): 'loading' | 'signed_out' | Role {
  return useStore(useSession().store, ({ isLoaded, account }) => {
    if (!isLoaded) return 'loading';
    return account?.user.role ?? 'signed_out';
  });
}

/** The signed-in user and their organisation, for screens behind sign-in. */
export function useAccount(): Account {
  const account = useStore(useSession().store, (state) => state.account);
  // A protected screen renders once more between sign-out and its removal.
  const [accountAtMount] = useState(account);
  const displayedAccount = account ?? accountAtMount;
  if (!displayedAccount) throw new Error('useAccount was called while signed out');
  return displayedAccount;
}
