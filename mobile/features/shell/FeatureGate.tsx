import { isUsable } from '@belfry/core/config/availability';
import { useCallback, useState, type ReactNode } from 'react';
import { Stack } from '@/components/Layout';
import { useFeature } from '@/hooks/useConfig';
import { HoldOpen } from '@/hooks/useKeepOpen';
import { ClosedScreen } from './gate/ClosedScreen';
import { StateBar } from './gate/StateBar';
import { useVisit } from './gate/useVisit';

/** Shows a feature's screen while it is available, and otherwise says why not. */
export function FeatureGate({
  featureKey,
  children,
}: {
  featureKey: string;
  children: ReactNode;
}): ReactNode {
  const feature = useFeature(featureKey);
  const usable = isUsable(feature.availability);
  const [holds, setHolds] = useState(0);
  const hold = useCallback(() => {
    setHolds((count) => count + 1);
    return () => setHolds((count) => count - 1);
  }, []);
  useVisit(featureKey, usable);

  if (!usable && holds === 0) return <ClosedScreen feature={feature} />;
  return (
    <Stack gap={0} grow>
      <StateBar feature={feature} />
      <HoldOpen value={hold}>{children}</HoldOpen>
    </Stack>
  );
}
