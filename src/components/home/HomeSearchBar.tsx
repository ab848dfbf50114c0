import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FiltersButton } from '@/components/filters/FiltersButton';
import { FieldError } from '@/components/ui/FieldError';
import { SearchField } from '@/components/ui/SearchField';
import { LIMITS } from '@/constants/contract.generated';
import { useIsNarrowWindow } from '@/hooks/ui/useIsNarrowWindow';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { searchTextChanged, selectSearchText } from '@/store/slices/filtersSlice';
import { spacing } from '@/theme';
import { formatFieldError } from '@/utils/errors/errorMessages';
import { isSearchTextTooLong } from '@/utils/filters/searchQuery';

const LENGTH_ERROR = { code: 'TOO_LONG', limit: LIMITS.searchQueryLength } as const;

/** The only subscriber to the typed text, so that a keystroke re-renders nothing else. */
export function HomeSearchBar(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const searchText = useAppSelector(selectSearchText);
  const isNarrowWindow = useIsNarrowWindow();

  return (
    <View style={styles.searchBar}>
      <View style={styles.row}>
        <SearchField
          aria-label={t('home.search.placeholder')}
          placeholder={t(
            isNarrowWindow ? 'home.search.shortPlaceholder' : 'home.search.placeholder',
          )}
          value={searchText}
          onChangeText={(text) => dispatch(searchTextChanged(text))}
          style={styles.field}
        />
        <FiltersButton />
      </View>
      {isSearchTextTooLong(searchText) && (
        <FieldError message={formatFieldError(LENGTH_ERROR, t)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  searchBar: { gap: 6, paddingHorizontal: spacing.screen },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  field: { flex: 1 },
});
