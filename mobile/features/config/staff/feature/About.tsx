import { manifestOf, type FeatureKey } from '@belfry/core/catalogue/catalogue';
import { permissionNames } from '@belfry/core/privacy/collected';
import type { ReactNode } from 'react';
import { Button } from '@/components/Button';
import { Fact } from '@/components/Fact';
import { PersonalData } from '@/components/PersonalData';
import { Row } from '@/components/Row';
import { useStrings } from '@/hooks/useStrings';
import { useIsWide } from '@/hooks/useWindow';
import { useLanguage } from '@/store/languageStore';
import { openEditor, useReadiness } from '../catalogue/useReadiness';
import { useInsights } from '../draft/draft.service';
import { Panel } from '../Panel';
import { featureStrings } from './strings';

export function Readiness({ featureKey }: { featureKey: FeatureKey }): ReactNode {
  const t = useStrings(featureStrings);
  const insight = useInsights()(featureKey);
  const { lacks, content, opens } = useReadiness(insight);
  const wide = useIsWide();
  if (!insight) return null;
  const ready = lacks.length === 0;
  const toEditor = <Button kind="secondary" label={t('openEditor')} onPress={() => openEditor(featureKey)} />;
  return (
    <Row
      icon={ready ? 'checkmark-circle-outline' : 'warning-outline'}
      tone={ready ? 'good' : 'warning'}
      title={ready ? t('ready') : lacks.join('\n')}
      subtitle={[[content, opens].filter(Boolean).join(' · '), ...insight.openWork]}
      trailing={wide && toEditor}
    >
      {!wide && toEditor}
    </Row>
  );
}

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
