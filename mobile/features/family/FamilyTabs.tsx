import { useNavigationState } from '@react-navigation/native';
import { Tabs } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '@/components/Button';
import { Screen } from '@/components/Screen';
import { useColumnStyle } from '@/components/ScreenHeader';
import { Segmented } from '@/components/Segmented';
import { SignedIn } from '@/components/signIn/SignedIn';
import { useFeature } from '@/hooks/useConfig';
import { useStrings } from '@/hooks/useStrings';
import { defineStrings } from '@/services/i18n';
import { signOut } from '@/services/session.service';
import { confirm } from '@/store/confirmStore';
import { useUser } from '@/store/sessionStore';
import { familyStrings } from './strings';

const TABS = ['children', 'bookings', 'invoices'] as const;

const signOutStrings = defineStrings('familySignOut', {
  en: {
    action: 'Sign out',
    body: 'Your children, bookings and invoices are removed from this device.',
    title: 'Sign out?',
  },
  fr: {
    action: 'Se déconnecter',
    body: 'Vos enfants, réservations et factures seront retirés de cet appareil.',
    title: 'Se déconnecter ?',
  },
});

function SignOutButton(): ReactNode {
  const t = useStrings(signOutStrings);
  async function ask(): Promise<void> {
    if (await confirm({ title: t('title'), body: t('body'), action: t('action') })) signOut();
  }
  return <IconButton icon="log-out-outline" colour="muted" label={t('action')} onPress={ask} />;
}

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
      <Screen title={label} subtitle={useUser()?.email} actions={<SignOutButton />} scroll={false}>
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
