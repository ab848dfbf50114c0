import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { QueryErrorState } from '@/components/feedback/QueryErrorState';
import { SignInInvitation } from '@/components/feedback/SignInInvitation';
import { PlanRowSkeleton } from '@/components/plan/PlanRowSkeleton';
import { Skeleton } from '@/components/ui/Skeleton';
import { SkeletonGroup } from '@/components/ui/SkeletonGroup';
import { useCurrentUser } from '@/hooks/account/useCurrentUser';
import { spacing } from '@/theme';

interface SavedPlansPlaceholderProps {
  signInReason: 'collections' | 'upcoming';
  error: unknown;
  onRetry: () => void;
  /** Replaces the skeleton of a list of rows. */
  skeleton?: ReactElement;
}

/** What a screen of saved plans shows while it has no data. */
export function SavedPlansPlaceholder({
  signInReason,
  error,
  onRetry,
  skeleton,
}: SavedPlansPlaceholderProps): ReactElement {
  const user = useCurrentUser();
  if (!user) return <SignInInvitation reason={signInReason} />;
  if (error) return <QueryErrorState error={error} onRetry={onRetry} />;

  return (
    skeleton ?? (
      <SkeletonGroup style={styles.skeleton}>
        <Skeleton width={140} height={20} />
        <PlanRowSkeleton />
        <PlanRowSkeleton />
        <PlanRowSkeleton />
      </SkeletonGroup>
    )
  );
}

const styles = StyleSheet.create({
  skeleton: { gap: 10, paddingTop: spacing.sm },
});
