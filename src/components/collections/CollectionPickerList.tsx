import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { QueryErrorState } from '@/components/feedback/QueryErrorState';
import { Checkmark } from '@/components/ui/Checkmark';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { Skeleton } from '@/components/ui/Skeleton';
import { SkeletonGroup } from '@/components/ui/SkeletonGroup';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useCollections } from '@/hooks/collections/useCollections';
import { useSaveToggle } from '@/hooks/collections/useSaveToggle';
import type { SaveTarget } from '@/store/slices/collectionPickerSlice';
import { radii, spacing } from '@/theme';
import type { CollectionContents } from '@/utils/collections/collectionContents';

import { CollectionCover } from './CollectionCover';

const COVER_SIZE = 56;

interface CollectionPickerListProps {
  target: SaveTarget;
  onCreate: () => void;
}

export function CollectionPickerList({
  target,
  onCreate,
}: CollectionPickerListProps): ReactElement {
  const { t } = useTranslation();
  const { collections, error, refetch } = useCollections();
  if (!collections && error) return <QueryErrorState error={error} onRetry={refetch} isCompact />;

  return (
    <View>
      <Touchable onPress={onCreate} style={styles.row}>
        <IconTile icon="add" size={COVER_SIZE} />
        <Text variant="bodyStrong" color="primary" style={styles.label}>
          {t('collections.new')}
        </Text>
      </Touchable>
      {collections ? (
        collections.map((contents) => (
          <CollectionOption key={contents.collection.id} contents={contents} target={target} />
        ))
      ) : (
        <SkeletonGroup style={styles.row}>
          <Skeleton width={COVER_SIZE} height={COVER_SIZE} radius={radii.tile} />
          <Skeleton width={140} height={16} />
        </SkeletonGroup>
      )}
    </View>
  );
}

function CollectionOption({
  contents,
  target,
}: {
  contents: CollectionContents;
  target: SaveTarget;
}): ReactElement {
  const { t } = useTranslation();
  const { isSaved, isOtherDateSaved, toggleSave } = useSaveToggle(contents, target);
  const countLabel = t('collections.planCount', { count: contents.plans.length });

  return (
    <ListRow
      role="checkbox"
      aria-checked={isSaved}
      title={contents.collection.name}
      subtitle={
        isOtherDateSaved ? `${countLabel} · ${t('collections.picker.otherDateSaved')}` : countLabel
      }
      leading={
        <CollectionCover
          plans={contents.plans.slice(0, 1)}
          width={COVER_SIZE}
          height={COVER_SIZE}
          borderRadius={radii.tile}
        />
      }
      trailing={<Checkmark isChecked={isSaved} />}
      onPress={toggleSave}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: 6 },
  label: { flex: 1 },
});
