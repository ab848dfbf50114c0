import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionSheet } from '@/components/ui/ActionSheet';
import { IconButton } from '@/components/ui/IconButton';
import { useRequireOnline } from '@/hooks/account/useRequireOnline';
import { useDeleteCollection } from '@/hooks/collections/useDeleteCollection';
import type { CollectionContents } from '@/utils/collections/collectionContents';

import { CollectionNameSheet } from './CollectionNameSheet';

export function CollectionMenu({ contents }: { contents: CollectionContents }): ReactElement {
  const { t } = useTranslation();
  const requireOnline = useRequireOnline();
  const deleteCollection = useDeleteCollection();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const [isRenaming, setIsRenaming] = useState(false);

  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        aria-label={t('collections.options')}
        onPress={() => setIsMenuOpen(true)}
      />
      <ActionSheet
        isOpen={isMenuOpen}
        onClose={() => setIsMenuOpen(false)}
        title={contents.collection.name}
        actions={[
          {
            label: t('collections.rename'),
            icon: 'create-outline',
            onPress: () => requireOnline(() => setIsRenaming(true)),
          },
          {
            label: t('collections.deletion.action'),
            icon: 'trash-outline',
            isDestructive: true,
            onPress: () => deleteCollection(contents),
          },
        ]}
      />
      <CollectionNameSheet
        isOpen={isRenaming}
        onClose={() => setIsRenaming(false)}
        collection={contents.collection}
      />
    </>
  );
}
