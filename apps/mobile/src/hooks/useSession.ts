import { useStore } from 'zustand';

import { useServices } from '../contexts/ServicesContext';

export function useSession() {
  const account = useStore(useServices().session.store, state => state.account);
  return { account, isSignedIn: account !== null };
}
