import { LIMITS } from '@/constants/contract.generated';

/** Trims `searchText` and collapses its whitespace, so that equal searches share a cache entry. */
export function normalizeSearchText(searchText: string): string {
  return searchText.trim().replace(/\s+/g, ' ');
}

export function isSearchTextTooLong(searchText: string): boolean {
  return [...normalizeSearchText(searchText)].length > LIMITS.searchQueryLength;
}
