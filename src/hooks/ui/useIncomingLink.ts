import { useEffect, useEffectEvent } from 'react';

import { subscribeToLinks } from '@/services/incomingLinks';
import { useServices } from '@/services/ServicesContext';

/** Calls `onLink` for each deep link or pressed reminder that arrives while mounted. */
export function useIncomingLink(onLink: () => void): void {
  const { notificationAccess } = useServices();
  const handleLink = useEffectEvent(onLink);

  useEffect(() => subscribeToLinks(notificationAccess, () => handleLink()), [notificationAccess]);
}
