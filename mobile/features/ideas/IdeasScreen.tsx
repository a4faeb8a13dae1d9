import { ideaOrders, supportIdea, withdrawSupport, type IdeasQuery } from '@belfry/core/ideas/api';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { Button } from '@/components/Button';
import { Chips } from '@/components/Chips';
import { QueryList } from '@/components/QueryList';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { useApiAction } from '@/hooks/useApi';
import { useFeature } from '@/hooks/useConfig';
import { useStrings } from '@/hooks/useStrings';
import { defineStrings } from '@/services/i18n';
import { IdeaCard } from './IdeaCard';
import { useIdeas, useSupportedIds } from './ideas.service';
import { MyIdeasRow } from './MyIdeasRow';
import { ideasStrings } from './strings';

const strings = defineStrings('ideasList', {
  en: {
    emptyHint: 'Be the first to propose one.',
    informal: 'Each device counts once. Support is a sign of interest, not a vote.',
    latest: 'Latest',
    order: 'Order',
    popular: 'Most supported',
    propose: 'Propose an idea',
    support: 'Support',
    supported: 'Supported',
  },
  fr: {
    emptyHint: 'Proposez la première.',
    informal: 'Chaque appareil compte une fois. Un soutien est une marque d’intérêt, pas un vote.',
    latest: 'Récentes',
    order: 'Tri',
    popular: 'Les plus soutenues',
    propose: 'Proposer une idée',
    support: 'Soutenir',
    supported: 'Soutenue',
  },
});

function SupportButton({ id, supported }: { id: string; supported: boolean }): ReactNode {
  const t = useStrings(strings);
  const toggle = useApiAction(supported ? withdrawSupport : supportIdea);
  return (
    <Button
      role="checkbox"
      aria-checked={supported}
      kind="secondary"
      icon={supported ? 'heart' : 'heart-outline'}
      label={t(supported ? 'supported' : 'support')}
      busy={toggle.isPending}
      onPress={() => toggle.mutate({ params: { id } })}
    />
  );
}

export function IdeasScreen(): ReactNode {
  const t = useStrings(strings);
  const { label, icon } = useFeature('ideas');
  const [order, setOrder] = useState<IdeasQuery['order']>('popular');
  const query = useIdeas(order);
  const supportedIds = useSupportedIds();
  // An idea that loses support between two pages comes in both.
  const ideas = [...new Map(query.data?.map((idea) => [idea.id, idea])).values()];
  const orders = ideaOrders.map((value) => ({ value, label: t(value) }));
  return (
    <Screen
      title={label}
      scroll={false}
      footer={<Button icon="add" label={t('propose')} onPress={() => router.push('/ideas/new')} />}
    >
      <QueryList
        query={query}
        items={ideas}
        header={
          <>
            <MyIdeasRow />
            {ideas.length > 0 || query.error ? (
              <Chips label={t('order')} options={orders} value={order} onChange={setOrder} />
            ) : null}
          </>
        }
        empty={{ icon, title: useStrings(ideasStrings)('empty'), hint: t('emptyHint') }}
        renderItem={(idea) => (
          <IdeaCard idea={idea}>
            <SupportButton id={idea.id} supported={supportedIds.has(idea.id)} />
          </IdeaCard>
        )}
        footer={
          ideas.length > 0 && (
            <Text variant="caption" colour="muted" centred>
              {t('informal')}
            </Text>
          )
        }
      />
    </Screen>
  );
}
