import { skipToken } from '@reduxjs/toolkit/query';
import { useEffect, useState } from 'react';

import { LIMITS } from '@/constants/contract.generated';
import type { GeocodeResultDto } from '@/store/api/api.generated';
import { useGeocodeAddressQuery } from '@/store/api/editorApi';

const DEBOUNCE_MS = 250;
const MIN_QUERY_LENGTH = 3;

interface AddressSuggestions {
  /** Those of the previous text while new ones load, and undefined without a response. */
  suggestions: GeocodeResultDto[] | undefined;
  isSearching: boolean;
  hasFailed: boolean;
}

export function useAddressSuggestions(searchText: string): AddressSuggestions {
  const text = searchText.trim();
  const query = text.length >= MIN_QUERY_LENGTH && text.length <= LIMITS.addressLength ? text : '';
  const [debouncedQuery, setDebouncedQuery] = useState(query);
  const { data, isFetching, isError } = useGeocodeAddressQuery(
    debouncedQuery === '' ? skipToken : { geocodeQueryDto: { query: debouncedQuery } },
  );

  useEffect(() => {
    const timer = setTimeout(() => setDebouncedQuery(query), DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [query]);

  const isActive = query !== '' && debouncedQuery !== '';
  return {
    suggestions: isActive && !isError ? data?.items : undefined,
    isSearching: query !== '' && (isFetching || query !== debouncedQuery),
    hasFailed: isActive && isError,
  };
}
