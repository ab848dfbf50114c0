import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Divider } from '@/components/ui/Divider';
import { Text } from '@/components/ui/Text';
import { usePlanChanges } from '@/hooks/moderation/usePlanChanges';
import type { PendingRevisionDto } from '@/store/api/api.generated';
import { spacing } from '@/theme';
import type { PlanChange } from '@/utils/moderation/planChange';

import { PhotosChangeRow } from './PhotosChangeRow';
import { PositionChangeRow } from './PositionChangeRow';
import { TextChangeRow } from './TextChangeRow';
import { ValueChangeRow } from './ValueChangeRow';

/** Every change of a revision, in full. */
export function ChangeList({ revision }: { revision: PendingRevisionDto }): ReactElement {
  const { t } = useTranslation();
  const changes = usePlanChanges(revision);

  function renderChange(change: PlanChange): ReactElement {
    switch (change.type) {
      case 'value':
        return <ValueChangeRow {...change} />;
      case 'text':
        return <TextChangeRow {...change} />;
      case 'position':
        return <PositionChangeRow {...change} />;
      case 'photos':
        return <PhotosChangeRow {...change} category={revision.proposedPlan.category} />;
    }
  }

  return (
    <Card isPadded style={styles.card}>
      {changes.length === 0 && (
        <Text color="textSecondary">{t('moderation.revision.noChanges')}</Text>
      )}
      {changes.map((change, index) => (
        <Fragment key={index}>
          {index > 0 && <Divider />}
          <View style={styles.change}>{renderChange(change)}</View>
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  change: { gap: 6 },
});
