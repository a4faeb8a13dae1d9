import type { ErrorBoundaryProps } from 'expo-router';
import { useEffect, type ReactNode } from 'react';
import { Platform } from 'react-native';
import { EmptyState } from '@/components/EmptyState';
import { PaletteProvider } from '@/components/Providers';
import { commonStrings } from '@/constants/strings';
import { BELFRY_BLUE } from '@/constants/theme';
import { useStrings } from '@/hooks/useStrings';
import { services } from '@/services/services';
import { AppFrame } from './AppFrame';
import { shellStrings } from './strings';

export function CrashScreen({ error, retry }: ErrorBoundaryProps): ReactNode {
  const t = useStrings(shellStrings);
  const common = useStrings(commonStrings);
  useEffect(() => services().reportCrash(error), [error]);
  // In a browser the usual cause is a script that failed to load, which only a reload asks for again.
  const onPress = (): void => (Platform.OS === 'web' ? window.location.reload() : void retry());
  return (
    <PaletteProvider colour={BELFRY_BLUE}>
      <AppFrame>
        <EmptyState
          icon="alert-circle-outline"
          tone="bad"
          title={t('crashTitle')}
          hint={t('crashHint')}
          action={{ label: common('retry'), onPress }}
        />
      </AppFrame>
    </PaletteProvider>
  );
}
