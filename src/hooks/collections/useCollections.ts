import { skipToken } from '@reduxjs/toolkit/query';

import { useCurrentUser } from '@/hooks/account/useCurrentUser';
import { useListCollectionsQuery } from '@/store/api/collectionsApi';
import {
  getCollectionContents,
  type CollectionContents,
} from '@/utils/collections/collectionContents';

import { useSavedPlans } from './useSavedPlans';

interface Collections {
  /** Undefined for a visitor, and until both the collections and the saved plans have loaded. */
  collections: CollectionContents[] | undefined;
  error: unknown;
  refetch: () => Promise<unknown>;
}

export function useCollections(): Collections {
  const user = useCurrentUser();
  const query = useListCollectionsQuery(user ? undefined : skipToken);
  const { entries, error: savedPlansError, refetch: refetchSavedPlans } = useSavedPlans();

  return {
    collections:
      entries &&
      query.currentData?.items.map((collection) => getCollectionContents(collection, entries)),
    error: query.error ?? savedPlansError,
    refetch: () => Promise.all([query.refetch(), refetchSavedPlans()]),
  };
}
