import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ActionRow } from '@/components/ui/ActionRow';
import { Avatar } from '@/components/ui/Avatar';
import { ListRow } from '@/components/ui/ListRow';
import { TextButton } from '@/components/ui/TextButton';
import { useBlockActions } from '@/hooks/reviews/useBlockActions';
import type { AuthorDto } from '@/store/api/api.generated';

export function BlockedAuthorRow({ author }: { author: AuthorDto }): ReactElement {
  const { t } = useTranslation();
  const { unblockAuthor, isUnblocking } = useBlockActions(author);

  return (
    <ActionRow
      action={
        <TextButton
          label={t('reviews.block.unblock')}
          aria-label={t('reviews.block.unblockAuthor', { name: author.displayName })}
          disabled={isUnblocking}
          onPress={unblockAuthor}
        />
      }
    >
      <ListRow
        leading={<Avatar name={author.displayName} size={48} />}
        title={author.displayName}
        style={styles.row}
      />
    </ActionRow>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 0, paddingVertical: 0 },
});
