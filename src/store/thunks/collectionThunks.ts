import type { CollectionDto } from '@/store/api/api.generated';
import { collectionsApi } from '@/store/api/collectionsApi';
import type { AppThunk } from '@/store/storeTypes';

import { applyConfirmedChange, updateSavedPlanList } from './savedPlanThunks';

const { endpoints, util } = collectionsApi;

export function createCollection(name: string): AppThunk<Promise<CollectionDto>> {
  return async (dispatch) => {
    const collection = await dispatch(
      endpoints.createCollection.initiate({ collectionNameDto: { name } }),
    ).unwrap();
    dispatch(
      updateCollections((collections) => [
        collection,
        ...collections.filter(({ id }) => id !== collection.id),
      ]),
    );
    return collection;
  };
}

export function renameCollection(id: string, name: string): AppThunk<Promise<void>> {
  return async (dispatch) => {
    const renamedCollection = await dispatch(
      endpoints.renameCollection.initiate({ id, collectionNameDto: { name } }),
    ).unwrap();
    dispatch(
      updateCollections((collections) =>
        collections.map((collection) => (collection.id === id ? renamedCollection : collection)),
      ),
    );
  };
}

export function deleteCollection(id: string): AppThunk<Promise<void>> {
  return async (dispatch) => {
    await dispatch(endpoints.deleteCollection.initiate({ id })).unwrap();
    dispatch(
      updateCollections((collections) => collections.filter((collection) => collection.id !== id)),
    );
    await dispatch(
      applyConfirmedChange(
        updateSavedPlanList((list) => ({
          ...list,
          items: list.items.filter(({ collectionId }) => collectionId !== id),
        })),
      ),
    );
  };
}

/** Shows the result at once. The refetch corrects a list request that overlapped the write. */
function updateCollections(
  updateItems: (collections: CollectionDto[]) => CollectionDto[],
): AppThunk {
  return (dispatch) => {
    dispatch(
      util.updateQueryData('listCollections', undefined, ({ items }) => ({
        items: updateItems(items),
      })),
    );
    dispatch(util.invalidateTags(['Collection']));
  };
}
