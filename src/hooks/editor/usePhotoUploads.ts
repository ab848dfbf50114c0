import { useEffect, useRef, useState } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { LIMITS } from '@/constants/contract.generated';
import { useServices } from '@/services/ServicesContext';
import { showToast } from '@/services/toast';
import { useUploadPhotoWithProgressMutation } from '@/store/api/editorApi';
import { createTaskQueue } from '@/utils/async/createTaskQueue';
import { insertPhoto } from '@/utils/editor/insertPhoto';
import type { DraftPhoto, PlanForm } from '@/utils/editor/planForm';
import { createId } from '@/utils/ids/createId';

export type PhotoUpload =
  { status: 'uploading'; progress: number } | { status: 'failed'; error: unknown };

export interface PhotoUploads {
  /** The unfinished uploads, by photo id. */
  uploads: Partial<Record<string, PhotoUpload>>;
  addPhotos: () => Promise<void>;
  startUpload: (draftPhoto: DraftPhoto) => void;
  movePhoto: (draftPhoto: DraftPhoto, targetIndex: number) => void;
  removePhoto: (draftPhoto: DraftPhoto) => void;
}

/** A photo that is not uploaded and has no `upload` was interrupted when the editor last closed. */
export function hasUploadFailed({ photo }: DraftPhoto, upload: PhotoUpload | undefined): boolean {
  return photo === null && upload?.status !== 'uploading';
}

/** Edits the form's photos and uploads them one at a time, calling `onUploaded` after each. */
export function usePhotoUploads(
  form: UseFormReturn<PlanForm>,
  onUploaded: () => void,
): PhotoUploads {
  const { t } = useTranslation();
  const { photoPicker } = useServices();
  const [uploadPhoto] = useUploadPhotoWithProgressMutation();
  const [uploads, setUploads] = useState<PhotoUploads['uploads']>({});
  const [enqueueTask] = useState(createTaskQueue);
  const isMountedRef = useRef(false);

  useEffect(() => {
    isMountedRef.current = true;
    return () => {
      isMountedRef.current = false;
    };
  }, []);

  function updatePhotos(update: (photos: DraftPhoto[]) => DraftPhoto[]): void {
    const shouldValidate = form.getFieldState('photos').invalid;
    form.setValue('photos', update(form.getValues('photos')), { shouldValidate });
  }

  function setUpload(photoId: string, upload: PhotoUpload | undefined): void {
    setUploads((currentUploads) => ({ ...currentUploads, [photoId]: upload }));
  }

  /** A closed editor must not write, because the same draft may be open in a new one. */
  function isPhotoInUse(photoId: string): boolean {
    return isMountedRef.current && form.getValues('photos').some(({ id }) => id === photoId);
  }

  async function sendPhoto({ id, fileUri }: DraftPhoto): Promise<void> {
    if (!fileUri || !isPhotoInUse(id)) return;
    const photo = await uploadPhoto({
      body: await photoPicker.createUploadBody(fileUri),
      onProgress: (progress) => setUpload(id, { status: 'uploading', progress }),
    }).unwrap();
    if (!isPhotoInUse(id)) return;

    updatePhotos((photos) => photos.map((item) => (item.id === id ? { ...item, photo } : item)));
    onUploaded();
  }

  function startUpload(draftPhoto: DraftPhoto): void {
    setUpload(draftPhoto.id, { status: 'uploading', progress: 0 });
    enqueueTask(() => sendPhoto(draftPhoto)).then(
      () => setUpload(draftPhoto.id, undefined),
      (error: unknown) => setUpload(draftPhoto.id, { status: 'failed', error }),
    );
  }

  async function addPhotos(): Promise<void> {
    const maxCount = LIMITS.photosPerPlan - form.getValues('photos').length;
    const fileUris = await photoPicker.pickPhotos(maxCount).catch((): string[] => {
      showToast({ tone: 'error', message: t('errors.codes.PHOTO_UNREADABLE') });
      return [];
    });
    const newPhotos = fileUris.map((fileUri) => ({ id: createId(), fileUri, photo: null }));
    updatePhotos((photos) => [...photos, ...newPhotos].slice(0, LIMITS.photosPerPlan));
    newPhotos.forEach(startUpload);
  }

  function movePhoto(draftPhoto: DraftPhoto, targetIndex: number): void {
    updatePhotos((photos) => insertPhoto(photos, draftPhoto, targetIndex));
  }

  function removePhoto(draftPhoto: DraftPhoto): void {
    const index = form.getValues('photos').findIndex(({ id }) => id === draftPhoto.id);
    updatePhotos((photos) => photos.filter(({ id }) => id !== draftPhoto.id));
    showToast({
      message: t('editor.photos.removed'),
      action: { label: t('common.undo'), onPress: () => movePhoto(draftPhoto, index) },
    });
  }

  return { uploads, addPhotos, startUpload, movePhoto, removePhoto };
}
