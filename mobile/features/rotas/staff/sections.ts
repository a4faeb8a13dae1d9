import { rotasKeys } from '@belfry/core/rotas/api';
import type { StaffSection } from '@/components/staff/section';
import { RotasSection } from './RotasSection';

export const rotasSections: StaffSection[] = rotasKeys.map((key) => ({
  key,
  feature: key,
  group: 'publish',
  Screen: RotasSection,
}));
