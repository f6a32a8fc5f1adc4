import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice, ProgressBar, showToast } from '@/components/ui';
import { usePhotoUpload } from '@/features/photos/hooks/usePhotoUpload';
import { AvatarPicker } from '@/features/profile/components/AvatarPicker';
import { storeUpdatedUser, useUpdateUser } from '@/features/profile/hooks/useUpdateUser';
import { useApiMutation } from '@/hooks/useApiMutation';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import { deleteProfilePhoto } from '@/services/account';

/** Saves a photo as soon as it is picked, apart from the form around it. */
export function ProfilePhotoEditor(): ReactElement {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const updateUser = useUpdateUser({
    onSuccess: () => showToast({ message: t('profile.photo.saved') }),
  });
  const upload = usePhotoUpload((photo) => updateUser.mutate({ photoId: photo.id }));
  const removePhoto = useApiMutation({
    mutationFn: deleteProfilePhoto,
    onSuccess: (updatedUser) => {
      storeUpdatedUser(updatedUser);
      showToast({ message: t('profile.photo.removed') });
    },
  });
  const pickedPhoto = upload.variables;

  return (
    <>
      <AvatarPicker
        user={user}
        size={104}
        localUri={upload.isPending || updateUser.isPending ? pickedPhoto?.uri : undefined}
        onPick={upload.mutate}
        onRemove={() => removePhoto.mutate()}
      />
      {upload.isPending && (
        <ProgressBar progress={upload.progress} accessibilityLabel={t('photos.uploading')} />
      )}
      {upload.error && pickedPhoto && (
        <Notice
          tone="danger"
          action={{ label: t('ui.retry'), onPress: () => upload.mutate(pickedPhoto) }}
        >
          {t('profile.photo.failed')}
        </Notice>
      )}
    </>
  );
}
