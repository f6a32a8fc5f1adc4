import { useQuery } from '@tanstack/react-query';

import { queryKeys } from '@/constants/queryKeys';
import { useServerConfig } from '@/hooks/useServerConfig';
import { useDependencies } from '@/lib/dependencies';
import type { PushPermission } from '@/lib/device/types';
import { queryClient } from '@/lib/queryClient';

interface PushPermissionState {
  /** Undefined while loading, and when the server has no push provider. */
  permission: PushPermission | undefined;
  requestPermission: () => Promise<void>;
}

/** Reads the permission again on each return to the foreground, such as from Settings. */
export function usePushPermission(): PushPermissionState {
  const { pushService } = useDependencies();
  const { data: permission } = useQuery({
    queryKey: queryKeys.device.pushPermission,
    queryFn: pushService.getPermission,
    enabled: useServerConfig()?.push === true,
  });

  async function requestPermission(): Promise<void> {
    queryClient.setQueryData(
      queryKeys.device.pushPermission,
      await pushService.requestPermission(),
    );
  }

  return { permission, requestPermission };
}
