import { Redirect, useLocalSearchParams } from 'expo-router';
import { Fragment, useEffect, type ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { ScreenKind } from '@/components/ScreenHeader';
import { SectionContext } from '@/components/staff/section';
import { DeliveryWarning } from '@/features/console/DeliveryWarning';
import { useTown } from '@/hooks/useConfig';
import { useIsWide } from '@/hooks/useWindow';
import { useUnsavedDrafts } from '@/store/draftStore';
import { MenuScreen } from './MenuScreen';
import { Sidebar } from './Sidebar';
import { grouped, useMenu } from './useMenu';

/** Staff drafts live in memory, so the browser asks before it closes on one. */
function WarningBeforeClose(): null {
  const unsaved = useUnsavedDrafts(({ drafts }) => Object.values(drafts).some(Boolean));
  useEffect(() => {
    if (Platform.OS !== 'web' || !unsaved) return;
    const warn = (event: Event): void => event.preventDefault();
    window.addEventListener('beforeunload', warn);
    return () => window.removeEventListener('beforeunload', warn);
  }, [unsaved]);
  return null;
}

function Sections(): ReactNode {
  const [key, ...path] = [useLocalSearchParams<{ path?: string[] }>().path ?? []].flat();
  const { setUp } = useTown();
  const menu = useMenu(key);
  const wide = useIsWide() && setUp;

  // A new town finds its set-up there, and has no menu until that is done.
  if (!setUp && key !== 'features') return <Redirect href="/staff/features" />;
  const entry = menu.find((candidate) => candidate.key === key);
  if (!entry)
    return wide ? (
      <Redirect href={`/staff/${grouped(menu)[0]?.entries[0]?.key}`} />
    ) : (
      <MenuScreen menu={menu} />
    );
  const { Frame = Fragment, pages } = entry;
  const { Screen } = pages?.find((page) => page.key === path[0]) ?? entry;
  return (
    <View style={styles.console}>
      {wide && <Sidebar menu={menu} openKey={entry.key} />}
      <View style={styles.section}>
        <ScreenKind value={wide ? 'pane' : 'page'}>
          <SectionContext value={{ ...entry, path }}>
            <Frame key={entry.key}>
              <Screen />
            </Frame>
          </SectionContext>
        </ScreenKind>
      </View>
    </View>
  );
}

export function Console(): ReactNode {
  return (
    <>
      <WarningBeforeClose />
      <DeliveryWarning />
      <Sections />
    </>
  );
}

const styles = StyleSheet.create({ console: { flex: 1, flexDirection: 'row' }, section: { flex: 1 } });
