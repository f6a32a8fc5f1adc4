import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionSheet, showToast, type SheetAction, type SheetControlProps } from '@/components/ui';
import { useDependencies } from '@/lib/dependencies';
import type { LocalPhoto } from '@/lib/device/types';

import { pickPhoto, type PhotoSource } from '../pickPhoto';

interface PhotoSourceSheetProps extends SheetControlProps {
  onPick: (photo: LocalPhoto) => void;
  /** Adds a Remove action. */
  onRemove?: () => void;
  /** Lets the user crop the photo to a square. */
  isSquare?: boolean;
}

export function PhotoSourceSheet({
  onPick,
  onRemove,
  isSquare = false,
  ...sheetProps
}: PhotoSourceSheetProps): ReactElement {
  const { t } = useTranslation();
  const { openSettings } = useDependencies();

  async function pickFromSource(source: PhotoSource): Promise<void> {
    const result = await pickPhoto(source, isSquare).catch(() => 'failed' as const);
    if (result === 'failed') {
      showToast({ message: t('photos.unreadable'), tone: 'danger' });
    } else if (result === 'denied') {
      showToast({
        message: t('photos.cameraDenied'),
        tone: 'warning',
        action: { label: t('ui.openSettings'), onPress: openSettings },
      });
    } else if (result !== 'cancelled') {
      onPick(result);
    }
  }

  const actions: SheetAction[] = [
    { label: t('photos.takePhoto'), icon: Camera, onPress: () => pickFromSource('camera') },
    {
      label: t('photos.chooseFromLibrary'),
      icon: Images,
      onPress: () => pickFromSource('library'),
    },
  ];
  if (onRemove) {
    actions.push({
      label: t('photos.removePhoto'),
      icon: Trash,
      isDestructive: true,
      onPress: onRemove,
    });
  }

  return <ActionSheet {...sheetProps} title={t('photos.sourceTitle')} actions={actions} />;
}
