import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedScrollHandler, useSharedValue } from 'react-native-reanimated';

import { QueryErrorState } from '@/components/feedback/QueryErrorState';
import { ArchivePlanButton } from '@/components/moderation/ArchivePlanButton';
import { PhotoCarousel } from '@/components/plan/detail/PhotoCarousel';
import { PlanPanel } from '@/components/plan/detail/PlanPanel';
import { PlanSections } from '@/components/plan/detail/PlanSections';
import { PlanSectionsSkeleton } from '@/components/plan/detail/PlanSectionsSkeleton';
import { ReviewsSection } from '@/components/reviews/ReviewsSection';
import { useDateSelection } from '@/hooks/plan/useDateSelection';
import { useCarouselPhotoSize } from '@/hooks/plan/usePhotoSizes';
import type { PlanDetailState } from '@/hooks/plan/usePlanDetail';
import { usePlanLinks } from '@/hooks/plan/usePlanLinks';
import type { PlanSummaryDto } from '@/store/api/api.generated';
import { useStyles, type Theme } from '@/theme';

import { ParallaxPhoto } from './ParallaxPhoto';
import { PlanDetailHeader } from './PlanDetailHeader';
import { PlanNotices } from './PlanNotices';
import { PriceBar } from './PriceBar';

interface PlanDetailContentProps extends PlanDetailState {
  summary: PlanSummaryDto;
  initialOccurrenceId: string | undefined;
}

export function PlanDetailContent({
  summary,
  detail,
  error,
  refetch,
  initialOccurrenceId,
  isInitialOccurrenceCancelled,
}: PlanDetailContentProps): ReactElement {
  const styles = useStyles(createStyles);
  const photoSize = useCarouselPhotoSize();
  const { sharePlan } = usePlanLinks();
  const dateSelection = useDateSelection(detail?.occurrences, initialOccurrenceId);
  const scrollOffset = useSharedValue(0);
  const handleScroll = useAnimatedScrollHandler((event) => scrollOffset.set(event.contentOffset.y));

  const occurrence = detail ? dateSelection.selectedOccurrence : summary.occurrence;
  const coverPhotos = summary.coverPhoto ? [summary.coverPhoto] : [];
  const photos = detail?.photos.length ? detail.photos : coverPhotos;

  return (
    <View style={styles.screen}>
      <PlanDetailHeader
        title={summary.title}
        photoHeight={photoSize.height}
        scrollOffset={scrollOffset}
        onShare={detail && (() => sharePlan(detail, occurrence))}
      />
      <Animated.ScrollView
        testID="plan-detail-scroll"
        onScroll={handleScroll}
        contentContainerStyle={styles.scrollContent}
      >
        <ParallaxPhoto height={photoSize.height} scrollOffset={scrollOffset}>
          <PhotoCarousel photos={photos} category={summary.category} {...photoSize} />
        </ParallaxPhoto>
        <PlanPanel plan={summary}>
          {detail && (
            <>
              <PlanNotices
                plan={detail}
                isInitialOccurrenceCancelled={isInitialOccurrenceCancelled}
              />
              <PlanSections plan={detail} dateSelection={dateSelection}>
                <ReviewsSection plan={detail} />
                <ArchivePlanButton planId={detail.id} />
              </PlanSections>
            </>
          )}
          {!detail && error !== undefined && (
            <QueryErrorState error={error} onRetry={refetch} isCompact />
          )}
          {!detail && error === undefined && <PlanSectionsSkeleton />}
        </PlanPanel>
      </Animated.ScrollView>
      <PriceBar summary={summary} detail={detail} occurrence={occurrence} />
    </View>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    screen: { flex: 1, backgroundColor: colors.surface },
    scrollContent: { flexGrow: 1 },
  });
