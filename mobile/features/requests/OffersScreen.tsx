import { requestsManifest, type RequestsKey } from '@belfry/core/requests/features';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { QueryList } from '@/components/QueryList';
import { Row } from '@/components/Row';
import { Screen } from '@/components/Screen';
import { useFeature } from '@/hooks/useConfig';
import { useStrings } from '@/hooks/useStrings';
import { useLanguage } from '@/store/languageStore';
import { MyRequestsRow } from './MyRequestsRow';
import { offerStrings } from './offerStrings';
import { useOffers } from './requests.service';

export function OffersScreen({ feature }: { feature: RequestsKey }): ReactNode {
  const t = useStrings(offerStrings);
  const language = useLanguage();
  const { label, icon } = useFeature(feature);
  const { texts } = requestsManifest(feature);
  return (
    <Screen title={label} scroll={false}>
      <QueryList
        query={useOffers(feature)}
        header={<MyRequestsRow />}
        empty={{ icon, title: texts.noOffers[language], hint: t('noOffersHint') }}
        sectionOf={() => texts.offers[language]}
        renderItem={({ id, name, place, hours, capacity }) => (
          <Row
            icon={icon}
            title={name}
            subtitle={[capacity ? t('capacity', { most: capacity }) : hours, place]}
            onPress={() => router.push(`/${feature}/${id}`)}
          />
        )}
      />
    </Screen>
  );
}
