import { type ReactElement, type ReactNode, useState } from 'react';

import { Sheet } from '@/components/ui/Sheet';
import { useConfirmDiscard } from '@/hooks/forms/useConfirmDiscard';

interface FormSheetProps {
  title: string;
  onClose: () => void;
  /** The form reports through `onDirtyChange` whether it holds unsaved input. */
  renderForm: (onDirtyChange: (isDirty: boolean) => void) => ReactNode;
}

/** A sheet that is open while mounted, and asks before it closes with unsaved input. */
export function FormSheet({ title, onClose, renderForm }: FormSheetProps): ReactElement {
  const confirmDiscard = useConfirmDiscard();
  const [isDirty, setIsDirty] = useState(false);

  return (
    <Sheet
      isOpen
      title={title}
      isDismissible={!isDirty}
      onClose={onClose}
      onDismissAttempt={() => void confirmDiscard(onClose)}
    >
      {renderForm(setIsDirty)}
    </Sheet>
  );
}
