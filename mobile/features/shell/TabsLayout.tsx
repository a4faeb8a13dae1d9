import { useIsFocused } from '@react-navigation/native';
import { Tabs } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { BottomBar } from '@/components/BottomBar';

/** In a browser, the tabs behind the open one would stay within reach of the keyboard. */
function HiddenWhenBehind({ children }: { children: ReactNode }): ReactNode {
  return <View style={useIsFocused() ? styles.open : styles.behind}>{children}</View>;
}

export function TabsLayout(): ReactNode {
  return (
    <Tabs
      screenOptions={{ headerShown: false }}
      screenLayout={({ children }) => <HiddenWhenBehind>{children}</HiddenWhenBehind>}
      tabBar={({ state, navigation, insets }) => (
        <BottomBar
          active={state.routes[state.index]?.name}
          onSelect={(name) => navigation.navigate(name)}
          bottomInset={insets.bottom}
        />
      )}
    />
  );
}

const styles = StyleSheet.create({ open: { flex: 1 }, behind: { display: 'none' } });
