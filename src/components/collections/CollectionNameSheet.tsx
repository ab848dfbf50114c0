import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Sheet } from '@/components/ui/Sheet';
import type { CollectionDto } from '@/store/api/api.generated';
import { useAppDispatch } from '@/store/hooks';
import { createCollection, renameCollection } from '@/store/thunks/collectionThunks';

import { CollectionNameForm } from './CollectionNameForm';

interface CollectionNameSheetProps {
  isOpen: boolean;
  onClose: () => void;
  /** The collection to rename. Without it, the sheet creates one. */
  collection?: CollectionDto;
}

export function CollectionNameSheet({
  isOpen,
  onClose,
  collection,
}: CollectionNameSheetProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();

  async function saveName(name: string): Promise<void> {
    if (collection) await dispatch(renameCollection(collection.id, name));
    else await dispatch(createCollection(name));
    onClose();
  }

  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title={t(collection ? 'collections.rename' : 'collections.new')}
    >
      <CollectionNameForm
        initialName={collection?.name}
        submitLabel={t(collection ? 'common.save' : 'collections.form.create')}
        onSubmit={saveName}
        onCancel={onClose}
      />
    </Sheet>
  );
}
