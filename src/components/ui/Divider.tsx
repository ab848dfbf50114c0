import type { ReactElement } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { useTheme } from '@/theme';

interface DividerProps {
  style?: StyleProp<ViewStyle>;
}

export function Divider({ style }: DividerProps): ReactElement {
  const { colors } = useTheme();

  return <View style={[{ height: 1, backgroundColor: colors.border }, style]} />;
}
