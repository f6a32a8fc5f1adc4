import { router } from 'expo-router';
import { create } from 'zustand';

import type { LimitName } from '@/types/api';

interface UpgradeState {
  /** Repeats the write that a plan limit refused. The Plan screen clears it when it closes. */
  resumeAction: (() => void) | null;
}

export const useUpgradeStore = create<UpgradeState>(() => ({ resumeAction: null }));

export function openUpgradePrompt(limitName: LimitName, resumeAction: () => void): void {
  useUpgradeStore.setState({ resumeAction });
  router.navigate({ pathname: '/plan', params: { limitName } });
}

export function clearResumeAction(): void {
  useUpgradeStore.setState({ resumeAction: null });
}

/** Closes the upgrade prompt and repeats the refused write, if there is one. */
export function resumeAfterUpgrade(): void {
  const { resumeAction } = useUpgradeStore.getState();
  if (!resumeAction) return;
  clearResumeAction();
  router.back();
  resumeAction();
}
