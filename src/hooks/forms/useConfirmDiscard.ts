import { useTranslation } from 'react-i18next';

import { useConfirm } from '@/hooks/ui/useConfirm';

/** The returned function asks whether to drop unsaved input, and calls `onDiscard` if so. */
export function useConfirmDiscard(): (onDiscard: () => void) => Promise<void> {
  const { t } = useTranslation();
  const confirm = useConfirm();

  return async (onDiscard) => {
    const isConfirmed = await confirm({
      title: t('creator.discard.title'),
      message: t('creator.discard.message'),
      confirmLabel: t('creator.discard.confirm'),
      cancelLabel: t('creator.discard.cancel'),
      isDestructive: true,
    });
    if (isConfirmed) onDiscard();
  };
}
