import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { EMPTY_FILTERS, mergeFilters, type PlanFilters } from '@/utils/filters/planFilters';

interface FiltersState {
  /** The filters of Home and the Map. */
  applied: PlanFilters;
  /** The search field's text as typed. A listener debounces it into `applied.searchQuery`. */
  searchText: string;
}

const initialState: FiltersState = { applied: EMPTY_FILTERS, searchText: '' };

export const filtersSlice = createSlice({
  name: 'filters',
  initialState,
  reducers: {
    filtersChanged(state, { payload: changes }: PayloadAction<Partial<PlanFilters>>) {
      state.applied = mergeFilters(state.applied, changes);
      state.searchText = changes.searchQuery ?? state.searchText;
    },
    filtersCleared: () => initialState,
    searchTextChanged(state, action: PayloadAction<string>) {
      state.searchText = action.payload;
    },
    searchQueryApplied(state, action: PayloadAction<string>) {
      state.applied.searchQuery = action.payload;
    },
  },
  selectors: {
    selectFilters: (state): PlanFilters => state.applied,
    selectSearchText: (state): string => state.searchText,
  },
});

export const { filtersChanged, filtersCleared, searchTextChanged, searchQueryApplied } =
  filtersSlice.actions;
export const { selectFilters, selectSearchText } = filtersSlice.selectors;
