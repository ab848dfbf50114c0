import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type LayoutChangeEvent } from 'react-native';
import type { ScrollView } from 'react-native-gesture-handler';

import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';
import { useNow } from '@/hooks/time/useNow';
import { useLanguage } from '@/i18n/useLanguage';
import type { SaveDateOption } from '@/utils/collections/saveDateOptions';
import { formatDateTime } from '@/utils/dates/formatDates';

/** The width kept visible before the selected chip, enough for "Any date". */
const SELECTED_CHIP_INSET = 170;

interface SaveDateChipsProps {
  options: SaveDateOption[];
  selectedOccurrenceId: string | null;
  onSelect: (occurrenceId: string | null) => void;
}

export function SaveDateChips({
  options,
  selectedOccurrenceId,
  onSelect,
}: SaveDateChipsProps): ReactElement | null {
  const { t } = useTranslation();
  const language = useLanguage();
  const now = useNow();
  const rowRef = useRef<ScrollView>(null);
  if (options.length === 0) return null;

  function scrollToChip({ nativeEvent }: LayoutChangeEvent): void {
    rowRef.current?.scrollTo({
      x: Math.max(nativeEvent.layout.x - SELECTED_CHIP_INSET, 0),
      animated: false,
    });
  }

  return (
    <ChipRow ref={rowRef} isFullBleed>
      {options.map(({ occurrence, isSaved }) => {
        const occurrenceId = occurrence?.id ?? null;
        const isSelected = occurrenceId === selectedOccurrenceId;
        return (
          <View key={String(occurrenceId)} onLayout={isSelected ? scrollToChip : undefined}>
            <Chip
              label={
                occurrence
                  ? formatDateTime(occurrence.startsAt, now, language)
                  : t('collections.anyDate')
              }
              icon={isSaved ? 'bookmark' : undefined}
              iconColor={isSelected ? undefined : 'primary'}
              isSelected={isSelected}
              onPress={() => onSelect(occurrenceId)}
            />
          </View>
        );
      })}
    </ChipRow>
  );
}
