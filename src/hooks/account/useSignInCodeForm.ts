import { useTranslation } from 'react-i18next';

import { LIMITS } from '@/constants/contract.generated';
import { useSingleFieldForm, type SingleFieldForm } from '@/hooks/forms/useSingleFieldForm';
import { useVerifySignInCodeMutation } from '@/store/api/accountApi';
import { useAppDispatch } from '@/store/hooks';
import { startSession } from '@/store/thunks/sessionThunks';
import { parseSignInCode } from '@/utils/account/parseSignInCode';
import { getErrorMessage } from '@/utils/errors/errorMessages';
import { SignInCodeForm } from '@/utils/forms/accountForms';

/** The code field. It submits itself when the last digit is typed, pasted or autofilled. */
export function useSignInCodeForm(email: string, onSignedIn: () => void): SingleFieldForm {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [verifySignInCode] = useVerifySignInCodeMutation();

  async function verifyCode(code: string): Promise<string | undefined> {
    try {
      const session = await verifySignInCode({ verifySignInCodeDto: { email, code } }).unwrap();
      await dispatch(startSession(session));
    } catch (error) {
      return getErrorMessage(error, t);
    }
    onSignedIn();
    return undefined;
  }

  const form = useSingleFieldForm({ model: SignInCodeForm, name: 'code', onSubmit: verifyCode });

  function setValue(text: string): void {
    const code = parseSignInCode(text, form.value);
    form.setValue(code);
    if (code.length === LIMITS.signInCodeLength) form.submitForm();
  }

  return { ...form, setValue };
}
