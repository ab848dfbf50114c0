import type { SignInResultDto } from '@/store/api/api.generated';
import { signedIn } from '@/store/slices/sessionSlice';
import type { AppThunk } from '@/store/storeTypes';

export function startSession({ user, ...tokens }: SignInResultDto): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { tokenManager }) => {
    await tokenManager.setTokens(tokens);
    dispatch(signedIn(user));
  };
}
