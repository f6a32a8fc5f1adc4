import { useState } from 'react';

import { useApiMutation, type ApiMutation } from '@/hooks/useApiMutation';
import type { LocalPhoto } from '@/lib/device/types';
import { uploadPhoto } from '@/services/photos';
import type { Photo } from '@/types/api';

type PhotoUpload = ApiMutation<Photo, LocalPhoto> & {
  /** A fraction from 0 to 1. */
  progress: number;
};

export function usePhotoUpload(onUploaded: (photo: Photo) => unknown): PhotoUpload {
  const [progress, setProgress] = useState(0);
  const mutation = useApiMutation({
    mutationFn: ({ id, uri }: LocalPhoto) => {
      setProgress(0);
      return uploadPhoto(id, uri, setProgress);
    },
    onSuccess: onUploaded,
  });

  return { ...mutation, progress };
}
