import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { FieldError } from '@/components/ui/FieldError';
import { Text } from '@/components/ui/Text';
import { LIMITS } from '@/constants/contract.generated';
import type { PhotoUploads } from '@/hooks/editor/usePhotoUploads';
import { usePlanField } from '@/hooks/editor/usePlanField';
import { spacing } from '@/theme';

import { AddPhotosButton } from './AddPhotosButton';
import { PhotoMenu } from './PhotoMenu';
import { PhotoTile, TILE_GAP } from './PhotoTile';
import { UploadFailureBanner } from './UploadFailureBanner';

const COLUMN_COUNT = 3;

export function PhotosField({ photoUploads }: { photoUploads: PhotoUploads }): ReactElement {
  const { t } = useTranslation();
  const { value: photos, error, anchorRef } = usePlanField('photos');
  const [menuPhotoIndex, setMenuPhotoIndex] = useState<number | null>(null);
  const gridWidth = useWindowDimensions().width - 2 * spacing.screen;
  const tileSize = Math.floor((gridWidth - (COLUMN_COUNT - 1) * TILE_GAP) / COLUMN_COUNT);

  function handleDrop(index: number, columnOffset: number, rowOffset: number): void {
    const targetIndex = index + rowOffset * COLUMN_COUNT + columnOffset;
    photoUploads.movePhoto(photos[index], Math.max(targetIndex, 0));
  }

  return (
    <View ref={anchorRef} style={styles.field}>
      <View style={styles.grid}>
        {photos.map((draftPhoto, index) => (
          <PhotoTile
            key={draftPhoto.id}
            draftPhoto={draftPhoto}
            upload={photoUploads.uploads[draftPhoto.id]}
            index={index}
            size={tileSize}
            onPress={() => setMenuPhotoIndex(index)}
            onDrop={(columnOffset, rowOffset) => handleDrop(index, columnOffset, rowOffset)}
          />
        ))}
        {photos.length < LIMITS.photosPerPlan && (
          <AddPhotosButton
            tileSize={photos.length > 0 ? tileSize : undefined}
            onPress={photoUploads.addPhotos}
          />
        )}
      </View>
      {photos.length > 1 && (
        <Text variant="caption" color="textSecondary">
          {t('editor.photos.hint')}
        </Text>
      )}
      <UploadFailureBanner photos={photos} photoUploads={photoUploads} />
      <FieldError message={error} />
      {menuPhotoIndex !== null && (
        <PhotoMenu
          photos={photos}
          index={menuPhotoIndex}
          photoUploads={photoUploads}
          onClose={() => setMenuPhotoIndex(null)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
  grid: { zIndex: 1, flexDirection: 'row', flexWrap: 'wrap', gap: TILE_GAP },
});
