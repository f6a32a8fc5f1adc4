import { showToast } from '@/components/ui';
import { setCurrentUser } from '@/hooks/useCurrentUser';
import type { LocalPhoto } from '@/lib/device/types';
import { t } from '@/lib/i18n';
import { updateCurrentUser } from '@/services/account';
import { uploadPhoto } from '@/services/photos';

/** Runs outside React: the upload needs the session, and starting that unmounts the sign-up screen. */
export async function saveSignUpPhoto(photo: LocalPhoto): Promise<void> {
  try {
    await uploadPhoto(photo.id, photo.uri);
    setCurrentUser(await updateCurrentUser({ photoId: photo.id }));
  } catch {
    showToast({
      message: t('auth.signUp.photoFailed'),
      tone: 'warning',
      action: { label: t('ui.retry'), onPress: () => saveSignUpPhoto(photo) },
    });
  }
}
