import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Avatar } from '@/components/ui/Avatar';
import { Button } from '@/components/ui/Button';
import { ListRow } from '@/components/ui/ListRow';
import { useBlockActions } from '@/hooks/reviews/useBlockActions';
import type { AuthorDto } from '@/store/api/api.generated';

export function BlockedAuthorRow({ author }: { author: AuthorDto }): ReactElement {
  const { t } = useTranslation();
  const { unblockAuthor, isUnblocking } = useBlockActions(author);

  return (
    <ListRow
      leading={<Avatar name={author.displayName} size={48} />}
      title={author.displayName}
      trailing={
        <Button
          size="small"
          variant="secondary"
          label={t('reviews.block.unblock')}
          aria-label={t('reviews.block.unblockAuthor', { name: author.displayName })}
          isLoading={isUnblocking}
          onPress={unblockAuthor}
        />
      }
      style={styles.row}
    />
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 0, paddingVertical: 0 },
});
