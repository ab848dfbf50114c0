import {
  searchQueryApplied,
  searchTextChanged,
  selectSearchText,
} from '@/store/slices/filtersSlice';
import type { AppStartListening } from '@/store/storeTypes';
import { isSearchTextTooLong, normalizeSearchText } from '@/utils/filters/searchQuery';

const SEARCH_DEBOUNCE_MS = 300;

export function addSearchListeners(startListening: AppStartListening): void {
  startListening({
    actionCreator: searchTextChanged,
    effect: async (action, listenerApi) => {
      listenerApi.cancelActiveListeners();
      if (action.payload !== '') await listenerApi.delay(SEARCH_DEBOUNCE_MS);

      // Read from the state, because clearing the filters during the delay also clears the text.
      const searchText = selectSearchText(listenerApi.getState());
      if (isSearchTextTooLong(searchText)) return;
      listenerApi.dispatch(searchQueryApplied(normalizeSearchText(searchText)));
    },
  });
}
