import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';

import { Banner } from '@/components/feedback/Banner';
import { Card } from '@/components/ui/Card';
import { FieldError } from '@/components/ui/FieldError';
import { SelectField } from '@/components/ui/SelectField';
import { Spinner } from '@/components/ui/Spinner';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { AREAS, LIMITS } from '@/constants/contract.generated';
import { useAddressSuggestions } from '@/hooks/editor/useAddressSuggestions';
import { usePlanField } from '@/hooks/editor/usePlanField';
import type { GeocodeResultDto } from '@/store/api/api.generated';
import { spacing } from '@/theme';
import { suggestArea } from '@/utils/editor/suggestArea';
import type { Position } from '@/utils/geo/position';

import { AddressRow } from './AddressRow';
import { PositionMap } from './PositionMap';

const AREA_OPTIONS = AREAS.map(({ id, name, neighbourhoods }) => ({
  value: id,
  label: name,
  description: neighbourhoods.join(', '),
}));

/** The address, its pin and its area. A suggestion sets all three, and each can be set by hand. */
export function LocationFields(): ReactElement {
  const { t } = useTranslation();
  const { anchorRef: addressRef, inputRef, ...address } = usePlanField('address');
  const { anchorRef: positionRef, ...position } = usePlanField('position');
  const { anchorRef: areaRef, ...area } = usePlanField('area');
  // False from an edit of the address until the pin is set for it.
  const [isPinned, setIsPinned] = useState(position.value !== null);
  const { suggestions, isSearching, hasFailed } = useAddressSuggestions(
    isPinned ? '' : address.value,
  );

  function changeAddress(text: string): void {
    address.setValue(text);
    setIsPinned(false);
  }

  function selectSuggestion(suggestion: GeocodeResultDto): void {
    address.setValue(suggestion.label);
    position.setValue({ lat: suggestion.lat, lon: suggestion.lon });
    area.setValue(suggestion.area);
    setIsPinned(true);
    Keyboard.dismiss();
  }

  function movePin(newPosition: Position): void {
    area.setValue(suggestArea({ area: area.value, position: position.value }, newPosition));
    position.setValue(newPosition);
    setIsPinned(true);
  }

  return (
    <>
      <View ref={addressRef}>
        <TextField
          ref={inputRef}
          label={t('editor.fields.address')}
          placeholder={t('editor.place.addressPlaceholder')}
          value={address.value}
          error={address.error}
          characterLimit={LIMITS.addressLength}
          trailing={isSearching && <Spinner />}
          autoCorrect={false}
          onChangeText={changeAddress}
          // Makes room for the suggestions above the keyboard.
          onFocus={address.scrollIntoView}
        />
      </View>
      <View ref={positionRef} style={styles.position}>
        <Card>
          {isPinned && address.value.trim() !== '' && (
            <AddressRow label={address.value} area={area.value} />
          )}
          {suggestions?.map((suggestion) => (
            <AddressRow
              key={`${suggestion.label} ${suggestion.lat} ${suggestion.lon}`}
              {...suggestion}
              onSelect={() => selectSuggestion(suggestion)}
            />
          ))}
          {(hasFailed || suggestions?.length === 0) && (
            <Text variant="label" weight="medium" color="textSecondary" style={styles.message}>
              {t(hasFailed ? 'editor.place.searchFailed' : 'editor.place.noResults')}
            </Text>
          )}
          <PositionMap position={position.value} onPositionChange={movePin} />
        </Card>
        {!isPinned && position.value && (
          <Banner icon="locate-outline" tone="caution" message={t('editor.place.pinUnchanged')} />
        )}
        <FieldError message={position.error} />
      </View>
      <View ref={areaRef}>
        <SelectField
          label={t('editor.fields.area')}
          options={AREA_OPTIONS}
          value={area.value}
          error={area.error}
          onChange={area.setValue}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  position: { gap: spacing.sm },
  message: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
