import { openSettings } from 'expo-linking';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import { commonStrings } from '@/constants/strings';
import type { Located } from '@/hooks/usePosition';
import { useStrings } from '@/hooks/useStrings';
import { Banner } from '../Banner';
import { locationStrings } from './strings';

/** Says why there is no position, and how to allow it. It shows nothing otherwise. */
export function LocationBanner({ status, retry }: Pick<Located, 'status' | 'retry'>): ReactNode {
  const t = useStrings(locationStrings);
  const common = useStrings(commonStrings);
  if (status !== 'refused' && status !== 'unavailable') return null;
  const refusal = Platform.OS === 'web' ? 'refusedInBrowser' : 'refusedOnPhone';
  const reason = status === 'refused' ? refusal : status;
  const action =
    reason === 'refusedOnPhone'
      ? { label: t('openSettings'), onPress: () => void openSettings() }
      : { label: common('retry'), onPress: retry };
  return <Banner tone="warning" icon="navigate-outline" text={t(reason)} action={action} />;
}
