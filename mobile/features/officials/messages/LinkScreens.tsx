import { getNotMeLink, getResidentLink, openOnThisDevice, stopMail } from '@belfry/core/officials/linkApi';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/Screen';
import { useApi, useApiAction } from '@/hooks/useApi';
import { useTown } from '@/hooks/useConfig';
import { useStrings } from '@/hooks/useStrings';
import { LinkView } from '../thread/LinkView';
import { addressStrings } from './addressStrings';

// The pages behind the links mailed to a resident. Mail scanners open links, so each waits for a press.

export function OpenLinkScreen(): ReactNode {
  const t = useStrings(addressStrings);
  const target = { params: useLocalSearchParams<{ token: string }>() };
  const link = useApi(getResidentLink, target);
  const opening = useApiAction(openOnThisDevice, {
    onSuccess: ({ id }) => router.replace(`/messages/${id}`),
  });
  return (
    <Screen title={useTown().name}>
      <LinkView query={link}>
        {({ ref, officialName }) => (
          <EmptyState
            icon="chatbubbles-outline"
            title={t('openTitle', { ref, name: officialName })}
            hint={t('openHint')}
            action={{ label: t('open'), busy: opening.isPending, onPress: () => opening.mutate(target) }}
          />
        )}
      </LinkView>
    </Screen>
  );
}

export function NotMeScreen(): ReactNode {
  const t = useStrings(addressStrings);
  const target = { params: useLocalSearchParams<{ token: string }>() };
  const link = useApi(getNotMeLink, target);
  const stopping = useApiAction(stopMail);
  return (
    <Screen title={useTown().name} back={false}>
      <LinkView query={link}>
        {({ ref, stopped }) =>
          stopped ? (
            <EmptyState
              icon="checkmark-circle-outline"
              tone="good"
              title={t('stoppedTitle')}
              hint={t('stoppedHint')}
            />
          ) : (
            <EmptyState
              icon="mail-outline"
              title={t('notMe', { ref })}
              hint={t('notMeHint')}
              action={{ label: t('stop'), busy: stopping.isPending, onPress: () => stopping.mutate(target) }}
            />
          )
        }
      </LinkView>
    </Screen>
  );
}
