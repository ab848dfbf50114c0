import { useTranslation } from 'react-i18next';

import { showToast } from '@/services/toast';
import { useAppStore } from '@/store/hooks';
import { selectIsOnline } from '@/store/slices/networkSlice';

/** The returned function runs an action when online, and shows the offline toast otherwise. */
export function useRequireOnline(): (action: () => void) => void {
  const { t } = useTranslation();
  // Reading the state on press keeps list rows from re-rendering when connectivity changes.
  const store = useAppStore();

  return (action) => {
    if (selectIsOnline(store.getState())) action();
    else showToast({ message: t('errors.codes.OFFLINE'), tone: 'error' });
  };
}
