import { manifestOf, type FeatureKey } from '@belfry/core/catalogue/catalogue';
import { permissionNames } from '@belfry/core/privacy/collected';
import type { ReactNode } from 'react';
import { Fact } from '@/components/Fact';
import { PersonalData } from '@/components/PersonalData';
import { useStrings } from '@/hooks/useStrings';
import { useLanguage } from '@/store/languageStore';
import { Panel } from '../Panel';
import { featureStrings } from './strings';

export function DataUse({ featureKey }: { featureKey: FeatureKey }): ReactNode {
  const t = useStrings(featureStrings);
  const language = useLanguage();
  const { personalData, permissions } = manifestOf(featureKey);
  const names = permissions.map((permission) => permissionNames[permission][language]).join(', ');
  return (
    <Panel title={t('privacy')}>
      <PersonalData items={personalData} />
      {personalData.length === 0 && <Fact icon="shield-checkmark-outline" text={t('noPersonalData')} />}
      <Fact icon="phone-portrait-outline" text={names ? t('permissions', { names }) : t('noPermissions')} />
    </Panel>
  );
}
