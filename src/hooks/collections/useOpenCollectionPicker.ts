import { useRequireAccount } from '@/hooks/account/useRequireAccount';
import { useRequireOnline } from '@/hooks/account/useRequireOnline';
import { useAppDispatch } from '@/store/hooks';
import { saveTargetSelected, type SaveTarget } from '@/store/slices/collectionPickerSlice';

export function useOpenCollectionPicker(): (target: SaveTarget) => void {
  const dispatch = useAppDispatch();
  const requireOnline = useRequireOnline();
  const requireAccount = useRequireAccount();

  return (target) =>
    requireOnline(() => requireAccount('save', () => dispatch(saveTargetSelected(target))));
}
