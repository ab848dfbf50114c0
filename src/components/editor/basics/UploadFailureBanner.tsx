import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/feedback/Banner';
import { hasUploadFailed, type PhotoUploads } from '@/hooks/editor/usePhotoUploads';
import type { DraftPhoto } from '@/utils/editor/planForm';
import { getErrorMessage } from '@/utils/errors/errorMessages';

interface UploadFailureBannerProps {
  photos: DraftPhoto[];
  photoUploads: PhotoUploads;
}

/** Explains the first failed upload, and retries all of them. */
export function UploadFailureBanner({
  photos,
  photoUploads: { uploads, startUpload },
}: UploadFailureBannerProps): ReactElement | null {
  const { t } = useTranslation();
  const failedPhotos = photos.filter((photo) => hasUploadFailed(photo, uploads[photo.id]));
  if (failedPhotos.length === 0) return null;

  const [firstPhoto] = failedPhotos;
  const upload = uploads[firstPhoto.id];
  const reason =
    upload?.status === 'failed' ? getErrorMessage(upload.error, t) : t('editor.photos.interrupted');

  return (
    <Banner
      icon="alert-circle"
      tone="critical"
      message={t('editor.photos.failure', { number: photos.indexOf(firstPhoto) + 1, reason })}
      action={{ label: t('common.retry'), onPress: () => failedPhotos.forEach(startUpload) }}
    />
  );
}
