import { isFeatureKey, manifestOf } from '@belfry/core/catalogue/catalogue';
import { isEnabled } from '@belfry/core/config/availability';
import { alwaysCollected, permissionNames } from '@belfry/core/privacy/collected';
import type { ReactNode } from 'react';
import { Banner } from '@/components/Banner';
import { PersonalData } from '@/components/PersonalData';
import { Row } from '@/components/Row';
import { Screen } from '@/components/Screen';
import { Heading, Text } from '@/components/Text';
import { useFeatures, useTown } from '@/hooks/useConfig';
import { useStrings } from '@/hooks/useStrings';
import { useLanguage } from '@/store/languageStore';
import { Erasing } from './Erasing';
import { privacyStrings } from './strings';

const permissions = [
  { name: 'notifications', icon: 'notifications-outline' },
  { name: 'location', icon: 'location-outline' },
  { name: 'photos', icon: 'camera-outline' },
] as const;

export function PrivacyScreen(): ReactNode {
  const t = useStrings(privacyStrings);
  const language = useLanguage();
  const { retentionMonths } = useTown();
  const enabled = useFeatures().flatMap(({ key, label, icon, availability }) =>
    isFeatureKey(key) && isEnabled(availability) ? { ...manifestOf(key), label, icon } : [],
  );
  return (
    <Screen title={t('title')} back="/settings">
      <Banner icon="shield-checkmark-outline" text={t('kept', { count: retentionMonths })} />

      <Heading>{t('collected')}</Heading>
      <Row icon="phone-portrait-outline" title={t('always')}>
        <PersonalData items={alwaysCollected} />
      </Row>
      {enabled
        .filter(({ personalData }) => personalData.length > 0)
        .map(({ key, icon, label, personalData }) => (
          <Row key={key} role="group" aria-label={label} icon={icon} title={label}>
            <PersonalData items={personalData} />
          </Row>
        ))}

      <Heading>{t('permissions')}</Heading>
      <Text variant="small" colour="muted">
        {t('permissionsHint')}
      </Text>
      {permissions.map(({ name, icon }) => {
        const users = [
          ...(name === 'notifications' ? [t('alerts')] : []),
          ...enabled.filter((feature) => feature.permissions.includes(name)).map(({ label }) => label),
        ];
        return (
          users.length > 0 && (
            <Row key={name} icon={icon} title={permissionNames[name][language]} subtitle={users.join(', ')} />
          )
        );
      })}

      <Heading>{t('rights')}</Heading>
      <Erasing />
    </Screen>
  );
}
