import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { useIsPlanSaved } from '@/hooks/collections/useIsPlanSaved';
import { useOpenCollectionPicker } from '@/hooks/collections/useOpenCollectionPicker';
import type { SaveTarget } from '@/store/slices/collectionPickerSlice';

export function SaveButton({ planId, occurrenceId }: SaveTarget): ReactElement {
  const { t } = useTranslation();
  const isSaved = useIsPlanSaved(planId);
  const openCollectionPicker = useOpenCollectionPicker();

  return (
    <Button
      label={t(isSaved ? 'collections.saved' : 'common.save')}
      icon={isSaved ? 'bookmark' : 'bookmark-outline'}
      variant={isSaved ? 'inverse' : 'primary'}
      onPress={() => openCollectionPicker({ planId, occurrenceId })}
    />
  );
}
