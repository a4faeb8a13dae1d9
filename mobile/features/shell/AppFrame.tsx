import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactNode } from 'react';
import { KeyboardAvoidingView, Platform } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { NotificationBar } from '@/components/NotificationBar';
import { OfflineBar } from '@/components/OfflineBar';
import { Toasts } from '@/components/Toasts';
import { themedStyles } from '@/hooks/useTheme';
import { useLanguage } from '@/store/languageStore';

/** Keeps every screen clear of the status bar and the keyboard, and holds what floats above them. */
export function AppFrame({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  const language = useLanguage();
  useEffect(() => {
    if (Platform.OS === 'web') document.documentElement.lang = language;
  }, [language]);
  return (
    <SafeAreaView edges={['top', 'left', 'right']} style={styles.frame}>
      <StatusBar style="auto" />
      <OfflineBar />
      <NotificationBar />
      <KeyboardAvoidingView role="main" behavior="padding" style={styles.content}>
        {children}
      </KeyboardAvoidingView>
      <ConfirmSheet />
      <Toasts />
    </SafeAreaView>
  );
}

const useStyles = themedStyles((colours) => ({
  frame: { flex: 1, backgroundColor: colours.surface },
  content: { flex: 1, justifyContent: 'center', backgroundColor: colours.page },
}));
