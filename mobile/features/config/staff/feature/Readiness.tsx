import type { FeatureKey } from '@belfry/core/catalogue/catalogue';
import type { ReactNode } from 'react';
import { Button } from '@/components/Button';
import { Row } from '@/components/Row';
import { useStrings } from '@/hooks/useStrings';
import { useIsWide } from '@/hooks/useWindow';
import { openEditor, useReadiness } from '../catalogue/useReadiness';
import { useInsights } from '../draft/draft.service';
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
