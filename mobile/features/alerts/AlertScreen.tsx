import { alertStatus, type Alert } from '@belfry/core/alerts/api';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Fact } from '@/components/Fact';
import { QueryView } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { Heading, Text } from '@/components/Text';
import { useFormats } from '@/hooks/useConfig';
import { useNow } from '@/hooks/useNow';
import { useStrings } from '@/hooks/useStrings';
import { useAlert } from './alerts.service';
import { alertStrings } from './strings';
import { topicIcons } from './topics';

function AlertDetail({ alert }: { alert: Alert }): ReactNode {
  const t = useStrings(alertStrings);
  const formats = useFormats();
  const status = alertStatus(alert, useNow());
  const end = { when: formats.dateTime(alert.endsAt, 'weekday') };
  return (
    <>
      {status !== 'current' && <Banner tone="neutral" text={t(status, end)} />}
      <Heading variant="title">{alert.title}</Heading>
      <Text selectable>{alert.body}</Text>
      <Card>
        <Fact
          icon={topicIcons[alert.topic]}
          text={t('sent', { when: formats.dateTime(alert.sentAt, 'weekday') })}
        />
        {status === 'current' && <Fact icon="time-outline" text={t('until', end)} />}
      </Card>
      {!alert.link.endsWith(alert.id) && <Button label={t('more')} onPress={() => router.push(alert.link)} />}
    </>
  );
}

export function AlertScreen(): ReactNode {
  const t = useStrings(alertStrings);
  const query = useAlert(useLocalSearchParams<{ id: string }>().id);
  return (
    <Screen title={t(query.data ? `${query.data.topic}Alert` : 'alert')}>
      <QueryView query={query}>{(alert) => <AlertDetail alert={alert} />}</QueryView>
    </Screen>
  );
}
