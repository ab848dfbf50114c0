import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Logo } from '@/components/ui/Logo';
import { Text } from '@/components/ui/Text';
import { useIsShortWindow } from '@/hooks/ui/useIsShortWindow';
import { spacing } from '@/theme';

interface SignInHeaderProps {
  title: string;
  children: ReactNode;
}

/** On a short screen it omits the logo, so that the form fits above the keyboard. */
export function SignInHeader({ title, children }: SignInHeaderProps): ReactElement {
  const isShortWindow = useIsShortWindow();

  return (
    <View style={styles.header}>
      {!isShortWindow && (
        <View style={styles.logo}>
          <Logo size={52} />
        </View>
      )}
      <Text role="heading" variant={isShortWindow ? 'heading' : 'title'}>
        {title}
      </Text>
      <Text color="textSecondary">{children}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.xs },
  logo: { alignSelf: 'flex-start', marginBottom: spacing.md },
});
