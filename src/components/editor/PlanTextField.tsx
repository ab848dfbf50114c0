import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { TextField, type TextFieldProps } from '@/components/ui/TextField';
import { usePlanField } from '@/hooks/editor/usePlanField';

interface PlanTextFieldProps extends Partial<TextFieldProps> {
  name: 'title' | 'body' | 'recommendation' | 'venueName' | 'priceMin' | 'priceMax' | 'websiteUrl';
}

/** Validates typed text when it loses focus. An empty field waits until the preview. */
export function PlanTextField({ name, style, ...fieldProps }: PlanTextFieldProps): ReactElement {
  const { t } = useTranslation();
  const { value, error, setValue, validateValue, anchorRef, inputRef } = usePlanField(name);

  return (
    <View ref={anchorRef} style={style}>
      <TextField
        ref={inputRef}
        label={t(`editor.fields.${name}`)}
        value={value}
        error={error}
        onChangeText={setValue}
        onBlur={value === '' || error ? undefined : validateValue}
        {...fieldProps}
      />
    </View>
  );
}
