import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { HeroCard } from '@/components/HeroCard';
import { useAgo } from '@/hooks/useAgo';
import { useNow } from '@/hooks/useNow';
import { useStrings } from '@/hooks/useStrings';
import { useCurrentAlert } from './alerts.service';
import { alertStrings } from './strings';
import { topicIcons } from './topics';

export function AlertBanner(): ReactNode {
  const t = useStrings(alertStrings);
  const ago = useAgo();
  const alert = useCurrentAlert(useNow());
  if (!alert) return null;
  return (
    <HeroCard
      icon={topicIcons[alert.topic]}
      label={[t(`${alert.topic}Alert`), ago(alert.sentAt)].join(' · ')}
      title={alert.title}
      text={alert.body}
      onPress={() => router.push(`/alerts/${alert.id}`)}
    />
  );
}
