import { useTranslation } from 'react-i18next';

import { useConfirm } from '@/hooks/ui/useConfirm';

/** The returned function asks whether to drop unsaved input, and calls `onDiscard` if so. */
export function useConfirmDiscard(): (onDiscard: () => void) => Promise<void> {
  const { t } = useTranslation();
  const confirm = useConfirm();

  return async (onDiscard) => {
    const isConfirmed = await confirm({
      title: t('common.discard.title'),
      message: t('common.discard.message'),
      confirmLabel: t('common.discard.confirm'),
      cancelLabel: t('common.discard.cancel'),
      isDestructive: true,
    });
    if (isConfirmed) onDiscard();
  };
}
