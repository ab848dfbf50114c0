import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Button, type ButtonProps } from '@/components/ui/Button';
import { spacing } from '@/theme';

const MIN_BUTTON_WIDTH = 120;

interface ButtonPairProps {
  secondary: ButtonProps;
  primary: ButtonProps;
}

/** Two buttons of equal width, which stack under large text. One is disabled while the other loads. */
export function ButtonPair({ secondary, primary }: ButtonPairProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  const buttonStyle = [styles.button, { flexBasis: MIN_BUTTON_WIDTH * fontScale }];

  return (
    <View style={styles.pair}>
      <Button {...secondary} variant="secondary" disabled={primary.isLoading} style={buttonStyle} />
      <Button {...primary} disabled={secondary.isLoading} style={buttonStyle} />
    </View>
  );
}

const styles = StyleSheet.create({
  pair: { width: '100%', flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1, flexShrink: 1, paddingHorizontal: spacing.sm },
});
