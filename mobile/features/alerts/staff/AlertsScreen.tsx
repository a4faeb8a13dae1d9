import { alertStatus, type Alert } from '@belfry/core/alerts/api';
import { listSentAlerts, withdrawAlert } from '@belfry/core/alerts/staffApi';
import type { ReactNode } from 'react';
import { Button } from '@/components/Button';
import { Inline } from '@/components/Layout';
import { Pill } from '@/components/Pill';
import { QueryList } from '@/components/QueryList';
import { Row } from '@/components/Row';
import { Screen } from '@/components/Screen';
import { NEW_ITEM } from '@/components/staff/editorProps';
import { useSection } from '@/components/staff/section';
import { TwoPanes } from '@/components/staff/TwoPanes';
import { Text } from '@/components/Text';
import { useApiPages } from '@/hooks/useApi';
import { useFormats } from '@/hooks/useConfig';
import { useConfirmedAction } from '@/hooks/useConfirmedAction';
import { useNow } from '@/hooks/useNow';
import { useStrings } from '@/hooks/useStrings';
import { useIsWide } from '@/hooks/useWindow';
import { alertStrings } from '../strings';
import { topicIcons } from '../topics';
import { AlertComposer } from './AlertComposer';
import { alertStaffStrings } from './strings';

function SentAlert({ alert }: { alert: Alert }): ReactNode {
  const t = useStrings(alertStaffStrings);
  const named = useStrings(alertStrings);
  const formats = useFormats();
  const status = alertStatus(alert, useNow());
  const withdraw = useConfirmedAction(
    withdrawAlert,
    { params: { id: alert.id } },
    {
      title: t('confirmWithdraw', { title: alert.title }),
      body: t('withdrawBody'),
      action: t('withdraw'),
      destructive: true,
    },
    { done: t('withdrawn') },
  );

  return (
    <Row
      icon={topicIcons[alert.topic]}
      tone={status === 'current' ? 'action' : 'neutral'}
      title={alert.title}
      subtitle={[named(alert.topic), formats.dateTime(alert.sentAt)].join(' · ')}
    >
      <Text variant="small">{alert.body}</Text>
      <Inline wrap spread>
        <Pill
          tone={status === 'current' ? 'good' : 'neutral'}
          label={t(status, { when: formats.dateTime(alert.endsAt) })}
        />
        {status === 'current' && <Button kind="danger" label={t('withdraw')} {...withdraw} />}
      </Inline>
    </Row>
  );
}

/** At a desk the composer is always open beside the list, since an alert cannot wait. */
export function AlertsScreen(): ReactNode {
  const t = useStrings(alertStaffStrings);
  const section = useSection();
  const alerts = useApiPages(listSentAlerts);
  const composing = useIsWide() || section.path[0] === NEW_ITEM;
  const list = (
    <Screen
      title={section.title}
      back="/staff"
      scroll={false}
      actions={
        !composing && <Button icon="add" label={t('compose')} onPress={() => section.open(NEW_ITEM)} />
      }
    >
      <QueryList
        query={alerts}
        empty={{ icon: section.icon, title: t('empty'), hint: t('emptyHint') }}
        renderItem={(alert) => <SentAlert alert={alert} />}
      />
    </Screen>
  );
  return <TwoPanes list={list} detail={composing && <AlertComposer />} />;
}
