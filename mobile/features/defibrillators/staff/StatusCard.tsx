import { problemLabels } from '@belfry/core/defibrillators/labels';
import {
  setDefibrillatorStatus,
  type Fault,
  type StaffDefibrillator,
} from '@belfry/core/defibrillators/staffApi';
import type { ReactNode } from 'react';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Inline } from '@/components/Layout';
import { Pill } from '@/components/Pill';
import { Row } from '@/components/Row';
import { Heading } from '@/components/Text';
import { useApiAction } from '@/hooks/useApi';
import { useFormats } from '@/hooks/useConfig';
import { useStrings } from '@/hooks/useStrings';
import { useLanguage } from '@/store/languageStore';
import { statusLooks, StatusPill } from '../status';
import { staffDefibrillatorStrings } from './strings';

const verdicts = setDefibrillatorStatus.body.shape.status.options;

function FaultRow({ fault }: { fault: Fault }): ReactNode {
  const t = useStrings(staffDefibrillatorStrings);
  return (
    <Row
      title={problemLabels[fault.problem][useLanguage()]}
      subtitle={[fault.comment, useFormats().dateTime(fault.createdAt, 'long')]}
      trailing={
        <Pill tone={fault.handled ? 'neutral' : 'bad'} label={t(fault.handled ? 'handled' : 'open')} />
      }
    />
  );
}

/** A defibrillator's status, what residents reported, and the verdicts that staff can give. */
export function StatusCard({ item }: { item: StaffDefibrillator }): ReactNode {
  const t = useStrings(staffDefibrillatorStrings);
  const setting = useApiAction(setDefibrillatorStatus, { done: t('statusSet') });
  return (
    <Card role="group" aria-label={t('status')}>
      <Inline wrap spread>
        <Heading>{item.name}</Heading>
        <StatusPill status={item.status} />
      </Inline>
      {item.issues.map((fault) => (
        <FaultRow key={fault.id} fault={fault} />
      ))}
      <Inline wrap>
        {verdicts
          .filter((status) => status !== item.status)
          .map((status) => (
            <Button
              key={status}
              kind="secondary"
              icon={statusLooks[status].icon}
              label={t(status)}
              busy={setting.isPending}
              onPress={() => setting.mutate({ params: { id: item.id }, body: { status } })}
            />
          ))}
      </Inline>
    </Card>
  );
}
