import {
  useForm,
  useFormState,
  useWatch,
  type FieldErrors,
  type FieldValues,
  type Path,
  type PathValue,
  type UseFormProps,
} from 'react-hook-form';

interface SheetFormOptions<Model extends FieldValues> extends UseFormProps<Model> {
  onDirtyChange: (isDirty: boolean) => void;
  onSubmit: (values: Model) => void;
}

interface SheetForm<Model extends FieldValues> {
  values: Model;
  errors: FieldErrors<Model>;
  setValue: <Name extends Path<Model>>(name: Name, value: PathValue<Model, Name>) => void;
  submitForm: () => void;
}

/** A form whose rules span several fields: once submitted, each change validates all of them. */
export function useSheetForm<Model extends FieldValues>({
  onDirtyChange,
  onSubmit,
  ...formOptions
}: SheetFormOptions<Model>): SheetForm<Model> {
  const { control, handleSubmit, setValue, trigger } = useForm<Model>(formOptions);
  const values = useWatch({ control, compute: (formValues: Model) => ({ ...formValues }) });
  const { errors, isSubmitted } = useFormState({ control });

  return {
    values,
    errors,
    setValue: (name, value) => {
      setValue(name, value);
      onDirtyChange(true);
      if (isSubmitted) void trigger();
    },
    submitForm: handleSubmit(onSubmit),
  };
}
