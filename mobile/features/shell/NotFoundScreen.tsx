import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/Screen';
import { commonStrings } from '@/constants/strings';
import { useTown } from '@/hooks/useConfig';
import { useStrings } from '@/hooks/useStrings';
import { shellStrings } from './strings';

export function NotFoundScreen(): ReactNode {
  const t = useStrings(shellStrings);
  const common = useStrings(commonStrings);
  return (
    <Screen title={useTown().name || 'Belfry'}>
      <EmptyState
        icon="compass-outline"
        title={t('notFoundTitle')}
        hint={t('notFoundHint')}
        action={{ label: common('goHome'), onPress: () => router.dismissTo('/') }}
      />
    </Screen>
  );
}
