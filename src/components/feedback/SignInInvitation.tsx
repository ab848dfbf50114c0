import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { PostcardIllustration } from '@/components/account/PostcardIllustration';
import { useRequireAccount } from '@/hooks/account/useRequireAccount';
import { useIsShortWindow } from '@/hooks/ui/useIsShortWindow';
import type { SignInReason } from '@/store/slices/accountPromptSlice';
import { spacing, type IconName } from '@/theme';

import { StateView } from './StateView';

const BADGE_ICONS: Partial<Record<SignInReason, IconName>> = {
  upcoming: 'notifications',
  myPlans: 'calendar',
  follow: 'people',
  apply: 'create',
  profile: 'heart',
};

interface SignInInvitationProps {
  reason: SignInReason;
  isCompact?: boolean;
}

/** Shown to a visitor in place of content that needs an account. */
export function SignInInvitation({ reason, isCompact }: SignInInvitationProps): ReactNode {
  const { t } = useTranslation();
  const requireAccount = useRequireAccount();
  const isShortWindow = useIsShortWindow();
  const icon = BADGE_ICONS[reason] ?? 'bookmark';

  return (
    <StateView
      illustration={
        <PostcardIllustration badgeIcon={icon} isCompact={isCompact || isShortWindow} />
      }
      title={t(`account.reasons.${reason}.title`)}
      message={t(`account.reasons.${reason}.message`)}
      action={{ label: t('account.signIn'), onPress: () => requireAccount(reason) }}
      style={isCompact && styles.compact}
    />
  );
}

const styles = StyleSheet.create({
  compact: { gap: spacing.md, paddingVertical: spacing.lg },
});
