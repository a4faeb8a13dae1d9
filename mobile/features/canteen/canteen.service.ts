import { getCanteen, type CanteenView } from '@belfry/core/canteen/api';
import type { UseQueryResult } from '@tanstack/react-query';
import { useApi } from '@/hooks/useApi';
import { savedStore } from '@/store/savedStore';

const useSchoolStore = savedStore('canteen', { school: '' });

export const rememberSchool = (school: string): void => useSchoolStore.setState({ school });

/** The menus of `school`, or else of the one that was last chosen on this device. */
export function useCanteen(school?: string): UseQueryResult<CanteenView> {
  const remembered = useSchoolStore((state) => state.school);
  return useApi(getCanteen, { query: { school: school ?? remembered } });
}
