import { createContext, use, useEffect, useEffectEvent, useRef, type RefObject } from 'react';
import { useController, useFormContext, type PathValue } from 'react-hook-form';
import type { View } from 'react-native';

import type { PlanForm } from '@/utils/editor/planForm';

import type { FocusRequest } from './useEditorSteps';

interface FieldFocus {
  focusRequest: FocusRequest | null;
  scrollToView: (view: View) => void;
}

export const FieldFocusContext = createContext<FieldFocus | null>(null);

interface PlanField<Value> {
  value: Value;
  error: string | undefined;
  setValue: (value: Value) => void;
  validateValue: () => void;
  scrollIntoView: () => void;
  /** The view that `scrollIntoView` and a focus request scroll to. */
  anchorRef: RefObject<View | null>;
  /** The input that a focus request focuses, if the field has one. */
  inputRef: RefObject<{ focus: () => void } | null>;
}

/** Connects a control to the editor's form and to its focus requests. */
export function usePlanField<Name extends keyof PlanForm>(
  name: Name,
): PlanField<PathValue<PlanForm, Name>> {
  const { trigger } = useFormContext<PlanForm>();
  const { field, fieldState } = useController<PlanForm, Name>({ name });
  const fieldFocus = use(FieldFocusContext);
  const focusRequest = fieldFocus?.focusRequest;
  const anchorRef = useRef<View>(null);
  const inputRef = useRef<{ focus: () => void }>(null);

  function scrollIntoView(): void {
    if (anchorRef.current) fieldFocus?.scrollToView(anchorRef.current);
  }

  const handleFocusRequest = useEffectEvent(() => {
    inputRef.current?.focus();
    scrollIntoView();
  });

  useEffect(() => {
    if (focusRequest?.name === name) handleFocusRequest();
  }, [focusRequest, name]);

  function validateValue(): void {
    void trigger(name);
  }

  function setValue(value: PathValue<PlanForm, Name>): void {
    field.onChange(value);
    if (fieldState.invalid) validateValue();
  }

  return {
    value: field.value,
    error: fieldState.error?.message,
    setValue,
    validateValue,
    scrollIntoView,
    anchorRef,
    inputRef,
  };
}
