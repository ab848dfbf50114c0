import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { PlanPhoto } from '@/components/plan/PlanPhoto';
import { IconTile } from '@/components/ui/IconTile';
import { useRowPhotoSize } from '@/hooks/plan/usePhotoSizes';
import { useIsLargeText } from '@/hooks/ui/useIsLargeText';
import { radii } from '@/theme';
import type { ManagedPlan } from '@/utils/managePlans/managedPlans';

export function ManagedPlanCover({ coverPhoto, category, status }: ManagedPlan): ReactElement {
  const size = useRowPhotoSize();
  const isLargeText = useIsLargeText();
  const style = [
    styles.cover,
    !isLargeText && styles.stretched,
    { minHeight: size.height },
    status === 'archived' && styles.dimmed,
  ];

  if (!coverPhoto && !category) {
    return <IconTile icon="image-outline" tone="neutral" size={size.width} style={style} />;
  }
  // PlanPhoto reads the category only when it has no photo.
  return <PlanPhoto photo={coverPhoto} category={category ?? 'event'} {...size} style={style} />;
}

const styles = StyleSheet.create({
  cover: { borderRadius: radii.input },
  stretched: { height: 'auto' },
  dimmed: { opacity: 0.5 },
});
