import { listProcedures, type Procedure } from '@belfry/core/procedures/api';
import type { UseQueryResult } from '@tanstack/react-query';
import { useApiWhole } from '@/hooks/useApi';

export const useProcedures = (): UseQueryResult<Procedure[]> => useApiWhole(listProcedures);
