import { rotasManifestOf, type RotasKey } from '@belfry/core/rotas/api';
import { staffRotas, staffZones } from '@belfry/core/rotas/staffApi';
import type { ReactNode } from 'react';
import type { Option } from '@/components/Chips';
import { useApiWhole } from '@/hooks/useApi';

/** Where one of a section's editors sits, and the tabs that lead to the others. */
export interface ListProps {
  scope: { feature: RotasKey };
  at: readonly string[];
  toolbar: ReactNode;
}

export function useZoneOptions(feature: RotasKey): Option<string>[] {
  const { data = [] } = useApiWhole(staffZones.list, { params: { feature } });
  return data.map(({ id, name }) => ({ value: id, label: name }));
}

export function useRotaOptions(feature: RotasKey): Option<string>[] {
  const { data = [] } = useApiWhole(staffRotas.list, { params: { feature } });
  const isDuty = rotasManifestOf(feature).shape === 'duty';
  return data.map(({ id, name, zoneName, startTime, endTime }) => ({
    value: id,
    label: [name, isDuty ? `${startTime}–${endTime}` : zoneName].filter(Boolean).join(' · '),
  }));
}
