import { useEffect } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';

import { useAppStore } from '@/store/hooks';
import { selectCurrentUserId } from '@/store/slices/sessionSlice';
import {
  selectUnsentInput,
  unsentInputRestored,
  unsentInputStored,
} from '@/store/slices/unsentInputSlice';

/**
 * An expired session unmounts a member's form. This keeps the form's values, and restores them
 * when the same user next opens the form named `formKey`.
 */
export function useUnsentInput<Values extends FieldValues>(
  formKey: string,
  { getValues, setValues }: UseFormReturn<Values>,
): void {
  const { dispatch, getState } = useAppStore();

  useEffect(() => {
    const inputKey = `${selectCurrentUserId(getState())}/${formKey}`;
    const unsentValues = selectUnsentInput(getState(), inputKey);
    if (unsentValues) {
      setValues(unsentValues as Values, { shouldDirty: true });
      dispatch(unsentInputRestored(inputKey));
    }

    return () => {
      const isSignedOut = selectCurrentUserId(getState()) === null;
      if (isSignedOut) dispatch(unsentInputStored({ inputKey, values: getValues() }));
    };
  }, [dispatch, formKey, getState, getValues, setValues]);
}
