import { Tabs } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { BottomBar } from '@/components/BottomBar';

export function TabsLayout(): ReactNode {
  return (
    <Tabs
      screenOptions={{ headerShown: false }}
      // In a browser, the tabs behind the open one would stay within reach of the keyboard.
      screenLayout={({ navigation, children }) => (
        <View style={navigation.isFocused() ? styles.open : styles.behind}>{children}</View>
      )}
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
