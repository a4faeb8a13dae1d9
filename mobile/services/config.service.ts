import { getConfig } from '@belfry/core/config/api';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useOnline } from '@/hooks/useOnline';
import { keepConfig } from '@/store/configStore';
import { useUser } from '@/store/sessionStore';
import { request } from './api';

const WHILE_ONLINE = 45_000;
/** While the server is out of reach, this is also the probe that notices its return. */
const WHILE_OFFLINE = 5000;

/** Keeps the stored configuration current. Screens read the store and never wait for this. */
export function useConfigSync(): UseQueryResult<number> {
  const online = useOnline();
  const seesPreviews = useUser()?.role === 'staff';
  return useQuery({
    queryKey: [getConfig.path, seesPreviews],
    queryFn: async ({ signal }) => {
      const config = await request(getConfig, { signal });
      keepConfig(config);
      return config.revision;
    },
    refetchInterval: online ? WHILE_ONLINE : WHILE_OFFLINE,
  });
}
