import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/IconButton';
import { useUserLocation } from '@/hooks/location/useUserLocation';
import type { Position } from '@/utils/geo/position';

interface LocateButtonProps {
  /** `position` is null when the user could not be located in the city. */
  onLocate: (position: Position | null) => void;
}

export function LocateButton({ onLocate }: LocateButtonProps): ReactElement {
  const { t } = useTranslation();
  const { isDenied, isLocating, requestPosition } = useUserLocation();

  return (
    <IconButton
      icon={isDenied ? 'locate-outline' : 'locate'}
      variant="floating"
      color={isDenied ? 'textSecondary' : 'text'}
      aria-label={t('map.locate')}
      isLoading={isLocating}
      onPress={() => void requestPosition().then(onLocate)}
    />
  );
}
