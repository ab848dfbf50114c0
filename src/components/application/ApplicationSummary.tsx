import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SocialLinkButton } from '@/components/creator/SocialLinkButton';
import { Avatar } from '@/components/ui/Avatar';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { useNow } from '@/hooks/time/useNow';
import { useLanguage } from '@/i18n/useLanguage';
import type { ApplicationDto } from '@/store/api/api.generated';
import { spacing } from '@/theme';
import { formatTimeAgo } from '@/utils/dates/formatDates';

interface ApplicationSummaryProps {
  application: ApplicationDto;
  /** Actions at the end of the card. */
  children?: ReactNode;
}

export function ApplicationSummary({
  application,
  children,
}: ApplicationSummaryProps): ReactElement {
  const { t } = useTranslation();
  const { name, areaFocus, pitch, links, createdAt } = application;
  const time = formatTimeAgo(createdAt, useNow(), useLanguage());

  return (
    <Card style={styles.card}>
      <ListRow
        leading={<Avatar name={name} size={48} />}
        title={name}
        subtitle={t('application.sentAt', { time })}
        style={styles.applicant}
      />
      <Badge label={areaFocus} icon="compass-outline" tone="primary" style={styles.areaFocus} />
      <Text selectable>{pitch}</Text>
      {links.length > 0 && (
        <View style={styles.links}>
          {links.map((link) => (
            <SocialLinkButton key={link} link={link} />
          ))}
        </View>
      )}
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 10, padding: spacing.md },
  applicant: { paddingVertical: 0 },
  areaFocus: { alignSelf: 'flex-start' },
  links: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
