import type { Difference } from '@belfry/core/config/describe';
import { useStrings } from '@/hooks/useStrings';
import { draftStrings } from './strings';

/** Writes each difference on one line: "Waste: switched on, new icon". */
export function useLines(): (differences: readonly Difference[]) => string[] {
  const t = useStrings(draftStrings);
  return (differences) =>
    differences.map(({ subject, details }) => t('line', { subject, details: details.join(', ') }));
}
