import type { Config } from '@belfry/core/config/api';
import { useEffect, useMemo, type ReactNode } from 'react';
import { Platform, useColorScheme } from 'react-native';
import { paletteFor } from '@/constants/theme';
import { ConfigContext } from '@/hooks/useConfig';
import { useNow } from '@/hooks/useNow';
import { PaletteContext } from '@/hooks/useTheme';

export function PaletteProvider({ colour, children }: { colour: string; children: ReactNode }): ReactNode {
  const scheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const palette = useMemo(() => paletteFor(scheme, colour), [scheme, colour]);
  useEffect(() => {
    // For what a browser draws itself: scroll bars, date pickers and the focus ring.
    if (Platform.OS === 'web') document.documentElement.style.colorScheme = scheme;
  }, [scheme]);
  return <PaletteContext value={palette}>{children}</PaletteContext>;
}

/** Gives screens a configuration: the published one, or a draft in the console's preview. */
export function ConfigProvider({ config, children }: { config: Config; children: ReactNode }): ReactNode {
  const minute = useNow();
  // A new configuration is judged at the moment it arrives, not at the start of that minute.
  const provided = useMemo(
    () => ({ config, now: new Date(Math.max(minute.getTime(), Date.now())) }),
    [config, minute],
  );
  return <ConfigContext value={provided}>{children}</ConfigContext>;
}
