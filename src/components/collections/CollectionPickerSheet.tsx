import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { useCollections } from '@/hooks/collections/useCollections';
import { useSaveDates } from '@/hooks/collections/useSaveDates';
import { showErrorToast } from '@/services/errorToast';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import {
  collectionPickerClosed,
  saveTargetSelected,
  selectSaveTarget,
  type SaveTarget,
} from '@/store/slices/collectionPickerSlice';
import { createCollection } from '@/store/thunks/collectionThunks';
import { savePlan } from '@/store/thunks/savedPlanThunks';

import { CollectionNameForm } from './CollectionNameForm';
import { CollectionPickerList } from './CollectionPickerList';
import { ReminderNotice } from './ReminderNotice';
import { SaveDateChips } from './SaveDateChips';

/** Mounted once. `useOpenCollectionPicker` opens it from any screen. */
export function CollectionPickerSheet(): ReactElement | null {
  const target = useAppSelector(selectSaveTarget);
  return target && <CollectionPicker key={target.planId} target={target} />;
}

function CollectionPicker({ target }: { target: SaveTarget }): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { options, savedOccurrence } = useSaveDates(target);
  const [isCreating, setIsCreating] = useState(false);
  const isFirstCollection = useCollections().collections?.length === 0;
  const isFormVisible = isCreating || isFirstCollection;

  function closePicker(): void {
    dispatch(collectionPickerClosed());
  }

  async function saveToNewCollection(name: string): Promise<void> {
    const collection = await dispatch(createCollection(name));
    dispatch(savePlan({ ...target, collectionId: collection.id })).catch(showErrorToast);
    setIsCreating(false);
  }

  const footer = (
    <>
      {savedOccurrence && <ReminderNotice occurrence={savedOccurrence} />}
      <Button label={t('common.done')} onPress={closePicker} />
    </>
  );

  return (
    <Sheet
      isOpen
      onClose={closePicker}
      title={t(isCreating ? 'collections.new' : 'collections.picker.title')}
      footer={!isFormVisible && footer}
    >
      {!isCreating && (
        <SaveDateChips
          options={options}
          selectedOccurrenceId={target.occurrenceId}
          onSelect={(occurrenceId) => dispatch(saveTargetSelected({ ...target, occurrenceId }))}
        />
      )}
      {isFormVisible ? (
        <CollectionNameForm
          hint={isFirstCollection ? t('collections.picker.firstCollection') : undefined}
          submitLabel={t('collections.picker.createAndSave')}
          onSubmit={saveToNewCollection}
          onCancel={isFirstCollection ? closePicker : () => setIsCreating(false)}
        />
      ) : (
        <CollectionPickerList target={target} onCreate={() => setIsCreating(true)} />
      )}
    </Sheet>
  );
}
