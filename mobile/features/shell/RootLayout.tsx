import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { useEffect, useState, type ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { EmptyState } from '@/components/EmptyState';
import { ConfigProvider, PaletteProvider } from '@/components/Providers';
import { commonStrings } from '@/constants/strings';
import { BELFRY_BLUE } from '@/constants/theme';
import { useStrings } from '@/hooks/useStrings';
import { extensions } from '@/registry/extensions';
import { useConfigSync } from '@/services/config.service';
import { watchConnection } from '@/services/network';
import { runOutbox } from '@/services/outbox/flush';
import { queryClient } from '@/services/queryClient';
import { savedQueries } from '@/services/savedQueries';
import { useSessionSync } from '@/services/session.service';
import { useConfigStore } from '@/store/configStore';
// Forms read their draft as they open, so it is loaded with the other stores.
import '@/store/draftStore';
import { storesLoaded } from '@/store/savedStore';
import { AppFrame } from './AppFrame';
import { Navigator } from './Navigator';
import { shellStrings } from './strings';

function Town(): ReactNode {
  const t = useStrings(shellStrings);
  const common = useStrings(commonStrings);
  const config = useConfigStore((state) => state.config);
  const sync = useConfigSync();
  useSessionSync();
  useEffect(runOutbox, []);

  if (config) {
    return (
      <ConfigProvider config={config}>
        <Navigator />
        {extensions.map(({ Background }, index) => Background && <Background key={index} />)}
      </ConfigProvider>
    );
  }
  if (sync.errorUpdateCount === 0)
    return <ActivityIndicator size="large" color={BELFRY_BLUE} aria-label={common('loading')} />;
  const retry = { label: common('retry'), busy: sync.isFetching, onPress: () => void sync.refetch() };
  return (
    <EmptyState
      icon="cloud-offline-outline"
      title={t('firstStartTitle')}
      hint={common('unreachable')}
      action={retry}
    />
  );
}

export function RootLayout(): ReactNode {
  const colour = useConfigStore((state) => state.config?.town.colour ?? BELFRY_BLUE);
  const [loaded, setLoaded] = useState(false);
  useEffect(() => void storesLoaded().then(() => setLoaded(true)), []);
  useEffect(watchConnection, []);
  if (!loaded) return null;
  return (
    <PersistQueryClientProvider client={queryClient} persistOptions={savedQueries}>
      <PaletteProvider colour={colour}>
        <AppFrame>
          <Town />
        </AppFrame>
      </PaletteProvider>
    </PersistQueryClientProvider>
  );
}
