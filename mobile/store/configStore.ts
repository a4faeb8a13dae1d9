import type { Config } from '@belfry/core/config/api';
import { replaceEqualDeep } from '@tanstack/react-query';
import { savedStore } from './savedStore';

/** The last good configuration. Null only until the server has answered once. */
export const useConfigStore = savedStore<{ config: Config | null }>('config', { config: null });

export function keepConfig(latest: Config): void {
  const known = useConfigStore.getState().config;
  const config = replaceEqualDeep(known, latest);
  if (config !== known) useConfigStore.setState({ config });
}
