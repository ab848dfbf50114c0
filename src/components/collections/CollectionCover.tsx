import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { PlanPhoto } from '@/components/plan/PlanPhoto';
import { Icon } from '@/components/ui/Icon';
import type { PlanDetailDto } from '@/store/api/api.generated';
import { spacing, useStyles, type Theme } from '@/theme';

const GAP = spacing.xxs;

interface CollectionCoverProps {
  plans: PlanDetailDto[];
  width: number;
  height: number;
  borderRadius: number;
}

/** A mosaic of the first plan's cover beside up to two smaller ones. */
export function CollectionCover({
  plans,
  width,
  height,
  borderRadius,
}: CollectionCoverProps): ReactElement {
  const styles = useStyles(createStyles);
  const frameStyle = { width, height, borderRadius };

  if (plans.length === 0) {
    return (
      <View style={[styles.empty, frameStyle]}>
        <Icon name="bookmark-outline" size={Math.max(20, height / 4)} color="textSecondary" />
      </View>
    );
  }

  const [mainPlan, ...sidePlans] = plans.slice(0, 3);
  const mainWidth = sidePlans.length > 0 ? Math.round((width * 2) / 3) : width;
  const sideSize = {
    width: width - mainWidth - GAP,
    height: sidePlans.length > 1 ? (height - GAP) / 2 : height,
  };

  return (
    <View style={[styles.mosaic, frameStyle]}>
      <PlanPhoto
        photo={mainPlan.coverPhoto}
        category={mainPlan.category}
        width={mainWidth}
        height={height}
      />
      <View style={styles.side}>
        {sidePlans.map((plan) => (
          <PlanPhoto key={plan.id} photo={plan.coverPhoto} category={plan.category} {...sideSize} />
        ))}
      </View>
    </View>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    empty: { alignItems: 'center', justifyContent: 'center', backgroundColor: colors.skeleton },
    mosaic: { flexDirection: 'row', gap: GAP, overflow: 'hidden' },
    side: { gap: GAP },
  });
