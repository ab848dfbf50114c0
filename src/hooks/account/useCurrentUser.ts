import type { UserDto } from '@/store/api/api.generated';
import { useAppSelector } from '@/store/hooks';
import { selectCurrentUser } from '@/store/slices/sessionSlice';

/** Returns null for a visitor. */
export function useCurrentUser(): UserDto | null {
  return useAppSelector(selectCurrentUser);
}
