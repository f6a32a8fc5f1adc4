import { create } from 'zustand';

import { DEFAULT_FILTERS, type FeedFilters } from '@/features/feed/feedFilters';
import type { TownChoice } from '@/utils/towns';

import { onSessionEnd } from './sessionStore';

interface FeedState {
  filters: FeedFilters;
  /** Where distances are measured from. Null stands for the user's home. */
  origin: TownChoice | null;
}

const INITIAL_STATE: FeedState = { filters: DEFAULT_FILTERS, origin: null };

/** Not persisted, because `origin` may be the device's position. */
export const useFeedStore = create<FeedState>(() => INITIAL_STATE);

export function updateFeedFilters(changes: Partial<FeedFilters>): void {
  useFeedStore.setState(({ filters }) => ({ filters: { ...filters, ...changes } }));
}

export function setFeedOrigin(origin: TownChoice | null): void {
  useFeedStore.setState({ origin });
}

onSessionEnd(() => useFeedStore.setState(INITIAL_STATE));
