import { cancelMyRequest, type TownRequest } from '@belfry/core/requests/api';
import { requestsManifest } from '@belfry/core/requests/features';
import { nextStatuses } from '@belfry/core/requests/rules';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { QueryView } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { useConfirmedAction } from '@/hooks/useConfirmedAction';
import { useNow } from '@/hooks/useNow';
import { useStrings } from '@/hooks/useStrings';
import { defineStrings } from '@/services/i18n';
import { useLanguage } from '@/store/languageStore';
import { useMyRequest } from './requests.service';
import { RequestPill, RequestSummary } from './RequestSummary';
import { TitledCard } from './TitledCard';

const strings = defineStrings('myRequest', {
  en: {
    cancel: 'Cancel this request',
    cancelBody: 'The time becomes free for others.',
    cancelTitle: 'Give up this request?',
    cancelYes: 'Yes, give it up',
    title: 'My request',
    waiting: 'Your request has been sent. Nothing is booked until the town hall answers, here and by e-mail.',
  },
  fr: {
    cancel: 'Annuler cette demande',
    cancelBody: 'Le créneau redevient libre pour les autres.',
    cancelTitle: 'Renoncer à cette demande ?',
    cancelYes: 'Oui, y renoncer',
    title: 'Ma demande',
    waiting:
      'Votre demande est envoyée. Rien n’est réservé avant la réponse de la mairie, ici et par e-mail.',
  },
});

function Details({ request }: { request: TownRequest }): ReactNode {
  const t = useStrings(strings);
  const instructions = requestsManifest(request.feature).texts.instructions[useLanguage()];
  const isOpen = nextStatuses(request, useNow()).includes('cancelled');
  const cancel = useConfirmedAction(
    cancelMyRequest,
    { params: { id: request.id } },
    { title: t('cancelTitle'), body: t('cancelBody'), action: t('cancelYes'), destructive: true },
  );
  return (
    <>
      {request.status === 'pending' && <Banner icon="time-outline" text={t('waiting')} />}
      <RequestSummary request={request} />
      {isOpen && <TitledCard title={instructions} text={request.offer.instructions} />}
      {isOpen && <Button kind="danger" label={t('cancel')} {...cancel} />}
    </>
  );
}

export function MyRequestScreen(): ReactNode {
  const t = useStrings(strings);
  const query = useMyRequest(useLocalSearchParams<{ id: string }>().id);
  const { data } = query;
  return (
    <Screen
      title={data?.ref ?? t('title')}
      back="/my-requests"
      actions={data && <RequestPill status={data.status} />}
    >
      <QueryView query={query}>{(request) => <Details request={request} />}</QueryView>
    </Screen>
  );
}
