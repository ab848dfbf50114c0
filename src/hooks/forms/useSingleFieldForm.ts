import type { ClassConstructor } from 'class-transformer';
import { useController, useForm, useFormState, type FieldValues } from 'react-hook-form';

import { useExclusiveTask } from '@/hooks/ui/useExclusiveTask';
import { createFormResolver } from '@/utils/forms/createFormResolver';

interface SingleFieldFormOptions<Model> {
  model: ClassConstructor<Model>;
  name: keyof Model & string;
  defaultValue?: string;
  /** Receives the validated value. Resolves to the message to show beside the field, if any. */
  onSubmit: (value: string) => Promise<string | undefined>;
}

export interface SingleFieldForm {
  value: string;
  errorMessage: string | undefined;
  isSubmitting: boolean;
  setValue: (value: string) => void;
  submitForm: () => void;
}

/** A form with one text field, validated by the rules of `model`. */
export function useSingleFieldForm<Model extends FieldValues>({
  model,
  name,
  defaultValue = '',
  onSubmit,
}: SingleFieldFormOptions<Model>): SingleFieldForm {
  const { clearErrors, control, handleSubmit, setError } = useForm<FieldValues>({
    resolver: createFormResolver<FieldValues>(model),
    defaultValues: { [name]: defaultValue },
    reValidateMode: 'onSubmit',
  });
  const { field, fieldState } = useController({ control, name });
  const { isSubmitting } = useFormState({ control });
  const runExclusively = useExclusiveTask();

  const validateAndSubmit = handleSubmit(async (values) => {
    const message = await onSubmit(values[name]);
    if (message) setError(name, { message });
  });

  function setValue(value: string): void {
    clearErrors();
    field.onChange(value);
  }

  return {
    value: field.value,
    errorMessage: fieldState.error?.message,
    isSubmitting,
    setValue,
    submitForm: () => runExclusively(validateAndSubmit),
  };
}
