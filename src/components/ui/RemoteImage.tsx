import { Image, type ImageProps } from 'expo-image';
import { useMemo, type ReactElement } from 'react';

import { getApiUrl } from '@/services/client';
import { useSessionStore } from '@/stores/sessionStore';

interface RemoteImageProps extends Omit<ImageProps, 'source'> {
  /** A path on the API server, which requires the session. */
  path: string;
}

export function RemoteImage({ path, ...imageProps }: RemoteImageProps): ReactElement {
  const token = useSessionStore((state) => state.token);
  const source = useMemo(
    () =>
      token
        ? { uri: `${getApiUrl()}${path}`, headers: { Authorization: `Bearer ${token}` } }
        : null,
    [path, token],
  );
  return <Image source={source} recyclingKey={path} transition={150} {...imageProps} />;
}
