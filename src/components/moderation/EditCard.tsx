import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useDecision } from '@/hooks/moderation/useDecision';
import { usePlanChanges } from '@/hooks/moderation/usePlanChanges';
import type { PendingRevisionDto } from '@/store/api/api.generated';
import { radii, spacing, type Theme, useStyles } from '@/theme';

import { DecisionButtons } from './DecisionButtons';
import { RevisionHeadline } from './RevisionHeadline';
import { ValueChangeRow } from './ValueChangeRow';

const MAX_ROW_COUNT = 4;

interface EditCardProps {
  revision: PendingRevisionDto;
  onOpen: () => void;
}

/** An edit to a live plan. It offers a decision only if it shows every change in full. */
export function EditCard({ revision, onOpen }: EditCardProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const changes = usePlanChanges(revision);
  const decision = useDecision({
    subject: 'edit',
    id: revision.id,
    name: revision.proposedPlan.title,
  });
  const hiddenCount = Math.max(changes.length - MAX_ROW_COUNT, 0);
  const isShownInFull = hiddenCount === 0 && changes.every(({ type }) => type === 'value');

  return (
    <Card style={styles.card}>
      <Touchable onPress={onOpen}>
        <RevisionHeadline revision={revision} />
      </Touchable>
      <View style={styles.changes}>
        {changes
          .slice(0, MAX_ROW_COUNT)
          .map((change, index) =>
            change.type === 'value' ? (
              <ValueChangeRow key={index} {...change} />
            ) : (
              <ValueChangeRow
                key={index}
                label={change.label}
                before={null}
                after={t('moderation.diff.changed')}
              />
            ),
          )}
        {hiddenCount > 0 && (
          <Text variant="label" color="textSecondary">
            {t('moderation.revision.moreChanges', { count: hiddenCount })}
          </Text>
        )}
        {changes.length === 0 && (
          <Text variant="label" color="textSecondary">
            {t('moderation.revision.noChanges')}
          </Text>
        )}
      </View>
      {isShownInFull ? (
        <DecisionButtons decision={decision} />
      ) : (
        <Button
          label={t('moderation.revision.openChanges', { count: changes.length })}
          onPress={onOpen}
        />
      )}
    </Card>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    card: { gap: spacing.md, padding: spacing.md },
    changes: {
      gap: spacing.sm,
      padding: spacing.md,
      borderRadius: radii.input,
      backgroundColor: colors.surfaceMuted,
    },
  });
