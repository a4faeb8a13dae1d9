import { createElement, lazy, Suspense, useState, type ComponentType, type ReactNode } from 'react';
import { commonStrings } from '@/constants/strings';
import { useStrings } from '@/hooks/useStrings';
import { Banner } from './Banner';

function NotLoaded(): ReactNode {
  const t = useStrings(commonStrings);
  return <Banner tone="neutral" icon="cloud-offline-outline" text={t('notLoaded')} />;
}

/**
 * A part of a screen whose code is fetched when it first shows. If that fails, the rest of the screen goes on
 * working, and the next visit tries again.
 */
export function onDemand<Props extends object>(
  load: () => Promise<ComponentType<Props>>,
): ComponentType<Props> {
  const attempt = (): ComponentType<Props> =>
    lazy(async () => ({
      default: await load().catch(() => {
        latest = attempt();
        return NotLoaded;
      }),
    }));
  let latest = attempt();
  return function OnDemand(props) {
    const [part] = useState(() => latest);
    return <Suspense>{createElement(part, props)}</Suspense>;
  };
}
