import { type Control, useForm, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useConfirmLeave } from '@/hooks/forms/useConfirmLeave';
import { useUnsentInput } from '@/hooks/forms/useUnsentInput';
import { showErrorToast } from '@/services/errorToast';
import { useCreateApplicationMutation } from '@/store/api/applicationsApi';
import { getFieldErrorMessage } from '@/utils/errors/errorMessages';
import { createFormResolver } from '@/utils/forms/createFormResolver';
import { abbreviateLink } from '@/utils/forms/linkRules';
import { ApplicationForm } from '@/utils/forms/moderationForms';

const TEXT_FIELDS = ['name', 'areaFocus', 'pitch'] as const;
export type ApplicationTextField = (typeof TEXT_FIELDS)[number];

interface ApplicationFormState {
  control: Control<ApplicationForm>;
  isSubmitting: boolean;
  /** An invalid text field takes the focus. If only links are invalid, `onInvalidLinks` is called. */
  submitForm: (onInvalidLinks: () => void) => Promise<void>;
}

/** Asks before the user leaves the screen with unsent input. */
export function useApplicationForm({
  name = '',
  areaFocus = '',
  pitch = '',
  links = [],
}: Partial<ApplicationForm>): ApplicationFormState {
  const { t } = useTranslation();
  const [createApplication] = useCreateApplicationMutation();
  const form = useForm<ApplicationForm>({
    resolver: createFormResolver(ApplicationForm),
    defaultValues: { name, areaFocus, pitch, links: links.map(abbreviateLink) },
  });
  const { control, handleSubmit, setError } = form;
  const { isDirty, isSubmitting } = useFormState({ control });
  useUnsentInput('application', form);
  useConfirmLeave(isDirty);

  async function sendApplication(values: ApplicationForm): Promise<void> {
    const { error } = await createApplication({ createApplicationDto: { ...values } });
    if (!error) return;

    showErrorToast(error);
    for (const field of TEXT_FIELDS) {
      const message = getFieldErrorMessage(error, field, t);
      if (message) setError(field, { message });
    }
  }

  function submitForm(onInvalidLinks: () => void): Promise<void> {
    return handleSubmit(sendApplication, (errors) => {
      if (!TEXT_FIELDS.some((field) => errors[field])) onInvalidLinks();
    })();
  }

  return { control, isSubmitting, submitForm };
}
