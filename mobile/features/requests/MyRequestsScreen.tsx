import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { QueryList } from '@/components/QueryList';
import { Row } from '@/components/Row';
import { Screen } from '@/components/Screen';
import { useFormats } from '@/hooks/useConfig';
import { useStrings } from '@/hooks/useStrings';
import { defineStrings } from '@/services/i18n';
import { useMyRequests } from './requests.service';
import { RequestPill } from './RequestSummary';
import { requestsStrings } from './strings';

const strings = defineStrings('myRequests', {
  en: {
    empty: 'No requests yet',
    emptyHint: 'What you ask the town hall for from this device appears here.',
  },
  fr: {
    empty: 'Aucune demande pour l’instant',
    emptyHint: 'Les demandes envoyées à la mairie depuis cet appareil s’affichent ici.',
  },
});

export function MyRequestsScreen(): ReactNode {
  const t = useStrings(strings);
  const formats = useFormats();
  return (
    <Screen title={useStrings(requestsStrings)('myRequests')} scroll={false}>
      <QueryList
        query={useMyRequests()}
        empty={{ title: t('empty'), hint: t('emptyHint') }}
        renderItem={({ id, ref, offer, startsAt, status }) => (
          <Row
            title={offer.name}
            subtitle={[formats.dateTime(startsAt, 'long'), ref]}
            trailing={<RequestPill status={status} />}
            onPress={() => router.push(`/my-requests/${id}`)}
          />
        )}
      />
    </Screen>
  );
}
