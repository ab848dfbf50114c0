import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { TextField } from '@/components/ui/TextField';
import { LIMITS } from '@/constants/contract.generated';
import { spacing } from '@/theme';
import { abbreviateLink, expandHandle, getLinkError } from '@/utils/forms/linkRules';

interface LinkFieldsProps {
  links: string[];
  onChange: (links: string[]) => void;
  /** Shows each invalid link's error beside it. */
  isInvalid: boolean;
}

/** Edits a form field that has a `LinkListRule`. */
export function LinkFields({ links, onChange, isInvalid }: LinkFieldsProps): ReactElement {
  const { t } = useTranslation();
  const [hasAddedField, setHasAddedField] = useState(false);
  const visibleLinks = links.length > 0 ? links : [''];

  function getHandleHint(text: string): string | undefined {
    const link = expandHandle(text);
    return link && t('creator.links.handleHint', { link: abbreviateLink(link) });
  }

  function changeLink(changedIndex: number, text: string): void {
    onChange(visibleLinks.map((link, index) => (index === changedIndex ? text : link)));
  }

  function removeLink(removedIndex: number): void {
    onChange(visibleLinks.filter((_link, index) => index !== removedIndex));
  }

  function addField(): void {
    setHasAddedField(true);
    onChange([...visibleLinks, '']);
  }

  return (
    <View style={styles.fields}>
      {visibleLinks.map((link, index) => (
        <TextField
          key={index}
          label={t('creator.links.label', { position: index + 1 })}
          placeholder={t('creator.links.placeholder')}
          value={link}
          hint={getHandleHint(link)}
          error={isInvalid ? getLinkError(expandHandle(link) ?? link) : undefined}
          onChangeText={(text) => changeLink(index, text)}
          autoFocus={hasAddedField}
          autoCapitalize="none"
          autoCorrect={false}
          inputMode="url"
          trailing={
            links.length > 0 && (
              <IconButton
                icon="close"
                variant="plain"
                color="textSecondary"
                aria-label={t('creator.links.remove', { position: index + 1 })}
                onPress={() => removeLink(index)}
              />
            )
          }
        />
      ))}
      {visibleLinks.length < LIMITS.linksPerCreator && (
        <Button
          size="small"
          variant="secondary"
          icon="add"
          label={t('creator.links.add')}
          onPress={addField}
          style={styles.addButton}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { gap: spacing.sm },
  addButton: { alignSelf: 'flex-start' },
});
