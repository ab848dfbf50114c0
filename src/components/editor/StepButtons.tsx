import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { useAndroidBack } from '@/hooks/ui/useAndroidBack';
import { useIsNarrowWindow } from '@/hooks/ui/useIsNarrowWindow';
import { EDITOR_STEPS, type EditorStep } from '@/utils/editor/planFields';

interface StepButtonsProps {
  step: EditorStep;
  canSubmit: boolean;
  isSubmitting: boolean;
  onOpenStep: (step: EditorStep) => void;
  onSubmit: () => void;
}

function AndroidBackHandler({ onBack }: { onBack: () => void }): null {
  useAndroidBack(onBack);
  return null;
}

export function StepButtons({
  step,
  canSubmit,
  isSubmitting,
  onOpenStep,
  onSubmit,
}: StepButtonsProps): ReactElement {
  const { t } = useTranslation();
  const isNarrowWindow = useIsNarrowWindow();
  const isFocused = useIsFocused();
  const stepIndex = EDITOR_STEPS.indexOf(step);

  function openPreviousStep(): void {
    onOpenStep(EDITOR_STEPS[stepIndex - 1]);
  }

  return (
    <>
      {stepIndex > 0 && isFocused && <AndroidBackHandler onBack={openPreviousStep} />}
      {stepIndex > 0 && (
        <Button
          label={t('common.back')}
          variant="secondary"
          disabled={isSubmitting}
          onPress={openPreviousStep}
          style={styles.backButton}
        />
      )}
      {step === 'preview' ? (
        <Button
          label={t(canSubmit ? 'editor.submit' : 'editor.unchanged')}
          disabled={!canSubmit}
          isLoading={isSubmitting}
          onPress={onSubmit}
          style={styles.mainButton}
        />
      ) : (
        <Button
          label={t(isNarrowWindow ? 'editor.next' : `editor.steps.${step}.next`)}
          onPress={() => onOpenStep(EDITOR_STEPS[stepIndex + 1])}
          style={styles.mainButton}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  backButton: { minWidth: '30%' },
  mainButton: { flex: 1 },
});
