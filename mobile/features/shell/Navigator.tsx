import { isFeatureKey } from '@belfry/core/catalogue/catalogue';
import { DefaultTheme, ThemeProvider } from '@react-navigation/native';
import { Stack } from 'expo-router';
import { useMemo, type ReactElement, type ReactNode } from 'react';
import { useColours } from '@/hooks/useTheme';
import { FeatureGate } from './FeatureGate';

interface ScreenLayoutProps {
  route: { name: string; params?: { feature?: string } };
  children: ReactElement;
}

/** Any address that starts with a feature's key is behind that feature's gate, so that no screen can forget it. */
function gated({ route, children }: ScreenLayoutProps): ReactElement {
  const [first = ''] = route.name.split('/');
  const key = first === '[feature]' ? (route.params?.feature ?? '') : first;
  return isFeatureKey(key) ? <FeatureGate featureKey={key}>{children}</FeatureGate> : children;
}

export function Navigator(): ReactNode {
  const { page } = useColours();
  const theme = useMemo(
    () => ({ ...DefaultTheme, colors: { ...DefaultTheme.colors, background: page } }),
    [page],
  );
  return (
    <ThemeProvider value={theme}>
      <Stack screenOptions={{ headerShown: false }} screenLayout={gated} />
    </ThemeProvider>
  );
}
