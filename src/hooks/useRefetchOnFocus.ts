import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';

/** Refetches a query whenever its screen regains focus. A tab stays mounted while it is hidden. */
export function useRefetchOnFocus(refetch: (options: { cancelRefetch: boolean }) => unknown): void {
  useFocusEffect(
    useCallback(() => {
      // Joins the request that mounting has already started.
      refetch({ cancelRefetch: false });
    }, [refetch]),
  );
}
