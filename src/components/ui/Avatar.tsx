import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, useTheme } from '@/theme';
import { getInitials } from '@/utils/text/getInitials';

import { Text } from './Text';

const MIN_TWO_INITIALS_SIZE = 28;

interface AvatarProps {
  name: string;
  size?: number;
}

function hashName(name: string): number {
  return [...name].reduce((sum, character) => sum + character.charCodeAt(0), 0);
}

/** A person's initials, on a color that is the same wherever `name` appears. */
export function Avatar({ name, size = 36 }: AvatarProps): ReactElement {
  const palette = Object.values(useTheme().categoryColors);
  const backgroundColor = palette[hashName(name) % palette.length];
  const initials = getInitials(name).slice(0, size < MIN_TWO_INITIALS_SIZE ? 1 : 2);
  const fontSize = Math.max(10, Math.round(size * 0.38));

  return (
    <View aria-hidden style={[styles.avatar, { width: size, height: size, backgroundColor }]}>
      <Text
        weight="bold"
        color="onPrimary"
        allowFontScaling={false}
        style={{ fontSize, lineHeight: Math.round(fontSize * 1.3) }}
      >
        {initials.join('')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
});
