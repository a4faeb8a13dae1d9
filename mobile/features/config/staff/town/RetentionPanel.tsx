import type { ReactNode } from 'react';
import { NumberField } from '@/components/form/NumberField';
import { useStrings } from '@/hooks/useStrings';
import { Panel } from '../Panel';
import type { TownFormProps } from './HallFields';
import { townStrings } from './strings';

export function RetentionPanel({ form }: TownFormProps): ReactNode {
  const t = useStrings(townStrings);
  return (
    <Panel title={t('personalData')}>
      <NumberField form={form} name="retentionMonths" label={t('retention')} hint={t('retentionHint')} />
    </Panel>
  );
}
