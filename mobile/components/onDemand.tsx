import { createElement, useEffect, useState, type ComponentType, type ReactNode } from 'react';
import { Platform } from 'react-native';
import { commonStrings } from '@/constants/strings';
import { useTown } from '@/hooks/useConfig';
import { useOnline } from '@/hooks/useOnline';
import { useStrings } from '@/hooks/useStrings';
import { services } from '@/services/services';
import { Banner } from './Banner';
import { EmptyState } from './EmptyState';
import { Screen } from './Screen';

function NotLoaded(): ReactNode {
  const t = useStrings(commonStrings);
  return <Banner tone="neutral" icon="cloud-offline-outline" text={t('notLoaded')} />;
}

/** Retry loads the page again, since a newer release has other files. */
function ScreenNotLoaded(): ReactNode {
  const t = useStrings(commonStrings);
  return (
    <Screen title={useTown().name || 'Belfry'}>
      <EmptyState
        icon="cloud-offline-outline"
        tone="warning"
        title={t('notLoaded')}
        hint={t('unreachable')}
        action={{ label: t('retry'), onPress: () => window.location.reload() }}
      />
    </Screen>
  );
}

function afterScreenFailure(error: Error): () => ReactNode {
  if (Platform.OS === 'web') {
    services().reportCrash(error);
    return ScreenNotLoaded;
  }
  // A phone has all of its code, so this is a fault for the crash screen.
  return () => {
    throw error;
  };
}

type Load<Props> = () => Promise<ComponentType<Props>>;

/** React's `lazy` would hold each part back for 300 ms, however soon its code came, and would remember a failure. */
function fetchedWhenShown<Props extends object>(
  load: Load<Props>,
  afterFailure: (error: Error) => ComponentType<Props>,
): ComponentType<Props> {
  let loaded: ComponentType<Props> | undefined;
  const fetchPart: Load<Props> = async () => (loaded ??= await load());

  return function OnDemand(props) {
    const online = useOnline();
    const [part, setPart] = useState(() => loaded);
    useEffect(() => {
      void fetchPart()
        .catch(afterFailure)
        .then((fetched) => setPart(() => fetched));
    }, [online]);
    return part && createElement(part, props);
  };
}

/**
 * A part of a screen whose code is fetched when it first shows. A failure leaves the rest of the screen working, and it
 * tries again when the network returns.
 */
export const onDemand = <Props extends object>(load: Load<Props>): ComponentType<Props> =>
  fetchedWhenShown(load, () => NotLoaded);

/** A module's screen, fetched when it first opens. */
export const screenOnDemand = <Name extends string, Props extends object>(
  load: () => Promise<Record<NoInfer<Name>, ComponentType<Props>>>,
  name: Name,
): ComponentType<Props> => fetchedWhenShown<Props>(async () => (await load())[name], afterScreenFailure);
