import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton, type IconButtonProps } from './IconButton';

export interface BackButtonProps {
  icon?: 'chevron-back' | 'close';
  variant?: IconButtonProps['variant'];
  /** Defaults to going back in the navigator. */
  onPress?: () => void;
}

export function BackButton({
  icon = 'chevron-back',
  variant,
  onPress,
}: BackButtonProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <IconButton
      icon={icon}
      variant={variant}
      aria-label={icon === 'close' ? t('common.close') : t('common.back')}
      onPress={onPress ?? navigation.goBack}
    />
  );
}
