import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useCollectionCoverSize } from '@/hooks/collections/useCollectionCoverSize';
import { useNow } from '@/hooks/time/useNow';
import { useLanguage } from '@/i18n/useLanguage';
import { radii, spacing } from '@/theme';
import type { CollectionContents } from '@/utils/collections/collectionContents';
import { formatNextDay } from '@/utils/collections/formatSavedLabels';

import { CollectionCover } from './CollectionCover';

export function CollectionTile({ contents }: { contents: CollectionContents }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const language = useLanguage();
  const now = useNow();
  const coverSize = useCollectionCoverSize();
  const { collection, plans, nextOccurrence } = contents;
  const countLabel = t('collections.planCount', { count: plans.length });
  const nextLabel =
    nextOccurrence &&
    t('collections.nextDay', { day: formatNextDay(nextOccurrence, now, language) });

  return (
    <Touchable
      aria-label={[collection.name, countLabel, nextLabel].filter(Boolean).join(', ')}
      onPress={() => navigation.navigate('Collection', { collectionId: collection.id })}
      style={{ width: coverSize.width }}
    >
      <CollectionCover plans={plans} {...coverSize} borderRadius={radii.card} />
      <Text variant="bodyStrong" style={styles.name}>
        {collection.name}
      </Text>
      <Text variant="label" weight="medium" color="textSecondary">
        {countLabel}
        {nextLabel && ' · '}
        <Text variant="label" color="primary">
          {nextLabel}
        </Text>
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  name: { marginTop: spacing.sm },
});
