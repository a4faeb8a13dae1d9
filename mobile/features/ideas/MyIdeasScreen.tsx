import { deleteMyIdea, type Idea } from '@belfry/core/ideas/api';
import type { ReactNode } from 'react';
import { Button } from '@/components/Button';
import { QueryList } from '@/components/QueryList';
import { Screen } from '@/components/Screen';
import { commonStrings } from '@/constants/strings';
import { useConfirmedAction } from '@/hooks/useConfirmedAction';
import { useStrings } from '@/hooks/useStrings';
import { defineStrings } from '@/services/i18n';
import { IdeaCard, IdeaPill } from './IdeaCard';
import { useMyIdeas } from './ideas.service';
import { ideasStrings } from './strings';

const strings = defineStrings('myIdeas', {
  en: {
    deleteBody: 'It goes for everyone, with the support that it gathered.',
    deleteTitle: 'Delete your idea?',
    emptyHint: 'Those that you propose from this device appear here.',
  },
  fr: {
    deleteBody: 'Elle disparaît pour tout le monde, avec les soutiens recueillis.',
    deleteTitle: 'Supprimer votre idée ?',
    emptyHint: 'Celles que vous proposez depuis cet appareil s’affichent ici.',
  },
});

function MyIdea({ idea }: { idea: Idea }): ReactNode {
  const t = useStrings(strings);
  const action = useStrings(commonStrings)('delete');
  const question = { title: t('deleteTitle'), body: t('deleteBody'), action, destructive: true };
  const remove = useConfirmedAction(deleteMyIdea, { params: { id: idea.id } }, question);
  return (
    <IdeaCard idea={idea}>
      <IdeaPill status={idea.status} />
      <Button kind="plain" icon="trash-outline" label={action} {...remove} />
    </IdeaCard>
  );
}

export function MyIdeasScreen(): ReactNode {
  const t = useStrings(ideasStrings);
  return (
    <Screen title={t('myIdeas')} scroll={false}>
      <QueryList
        query={useMyIdeas()}
        empty={{ icon: 'bulb-outline', title: t('empty'), hint: useStrings(strings)('emptyHint') }}
        renderItem={(idea) => <MyIdea idea={idea} />}
      />
    </Screen>
  );
}
