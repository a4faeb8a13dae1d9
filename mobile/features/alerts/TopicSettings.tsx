import { topics } from '@belfry/core/notifications/api';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Banner } from '@/components/Banner';
import { Card } from '@/components/Card';
import { Switch } from '@/components/Switch';
import { Heading } from '@/components/Text';
import { useStrings } from '@/hooks/useStrings';
import { notifier } from '@/services/notifications/notifier';
import { useNotifyPermission, wayToAllow } from '@/services/notifications/permission';
import { services } from '@/services/services';
import { alertStrings } from './strings';
import { chooseTopic, useTopicStore } from './topics';

/** Why alerts may not reach this device, and how to mend that. */
function Hindrance(): ReactNode {
  const t = useStrings(alertStrings);
  const permission = useNotifyPermission();
  if (!services().receivePush) return <Banner tone="neutral" text={t('noPush')} />;
  if (!permission || permission === 'granted') return null;
  return (
    <Banner
      tone={notifier.inPage ? 'neutral' : 'warning'}
      icon="notifications-off-outline"
      text={t(notifier.inPage ? `${permission}InBrowser` : permission)}
      action={wayToAllow(permission)}
    />
  );
}

export function TopicSettings(): ReactNode {
  const t = useStrings(alertStrings);
  const { chosen } = useTopicStore();
  return (
    <>
      <Heading>{t('alerts')}</Heading>
      <Hindrance />
      <Card role="group" aria-label={t('alerts')} style={styles.topics}>
        {topics.map((topic) => (
          <Switch
            key={topic}
            label={t(topic)}
            hint={t(`${topic}Hint`)}
            value={chosen.includes(topic)}
            onChange={(wanted) => chooseTopic(topic, wanted)}
          />
        ))}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({ topics: { gap: 16 } });
