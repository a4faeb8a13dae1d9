import { createElement, useEffect, useState, type ComponentType, type ReactNode } from 'react';
import { commonStrings } from '@/constants/strings';
import { useOnline } from '@/hooks/useOnline';
import { useStrings } from '@/hooks/useStrings';
import { Banner } from './Banner';

function NotLoaded(): ReactNode {
  const t = useStrings(commonStrings);
  return <Banner tone="neutral" icon="cloud-offline-outline" text={t('notLoaded')} />;
}

type Load<Props> = () => Promise<ComponentType<Props>>;

/** React's `lazy` would hold each part back for 300 ms, however soon its code came, and would remember a failure. */
function fetchedWhenShown<Props extends object>(
  load: Load<Props>,
  afterFailure: (error: unknown) => ComponentType<Props>,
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

/** A module's screen, fetched when it first opens. A failure goes to the crash screen, whose Retry loads the app again. */
export const screenOnDemand = <Name extends string, Props extends object>(
  load: () => Promise<Record<NoInfer<Name>, ComponentType<Props>>>,
  name: Name,
): ComponentType<Props> =>
  fetchedWhenShown<Props>(
    async () => (await load())[name],
    (error) => () => {
      throw error;
    },
  );
