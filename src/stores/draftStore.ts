import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import type { LocalPhoto } from '@/features/photos/pickPhoto';

import { onSessionEnd } from './sessionStore';

export interface Draft {
  text: string;
  photo?: LocalPhoto;
}

interface DraftState {
  drafts: Record<string, Draft>;
}

export const useDraftStore = create<DraftState>()(
  persist(() => ({ drafts: {} }), {
    name: 'drafts',
    storage: createJSONStorage(() => AsyncStorage),
  }),
);

/** Stores the draft of `threadId`, or deletes it when `draft` is empty. */
export function setDraft(threadId: string, draft: Draft): void {
  const { [threadId]: previousDraft, ...otherDrafts } = useDraftStore.getState().drafts;
  const hasContent = draft.text !== '' || draft.photo !== undefined;
  useDraftStore.setState({
    drafts: hasContent ? { ...otherDrafts, [threadId]: draft } : otherDrafts,
  });
}

onSessionEnd(() => useDraftStore.setState({ drafts: {} }));
