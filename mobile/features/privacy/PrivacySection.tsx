import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Row } from '@/components/Row';
import { Heading } from '@/components/Text';
import { useStrings } from '@/hooks/useStrings';
import { defineStrings } from '@/services/i18n';

const strings = defineStrings('privacySection', {
  en: { heading: 'Your data', hint: 'What is collected, and how to erase it', title: 'Privacy' },
  fr: { heading: 'Vos données', hint: 'Ce qui est collecté, et comment l’effacer', title: 'Vie privée' },
});

export function PrivacySection(): ReactNode {
  const t = useStrings(strings);
  return (
    <>
      <Heading>{t('heading')}</Heading>
      <Row
        icon="shield-checkmark-outline"
        title={t('title')}
        subtitle={t('hint')}
        onPress={() => router.push('/privacy')}
      />
    </>
  );
}
