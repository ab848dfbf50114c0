import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { PersonRowSkeleton } from '@/components/creator/PersonRowSkeleton';
import { OfflineBanner } from '@/components/feedback/OfflineBanner';
import { QueryErrorState } from '@/components/feedback/QueryErrorState';
import { SignInInvitation } from '@/components/feedback/SignInInvitation';
import { Card } from '@/components/ui/Card';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { SkeletonGroup } from '@/components/ui/SkeletonGroup';
import { useCurrentUser } from '@/hooks/account/useCurrentUser';
import type { SignInReason } from '@/store/slices/accountPromptSlice';
import { spacing } from '@/theme';

const SKELETON_ROWS = [0, 1, 2, 3];

interface PeopleListScreenProps<Person> {
  title: string;
  signInReason: SignInReason;
  /** A member's query, skipped for a visitor. */
  query: { currentData?: { items: Person[] }; error?: unknown; refetch: () => unknown };
  emptyState: ReactElement;
  renderPerson: (person: Person) => ReactElement;
}

/** The layout and states that the Following and Blocked screens share. */
export function PeopleListScreen<Person extends { id: string }>({
  title,
  signInReason,
  query,
  emptyState,
  renderPerson,
}: PeopleListScreenProps<Person>): ReactElement {
  const currentUser = useCurrentUser();
  const people = query.currentData?.items;

  function renderContent(): ReactNode {
    if (!currentUser) return <SignInInvitation reason={signInReason} />;
    if (people?.length === 0) return emptyState;
    if (people) {
      return people.map((person) => (
        <Card key={person.id} style={styles.card}>
          {renderPerson(person)}
        </Card>
      ));
    }
    if (query.error) return <QueryErrorState error={query.error} onRetry={query.refetch} />;
    return (
      <SkeletonGroup style={styles.skeletons}>
        {SKELETON_ROWS.map((index) => (
          <Card key={index} style={styles.card}>
            <PersonRowSkeleton />
          </Card>
        ))}
      </SkeletonGroup>
    );
  }

  return (
    <Screen
      header={<ScreenHeader title={title} />}
      onRefresh={currentUser ? query.refetch : undefined}
      isScrollable
    >
      {people && <OfflineBanner />}
      {renderContent()}
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.md },
  skeletons: { gap: spacing.md },
});
