import { isUsable } from '@belfry/core/config/availability';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/Screen';
import { commonStrings } from '@/constants/strings';
import { useFeature } from '@/hooks/useConfig';
import { useStrings } from '@/hooks/useStrings';
import { shellStrings } from './strings';

export function FeatureGate({
  featureKey,
  children,
}: {
  featureKey: string;
  children: ReactNode;
}): ReactNode {
  const t = useStrings(shellStrings);
  const common = useStrings(commonStrings);
  const { availability, label, icon, setting } = useFeature(featureKey);
  if (isUsable(availability)) return children;
  const paused = availability === 'paused';
  return (
    <Screen title={label}>
      <EmptyState
        icon={icon}
        title={t(paused ? 'pausedTitle' : 'offTitle')}
        hint={paused ? setting?.pauseReason : t('offHint')}
        action={{ label: common('goHome'), onPress: () => router.dismissTo('/') }}
      />
    </Screen>
  );
}
