import type { ReactElement } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { BasicsStep } from '@/components/editor/basics/BasicsStep';
import { DraftBanner } from '@/components/editor/DraftBanner';
import { PlaceStep } from '@/components/editor/place/PlaceStep';
import { PreviewStep } from '@/components/editor/preview/PreviewStep';
import { ScheduleStep } from '@/components/editor/schedule/ScheduleStep';
import { StatusBanner } from '@/components/editor/StatusBanner';
import { StepButtons } from '@/components/editor/StepButtons';
import { StepScreen } from '@/components/editor/StepScreen';
import { StateView } from '@/components/feedback/StateView';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { TextButton } from '@/components/ui/TextButton';
import type { EditorSource } from '@/hooks/editor/useLocalDraft';
import { usePlanEditor } from '@/hooks/editor/usePlanEditor';
import { useIsNarrowWindow } from '@/hooks/ui/useIsNarrowWindow';

interface PlanEditorProps {
  source: EditorSource;
  title: string;
  onOpenPlanList: () => void;
}

export function PlanEditor({ source, title, onOpenPlanList }: PlanEditorProps): ReactElement {
  const { t } = useTranslation();
  const saveLabel = t(useIsNarrowWindow() ? 'common.save' : 'editor.saveDraft');
  const { form, steps, actions, photoUploads, resetForm } = usePlanEditor(source);
  const { serverPlan, localDraft, creator } = source;
  const { step } = steps;
  const isAlreadySubmitted = serverPlan?.status === 'pending' || serverPlan?.status === 'published';

  if (actions.submittedPlan) {
    return (
      <Screen header={<ScreenHeader backIcon="close" />} isScrollable>
        <StateView
          icon="paper-plane"
          tone="positive"
          title={t('editor.submitted.title')}
          message={t('editor.submitted.message', { title: actions.submittedPlan.title })}
          action={{ label: t('editor.submitted.action'), onPress: onOpenPlanList }}
        />
      </Screen>
    );
  }

  const saveButton = (
    <TextButton
      label={actions.runningAction === 'save' ? t('editor.saving') : saveLabel}
      aria-label={t('editor.saveDraft')}
      disabled={actions.runningAction !== null}
      onPress={actions.saveDraft}
    />
  );
  const stepButtons = (
    <StepButtons
      step={step}
      canSubmit={localDraft !== undefined || !isAlreadySubmitted || actions.runningAction !== null}
      isSubmitting={actions.runningAction === 'submit'}
      onOpenStep={steps.openStep}
      onSubmit={actions.submitPlan}
    />
  );

  return (
    <FormProvider {...form}>
      <StepScreen
        steps={steps}
        header={<ScreenHeader title={title} trailing={saveButton} />}
        footer={stepButtons}
      >
        <DraftBanner source={source} onReset={resetForm} />
        {serverPlan && <StatusBanner plan={serverPlan} />}
        {step === 'basics' && <BasicsStep photoUploads={photoUploads} />}
        {step === 'place' && <PlaceStep />}
        {step === 'schedule' && <ScheduleStep />}
        {step === 'preview' && <PreviewStep creator={creator} onFocusField={steps.focusField} />}
      </StepScreen>
    </FormProvider>
  );
}
