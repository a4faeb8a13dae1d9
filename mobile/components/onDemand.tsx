import { createElement, useEffect, useState, type ComponentType, type ReactNode } from 'react';
import { commonStrings } from '@/constants/strings';
import { useOnline } from '@/hooks/useOnline';
import { useStrings } from '@/hooks/useStrings';
import { Banner } from './Banner';

function NotLoaded(): ReactNode {
  const t = useStrings(commonStrings);
  return <Banner tone="neutral" icon="cloud-offline-outline" text={t('notLoaded')} />;
}

/**
 * A part of a screen whose code is fetched when it first shows. Unlike React's `lazy`, a failure leaves the rest of
 * the screen working and is not remembered: it tries again when the network returns.
 */
export function onDemand<Props extends object>(
  load: () => Promise<ComponentType<Props>>,
): ComponentType<Props> {
  let loaded: ComponentType<Props> | undefined;
  const fetchPart = async (): Promise<ComponentType<Props>> => (loaded ??= await load());

  return function OnDemand(props) {
    const online = useOnline();
    const [part, setPart] = useState(() => loaded);
    useEffect(() => {
      void fetchPart()
        .catch(() => NotLoaded)
        .then((fetched) => setPart(() => fetched));
    }, [online]);
    return part && createElement(part, props);
  };
}
