import { useState, type ReactElement } from 'react';
import { Trans, useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AboutSections } from '@/components/about/AboutSections';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { sizes, spacing } from '@/theme';

/** Opens the terms in a sheet, so that the typed email and the pending action are kept. */
export function TermsLink(): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);

  function closeTerms(): void {
    setIsOpen(false);
  }

  return (
    <>
      <Touchable role="link" onPress={() => setIsOpen(true)} style={styles.link}>
        <Text variant="caption" color="textSecondary" align="center">
          <Trans
            t={t}
            i18nKey="account.email.terms"
            components={{
              terms: <Text color="primary" weight="semiBold" style={styles.underlined} />,
            }}
          />
        </Text>
      </Touchable>
      <Sheet
        isOpen={isOpen}
        onClose={closeTerms}
        title={t('about.title')}
        footer={<Button label={t('common.done')} onPress={closeTerms} />}
      >
        <AboutSections isFlat />
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  link: { minHeight: sizes.touchTarget, justifyContent: 'center', marginVertical: -spacing.sm },
  underlined: { textDecorationLine: 'underline' },
});
