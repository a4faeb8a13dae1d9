import type { Difference } from '@belfry/core/config/describe';
import { useStrings } from '@/hooks/useStrings';
import { draftStrings } from './strings';

const detailsOf = ({ details }: Difference): string => details.join(', ');

/** Writes differences as lines, with those that are alike on one: "Waste, Markets: switched on". */
export function useLines(): (differences: readonly Difference[]) => string[] {
  const t = useStrings(draftStrings);
  return (differences) =>
    [...new Set(differences.map(detailsOf))].map((details) => {
      const alike = differences.filter((difference) => detailsOf(difference) === details);
      return t('line', { subject: alike.map(({ subject }) => subject).join(', '), details });
    });
}
