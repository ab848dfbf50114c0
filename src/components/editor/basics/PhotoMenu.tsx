import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionSheet, type SheetAction } from '@/components/ui/ActionSheet';
import { hasUploadFailed, type PhotoUploads } from '@/hooks/editor/usePhotoUploads';
import type { DraftPhoto } from '@/utils/editor/planForm';

interface PhotoMenuProps {
  photos: DraftPhoto[];
  index: number;
  photoUploads: PhotoUploads;
  onClose: () => void;
}

/** The actions on `photos[index]`. It is open while mounted. */
export function PhotoMenu({ photos, index, photoUploads, onClose }: PhotoMenuProps): ReactElement {
  const { t } = useTranslation();
  const { uploads, startUpload, movePhoto, removePhoto } = photoUploads;
  const photo = photos[index];
  const actions: (SheetAction | false)[] = [
    hasUploadFailed(photo, uploads[photo.id]) && {
      label: t('editor.photos.retry'),
      icon: 'refresh',
      onPress: () => startUpload(photo),
    },
    index > 0 && {
      label: t('editor.photos.makeCover'),
      icon: 'star-outline',
      onPress: () => movePhoto(photo, 0),
    },
    index > 1 && {
      label: t('editor.photos.moveEarlier'),
      icon: 'arrow-back',
      onPress: () => movePhoto(photo, index - 1),
    },
    index < photos.length - 1 && {
      label: t('editor.photos.moveLater'),
      icon: 'arrow-forward',
      onPress: () => movePhoto(photo, index + 1),
    },
    {
      label: t('editor.photos.remove'),
      icon: 'trash-outline',
      isDestructive: true,
      onPress: () => removePhoto(photo),
    },
  ];

  return (
    <ActionSheet
      isOpen
      title={t('editor.photos.label', { number: index + 1 })}
      actions={actions.filter((action) => action !== false)}
      onClose={onClose}
    />
  );
}
