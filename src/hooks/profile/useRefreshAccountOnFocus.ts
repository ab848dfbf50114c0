import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';

import { baseApi } from '@/store/api/baseApi';
import { useAppDispatch } from '@/store/hooks';

/** A reviewer can change the user's role or application while the app stays in the foreground. */
export function useRefreshAccountOnFocus(): void {
  const dispatch = useAppDispatch();
  const isFocused = useIsFocused();

  useEffect(() => {
    if (isFocused) dispatch(baseApi.util.invalidateTags(['CurrentUser', 'Application']));
  }, [dispatch, isFocused]);
}
