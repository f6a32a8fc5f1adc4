import { create } from 'zustand';

/** The Date header is rounded to seconds and arrives late, so smaller differences are noise. */
const TOLERANCE_MS = 3000;

/** `offsetMs` is the server's clock minus the device's. */
export const useClockStore = create(() => ({ offsetMs: 0 }));

/** Returns the current time on the server's clock. */
export function getNow(): Date {
  return new Date(Date.now() + useClockStore.getState().offsetMs);
}

export function synchronizeClock(serverTimeMs: number): void {
  if (Math.abs(serverTimeMs - getNow().getTime()) > TOLERANCE_MS) {
    useClockStore.setState({ offsetMs: serverTimeMs - Date.now() });
  }
}
