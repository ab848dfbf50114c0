import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useAnnouncement } from '@/hooks/ui/useAnnouncement';
import { radii, sizes, spacing, useStyles, type Theme } from '@/theme';
import { EDITOR_STEPS, type EditorStep } from '@/utils/editor/planFields';

interface StepHeadingProps {
  step: EditorStep;
  onOpenStep: (step: EditorStep) => void;
}

/** The step's title under a progress bar, whose segments open their steps. */
export function StepHeading({ step, onOpenStep }: StepHeadingProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const stepIndex = EDITOR_STEPS.indexOf(step);
  const title = t(`editor.steps.${step}.title`);
  useAnnouncement(title);

  return (
    <View>
      <View role="tablist" style={styles.segments}>
        {EDITOR_STEPS.map((segmentStep, index) => (
          <Touchable
            key={segmentStep}
            role="tab"
            aria-label={t(`editor.steps.${segmentStep}.title`)}
            aria-selected={segmentStep === step}
            onPress={() => onOpenStep(segmentStep)}
            style={styles.segment}
          >
            <View style={[styles.bar, index <= stepIndex && styles.filledBar]} />
          </Touchable>
        ))}
      </View>
      <View style={styles.texts}>
        <Text variant="caption" color="textSecondary">
          {t('editor.stepCount', { number: stepIndex + 1, total: EDITOR_STEPS.length })}
        </Text>
        <Text role="heading" variant="title">
          {title}
        </Text>
      </View>
    </View>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    // The touch targets extend over the texts below the bars.
    segments: {
      zIndex: 1,
      flexDirection: 'row',
      gap: spacing.xs,
      marginBottom: spacing.lg - sizes.touchTarget,
    },
    segment: { flex: 1, height: sizes.touchTarget },
    bar: { height: spacing.xs, borderRadius: radii.pill, backgroundColor: colors.border },
    filledBar: { backgroundColor: colors.primary },
    texts: { gap: spacing.xxs },
  });
