import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { spacing } from '@/theme';

import cabanyalImage from '../../../assets/illustrations/cabanyal.webp';

interface IllustratedCardProps {
  title: string;
  subtitle: string;
  onPress: () => void;
}

export function IllustratedCard({ title, subtitle, onPress }: IllustratedCardProps): ReactElement {
  return (
    <Card onPress={onPress} style={styles.card}>
      <View aria-hidden style={styles.illustration}>
        <Image source={cabanyalImage} style={StyleSheet.absoluteFill} />
      </View>
      <ListRow title={title} subtitle={subtitle} hasChevron style={styles.row} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', minHeight: 88 },
  illustration: { width: '29%' },
  row: { flex: 1, paddingHorizontal: spacing.md, paddingVertical: spacing.md },
});
