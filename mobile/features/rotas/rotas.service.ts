import { listRotas, listZones, type Rota, type RotasKey, type Zone } from '@belfry/core/rotas/api';
import type { UseQueryResult } from '@tanstack/react-query';
import { useApiWhole } from '@/hooks/useApi';
import { useFeature } from '@/hooks/useConfig';
import { useRoundsChoices } from './roundsStore';

const USUAL_EVENING_HOUR = 19;

export const useRotas = (feature: RotasKey, zoneId?: string, enabled = true): UseQueryResult<Rota[]> =>
  useApiWhole(listRotas, { params: { feature }, query: { zoneId } }, { enabled });

export interface MyRounds {
  zones: UseQueryResult<Zone[]>;
  zone: Zone | undefined;
  /** The town has several zones, and the resident has chosen none that still exists. */
  mustChoose: boolean;
  /** The request on which the screen is waiting. */
  query: UseQueryResult<unknown>;
  /** Those of the resident's zone. Undefined until they are known. */
  rotas: Rota[] | undefined;
  /** From this hour, tomorrow's round is the one that matters. */
  eveningHour: number;
}

export function useMyRounds(feature: RotasKey, enabled = true): MyRounds {
  const { zoneId } = useRoundsChoices(feature);
  const { setting } = useFeature(feature);
  const zones = useApiWhole(listZones, { params: { feature } }, { enabled });
  const all = zones.data ?? [];
  const zone = all.length === 1 ? all[0] : all.find(({ id }) => id === zoneId);
  const mustChoose = !zone && all.length > 0;
  const isSettled = zones.data !== undefined && !mustChoose;
  const rotas = useRotas(feature, zone?.id, enabled && isSettled);
  return {
    zones,
    zone,
    mustChoose,
    query: isSettled ? rotas : zones,
    rotas: isSettled ? rotas.data : undefined,
    eveningHour: Number(setting?.options.reminderHour ?? USUAL_EVENING_HOUR),
  };
}
