import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import { showToast } from '@/services/toast';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { selectIsLocationDenied, selectUserPosition } from '@/store/slices/locationSlice';
import { locateUser } from '@/store/thunks/locationThunks';
import type { Position } from '@/utils/geo/position';

interface UserLocation {
  position: Position | null;
  isDenied: boolean;
  isLocating: boolean;
  /** Prompts for permission if needed. Resolves to null after showing a toast with the reason. */
  requestPosition: () => Promise<Position | null>;
}

export function useUserLocation(): UserLocation {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const position = useAppSelector(selectUserPosition);
  const isDenied = useAppSelector(selectIsLocationDenied);
  const [isLocating, setIsLocating] = useState(false);

  async function requestPosition(): Promise<Position | null> {
    setIsLocating(true);
    const result = await dispatch(locateUser({ canPrompt: true })).finally(() =>
      setIsLocating(false),
    );
    if (result.status === 'located') return result.position;

    const settingsAction = {
      label: t('location.openSettings'),
      onPress: () => void Linking.openSettings(),
    };
    showToast({
      message: t(`location.failures.${result.status}`),
      action: result.status === 'denied' ? settingsAction : undefined,
    });
    return null;
  }

  return { position, isDenied, isLocating, requestPosition };
}
