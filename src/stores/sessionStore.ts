import AsyncStorage from '@react-native-async-storage/async-storage';
import { Image } from 'expo-image';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import { queryKeys } from '@/constants/queryKeys';
import { queryClient } from '@/lib/queryClient';
import { persistOptions } from '@/lib/queryPersistence';
import type { Role, Session } from '@/types/api';

interface SessionState {
  /** Mirrored to the token store, and never written to AsyncStorage. */
  token: string | null;
  selectedRole: Role | null;
  /** The path of a link that was opened while signed out. */
  pendingPath: string | null;
}

const SIGNED_OUT_STATE: SessionState = { token: null, selectedRole: null, pendingPath: null };

export const useSessionStore = create<SessionState>()(
  persist(() => SIGNED_OUT_STATE, {
    name: 'session',
    storage: createJSONStorage(() => AsyncStorage),
    partialize: ({ selectedRole }) => ({ selectedRole }),
  }),
);

/** Signs the user in. The layouts then leave the auth screens, so the caller does not navigate. */
export function startSession({ token, user }: Session): void {
  queryClient.clear();
  queryClient.setQueryData(queryKeys.currentUser, user);
  useSessionStore.setState({ token });
}

/** Removes the session and the account's data from the device, without telling the server. */
export function endSession(): void {
  useSessionStore.setState(SIGNED_OUT_STATE);
  queryClient.clear();
  void persistOptions.persister.removeClient();
  void Image.clearMemoryCache();
  void Image.clearDiskCache();
}

/** Calls `listener` whenever a session ends. Returns the unsubscribe function. */
export function onSessionEnd(listener: () => void): () => void {
  return useSessionStore.subscribe((state, previousState) => {
    if (previousState.token && state.token !== previousState.token) listener();
  });
}

export function setActiveRole(role: Role): void {
  useSessionStore.setState({ selectedRole: role });
}
