import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Text } from '@/components/ui/Text';
import { type Theme, useStyles } from '@/theme';
import { diffText } from '@/utils/moderation/diffText';
import { CHANGE_SIDES, type TextChange } from '@/utils/moderation/planChange';

/** The whole text, with removed clauses struck through and added clauses underlined. */
export function TextChangeRow(change: TextChange): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const sideLabels = CHANGE_SIDES.map((side) => `${t(`moderation.diff.${side}`)}: ${change[side]}`);

  return (
    <>
      <Text variant="label" color="textSecondary">
        {change.label}
      </Text>
      <Text aria-label={sideLabels.join(' ')}>
        {diffText(change.before, change.after).map(({ kind, text }, index) => (
          <Text key={index} style={kind !== 'unchanged' && styles[kind]}>
            {/* The first clause of the new text has no space of its own before it. */}
            {kind === 'removed' && index === 0 ? `${text} ` : text}
          </Text>
        ))}
      </Text>
    </>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    added: {
      color: colors.positive,
      backgroundColor: colors.positiveTint,
      textDecorationLine: 'underline',
    },
    removed: {
      color: colors.critical,
      backgroundColor: colors.criticalTint,
      textDecorationLine: 'line-through',
    },
  });
