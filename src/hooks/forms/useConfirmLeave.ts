import { useNavigation, usePreventRemove } from '@react-navigation/native';

import { useConfirmDiscard } from './useConfirmDiscard';

/** Asks before the user leaves the screen while `hasUnsavedInput` is true. */
export function useConfirmLeave(hasUnsavedInput: boolean): void {
  const navigation = useNavigation();
  const confirmDiscard = useConfirmDiscard();

  usePreventRemove(hasUnsavedInput, ({ data }) => {
    void confirmDiscard(() => navigation.dispatch(data.action));
  });
}
