import { useEffect, useMemo, useState } from 'react';

import { useClockStore } from '@/stores/clockStore';

/** Returns the time on the server's clock, and renders again every `intervalMs`. */
export function useNow(intervalMs = 30_000): Date {
  const offsetMs = useClockStore((state) => state.offsetMs);
  const [deviceTimeMs, setDeviceTimeMs] = useState(Date.now);

  useEffect(() => {
    const timer = setInterval(() => setDeviceTimeMs(Date.now()), intervalMs);
    return () => clearInterval(timer);
  }, [intervalMs]);

  return useMemo(() => new Date(deviceTimeMs + offsetMs), [deviceTimeMs, offsetMs]);
}
