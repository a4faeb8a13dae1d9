import { isFeatureKey } from '@belfry/core/catalogue/catalogue';
import type { Config } from '@belfry/core/config/api';
import { availabilityOf, type Availability } from '@belfry/core/config/availability';
import { settingIn } from '@belfry/core/config/featureSetting';
import { residentView } from '@belfry/core/config/residentView';
import { replaceEqualDeep } from '@tanstack/react-query';
import { create } from 'zustand';
import { APP_VERSION } from '@/constants/app';
import { currentLanguage } from './languageStore';
import { savedStore } from './savedStore';
import { useSessionStore } from './sessionStore';

interface ConfigState {
  config: Config | null;
}

/** The last good configuration. Null only until the server has answered once. */
export const useConfigStore = create<ConfigState>(() => ({ config: null }));

/** Its copy on the disk is always what residents get: staff previews are staff data. */
const useSavedConfig = savedStore<ConfigState>('config', { config: null });
void useSavedConfig.loaded.then(() =>
  useConfigStore.setState(({ config }) => ({ config: config ?? useSavedConfig.getState().config })),
);

export function keepConfig(latest: Config): void {
  const known = useConfigStore.getState().config;
  // A feature whose entry could not be read keeps its last good one, and with it its place on Home.
  const unread = known?.features.filter(({ key }) => isFeatureKey(key) && !settingIn(latest.features, key));
  const features = [...latest.features, ...(unread ?? [])].sort(
    (one, other) => one.defaultOrder - other.defaultOrder,
  );
  const config = replaceEqualDeep(known, { ...latest, features });
  if (config === known) return;
  useConfigStore.setState({ config });
  useSavedConfig.setState({ config: residentView(config, new Date(), currentLanguage()) });
}

/** For code outside components: the queue, reminders, push. */
export const currentAvailability = (key: string, now = new Date()): Availability =>
  availabilityOf(settingIn(useConfigStore.getState().config?.features ?? [], key), {
    now,
    role: useSessionStore.getState().session?.user.role ?? null,
    appVersion: APP_VERSION,
  });
