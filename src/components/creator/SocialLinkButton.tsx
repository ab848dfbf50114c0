import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { usePlanLinks } from '@/hooks/plan/usePlanLinks';
import { describeSocialLink } from '@/utils/links/socialLinks';

export function SocialLinkButton({ link }: { link: string }): ReactElement {
  const { openWebsite } = usePlanLinks();
  const { icon, host, label } = describeSocialLink(link);

  return (
    <Button
      size="small"
      variant="secondary"
      icon={icon}
      label={label}
      aria-label={label === host ? host : `${label}, ${host}`}
      onPress={() => openWebsite(link)}
    />
  );
}
