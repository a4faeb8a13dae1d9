import { useNavigationState } from '@react-navigation/native';
import { Tabs } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Screen } from '@/components/Screen';
import { useColumnStyle } from '@/components/ScreenHeader';
import { Segmented } from '@/components/Segmented';
import { SignedIn } from '@/components/signIn/SignedIn';
import { useFeature } from '@/hooks/useConfig';
import { useStrings } from '@/hooks/useStrings';
import { familyStrings } from './strings';

const TABS = ['children', 'bookings', 'invoices'] as const;

interface FrameProps {
  tab: string | undefined;
  onSelect(tab: string): void;
  children: ReactNode;
}

function Frame({ tab, onSelect, children }: FrameProps): ReactNode {
  const t = useStrings(familyStrings);
  const { label } = useFeature('family');
  const tabs = TABS.map((value) => ({ value, label: t(value) }));
  return (
    <SignedIn reason={t('signInReason')}>
      <Screen title={label} scroll={false}>
        <View style={[useColumnStyle(), styles.bar]}>
          <Segmented<string> label={label} options={tabs} value={tab} onChange={onSelect} />
        </View>
        {children}
      </Screen>
    </SignedIn>
  );
}

/** Only the open tab is mounted, so each visit to a tab refreshes it. */
function WhileOpen({ tab, children }: { tab: string; children: ReactNode }): ReactNode {
  return useNavigationState(({ routes, index }) => routes[index]?.name === tab) && children;
}

/** Sign-in shows inside the navigator, which therefore keeps its tab when a session ends. */
export function FamilyTabs(): ReactNode {
  return (
    <Tabs
      backBehavior="none"
      screenOptions={{ headerShown: false }}
      tabBar={() => null}
      layout={({ state, navigation, children }) => (
        <Frame tab={state.routes[state.index]?.name} onSelect={(tab) => navigation.navigate(tab)}>
          {children}
        </Frame>
      )}
      screenLayout={({ route, children }) => <WhileOpen tab={route.name}>{children}</WhileOpen>}
    />
  );
}

const styles = StyleSheet.create({ bar: { paddingTop: 16 } });
