import { listDefibrillators, type Defibrillator } from '@belfry/core/defibrillators/api';
import type { UseQueryResult } from '@tanstack/react-query';
import { useApiWhole } from '@/hooks/useApi';

export const useDefibrillators = (): UseQueryResult<Defibrillator[]> => useApiWhole(listDefibrillators);
