import { staffOfficials, type StaffOfficial } from '@belfry/core/officials/staffApi';
import { useApiWhole } from '@/hooks/useApi';

/** The whole council, those who have left included. Empty until it has loaded. */
export const useCouncil = (): StaffOfficial[] => useApiWhole(staffOfficials.list).data ?? [];

/** Those in office, but for this one. */
export const useOtherOfficials = (id: string | undefined): StaffOfficial[] =>
  useCouncil().filter((official) => official.active && official.id !== id);
