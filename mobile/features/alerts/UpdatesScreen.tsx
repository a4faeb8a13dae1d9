import { isListed } from '@belfry/core/config/availability';
import type { Update } from '@belfry/core/notifications/api';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { tabStrings } from '@/components/BottomBar';
import { QueryList } from '@/components/QueryList';
import { Row } from '@/components/Row';
import { Screen } from '@/components/Screen';
import { useAgo } from '@/hooks/useAgo';
import { useFeature, useFeatures } from '@/hooks/useConfig';
import { useStrings } from '@/hooks/useStrings';
import { useLanguage } from '@/store/languageStore';
import { useUpdates } from './alerts.service';
import { alertStrings } from './strings';
import { topicIcons } from './topics';

function UpdateRow({ update, age }: { update: Update; age: string }): ReactNode {
  const t = useStrings(alertStrings);
  const language = useLanguage();
  const feature = useFeature(update.feature ?? '');
  const { topic } = update;
  const source = topic ? t(`${topic}Alert`) : feature.label;
  return (
    <Row
      icon={topic ? topicIcons[topic] : feature.icon}
      tone={topic ? 'warning' : 'action'}
      title={update.title[language]}
      subtitle={[update.body[language], [source, age].filter(Boolean).join(' · ')]}
      onPress={() => router.push(update.link)}
    />
  );
}

export function UpdatesScreen(): ReactNode {
  const t = useStrings(alertStrings);
  const tab = useStrings(tabStrings);
  const ago = useAgo();
  const updates = useUpdates();
  // The saved copy may be older than the town's choice of features.
  const listed = useFeatures().flatMap(({ key, availability }) => (isListed(availability) ? key : []));
  return (
    <Screen title={tab('updates')} back={false} scroll={false}>
      <QueryList<Update>
        query={updates}
        items={(updates.data ?? []).filter(({ feature }) => !feature || listed.includes(feature))}
        empty={{ icon: 'notifications-outline', title: t('noUpdates'), hint: t('noUpdatesHint') }}
        renderItem={(update) => <UpdateRow update={update} age={ago(update.createdAt)} />}
      />
    </Screen>
  );
}
