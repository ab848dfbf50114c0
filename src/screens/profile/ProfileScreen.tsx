import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ReminderRestrictionBanner } from '@/components/collections/ReminderRestrictionBanner';
import { OfflineBanner } from '@/components/feedback/OfflineBanner';
import { SignInInvitation } from '@/components/feedback/SignInInvitation';
import { ReviewQueueRow } from '@/components/moderation/ReviewQueueRow';
import { AccountCard } from '@/components/profile/AccountCard';
import { BecomeCreatorCard } from '@/components/profile/BecomeCreatorCard';
import { BlockedRow } from '@/components/profile/BlockedRow';
import { CreatorEntries } from '@/components/profile/CreatorEntries';
import { DeleteAccountButton } from '@/components/profile/DeleteAccountButton';
import { FollowingRow } from '@/components/profile/FollowingRow';
import { PreferenceRows } from '@/components/profile/PreferenceRows';
import { RemindersRow } from '@/components/profile/RemindersRow';
import { SignOutRow } from '@/components/profile/SignOutRow';
import { Card } from '@/components/ui/Card';
import { LargeHeader } from '@/components/ui/LargeHeader';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { useCurrentUser } from '@/hooks/account/useCurrentUser';
import { useRefreshAccountOnFocus } from '@/hooks/profile/useRefreshAccountOnFocus';

export function ProfileScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const user = useCurrentUser();
  useRefreshAccountOnFocus();

  return (
    // The key resets the scroll position when the account changes.
    <Screen key={user?.id} isTab isScrollable header={<LargeHeader title={t('profile.title')} />}>
      <OfflineBanner />
      {user ? (
        <AccountCard user={user} />
      ) : (
        <Card>
          <SignInInvitation reason="profile" isCompact />
        </Card>
      )}

      {user?.role === 'creator' && <CreatorEntries creatorId={user.id} />}
      {user?.role === 'reviewer' && (
        <ListGroup>
          <ReviewQueueRow />
        </ListGroup>
      )}

      <ReminderRestrictionBanner />
      <ListGroup>
        {user && <RemindersRow user={user} />}
        <PreferenceRows />
        {user && <FollowingRow />}
      </ListGroup>

      {(!user || user.role === 'member') && <BecomeCreatorCard />}

      <ListGroup>
        <ListRow
          icon="shield-checkmark-outline"
          title={t('about.title')}
          onPress={() => navigation.navigate('About')}
        />
        {user && <BlockedRow />}
        {user && <SignOutRow />}
      </ListGroup>

      {user && <DeleteAccountButton userRole={user.role} />}
    </Screen>
  );
}
