import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/Button';
import { useColumnStyle } from '@/components/ScreenHeader';
import { useStrings } from '@/hooks/useStrings';
import { call } from '@/services/links';
import { defibrillatorStrings } from './strings';

/** Stays above whatever scrolls, whether or not anything has loaded. */
export function Emergency(): ReactNode {
  const t = useStrings(defibrillatorStrings);
  return (
    <View style={[useColumnStyle(), styles.bar]}>
      <Button kind="urgent" icon="call" label={t('call')} onPress={() => call('112')} />
    </View>
  );
}

const styles = StyleSheet.create({ bar: { paddingTop: 12, paddingBottom: 4 } });
