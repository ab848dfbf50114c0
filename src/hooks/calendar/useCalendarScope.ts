import { useState } from 'react';

import { useCurrentUser } from '@/hooks/account/useCurrentUser';
import { useRequireAccount } from '@/hooks/account/useRequireAccount';

export type CalendarScope = 'all' | 'saved';

interface CalendarScopeState {
  scope: CalendarScope;
  selectScope: (scope: CalendarScope) => void;
}

export function useCalendarScope(): CalendarScopeState {
  const currentUser = useCurrentUser();
  const requireAccount = useRequireAccount();
  // Storing who selected 'saved' makes the scope return to 'all' when that user signs out.
  const [savedScopeUserId, setSavedScopeUserId] = useState<string | null>(null);

  function selectScope(scope: CalendarScope): void {
    if (scope === 'saved') {
      requireAccount('myPlans', (user) => setSavedScopeUserId(user.id));
    } else {
      setSavedScopeUserId(null);
    }
  }

  return { scope: currentUser?.id === savedScopeUserId ? 'saved' : 'all', selectScope };
}
