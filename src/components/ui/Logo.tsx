import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';

import { logoColors } from '@/theme';

const ASPECT_RATIO = 82 / 122;

interface LogoProps {
  /** The height in points. */
  size?: number;
}

export function Logo({ size = 40 }: LogoProps): ReactElement {
  return (
    <Svg aria-hidden width={size * ASPECT_RATIO} height={size} viewBox="23 3 82 122">
      <Path
        fill={logoColors.pin}
        fillRule="evenodd"
        d="M64 26c-23.2 0-41 17.4-41 40 0 24.5 22.6 44.6 37 56.6a6.3 6.3 0 0 0 8 0c14.4-12 37-32.1 37-56.6 0-22.6-17.8-40-41-40Zm0 25a15 15 0 1 1 0 30 15 15 0 0 1 0-30Z"
      />
      <Path fill={logoColors.leaf} d="M64 22C65 9 77 1 96 4c-2 14-14 22-32 18Z" />
    </Svg>
  );
}
