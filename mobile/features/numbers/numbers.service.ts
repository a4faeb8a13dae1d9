import { listNumbers, type UsefulNumber } from '@belfry/core/numbers/api';
import type { UseQueryResult } from '@tanstack/react-query';
import { useApiWhole } from '@/hooks/useApi';

export const useNumbers = (): UseQueryResult<UsefulNumber[]> => useApiWhole(listNumbers);
