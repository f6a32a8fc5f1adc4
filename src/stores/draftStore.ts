import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import type { LocalPhoto } from '@/lib/device/types';

import { onSessionEnd } from './sessionStore';

export interface Draft {
  text: string;
  photo?: LocalPhoto;
}

interface DraftState {
  drafts: Record<string, Draft>;
}

export const EMPTY_DRAFT: Draft = { text: '', photo: undefined };

export const useDraftStore = create<DraftState>()(
  persist(() => ({ drafts: {} }), {
    name: 'drafts',
    storage: createJSONStorage(() => AsyncStorage),
  }),
);

/** Applies `changes` to the draft of `threadId`, and deletes a draft that becomes empty. */
export function updateDraft(threadId: string, changes: Partial<Draft>): void {
  const { [threadId]: previousDraft, ...otherDrafts } = useDraftStore.getState().drafts;
  const draft = { ...EMPTY_DRAFT, ...previousDraft, ...changes };
  const hasContent = draft.text !== '' || draft.photo !== undefined;
  useDraftStore.setState({
    drafts: hasContent ? { ...otherDrafts, [threadId]: draft } : otherDrafts,
  });
}

onSessionEnd(() => useDraftStore.setState({ drafts: {} }));
