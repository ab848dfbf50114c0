import type { SignInResultDto } from '@/store/api/api.generated';

/** The AsyncStorage entries that a sign-in leaves on the phone, in redux-persist's format. */
export function createSignedInStorageEntries({
  user,
}: SignInResultDto): [key: string, value: string][] {
  return [['persist:session', JSON.stringify({ user: JSON.stringify(user) })]];
}
