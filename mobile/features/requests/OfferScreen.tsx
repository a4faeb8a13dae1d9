import type { Offer } from '@belfry/core/requests/api';
import { requestsManifest, type RequestsKey } from '@belfry/core/requests/features';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Fact } from '@/components/Fact';
import { ListedItemScreen } from '@/components/ListedItemScreen';
import { Heading, Text } from '@/components/Text';
import { useStrings } from '@/hooks/useStrings';
import { useLanguage } from '@/store/languageStore';
import { offerStrings } from './offerStrings';
import { RequestForm } from './RequestForm';
import { useOffers } from './requests.service';
import { TakenTimes } from './TakenTimes';
import { TitledCard } from './TitledCard';

function OfferDetails({ feature, offer }: { feature: RequestsKey; offer: Offer }): ReactNode {
  const t = useStrings(offerStrings);
  const language = useLanguage();
  const { kind, texts } = requestsManifest(feature);
  return (
    <>
      <Heading variant="title">{offer.name}</Heading>
      {offer.description ? <Text selectable>{offer.description}</Text> : null}
      <Fact icon="location-outline" text={offer.place} />
      <Fact icon="time-outline" text={offer.hours} />
      <Fact icon="people-outline" text={offer.capacity ? t('capacity', { most: offer.capacity }) : null} />
      <Fact icon="pricetag-outline" text={offer.price} />
      <TitledCard title={texts.instructions[language]} text={offer.instructions} />
      {kind === 'hire' && <TakenTimes feature={feature} offerId={offer.id} />}
      <Heading variant="header" style={styles.ask}>
        {texts.ask[language]}
      </Heading>
      <RequestForm feature={feature} offerId={offer.id} />
    </>
  );
}

export function OfferScreen({ feature, id }: { feature: RequestsKey; id: string }): ReactNode {
  const t = useStrings(offerStrings);
  return (
    <ListedItemScreen feature={feature} list={useOffers(feature)} id={id} gone={t('gone')}>
      {(offer) => <OfferDetails feature={feature} offer={offer} />}
    </ListedItemScreen>
  );
}

const styles = StyleSheet.create({ ask: { marginTop: 8 } });
