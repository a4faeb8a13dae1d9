import type { ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfigParams } from 'react-native-toast-message';
import { radius } from '@/constants/layout';
import { useColours } from '@/hooks/useTheme';
import { useIsCramped } from '@/hooks/useWindow';
import { Banner } from './Banner';

export function Toasts(): ReactNode {
  const boxShadow = `0 6px 20px -8px ${useColours().scrim}`;
  const render = ({ text1, type, isVisible }: ToastConfigParams<unknown>): ReactNode =>
    isVisible && text1 ? (
      <View style={[styles.toast, { boxShadow }]}>
        <Banner tone={type === 'error' ? 'bad' : 'good'} text={text1} />
      </View>
    ) : null;
  // It lies over the header, whose buttons stay within reach.
  // A browser reads out what enters a live region only if that region was there before.
  return (
    <View
      aria-live={Platform.OS === 'web' ? 'polite' : undefined}
      style={[styles.layer, useIsCramped() && styles.wide]}
    >
      <Toast
        config={{ success: render, error: render }}
        swipeable={false}
        topOffset={useSafeAreaInsets().top + 8}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  layer: {
    position: 'absolute',
    top: 0,
    alignSelf: 'center',
    width: '68%',
    maxWidth: 380,
    pointerEvents: 'none',
  },
  wide: { width: '94%' },
  toast: { width: '100%', borderRadius: radius.medium, pointerEvents: 'none' },
});
