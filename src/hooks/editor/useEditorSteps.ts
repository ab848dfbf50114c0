import { useState } from 'react';
import { Keyboard } from 'react-native';

import { FIELD_STEPS, type EditorStep, type PlanFieldName } from '@/utils/editor/planFields';

/** A new object for each request, so that the same field can be requested twice. */
export interface FocusRequest {
  name: PlanFieldName;
}

export interface EditorSteps {
  step: EditorStep;
  focusRequest: FocusRequest | null;
  openStep: (step: EditorStep) => void;
  /** Opens the field's step, scrolls to the field, and focuses it if it takes text. */
  focusField: (name: PlanFieldName) => void;
}

export function useEditorSteps(): EditorSteps {
  const [step, setStep] = useState<EditorStep>('basics');
  const [focusRequest, setFocusRequest] = useState<FocusRequest | null>(null);

  function openStep(nextStep: EditorStep): void {
    Keyboard.dismiss();
    setStep(nextStep);
    setFocusRequest(null);
  }

  function focusField(name: PlanFieldName): void {
    setStep(FIELD_STEPS[name]);
    setFocusRequest({ name });
  }

  return { step, focusRequest, openStep, focusField };
}
